import { RADIANS_PER_DEGREE } from '../geo/angle';
import { MAX_MERCATOR_LAT, projectMercator } from '../geo/mercator';
import { METERS_PER_DEGREE } from '../geo/sphere';
import type { LatLon, LineSegments } from '../geo/types';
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
/** A route across a continent is planned from fewer samples, which widens its strip by about a tenth. */
const MAX_FINE_COORDINATE_COUNT = 30_000;
const COARSE_SAMPLES_PER_RADIUS = 2;

type ColumnCollector = ReturnType<typeof createColumnCollector>;

/** Most spans overlap the previous span of their column. Joining those at once leaves few ranges to sort. */
function createColumnCollector(z: number) {
  const ranges: TileRange[] = [];
  const lastRangesByColumn = new Map<number, TileRange>();

  function addSpan(x: number, minY: number, maxY: number): void {
    const lastRange = lastRangesByColumn.get(x);
    if (lastRange && minY <= lastRange.maxY && maxY >= lastRange.minY) {
      if (minY < lastRange.minY) lastRange.minY = minY;
      if (maxY > lastRange.maxY) lastRange.maxY = maxY;
      return;
    }
    const range = { z, minX: x, maxX: x, minY, maxY };
    ranges.push(range);
    lastRangesByColumn.set(x, range);
  }

  return { addSpan, buildRanges: () => mergeColumnRanges(ranges) };
}

function addDisc({ addSpan }: ColumnCollector, center: LatLon, radiusM: number): void {
  const latCosine = Math.cos(Math.min(Math.abs(center.lat), MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE);
  const radius = (radiusM * TILES_PER_AXIS) / (360 * METERS_PER_DEGREE * latCosine);
  const point = projectMercator(center);
  const centerX = point.x * TILES_PER_AXIS;
  const centerY = point.y * TILES_PER_AXIS;
  for (let column = Math.floor(centerX - radius); column < centerX + radius; column++) {
    const columnDistance = Math.max(0, column - centerX, centerX - column - 1);
    const halfChord = Math.sqrt(Math.max(0, radius ** 2 - columnDistance ** 2));
    const x = (column + TILES_PER_AXIS) % TILES_PER_AXIS;
    const minY = Math.max(0, Math.floor(centerY - halfChord));
    const maxY = Math.min(TILES_PER_AXIS - 1, Math.floor(centerY + halfChord));
    addSpan(x, minY, maxY);
  }
}

function computeParentRanges(childRanges: readonly TileRange[], z: number): TileRange[] {
  const collector = createColumnCollector(z);
  for (const { minX, minY, maxY } of childRanges) collector.addSpan(minX >> 1, minY >> 1, maxY >> 1);
  return collector.buildRanges();
}

/** The strip that extends at least `radiusM` to each side of `segments`. The gaps between segments are left out. */
export function createCorridorArea(segments: LineSegments, radiusM: number): PackArea {
  const coordinates = segments.flat();
  const spacingM =
    radiusM / (coordinates.length > MAX_FINE_COORDINATE_COUNT ? COARSE_SAMPLES_PER_RADIUS : SAMPLES_PER_RADIUS);
  // No position on the line is farther than half the spacing from a sample.
  const discRadiusM = radiusM + spacingM / 2;
  const samples = segments.flatMap((segment) => sampleLine(segment, spacingM));
  const collector = createColumnCollector(BASE_ZOOM);
  for (const sample of samples) addDisc(collector, sample, discRadiusM);
  const rangesByZoom: Record<number, TileRange[]> = { [BASE_ZOOM]: collector.buildRanges() };

  function computeRanges(z: number): TileRange[] {
    if (z > BASE_ZOOM) throw new RangeError(`z must be at most ${BASE_ZOOM}, got ${z}`);
    return (rangesByZoom[z] ??= computeParentRanges(computeRanges(z + 1), z));
  }

  return { bbox: expandBox(computeBoundingBox(coordinates), radiusM), computeRanges };
}
