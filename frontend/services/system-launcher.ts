/** Opens user interfaces outside the app. */
export interface SystemLauncher {
  openAppSettings(): Promise<void>;
  /** iOS has no link to its location services switch, and opens the app's settings. */
  openLocationSettings(): Promise<void>;
  /** Android only: the system's list of apps that are exempt from battery optimization. */
  openBatterySettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
