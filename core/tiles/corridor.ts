import { RADIANS_PER_DEGREE } from '../geo/angle';
import { MAX_MERCATOR_LAT, projectMercator } from '../geo/mercator';
import { METERS_PER_DEGREE } from '../geo/sphere';
import type { Coordinate, LatLon } from '../geo/types';
import { computeBoundingBox } from '../geo/bounding-box';
import { expandBox } from './bounds';
import { sampleLine } from './line-samples';
import { PACK_ZOOM_LIMITS } from './pack';
import type { PackArea } from './pack-plan';
import { mergeColumnRanges } from './tile-range';
import type { TileRange } from './types';

const BASE_ZOOM = PACK_ZOOM_LIMITS.maxZoom;
const TILES_PER_AXIS = 2 ** BASE_ZOOM;
const SAMPLES_PER_RADIUS = 5;

/** Returns one range for each column that the disc intersects. */
function computeDiscRanges(center: LatLon, radiusM: number): TileRange[] {
  const latCosine = Math.cos(Math.min(Math.abs(center.lat), MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE);
  const radius = (radiusM * TILES_PER_AXIS) / (360 * METERS_PER_DEGREE * latCosine);
  const point = projectMercator(center);
  const centerX = point.x * TILES_PER_AXIS;
  const centerY = point.y * TILES_PER_AXIS;
  const ranges: TileRange[] = [];
  for (let column = Math.floor(centerX - radius); column < centerX + radius; column++) {
    const columnDistance = Math.max(0, column - centerX, centerX - column - 1);
    const halfChord = Math.sqrt(Math.max(0, radius ** 2 - columnDistance ** 2));
    const x = (column + TILES_PER_AXIS) % TILES_PER_AXIS;
    const minY = Math.max(0, Math.floor(centerY - halfChord));
    const maxY = Math.min(TILES_PER_AXIS - 1, Math.floor(centerY + halfChord));
    ranges.push({ z: BASE_ZOOM, minX: x, maxX: x, minY, maxY });
  }
  return ranges;
}

function getAncestorRange({ minX, maxX, minY, maxY }: TileRange, z: number): TileRange {
  const shift = BASE_ZOOM - z;
  return { z, minX: minX >> shift, maxX: maxX >> shift, minY: minY >> shift, maxY: maxY >> shift };
}

/** The strip that extends at least `radiusM` to each side of `segments`. The gaps between segments are left out. */
export function createCorridorArea(segments: readonly (readonly Coordinate[])[], radiusM: number): PackArea {
  const spacingM = radiusM / SAMPLES_PER_RADIUS;
  // No position on the line is farther than half the spacing from a sample.
  const discRadiusM = radiusM + spacingM / 2;
  const samples = segments.flatMap((segment) => sampleLine(segment, spacingM));
  const baseRanges = mergeColumnRanges(samples.flatMap((sample) => computeDiscRanges(sample, discRadiusM)));
  return {
    bbox: expandBox(computeBoundingBox(segments.flat()), radiusM),
    computeRanges: (z) => mergeColumnRanges(baseRanges.map((range) => getAncestorRange(range, z))),
  };
}
