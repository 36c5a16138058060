import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { buildTileLayers, type TileLayerDescriptor, type TileLayerInput } from '@tarnway/core/tiles/tile-layers';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/subscription';
import type { TileLayer, TileSource } from '../../services/tile-source';
import type { FeatureContext } from '../feature-context';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import { createOnlineTileSource } from '../map-sources/online-tile-source';
import { createPackTileSource } from './pack-tile-source';

/** Supplies the maps with stored and online tiles. */
export function createTileAccess(
  { services, settings, deviceStore }: FeatureContext,
  mapSources: MapSourcesController,
  packStore: StoreApi<{ packs: readonly OfflinePack[] }>,
) {
  const { fileStorage, httpClient, tileCatalog } = services;
  const layerListCache = new Map<string, readonly TileLayer[]>();

  function createTileLayer(descriptor: TileLayerDescriptor): TileLayer {
    if (descriptor.kind === 'pack') {
      return { ...descriptor, source: createPackTileSource(fileStorage, descriptor.sourceId) };
    }
    const { urlTemplate } = mapSources.findSource(descriptor.sourceId) ?? mapSources.defaultSource;
    return { ...descriptor, source: createOnlineTileSource(httpClient, urlTemplate) };
  }

  /** Returns the same array for the same layers. `sourceId` overrides the selected source. */
  function getTileLayers(viewport: TileLayerInput['viewport'], sourceId?: string): readonly TileLayer[] {
    const descriptors = buildTileLayers({
      viewport,
      selectedSource: mapSources.findSource(sourceId ?? null) ?? mapSources.getSelectedSource(),
      defaultSource: mapSources.defaultSource,
      packs: packStore.getState().packs,
      isOnline: deviceStore.getState().isOnline,
      subscriptionActive: settings.store.getState().subscriptionActive,
    });
    const cacheKey = descriptors.map((descriptor) => descriptor.id).join('\n');
    const layers = layerListCache.get(cacheKey) ?? descriptors.map(createTileLayer);
    layerListCache.set(cacheKey, layers);
    return layers;
  }

  /** Calls `listener` whenever the result of `getTileLayers` may have changed. */
  function subscribeToTileLayers(listener: () => void): Unsubscribe {
    const stores = [packStore, mapSources.store, settings.store, deviceStore];
    const subscriptions = stores.map((store) => store.subscribe(listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  const storedElevation = createPackTileSource(fileStorage, tileCatalog.elevation.id);
  const onlineElevation = createOnlineTileSource(httpClient, tileCatalog.elevation.urlTemplate);

  /** Tiles of `tileCatalog.elevation`: from featured packs, else online. */
  const elevationSource: TileSource = {
    ...onlineElevation,
    async getTile(z, x, y) {
      const storedBytes = await storedElevation.getTile(z, x, y);
      return storedBytes ?? (deviceStore.getState().isOnline ? onlineElevation.getTile(z, x, y) : null);
    },
  };

  return { getTileLayers, subscribeToTileLayers, elevationSource };
}
