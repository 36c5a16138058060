/** Values that are fixed by the build or the phone for the life of the process. */
export interface Configuration {
  appVersion: string;
  platform: 'android' | 'ios';
  /** No trailing slash. Null if the build has no backend. */
  backendUrl: string | null;
  /** False on Android without a Google Maps API key, where mounting the native map crashes. */
  isMapAvailable: boolean;
  /** From the phone's region. */
  defaultUnits: 'metric' | 'imperial';
}
