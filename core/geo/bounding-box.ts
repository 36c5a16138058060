import { normalizeSignedDeg } from './angle';
import type { BoundingBox, Coordinate } from './types';

/** Returns the box around a line. A step of more than 180° of longitude is a crossing of the antimeridian. */
export function computeBoundingBox(line: readonly Coordinate[]): BoundingBox {
  const first = line[0];
  if (!first) throw new RangeError('line must have at least 1 coordinate, got 0');
  let [west, south] = first;
  let [east, north] = first;
  let wrapOffsetDeg = 0;
  let previousLon = first[0];
  for (const [lon, lat] of line) {
    wrapOffsetDeg -= 360 * Math.round((lon - previousLon) / 360);
    previousLon = lon;
    west = Math.min(west, lon + wrapOffsetDeg);
    east = Math.max(east, lon + wrapOffsetDeg);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  if (east - west >= 360) return [-180, south, 180, north];
  return [normalizeSignedDeg(west), south, normalizeSignedDeg(east), north];
}
