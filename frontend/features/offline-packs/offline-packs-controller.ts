import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { createStore } from 'zustand/vanilla';
import type { FeatureContext } from '../feature-context';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import type { RoutesController } from '../routes/routes-controller';
import { createTileAccess } from './tile-access';

interface OfflinePacksDependencies {
  mapSources: MapSourcesController;
  routes: RoutesController;
}

export type OfflinePacksController = Awaited<ReturnType<typeof createOfflinePacksController>>;

export async function createOfflinePacksController(context: FeatureContext, { mapSources }: OfflinePacksDependencies) {
  const store = createStore<{ packs: readonly OfflinePack[] }>(() => ({ packs: [] }));
  return { store, ...createTileAccess(context, mapSources, store), async wipeData() {} };
}
