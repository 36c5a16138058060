import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { hasSpaceFor } from '@tarnway/core/tiles/pack-plan';
import { readTileSize } from '@tarnway/core/tiles/tile-image';
import { computeRangeBounds, countTiles, iterateTiles } from '@tarnway/core/tiles/tile-range';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { OfflinePackRepository } from '../../database/offline-pack-repository';
import type { PickedFile } from '../../services/file-picker';
import type { Services } from '../../services/services';
import { createImportError, openMbtilesFile, type MbtilesFile } from './mbtiles-file';
import type { PackList } from './pack-list';
import { getTilePath } from './pack-tile-source';

const MAX_FILE_BYTE_COUNT = 2_000_000_000;
const TILES_PER_CHUNK = 50;

/** Tiles below this zoom extend far beyond the mapped area, so they do not count toward its bounding box. */
const MIN_BOUNDS_ZOOM = 12;

interface MbtilesImportDependencies {
  repository: OfflinePackRepository;
  packList: PackList;
  purgePack(pack: OfflinePack): Promise<void>;
}

async function describePack(
  id: string,
  file: PickedFile,
  mbtiles: MbtilesFile,
  createdAtMs: number,
): Promise<OfflinePack> {
  const tileRanges = await mbtiles.readTileRanges();
  const { z: minZoom, minX, minY } = tileRanges[0];
  const maxZoom = tileRanges[tileRanges.length - 1]?.z ?? minZoom;
  const tileSize = readTileSize(await mbtiles.readTile({ z: minZoom, x: minX, y: minY }));
  if (!tileSize) throw createImportError('tileSize');
  const baseName = file.name.replace(/\.mbtiles$/i, '').slice(0, MAX_NAME_LENGTH);
  const tileCount = countTiles(tileRanges);
  return {
    id,
    name: (await mbtiles.readMetadata('name')) || baseName || t('offlinePacks.import.defaultName'),
    sourceId: id,
    sourceName: 'MBTiles',
    attribution: await mbtiles.readMetadata('attribution'),
    tileSize,
    featured: false,
    bbox: computeRangeBounds(tileRanges.filter((range) => range.z >= Math.min(MIN_BOUNDS_ZOOM, maxZoom))),
    minZoom,
    maxZoom,
    tileRanges,
    elevationRanges: [],
    tileCount,
    storedTileCount: tileCount,
    absentTileCount: 0,
    bytes: 0,
    routeId: null,
    state: 'done',
    failure: null,
    createdAtMs,
  };
}

/** Copies the tiles under a hidden pack and then publishes it, so that an import is whole or absent. */
export function createMbtilesImport(
  services: Services,
  { repository, packList, purgePack }: MbtilesImportDependencies,
) {
  const { fileStorage, clock } = services;
  const store = createStore<{ progress: { fileName: string; fraction: number } | null }>(() => ({ progress: null }));
  let isCanceled = false;
  let completion: Promise<unknown> = Promise.resolve();

  /** Resolves to the number of bytes written. */
  async function copyTiles(pack: OfflinePack, mbtiles: MbtilesFile, fileName: string): Promise<number> {
    let byteCount = 0;
    let copiedCount = 0;
    for (const tile of iterateTiles(pack.tileRanges)) {
      if (isCanceled) break;
      const image = await mbtiles.readTile(tile);
      await fileStorage.writeFile(getTilePath(pack.sourceId, tile), image);
      byteCount += image.length;
      if (++copiedCount % TILES_PER_CHUNK > 0) continue;
      store.setState({ progress: { fileName, fraction: copiedCount / pack.tileCount } });
      await clock.yieldToEventLoop();
    }
    return byteCount;
  }

  async function storePack(file: PickedFile, mbtiles: MbtilesFile): Promise<OfflinePack | null> {
    const pack = await describePack(services.generateId(), file, mbtiles, clock.getNowMs());
    await repository.insertPack({ ...pack, isHidden: true });
    try {
      pack.bytes = await copyTiles(pack, mbtiles, file.name);
      if (isCanceled) return null;
      await repository.updatePack(pack.id, { bytes: pack.bytes, isHidden: false });
      packList.addPack(pack);
      return pack;
    } finally {
      if (!packList.findPack(pack.id)) await purgePack(pack);
    }
  }

  async function runImport(file: PickedFile): Promise<OfflinePack | null> {
    if (file.byteCount > MAX_FILE_BYTE_COUNT) throw createImportError('tooLarge');
    // The reader's copy of the file and the extracted tiles exist at the same time.
    if (!hasSpaceFor(2 * file.byteCount, await fileStorage.getFreeByteCount()))
      throw createImportError('notEnoughSpace');
    const mbtiles = await openMbtilesFile(services.mbtilesReader, file);
    return storePack(file, mbtiles).finally(mbtiles.closeFile);
  }

  /** Resolves to null if the import is canceled. Rejects with a `UserError` if the file is refused. */
  async function importFile(file: PickedFile): Promise<OfflinePack | null> {
    if (store.getState().progress) throw createImportError('busy');
    isCanceled = false;
    store.setState({ progress: { fileName: file.name, fraction: 0 } });
    const result = runImport(file).finally(() => store.setState({ progress: null }));
    completion = Promise.allSettled([result]);
    return result;
  }

  /** Resolves when the copied tiles are deleted. */
  async function cancelImport(): Promise<void> {
    isCanceled = true;
    await completion;
  }

  return { store, importFile, cancelImport };
}
