import type { LatLon } from '@tarnway/core/geo/types';
import { splitIntoSegments } from '@tarnway/core/route/route-line';
import { intersectsBox } from '@tarnway/core/tiles/bounds';
import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { computeRouteCoverage, MIN_NAVIGATION_ZOOM, type RouteCoverage } from '@tarnway/core/tiles/route-coverage';
import { containsTile, getTileKey } from '@tarnway/core/tiles/tile-index';
import { getTileAt, listZooms } from '@tarnway/core/tiles/tile-range';
import type { Services } from '../../services/services';
import type { RoutesController } from '../routes/routes-controller';
import { scanStoredTiles } from './tile-files';

async function createCoverageTest(services: Services, pack: OfflinePack): Promise<(position: LatLon) => boolean> {
  const zooms = listZooms(pack).filter((z) => z >= MIN_NAVIGATION_ZOOM);
  if (pack.storedTileCount === pack.tileCount) {
    return (position) => zooms.some((z) => containsTile(pack.tileRanges, getTileAt(position, z)));
  }
  const { tileKeys } = await scanStoredTiles(services, { sourceId: pack.sourceId, ranges: pack.tileRanges });
  return (position) => zooms.some((z) => tileKeys.has(getTileKey(getTileAt(position, z))));
}

/** Resolves to null if no part of the route has a stored tile of `packs`. A route far from all packs is not read. */
export async function readRouteCoverage(
  services: Services,
  routes: RoutesController,
  routeId: string,
  packs: readonly OfflinePack[],
): Promise<RouteCoverage | null> {
  const detailedPacks = packs.filter((pack) => pack.maxZoom >= MIN_NAVIGATION_ZOOM);
  const overview = detailedPacks.length > 0 ? await routes.readRouteOverview(routeId) : null;
  const nearbyPacks = detailedPacks.filter((pack) => overview && intersectsBox(pack.bbox, overview.outline.bounds));
  const route = nearbyPacks.length > 0 ? await routes.readRoute(routeId) : null;
  if (!route) return null;
  const tests = await Promise.all(nearbyPacks.map((pack) => createCoverageTest(services, pack)));
  const coverage = computeRouteCoverage(splitIntoSegments(route), (position) => tests.some((test) => test(position)));
  return coverage.fraction > 0 ? coverage : null;
}
