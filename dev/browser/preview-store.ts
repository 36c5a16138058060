import frontendPackage from '@tarnway/frontend/package.json';
import type { Configuration } from '@tarnway/frontend/services/configuration';
import { BACKEND_PORT } from '../ports';
import { createStandInStore } from '../stand-ins/stand-in-store';

export const SCREEN_SIZES = {
  '320x568': { width: 320, height: 568, topInset: 20, bottomInset: 0 },
  '390x844': { width: 390, height: 844, topInset: 48, bottomInset: 34 },
  '430x932': { width: 430, height: 932, topInset: 54, bottomInset: 34 },
};

export const PREVIEW_BACKEND_URL = `http://${location.hostname}:${BACKEND_PORT}`;

interface PreviewState {
  screenSize: keyof typeof SCREEN_SIZES;
  platform: Configuration['platform'];
  hasBackend: boolean;
  hasMapKey: boolean;
  /** The map throws while it renders, which shows the app's crash screen. */
  hasMapFault: boolean;
}

/** The simulated phone and build. The app reads the build values at its next start. */
export const previewStore = createStandInStore<PreviewState>(localStorage, 'preview', {
  screenSize: '390x844',
  platform: 'android',
  hasBackend: true,
  hasMapKey: true,
  hasMapFault: false,
});

export function readPreviewConfiguration(): Configuration {
  const { platform, hasBackend, hasMapKey } = previewStore.getState();
  return {
    appVersion: frontendPackage.version,
    platform,
    backendUrl: hasBackend ? PREVIEW_BACKEND_URL : null,
    isMapAvailable: hasMapKey,
    defaultUnits: 'metric',
  };
}
