import type { BoundingBox } from '../geo/types';
import { getMaxZoom } from './map-source';
import { MAX_PACK_TILE_COUNT, PACK_ZOOM_LIMITS } from './pack';
import { clipRanges, computeBoxRanges, countTiles, listZooms } from './tile-range';
import type { CoverageRegion, MapSource, TileProvider, TileRange, ZoomRange } from './types';

/** The 3D view draws distant terrain from low zooms. */
const MIN_ELEVATION_ZOOM = 6;

/** Packs leave this much storage free, so that they never fill the disk that a recording needs. */
export const RESERVED_BYTE_COUNT = 50_000_000;

export interface PackArea {
  bbox: BoundingBox;
  /** Returns disjoint ranges. */
  computeRanges(z: number): TileRange[];
}

export interface PackPlan extends ZoomRange {
  source: MapSource;
  bbox: BoundingBox;
  tileRanges: TileRange[];
  elevationRanges: TileRange[];
  /** Map tiles and elevation tiles. */
  tileCount: number;
  estimatedByteCount: number;
  coverage: 'full' | 'partial' | 'none';
  /** The zoom at which the source ends in some of the area, or null if it has every requested zoom. */
  detailLimitZoom: number | null;
}

export type PlanProblem = 'viewOnly' | 'outsideCoverage' | 'zoomUnavailable' | 'tooManyTiles' | 'notEnoughSpace';

export function createBoxArea(bbox: BoundingBox): PackArea {
  return { bbox, computeRanges: (z) => computeBoxRanges(bbox, z) };
}

function planZoom(area: PackArea, { regions }: TileProvider, z: number) {
  const requested = area.computeRanges(z);
  const clipToRegions = (masks: readonly CoverageRegion[]) =>
    clipRanges(
      requested,
      masks.flatMap((region) => computeBoxRanges(region.bounds, z)),
    );
  const ranges = clipToRegions(regions.filter((region) => region.maxZoom >= z));
  const coveredCount = countTiles(clipToRegions(regions));
  return {
    z,
    ranges,
    coveredCount,
    requestedCount: countTiles(requested),
    lacksDetail: countTiles(ranges) < coveredCount,
  };
}

function classifyCoverage(levels: ReturnType<typeof planZoom>[]): PackPlan['coverage'] {
  if (levels.some((level) => level.coveredCount === 0)) return 'none';
  return levels.some((level) => level.coveredCount < level.requestedCount) ? 'partial' : 'full';
}

/** Selects the tiles of `area` that `source` has. A featured source also gets the tiles of `elevation`. */
export function planPack(area: PackArea, zoomRange: ZoomRange, source: MapSource, elevation: TileProvider): PackPlan {
  const { minZoom, maxZoom } = zoomRange;
  if (minZoom < PACK_ZOOM_LIMITS.minZoom || minZoom > maxZoom || maxZoom > PACK_ZOOM_LIMITS.maxZoom) {
    const limits = `${PACK_ZOOM_LIMITS.minZoom}-${PACK_ZOOM_LIMITS.maxZoom}`;
    throw new RangeError(`zoomRange must be within ${limits}, got ${minZoom}-${maxZoom}`);
  }
  const levels = listZooms({ ...PACK_ZOOM_LIMITS, maxZoom }).map((z) => planZoom(area, source, z));
  const coverage = classifyCoverage(levels);
  const tileRanges = coverage === 'none' ? [] : levels.flatMap((level) => (level.z >= minZoom ? level.ranges : []));
  const hasElevation = source.kind === 'featured' && tileRanges.length > 0;
  const elevationZooms = hasElevation ? listZooms({ minZoom: MIN_ELEVATION_ZOOM, maxZoom: getMaxZoom(elevation) }) : [];
  const elevationRanges = elevationZooms.flatMap((z) => planZoom(area, elevation, z).ranges);
  const firstLevelWithoutDetail = levels.find((level) => level.lacksDetail);
  return {
    source,
    bbox: area.bbox,
    minZoom,
    maxZoom: tileRanges[tileRanges.length - 1]?.z ?? minZoom,
    tileRanges,
    elevationRanges,
    tileCount: countTiles(tileRanges) + countTiles(elevationRanges),
    estimatedByteCount:
      countTiles(tileRanges) * source.averageTileByteCount +
      countTiles(elevationRanges) * elevation.averageTileByteCount,
    coverage,
    detailLimitZoom: firstLevelWithoutDetail ? firstLevelWithoutDetail.z - 1 : null,
  };
}

/** A null `freeByteCount` means that the platform does not report it. */
export function hasSpaceFor(byteCount: number, freeByteCount: number | null): boolean {
  return freeByteCount === null || byteCount + RESERVED_BYTE_COUNT <= freeByteCount;
}

export function findPlanProblem(plan: PackPlan, freeByteCount: number | null): PlanProblem | null {
  if (!plan.source.allowsPacks) return 'viewOnly';
  if (plan.coverage === 'none') return 'outsideCoverage';
  if (plan.tileRanges.length === 0) return 'zoomUnavailable';
  if (plan.tileCount > MAX_PACK_TILE_COUNT) return 'tooManyTiles';
  return hasSpaceFor(plan.estimatedByteCount, freeByteCount) ? null : 'notEnoughSpace';
}
