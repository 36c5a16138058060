import type { LatLon } from '../geo/types';
import { containsPosition } from './bounds';
import { WORLD_BOUNDS } from './catalog';
import { PACK_ZOOM_LIMITS } from './pack';
import type { MapSource, TileProvider } from './types';

/** Returns null if `position` is outside the coverage of `provider`. */
export function findMaxZoomAt(provider: TileProvider, position: LatLon): number | null {
  const regions = provider.regions.filter((region) => containsPosition(region.bounds, position));
  return regions.length === 0 ? null : getMaxZoom({ regions });
}

export function getMaxZoom({ regions }: Pick<TileProvider, 'regions'>): number {
  return Math.max(...regions.map((region) => region.maxZoom));
}

export function isSourceLocked(source: MapSource, subscriptionActive: boolean): boolean {
  return source.kind === 'featured' && !subscriptionActive;
}

/** The zoom up to which every tile is known to exist, or -1. The coverage of a custom source is unknown. */
export function getWorldwideMaxZoom({ kind, regions }: MapSource): number {
  const worldwideRegion = regions.find((region) => region.bounds === WORLD_BOUNDS);
  return worldwideRegion && kind !== 'custom' ? worldwideRegion.maxZoom : -1;
}

/** Returns `preferredSource` if it has packs of `requiredZoom` at `position`, else the source with the most detail. */
export function choosePackSource(
  preferredSource: MapSource,
  candidates: readonly MapSource[],
  position: LatLon,
  requiredZoom: number,
): MapSource {
  const getPackZoom = (source: MapSource) =>
    source.allowsPacks ? Math.min(findMaxZoomAt(source, position) ?? 0, PACK_ZOOM_LIMITS.maxZoom) : 0;
  if (getPackZoom(preferredSource) >= requiredZoom) return preferredSource;
  return candidates.reduce(
    (best, source) => (getPackZoom(source) > getPackZoom(best) ? source : best),
    preferredSource,
  );
}
