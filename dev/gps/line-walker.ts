import { toLatLon } from '@tarnway/core/geo/coordinate';
import { interpolatePosition } from '@tarnway/core/geo/interpolate-position';
import { computeBearingDeg, computeDistanceM } from '@tarnway/core/geo/sphere';
import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import { interpolateLinear } from '@tarnway/core/math/number';
import { findLastIndexAtMost } from '@tarnway/core/math/sorted-search';

interface LinePosition {
  position: LatLon;
  ele: number | null;
  bearingDeg: number;
}

/** Finds positions by their distance along `line`. */
export function createLineWalker(line: readonly Coordinate[]) {
  let lengthM = 0;
  const distancesM = line.map(
    (coordinate, index) => (lengthM += computeDistanceM(toLatLon(line[index - 1] ?? coordinate), toLatLon(coordinate))),
  );

  /** A distance past the end gives the end. */
  function locateDistance(distanceM: number): LinePosition {
    const index = Math.min(findLastIndexAtMost(distancesM, distanceM), line.length - 2);
    const [start, end] = line.slice(index, index + 2);
    if (!start || !end) throw new RangeError(`line must have at least 2 coordinates, got ${line.length}`);
    const [startM = 0, endM = 0] = distancesM.slice(index, index + 2);
    const ratio = distanceM < endM ? (distanceM - startM) / (endM - startM) : 1;
    return {
      position: interpolatePosition(toLatLon(start), toLatLon(end), ratio),
      ele: start[2] === undefined || end[2] === undefined ? null : interpolateLinear(start[2], end[2], ratio),
      bearingDeg: computeBearingDeg(toLatLon(start), toLatLon(end)),
    };
  }

  return { lengthM, locateDistance };
}
