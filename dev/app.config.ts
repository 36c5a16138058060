// Expo compiles only this file. The hook compiles the TypeScript files that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig, { PRODUCTION_ONLY_PLUGIN } from '../frontend/app.config';

const config: ExpoConfig = {
  ...productionConfig,
  // The CLI opens the app by the scheme `exp+<slug>`, which an installed release must not share.
  slug: `${productionConfig.slug}-dev`,
  platforms: ['android', 'ios', 'web'],
  // A separate app id keeps a development build away from the data of an installed release.
  ios: { ...productionConfig.ios, bundleIdentifier: `${productionConfig.ios?.bundleIdentifier}.dev` },
  android: { ...productionConfig.android, package: `${productionConfig.android?.package}.dev` },
  plugins: productionConfig.plugins?.filter((plugin) => plugin !== PRODUCTION_ONLY_PLUGIN),
  web: { favicon: '../frontend/assets/icons/splash.png' },
};

export default config;
