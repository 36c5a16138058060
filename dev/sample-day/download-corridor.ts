import { splitIntoSegments } from '@tarnway/core/route/route-line';
import { createCorridorArea } from '@tarnway/core/tiles/corridor';
import { planPack } from '@tarnway/core/tiles/pack-plan';
import type { Runtime } from '@tarnway/frontend/features/runtime';

const CORRIDOR_RADIUS_M = 1000;
const ZOOM_RANGE = { minZoom: 10, maxZoom: 15 };

/** Queues a pack along the route, unless the route has one. */
export async function startCorridorDownload(runtime: Runtime, routeId: string): Promise<void> {
  const { mapSources, offlinePacks, routes, services } = runtime;
  const route = await routes.readRoute(routeId);
  if (!route || offlinePacks.store.getState().packs.some((pack) => pack.routeId === routeId)) return;
  const area = createCorridorArea(splitIntoSegments(route), CORRIDOR_RADIUS_M);
  const plan = planPack(area, ZOOM_RANGE, mapSources.defaultSource, services.tileCatalog.elevation);
  await offlinePacks.createPack(route.name, plan, routeId);
}
