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
