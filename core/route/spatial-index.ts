import Flatbush from 'flatbush';
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/angle';
import { EARTH_RADIUS_M } from '../geo/sphere';
import type { Coordinate, LatLon } from '../geo/types';

export interface SpatialIndex {
  /** Returns the indexes of the groups whose bounding box is within `radiusM` of `position`, nearest first. */
  findNearbyGroups(position: LatLon, radiusM: number, maxCount?: number): number[];
}

/** Covers the change of the projection's scale within the search radius. */
const RADIUS_MARGIN_FACTOR = 1.02;

/** Mercator is conformal, so a small circle stays a circle at every latitude that a long route crosses. */
function projectLat(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

/** Indexes the bounding box of each group of coordinates. */
export function createSpatialIndex(groups: readonly (readonly Coordinate[])[]): SpatialIndex {
  const originLon = groups[0]?.[0]?.[0];
  if (originLon === undefined) return { findNearbyGroups: () => [] };
  // Relative longitudes have no discontinuity at the antimeridian.
  const projectLon = (lon: number) => normalizeSignedDeg(lon - originLon) * RADIANS_PER_DEGREE;

  const tree = new Flatbush(groups.length);
  for (const group of groups) {
    const xValues = group.map((coordinate) => projectLon(coordinate[0]));
    const lats = group.map((coordinate) => coordinate[1]);
    tree.add(Math.min(...xValues), projectLat(Math.min(...lats)), Math.max(...xValues), projectLat(Math.max(...lats)));
  }
  tree.finish();

  return {
    findNearbyGroups({ lat, lon }, radiusM, maxCount) {
      const metersPerUnit = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
      const radius = (radiusM * RADIUS_MARGIN_FACTOR) / metersPerUnit;
      return tree.neighbors(projectLon(lon), projectLat(lat), maxCount, radius);
    },
  };
}
