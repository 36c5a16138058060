import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { containsColumn, containsTile, getTileKey, listColumns } from '@tarnway/core/tiles/tile-index';
import type { TileRange } from '@tarnway/core/tiles/types';
import type { Services } from '../../services/services';
import { getColumnDirectory, getSourceDirectory, getTilePath } from './pack-tile-source';

/** The tiles that a pack has in the directory of one source. */
export interface TileSet {
  sourceId: string;
  ranges: readonly TileRange[];
}

function listTileSets({ tileCatalog }: Services, pack: OfflinePack): TileSet[] {
  const mapTiles = { sourceId: pack.sourceId, ranges: pack.tileRanges };
  return pack.featured ? [mapTiles, { sourceId: tileCatalog.elevation.id, ranges: pack.elevationRanges }] : [mapTiles];
}

/** The files are the record of a download. An empty file, which a power failure can leave, counts as missing. */
export async function scanStoredTiles({ fileStorage, clock }: Services, { sourceId, ranges }: TileSet) {
  const tileKeys = new Set<number>();
  let byteCount = 0;
  for (const { z, x } of listColumns(ranges)) {
    const fileSizes = await fileStorage.listFileSizes(getColumnDirectory(sourceId, z, x));
    for (const [name, fileSize] of fileSizes) {
      const tile = { z, x, y: Number(name) };
      if (fileSize === 0 || !containsTile(ranges, tile)) continue;
      tileKeys.add(getTileKey(tile));
      byteCount += fileSize;
    }
    if (fileSizes.size > 0) await clock.yieldToEventLoop();
  }
  return { tileKeys, byteCount };
}

/** Deletes one column at a time, because a recursive deletion blocks the JS thread on a phone. */
async function deleteSourceDirectory({ fileStorage, clock }: Services, sourceId: string): Promise<void> {
  const directory = getSourceDirectory(sourceId);
  for (const zoomName of await fileStorage.listDirectory(directory)) {
    for (const columnName of await fileStorage.listDirectory(`${directory}/${zoomName}`)) {
      await fileStorage.deleteDirectory(`${directory}/${zoomName}/${columnName}`);
      await clock.yieldToEventLoop();
    }
  }
  await fileStorage.deleteDirectory(directory);
}

async function deleteUnsharedTiles(
  { fileStorage, clock }: Services,
  { sourceId, ranges }: TileSet,
  keptSets: TileSet[],
) {
  for (const column of listColumns(ranges)) {
    const directory = getColumnDirectory(sourceId, column.z, column.x);
    if (keptSets.some((kept) => containsColumn(kept.ranges, column))) {
      const tiles = (await fileStorage.listDirectory(directory)).map((name) => ({ ...column, y: Number(name) }));
      const unsharedTiles = tiles.filter((tile) => !keptSets.some((kept) => containsTile(kept.ranges, tile)));
      for (const tile of unsharedTiles) await fileStorage.deleteFile(getTilePath(sourceId, tile));
    } else {
      await fileStorage.deleteDirectory(directory);
    }
    await clock.yieldToEventLoop();
  }
}

/** Deletes the files of `pack` that none of `keptPacks` includes. */
export async function deletePackFiles(services: Services, pack: OfflinePack, keptPacks: readonly OfflinePack[]) {
  const allKeptSets = keptPacks.flatMap((keptPack) => listTileSets(services, keptPack));
  for (const tileSet of listTileSets(services, pack)) {
    const keptSets = allKeptSets.filter((kept) => kept.sourceId === tileSet.sourceId);
    if (keptSets.length === 0) await deleteSourceDirectory(services, tileSet.sourceId);
    else await deleteUnsharedTiles(services, tileSet, keptSets);
  }
}
