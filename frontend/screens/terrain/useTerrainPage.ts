import { toBase64 } from '@exodus/bytes/base64.js';
import { WORLD_BOUNDS } from '@tarnway/core/tiles/catalog';
import { getMaxZoom } from '@tarnway/core/tiles/map-source';
import { useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { readDrapedTile } from '../../features/terrain/read-draped-tile';
import type { TerrainScene } from '../../features/terrain/terrain-scene';
import { useTileLayers } from '../../hooks/useTileLayers';
import type { TerrainEvent, TerrainFailure, TerrainViewHandle } from '../../services/terrain-view';
import { useSceneSync } from './useSceneSync';

/** The app's side of the 3D page: starts it, keeps its scene current and answers its tile requests. */
export function useTerrainPage(scene: TerrainScene, onFailure: (failure: TerrainFailure) => void) {
  const { services, offlinePacks } = useRuntime();
  const { elevation } = services.tileCatalog;
  const viewRef = useRef<TerrainViewHandle>(null);
  /** Null until the page accepts commands. */
  const [page, setPage] = useState<TerrainViewHandle | null>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const [flightFraction, setFlightFraction] = useState<number | null>(null);
  // The view reaches to the horizon, so it can show any pack.
  const tileLayers = useTileLayers({ ...scene.camera, bounds: WORLD_BOUNDS });
  useSceneSync(page, scene, tileLayers);

  async function answerTileRequest({ requestId, kind, tile }: Extract<TerrainEvent, { type: 'tileRequested' }>) {
    const bytes = await (kind === 'map'
      ? readDrapedTile(tileLayers, tile)
      : offlinePacks.elevationSource.getTile(tile.z, tile.x, tile.y));
    viewRef.current?.sendCommand({ type: 'resolveTile', requestId, base64: bytes && toBase64(bytes) });
  }

  function handleEvent(event: TerrainEvent): void {
    switch (event.type) {
      case 'ready':
        viewRef.current?.sendCommand({
          type: 'start',
          camera: scene.camera,
          elevation: { tileSize: elevation.tileSize, maxZoom: getMaxZoom(elevation) },
        });
        return setPage(viewRef.current);
      case 'drawn':
        return setIsDrawn(true);
      case 'failed':
        return onFailure(event.failure);
      case 'tileRequested':
        return void answerTileRequest(event);
      case 'flightProgressed':
        return setFlightFraction(event.fraction);
    }
  }

  return { viewRef, handleEvent, page, isDrawn, flightFraction, creditedSources: [...tileLayers, elevation] };
}
