import { getTimes } from 'suncalc';
import type { LatLon } from './types';

/** Both times are null during a polar day or a polar night. */
export interface SunTimes {
  sunriseMs: number | null;
  sunsetMs: number | null;
  isPolarDay: boolean;
}

/** Sunrise and sunset at a sea-level horizon, on the local solar day that contains `timeMs`. Either may be past. */
export function computeSunTimes({ lat, lon }: LatLon, timeMs: number): SunTimes {
  const { sunrise, sunset, alwaysUp } = getTimes(new Date(timeMs), lat, lon);
  return { sunriseMs: sunrise?.getTime() ?? null, sunsetMs: sunset?.getTime() ?? null, isPolarDay: alwaysUp === true };
}
