import { isPackLocked, isPackPending, type OfflinePack } from '@tarnway/core/tiles/pack';
import { findPlanProblem, type PackPlan } from '@tarnway/core/tiles/pack-plan';
import { isSourceLocked } from '@tarnway/core/tiles/map-source';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { createOfflinePackRepository } from '../../database/offline-pack-repository';
import { ignoreDiskFull } from '../errors/ignore-disk-full';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import type { RoutesController } from '../routes/routes-controller';
import { describePlanProblem } from './describe-plan-problem';
import { startDownloadQueue } from './download-queue';
import { createMbtilesImport } from './mbtiles-import';
import { createPackList } from './pack-list';
import { TILES_DIRECTORY } from './pack-tile-source';
import { readRouteCoverage } from './read-route-coverage';
import { createTileAccess } from './tile-access';
import { deletePackFiles } from './tile-files';

interface OfflinePacksDependencies {
  mapSources: MapSourcesController;
  routes: RoutesController;
}

function buildQueuedPack(
  plan: PackPlan,
  identity: Pick<OfflinePack, 'id' | 'name' | 'routeId' | 'createdAtMs'>,
): OfflinePack {
  const { source, bbox, minZoom, maxZoom, tileRanges, elevationRanges, tileCount } = plan;
  return {
    ...identity,
    sourceId: source.id,
    sourceName: source.name,
    attribution: source.attribution,
    tileSize: source.tileSize,
    featured: source.kind === 'featured',
    bbox,
    minZoom,
    maxZoom,
    tileRanges,
    elevationRanges,
    tileCount,
    storedTileCount: 0,
    absentTileCount: 0,
    bytes: 0,
    state: 'queued',
    failure: null,
  };
}

export async function createOfflinePacksController(
  context: FeatureContext,
  { mapSources, routes }: OfflinePacksDependencies,
) {
  const { services, settings } = context;
  const repository = createOfflinePackRepository(context.database);
  const rows = await repository.listPacks().catch((error: unknown) => {
    context.toasts.showError(error);
    return [];
  });
  const restoredPacks = rows
    .filter((row) => !row.isHidden)
    .map(({ pack }): OfflinePack => (isPackPending(pack) ? { ...pack, state: 'queued' } : pack));
  const packList = createPackList(repository, restoredPacks);
  const enqueuePurge = pLimit(1);
  const isSubscribed = () => settings.store.getState().subscriptionActive;

  /** The row is deleted last, so that start-up can finish an interrupted purge. */
  function purgePack(pack: OfflinePack): Promise<void> {
    return enqueuePurge(async () => {
      await deletePackFiles(services, pack, packList.getPacks());
      await repository.deletePack(pack.id);
    });
  }

  for (const { pack } of rows.filter((row) => row.isHidden)) {
    purgePack(pack).catch((error) => console.error(`purge of pack ${pack.id} failed`, error));
  }
  const downloadQueue = startDownloadQueue(context, {
    packList,
    mapSources,
    waitForPurges: () => enqueuePurge(() => {}),
  });
  const mbtilesImport = createMbtilesImport(services, { repository, packList, purgePack });

  function estimateRemainingByteCount({ sourceId, tileCount, storedTileCount }: OfflinePack): number {
    return (tileCount - storedTileCount) * (mapSources.findSource(sourceId)?.averageTileByteCount ?? 0);
  }

  /** The free storage that remains after the queued downloads. Null if the platform does not report it. */
  async function getAvailableByteCount(): Promise<number | null> {
    const freeByteCount = await services.fileStorage.getFreeByteCount();
    if (freeByteCount === null) return null;
    const pendingPacks = packList.getPacks().filter(isPackPending);
    return Math.max(
      0,
      pendingPacks.reduce((count, pack) => count - estimateRemainingByteCount(pack), freeByteCount),
    );
  }

  /** Queues a download and resolves to the pack id. Rejects with a `UserError` if the plan is refused. */
  async function createPack(name: string, plan: PackPlan, routeId: string | null = null): Promise<string> {
    if (isSourceLocked(plan.source, isSubscribed())) throw new UserError(t('offlinePacks.lockedSource'));
    const problem = findPlanProblem(plan, await getAvailableByteCount());
    if (problem) throw new UserError(describePlanProblem(problem, plan));
    const pack = buildQueuedPack(plan, {
      id: services.generateId(),
      name,
      routeId,
      createdAtMs: services.clock.getNowMs(),
    });
    await repository.insertPack({ ...pack, isHidden: false });
    packList.addPack(pack);
    return pack.id;
  }

  async function pausePack(packId: string): Promise<void> {
    const pack = packList.findPack(packId);
    if (!pack || !isPackPending(pack)) return;
    await Promise.all([packList.updateStatus(packId, { state: 'paused' }), downloadQueue.waitForJobs([packId])]);
  }

  /** Continues a paused or failed download. */
  async function resumePack(packId: string): Promise<void> {
    const state = packList.findPack(packId)?.state;
    if (state === 'paused' || state === 'failed')
      await packList.updateStatus(packId, { state: 'queued', failure: null });
  }

  async function deletePacks(packs: readonly OfflinePack[]): Promise<void> {
    const packIds = packs.map((pack) => pack.id);
    // Deleting a pack is how the user frees a full disk, so it must not depend on a write.
    for (const packId of packIds) await repository.updatePack(packId, { isHidden: true }).catch(ignoreDiskFull);
    packList.removePacks(packIds);
    await downloadQueue.waitForJobs(packIds);
    await Promise.all(packs.map(purgePack));
  }

  async function wipeData(): Promise<void> {
    await mbtilesImport.cancelImport();
    await deletePacks(packList.getPacks());
    await enqueuePurge(() => services.fileStorage.deleteDirectory(TILES_DIRECTORY));
  }

  const listUnlockedPacks = () => packList.getPacks().filter((pack) => !isPackLocked(pack, isSubscribed()));

  return {
    ...createTileAccess(context, mapSources, packList.store),
    store: packList.store,
    mbtilesImport,
    getAvailableByteCount,
    createPack,
    pausePack,
    resumePack,
    renamePack: packList.renamePack,
    /** Also cancels its download. */
    deletePack: (packId: string) => deletePacks(packList.getPacks().filter((pack) => pack.id === packId)),
    readRouteCoverage: (routeId: string) => readRouteCoverage(services, routes, routeId, listUnlockedPacks()),
    wipeData,
  };
}
