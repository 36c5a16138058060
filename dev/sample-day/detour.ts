import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDestination, computeDistanceM } from '@tarnway/core/geo/sphere';
import type { Coordinate } from '@tarnway/core/geo/types';

interface Detour {
  /** The distance along the line at which the detour leaves it. */
  startM: number;
  bearingDeg: number;
  lengthM: number;
}

/** Returns `line` with a straight out-and-back detour. */
export function insertDetour(line: readonly Coordinate[], { startM, bearingDeg, lengthM }: Detour): Coordinate[] {
  let distanceM = 0;
  for (const [index, coordinate] of line.entries()) {
    distanceM += computeDistanceM(toLatLon(line[index - 1] ?? coordinate), toLatLon(coordinate));
    if (distanceM < startM) continue;
    const { lat, lon } = computeDestination(toLatLon(coordinate), bearingDeg, lengthM);
    return [...line.slice(0, index + 1), [lon, lat], ...line.slice(index)];
  }
  throw new RangeError(`startM must be at most the line length ${distanceM}, got ${startM}`);
}
