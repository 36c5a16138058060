import type { OfflinePack, PackFailure, PackProgress } from '@tarnway/core/tiles/pack';
import { hasSpaceFor } from '@tarnway/core/tiles/pack-plan';
import { getWorldwideMaxZoom } from '@tarnway/core/tiles/map-source';
import { getTileKey } from '@tarnway/core/tiles/tile-index';
import { countTiles, iterateTiles, listZooms } from '@tarnway/core/tiles/tile-range';
import type { MapSource, TileAddress, TileProvider, TileRange } from '@tarnway/core/tiles/types';
import { fillUrlTemplate } from '@tarnway/core/tiles/url-template';
import type { Services } from '../../services/services';
import { isDiskFullError } from '../errors/user-error';
import { getTilePath } from './pack-tile-source';
import { deleteImageCopies, findRepeatedImage, hasMissingTiles } from './tile-checks';
import type { FetchTile } from './tile-fetcher';
import { scanStoredTiles } from './tile-files';

export const DOWNLOAD_CONCURRENCY = 4;

/** A single bad tile does not keep the others from downloading, but a run of them means that the server is down. */
const MAX_CONSECUTIVE_FAILURE_COUNT = DOWNLOAD_CONCURRENCY;
const TILES_PER_SPACE_CHECK = 100;

export interface DownloadJob {
  pack: OfflinePack;
  source: MapSource;
  fetchTile: FetchTile;
  /** The job also aborts it, after a fatal failure. */
  abortController: AbortController;
  /** True if a finished pack includes the map tile. */
  isTileShared(tile: TileAddress): boolean;
  onProgress(progress: PackProgress): void;
}

export interface DownloadResult extends PackProgress {
  /** Null if the pack is complete, or if the caller aborted the job. */
  failure: PackFailure | null;
  /** The highest zoom at which the server has tiles. */
  maxZoom: number;
}

async function scanPack(services: Services, pack: OfflinePack) {
  const map = await scanStoredTiles(services, { sourceId: pack.sourceId, ranges: pack.tileRanges });
  const elevation = await scanStoredTiles(services, {
    sourceId: services.tileCatalog.elevation.id,
    ranges: pack.elevationRanges,
  });
  const progress: PackProgress = {
    storedTileCount: map.tileKeys.size + elevation.tileKeys.size,
    absentTileCount: 0,
    bytes: map.byteCount + elevation.byteCount,
  };
  return { mapTileKeys: map.tileKeys, elevationTileKeys: elevation.tileKeys, progress };
}

/** Requests the tiles of a pack that are not on disk. */
export async function downloadPack(services: Services, job: DownloadJob): Promise<DownloadResult> {
  const { fileStorage, tileCatalog } = services;
  const { pack, source, abortController } = job;
  const { signal } = abortController;
  const { mapTileKeys, elevationTileKeys, progress } = await scanPack(services, pack);
  const failures: { fatal: PackFailure | null; lastTile: PackFailure | null } = { fatal: null, lastTile: null };
  const absentTilesByZoom: TileAddress[][] = [];
  let consecutiveFailureCount = 0;
  let maxStoredZoom: number | null = null;

  function abortJob(failure: PackFailure): void {
    failures.fatal ??= failure;
    abortController.abort();
  }

  async function storeTile(sourceId: string, tile: TileAddress, bytes: Uint8Array): Promise<void> {
    await fileStorage.writeFile(getTilePath(sourceId, tile), bytes);
    progress.bytes += bytes.length;
    const isSpaceCheckDue = ++progress.storedTileCount % TILES_PER_SPACE_CHECK === 0;
    if (isSpaceCheckDue && !hasSpaceFor(0, await fileStorage.getFreeByteCount())) abortJob('diskFull');
  }

  function recordTileFailure(failure: PackFailure): void {
    failures.lastTile = failure;
    if (failure === 'rateLimited' || ++consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) abortJob(failure);
  }

  /** Resolves to the tiles that the server does not have. */
  async function downloadRanges(provider: TileProvider, ranges: readonly TileRange[], storedKeys: Set<number>) {
    const absentTiles: TileAddress[] = [];
    const sharedIterator = iterateTiles(ranges);
    async function runWorker(): Promise<void> {
      for (const tile of sharedIterator) {
        if (storedKeys.has(getTileKey(tile))) continue;
        const response = await job.fetchTile(fillUrlTemplate(provider.urlTemplate, tile));
        if (signal.aborted) return;
        if (response.type === 'failure') {
          recordTileFailure(response.failure);
          continue;
        }
        consecutiveFailureCount = 0;
        if (response.type === 'image') {
          await storeTile(provider.id, tile, response.bytes);
        } else {
          absentTiles.push(tile);
          progress.absentTileCount++;
        }
        job.onProgress(progress);
      }
    }
    const handleWriteError = (error: unknown) => abortJob(classifyStorageError(error));
    await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, () => runWorker().catch(handleWriteError)));
    return absentTiles;
  }

  /** The copies are deleted, also at lower zooms, so that a retry requests those tiles again. */
  async function rejectRepeatedImage(image: Uint8Array, z: number): Promise<void> {
    const ranges = pack.tileRanges.filter((range) => range.z <= z);
    await deleteImageCopies(fileStorage, { sourceId: source.id, ranges }, image, job.isTileShared);
    Object.assign(progress, (await scanPack(services, pack)).progress);
    abortJob('identicalTiles');
  }

  async function downloadZoom(z: number): Promise<void> {
    const ranges = pack.tileRanges.filter((range) => range.z === z);
    const absentTiles = await downloadRanges(source, ranges, mapTileKeys);
    if (signal.aborted) return;
    if (absentTiles.length < countTiles(ranges)) maxStoredZoom = z;
    absentTilesByZoom.push(absentTiles);
    const repeatedImage = await findRepeatedImage(fileStorage, { sourceId: source.id, ranges });
    if (repeatedImage) await rejectRepeatedImage(repeatedImage, z);
  }

  function getFailure(): PackFailure | null {
    if (signal.aborted) return failures.fatal;
    if (failures.lastTile) return failures.lastTile;
    if (maxStoredZoom === null) return 'noTiles';
    const absentTiles = absentTilesByZoom.flat();
    const worldwideMaxZoom = getWorldwideMaxZoom(source);
    const isIncomplete =
      absentTiles.some((tile) => tile.z <= worldwideMaxZoom) || hasMissingTiles(absentTiles, pack.tileRanges);
    return isIncomplete ? 'missingTiles' : null;
  }

  job.onProgress(progress);
  for (const z of listZooms(pack)) await downloadZoom(z);
  if (maxStoredZoom !== null) await downloadRanges(tileCatalog.elevation, pack.elevationRanges, elevationTileKeys);
  return { ...progress, failure: getFailure(), maxZoom: maxStoredZoom ?? pack.maxZoom };
}

export function classifyStorageError(error: unknown): PackFailure {
  return isDiskFullError(error) ? 'diskFull' : 'writeFailed';
}
