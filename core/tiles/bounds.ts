import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/angle';
import { METERS_PER_DEGREE } from '../geo/sphere';
import type { BoundingBox, LatLon } from '../geo/types';

/** Returns one box, or two if `box` crosses the antimeridian. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  const [west, south, east, north] = box;
  if (west <= east) return [box];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function containsPosition([west, south, east, north]: BoundingBox, { lat, lon }: LatLon): boolean {
  const containsLon = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return containsLon && lat >= south && lat <= north;
}

export function intersectsBox(first: BoundingBox, second: BoundingBox): boolean {
  const south = Math.max(first[1], second[1]);
  if (south > Math.min(first[3], second[3])) return false;
  return (
    containsPosition(first, { lat: south, lon: second[0] }) || containsPosition(second, { lat: south, lon: first[0] })
  );
}

function getLonSpanDeg([west, , east]: BoundingBox): number {
  return east - west + (west > east ? 360 : 0);
}

export function getBoxCenter(box: BoundingBox): LatLon {
  return { lat: (box[1] + box[3]) / 2, lon: normalizeSignedDeg(box[0] + getLonSpanDeg(box) / 2) };
}

/** The width is measured at the center latitude. */
export function measureBox(box: BoundingBox): { widthM: number; heightM: number } {
  const latCosine = Math.cos(getBoxCenter(box).lat * RADIANS_PER_DEGREE);
  return { widthM: getLonSpanDeg(box) * METERS_PER_DEGREE * latCosine, heightM: (box[3] - box[1]) * METERS_PER_DEGREE };
}

export function expandBox(box: BoundingBox, marginM: number): BoundingBox {
  const latMarginDeg = marginM / METERS_PER_DEGREE;
  const south = Math.max(-90, box[1] - latMarginDeg);
  const north = Math.min(90, box[3] + latMarginDeg);
  const lonMarginDeg = latMarginDeg / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  if (getLonSpanDeg(box) + 2 * lonMarginDeg >= 360) return [-180, south, 180, north];
  return [normalizeSignedDeg(box[0] - lonMarginDeg), south, normalizeSignedDeg(box[2] + lonMarginDeg), north];
}
