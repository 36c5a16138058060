/** Web Mercator is conformal: within the search radius, a planar distance divided by the local scale is the true one. */
import { SEARCH_RADIUS_M } from '@tarnway/core/api/search';
import { RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import { MAX_MERCATOR_LAT, projectMercator, type MercatorPoint } from '@tarnway/core/geo/mercator';
import { simplifyLine, simplifySegments } from '@tarnway/core/geo/simplify';
import { METERS_PER_DEGREE } from '@tarnway/core/geo/sphere';
import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import { range } from 'es-toolkit';

const EQUATOR_LENGTH_M = 360 * METERS_PER_DEGREE;
const SECTION_TOLERANCE_M = 10;
const EDGES_PER_SECTION = 24;
const MAX_PREVIEW_COORDINATE_COUNT = 120;

export function projectPosition(position: LatLon): MercatorPoint {
  const { x, y } = projectMercator(position);
  return { x: Math.round(x * EQUATOR_LENGTH_M), y: Math.round(y * EQUATOR_LENGTH_M) };
}

/** Returns the projected meters per true meter. */
export function computeProjectionScale({ lat }: LatLon): number {
  return 1 / Math.cos(Math.min(Math.abs(lat), MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE);
}

function isNearAntimeridian(position: LatLon): boolean {
  return (180 - Math.abs(position.lon)) * METERS_PER_DEGREE < SEARCH_RADIUS_M * computeProjectionScale(position);
}

/** A section near the antimeridian is stored once for each side, so that a search from either side finds it. */
function unwrapSection(section: LatLon[]): LatLon[][] {
  if (!section.some(isNearAntimeridian)) return [section];
  const easternCopy = section.map(({ lat, lon }) => ({ lat, lon: lon < 0 ? lon + 360 : lon }));
  return [easternCopy, easternCopy.map(({ lat, lon }) => ({ lat, lon: lon - 360 }))];
}

function formatPath(section: LatLon[]): string {
  const points = section.map(projectPosition).map(({ x, y }) => `(${x},${y})`);
  return `[${points.join(',')}]`;
}

/** Splits a route into short pieces for the spatial index, as PostgreSQL `path` literals. */
export function buildSectionPaths(geometry: readonly Coordinate[]): string[] {
  const positions = simplifyLine(geometry, SECTION_TOLERANCE_M).map(toLatLon);
  return range(0, positions.length - 1, EDGES_PER_SECTION)
    .flatMap((startIndex) => unwrapSection(positions.slice(startIndex, startIndex + EDGES_PER_SECTION + 1)))
    .map(formatPath);
}

/** Returns the geometry that a search result carries. */
export function buildPreviewGeometry(geometry: readonly Coordinate[]): Coordinate[] {
  return simplifySegments([geometry], MAX_PREVIEW_COORDINATE_COUNT).flat();
}
