import { addElevation, createElevationTotals } from '../track/elevation-totals';
import type { SeriesPoint } from '../track/types';
import { findLastIndexAtMost } from '../math/sorted-search';
import { interpolateLinear } from '../math/number';
import type { SegmentIndex } from './segment-index';
import type { RouteEffort } from './time-estimate';

/** Parallel arrays over the coordinates that have an elevation. Ascent and descent are totals from the start. */
export interface RouteElevation {
  distancesM: number[];
  elevationsM: number[];
  ascentsM: number[];
  descentsM: number[];
}

const PROFILE_INTERVAL_COUNT = 120;

/** Returns null if the route has no elevation. */
export function buildRouteElevation({ geometry, distancesM }: SegmentIndex): RouteElevation | null {
  const elevation: RouteElevation = { distancesM: [], elevationsM: [], ascentsM: [], descentsM: [] };
  const totals = createElevationTotals();
  distancesM.forEach((distanceM, coordinateIndex) => {
    const ele = geometry[coordinateIndex]?.[2];
    if (typeof ele !== 'number') return;
    addElevation(totals, ele);
    elevation.distancesM.push(distanceM);
    elevation.elevationsM.push(ele);
    elevation.ascentsM.push(totals.ascentM);
    elevation.descentsM.push(totals.descentM);
  });
  return elevation.distancesM.length > 0 ? elevation : null;
}

function interpolateValue({ distancesM }: RouteElevation, values: number[], distanceAlongM: number): number {
  const index = Math.max(0, findLastIndexAtMost(distancesM, distanceAlongM));
  const [startM = 0, endM = startM] = distancesM.slice(index, index + 2);
  const [startValue = 0, endValue = startValue] = values.slice(index, index + 2);
  const ratio = endM > startM ? Math.max(0, distanceAlongM - startM) / (endM - startM) : 0;
  return interpolateLinear(startValue, endValue, ratio);
}

/** Measures the route between two distances along it. Every value is 0 if `endM` is before `startM`. */
export function measureEffort(elevation: RouteElevation | null, startM: number, endM: number): RouteEffort {
  const lengthM = Math.max(0, endM - startM);
  if (!elevation) return { lengthM, ascentM: 0, descentM: 0 };
  const measureChangeM = (totalsM: number[]) =>
    interpolateValue(elevation, totalsM, startM + lengthM) - interpolateValue(elevation, totalsM, startM);
  return { lengthM, ascentM: measureChangeM(elevation.ascentsM), descentM: measureChangeM(elevation.descentsM) };
}

export function sampleProfile(elevation: RouteElevation, lengthM: number): SeriesPoint[] {
  return Array.from({ length: PROFILE_INTERVAL_COUNT + 1 }, (_, sampleIndex) => {
    const distanceAlongM = (lengthM * sampleIndex) / PROFILE_INTERVAL_COUNT;
    return [distanceAlongM, interpolateValue(elevation, elevation.elevationsM, distanceAlongM)];
  });
}
