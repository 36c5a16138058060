import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Tarnway', slug: 'tarnway', version: '1.0.0' };
export default config;
