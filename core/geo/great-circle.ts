import { normalizeBearingDeg } from './angle';
import { ANTIPODE_DISTANCE_M, computeBearingDeg, computeDestination, computeDistanceM } from './sphere';
import type { LatLon } from './types';

const COINCIDENCE_TOLERANCE_M = 0.001;
const ANTIPODE_TOLERANCE_M = 1;

export interface ArcMeasurement {
  distanceM: number;
  /** Null for coincident points and antipodes, which no unique great circle joins. */
  course: { initialBearingDeg: number; finalBearingDeg: number; returnBearingDeg: number; midpoint: LatLon } | null;
}

export function measureArc(start: LatLon, end: LatLon): ArcMeasurement {
  const distanceM = computeDistanceM(start, end);
  if (distanceM < COINCIDENCE_TOLERANCE_M || distanceM > ANTIPODE_DISTANCE_M - ANTIPODE_TOLERANCE_M) {
    return { distanceM, course: null };
  }
  const initialBearingDeg = computeBearingDeg(start, end);
  const returnBearingDeg = computeBearingDeg(end, start);
  const finalBearingDeg = normalizeBearingDeg(returnBearingDeg + 180);
  const midpoint = computeDestination(start, initialBearingDeg, distanceM / 2);
  return { distanceM, course: { initialBearingDeg, finalBearingDeg, returnBearingDeg, midpoint } };
}
