import type { Course } from '@tarnway/core/track/course-tracker';
import type { Fix } from '@tarnway/core/track/types';
import type { LocationAccess } from '../../services/location-provider';

/** Recording and guidance need `available`. Each other value names what the user must change. */
export type LocationAvailability = 'available' | 'undetermined' | 'denied' | 'approximate' | 'servicesOff';

/** `weak`: fixes arrive, but they are too inaccurate to record. `lost`: fixes have stopped. */
export type GpsSignal = 'off' | 'searching' | 'good' | 'weak' | 'lost';

export interface LocationState extends Course {
  availability: LocationAvailability;
  isBackgroundGranted: boolean;
  /** True while `LocationPermissionHost` explains `availability` to the user. */
  isPromptVisible: boolean;
  signal: GpsSignal;
  /** The last known position, of any accuracy. It is current only while `signal` is `good` or `weak`. */
  fix: Fix | null;
}

export function getAvailability({ permission, isServiceEnabled }: LocationAccess): LocationAvailability {
  // iOS reports every app as denied while the phone-wide switch is off.
  if (!isServiceEnabled) return 'servicesOff';
  return permission === 'precise' ? 'available' : permission;
}

/** Null if the last known position is out of date. */
export function selectCurrentFix({ signal, fix }: LocationState): Fix | null {
  return signal === 'good' || signal === 'weak' ? fix : null;
}
