import type { LatLon } from '../geo/types';
import { containsPosition } from './bounds';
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
