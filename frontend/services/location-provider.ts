import type { Fix } from '@tarnway/core/track/types';

export interface LocationAccess {
  /** `undetermined` means that a request shows the system prompt. */
  permission: 'undetermined' | 'denied' | 'approximate' | 'precise';
  isBackgroundGranted: boolean;
  /** The phone-wide location switch. */
  isServiceEnabled: boolean;
}

/** `foreground` updates stop with the screen. `background` updates continue, and survive process death. */
export type LocationMode = 'foreground' | 'background';

export interface LocationRequest {
  mode: LocationMode;
  isBatterySaverEnabled: boolean;
}

/** Batches can overlap, repeat fixes and arrive out of order. The process stays awake until the promise settles. */
export type FixBatchListener = (fixes: Fix[]) => Promise<void>;

export interface LocationProvider {
  readAccess(): Promise<LocationAccess>;
  /** Shows the system prompt for `mode`, if the system still allows one. */
  requestPermission(mode: LocationMode): Promise<void>;
  setFixListener(listener: FixBatchListener): void;
  /** Replaces the current request. Android rejects while the app is not in the foreground. */
  startUpdates(request: LocationRequest): Promise<void>;
  /** Also stops background updates that an earlier process started. */
  stopUpdates(): Promise<void>;
}
