import { useSyncExternalStore } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import type { MapViewport } from '../services/map-view';
import type { TileLayer } from '../services/tile-source';

/** The array keeps its identity while the layers are unchanged. `sourceId` overrides the selected source. */
export function useTileLayers(viewport: MapViewport, sourceId?: string): readonly TileLayer[] {
  const { offlinePacks } = useRuntime();
  return useSyncExternalStore(offlinePacks.subscribeToTileLayers, () => offlinePacks.getTileLayers(viewport, sourceId));
}
