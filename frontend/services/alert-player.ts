/** Each type has its own sound and vibration. `warning` is for faults outside guidance, such as lost GPS. */
export const ALERT_TYPES = ['offRoute', 'onRoute', 'waypoint', 'arrival', 'warning'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export interface AlertSignal {
  type: AlertType;
  hasSound: boolean;
  hasVibration: boolean;
  /** Spoken after the sound. */
  spokenText: string | null;
}

/** Works with the screen locked, on silent and over music. Each call resolves when output starts, not when it ends. */
export interface AlertPlayer {
  playSignal(signal: AlertSignal): Promise<void>;
  speakText(text: string): Promise<void>;
}
