// SKELETON
import type { MapViewport } from '../services/map-view';
import type { TileLayer } from '../services/tile-source';

/** The array keeps its identity while the layers are unchanged. `sourceId` overrides the selected source. */
export function useTileLayers(viewport: MapViewport, sourceId?: string): readonly TileLayer[] {
  return [];
}
