export interface LocalNotification {
  /** A notification replaces the shown or scheduled one with the same `id`. */
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends LocalNotification {
  timeMs: number;
}

/** Local notifications only. Without the permission, nothing is shown. */
export interface Notifier {
  /** Shows the system prompt if the user has not answered it yet. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Shows it at once and silently: the alert player makes the sound. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** The system shows it at `timeMs`, with sound and vibration, even if the app's process has ended. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification, whether scheduled or shown. */
  cancelNotification(id: string): Promise<void>;
}
