import { isPackLocked, type OfflinePack, type PackFailure, type PackProgress } from '@tarnway/core/tiles/pack';
import { containsTile } from '@tarnway/core/tiles/tile-index';
import type { TileAddress } from '@tarnway/core/tiles/types';
import { t } from 'i18next';
import type { FeatureContext } from '../feature-context';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import { classifyStorageError, downloadPack } from './download-pack';
import type { PackList } from './pack-list';
import { createTileFetcherFactory } from './tile-fetcher';

const PUBLISH_INTERVAL_MS = 500;
const SAVE_INTERVAL_MS = 5000;

interface DownloadQueueDependencies {
  packList: PackList;
  mapSources: MapSourcesController;
  /** A download must not count a file that a deletion is about to remove. */
  waitForPurges(): Promise<void>;
}

/** Downloads one queued pack at a time. It reacts to the stores, so callers only change the state of a pack. */
export function startDownloadQueue(context: FeatureContext, dependencies: DownloadQueueDependencies) {
  const { services, deviceStore, settings, toasts } = context;
  const { packList, mapSources, waitForPurges } = dependencies;
  const createTileFetcher = createTileFetcherFactory(context);
  let activeJob: { packId: string; abortController: AbortController } | null = null;
  let jobCompletion = Promise.resolve();

  function canDownload(pack: OfflinePack): boolean {
    return deviceStore.getState().isOnline && !isPackLocked(pack, settings.store.getState().subscriptionActive);
  }

  function isTileShared(sourceId: string, tile: TileAddress): boolean {
    return packList
      .getPacks()
      .some((pack) => pack.state === 'done' && pack.sourceId === sourceId && containsTile(pack.tileRanges, tile));
  }

  function createProgressListener({ id, tileCount }: OfflinePack) {
    let published = { percent: -1, timeMs: 0 };
    let savedAtMs = services.clock.getNowMs();
    return (progress: PackProgress) => {
      const timeMs = services.clock.getNowMs();
      const percent = Math.floor((100 * progress.storedTileCount) / tileCount);
      if (percent === published.percent && timeMs - published.timeMs < PUBLISH_INTERVAL_MS) return;
      published = { percent, timeMs };
      packList.publishProgress(id, progress);
      if (timeMs - savedAtMs < SAVE_INTERVAL_MS) return;
      savedAtMs = timeMs;
      packList.saveProgress(id, progress).catch(toasts.showError);
    };
  }

  async function failPack({ id }: OfflinePack, failure: PackFailure, progress?: PackProgress): Promise<void> {
    await packList.updateStatus(id, { ...progress, state: 'failed', failure });
  }

  async function runJob(pack: OfflinePack, abortController: AbortController): Promise<void> {
    await packList.updateStatus(pack.id, { state: 'downloading' });
    await waitForPurges();
    const source = mapSources.findSource(pack.sourceId);
    if (!source?.allowsPacks) return failPack(pack, 'sourceRemoved');
    const { failure, maxZoom, ...progress } = await downloadPack(services, {
      pack,
      source,
      abortController,
      fetchTile: createTileFetcher(abortController.signal),
      isTileShared: (tile) => isTileShared(pack.sourceId, tile),
      onProgress: createProgressListener(pack),
    });
    if (packList.findPack(pack.id)?.state !== 'downloading') return packList.updateStatus(pack.id, progress);
    if (failure) return failPack(pack, failure, progress);
    if (abortController.signal.aborted) return packList.updateStatus(pack.id, { ...progress, state: 'queued' });
    return packList.updateStatus(pack.id, { ...progress, maxZoom, state: 'done' });
  }

  function announceResult(packId: string): void {
    const pack = packList.findPack(packId);
    // A new toast would end the Undo that the current one offers.
    if (!pack || toasts.store.getState().toast?.action) return;
    const { name, state } = pack;
    if (state === 'done') toasts.showToast({ message: t('offlinePacks.toasts.done', { name }) });
    if (state === 'failed') toasts.showToast({ message: t('offlinePacks.toasts.failed', { name }), kind: 'error' });
  }

  function startJob(pack: OfflinePack): void {
    activeJob = { packId: pack.id, abortController: new AbortController() };
    jobCompletion = runJob(pack, activeJob.abortController)
      .catch((error) => failPack(pack, classifyStorageError(error)))
      .then(() => announceResult(pack.id), toasts.showError)
      .finally(() => {
        activeJob = null;
        updateQueue();
      });
  }

  function updateQueue(): void {
    if (activeJob) {
      const pack = packList.findPack(activeJob.packId);
      if (pack?.state !== 'downloading' || !canDownload(pack)) activeJob.abortController.abort();
    } else if (deviceStore.getState().isForeground) {
      const nextPack = packList.getPacks().find((pack) => pack.state === 'queued' && canDownload(pack));
      if (nextPack) startJob(nextPack);
    }
  }

  for (const store of [packList.store, deviceStore, settings.store]) store.subscribe(updateQueue);
  updateQueue();

  return {
    /** Resolves when no job of these packs can write another file. */
    async waitForJobs(packIds: readonly string[]): Promise<void> {
      if (activeJob && packIds.includes(activeJob.packId)) await jobCompletion;
    },
  };
}
