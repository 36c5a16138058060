// SKELETON
import type { FeatureContext } from '../feature-context';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import type { RoutesController } from '../routes/routes-controller';

interface OfflinePacksDependencies {
  mapSources: MapSourcesController;
  routes: RoutesController;
}

export type OfflinePacksController = Awaited<ReturnType<typeof createOfflinePacksController>>;

export async function createOfflinePacksController(context: FeatureContext, dependencies: OfflinePacksDependencies) {
  return { async wipeData() {} };
}
