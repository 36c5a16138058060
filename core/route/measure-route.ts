import { toLatLon } from '../geo/coordinate';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import type { RouteLine } from './types';

const SECONDS_PER_HOUR = 3600;

/** Rates in meters per hour. The hiking rates are Naismith's rule, slowed for a pack and for descents. */
const HIKING_RATES = { lengthM: 4500, ascentM: 600, descentM: 2000 };
const CYCLING_RATES = { lengthM: 20_000, ascentM: 600 };

export interface RouteEffort {
  lengthM: number;
  ascentM: number;
  descentM: number;
}

/** The length summed within segments. */
export function computeRouteLengthM({ geometry, segmentStartIndexes }: RouteLine): number {
  const startIndexes = new Set(segmentStartIndexes);
  let lengthM = 0;
  let previous: LatLon | undefined;
  geometry.forEach((coordinate, index) => {
    const position = toLatLon(coordinate);
    if (previous && !startIndexes.has(index)) lengthM += computeDistanceM(previous, position);
    previous = position;
  });
  return lengthM;
}

/** Moving time, without breaks. */
export function estimateHikingTimeS({ lengthM, ascentM, descentM }: RouteEffort): number {
  const hours = lengthM / HIKING_RATES.lengthM + ascentM / HIKING_RATES.ascentM + descentM / HIKING_RATES.descentM;
  return hours * SECONDS_PER_HOUR;
}

/** Moving time, without breaks. */
export function estimateCyclingTimeS({ lengthM, ascentM }: RouteEffort): number {
  return (lengthM / CYCLING_RATES.lengthM + ascentM / CYCLING_RATES.ascentM) * SECONDS_PER_HOUR;
}
