// SKELETON
import type { FeatureContext } from '../feature-context';
import type { RoutesController } from '../routes/routes-controller';

interface RouteSearchDependencies {
  routes: RoutesController;
}

export type RouteSearchController = Awaited<ReturnType<typeof createRouteSearchController>>;

export async function createRouteSearchController(context: FeatureContext, dependencies: RouteSearchDependencies) {
  return { async wipeData() {} };
}
