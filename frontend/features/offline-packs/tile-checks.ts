import { containsTile, getTileKey } from '@tarnway/core/tiles/tile-index';
import { iterateTiles } from '@tarnway/core/tiles/tile-range';
import type { TileAddress, TileRange } from '@tarnway/core/tiles/types';
import type { FileStorage } from '../../services/file-storage';
import { getTilePath } from './pack-tile-source';
import type { TileSet } from './tile-files';

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Returns the image if two or more tiles are stored and all are equal, as with a blank or "blocked" image. */
export async function findRepeatedImage(fileStorage: FileStorage, { sourceId, ranges }: TileSet) {
  let firstImage: Uint8Array | null = null;
  let imageCount = 0;
  for (const tile of iterateTiles(ranges)) {
    const image = await fileStorage.readFile(getTilePath(sourceId, tile));
    if (!image) continue;
    if (firstImage && !areBytesEqual(firstImage, image)) return null;
    firstImage = image;
    imageCount++;
  }
  return imageCount > 1 ? firstImage : null;
}

/** Deletes each tile that equals `image`, unless `isKept` returns true for it. */
export async function deleteImageCopies(
  fileStorage: FileStorage,
  { sourceId, ranges }: TileSet,
  image: Uint8Array,
  isKept: (tile: TileAddress) => boolean,
): Promise<void> {
  for (const tile of iterateTiles(ranges)) {
    const path = getTilePath(sourceId, tile);
    const storedImage = isKept(tile) ? null : await fileStorage.readFile(path);
    if (storedImage && areBytesEqual(storedImage, image)) await fileStorage.deleteFile(path);
  }
}

function listNeighbors({ z, x, y }: TileAddress): TileAddress[] {
  return [-1, 1].flatMap((step) => [
    { z, x: x + step, y },
    { z, x, y: y + step },
  ]);
}

/**
 * Distinguishes a server fault from the edge of the coverage, beyond which tiles are absent in groups.
 * It is a fault if real tiles enclose an absent tile, or if no two absent tiles touch.
 */
export function hasMissingTiles(absentTiles: readonly TileAddress[], ranges: readonly TileRange[]): boolean {
  const absentKeys = new Set(absentTiles.map(getTileKey));
  const neighborsOfIsolatedTiles = absentTiles
    .map((tile) => listNeighbors(tile).filter((neighbor) => containsTile(ranges, neighbor)))
    .filter((neighbors) => neighbors.length > 0 && !neighbors.some((neighbor) => absentKeys.has(getTileKey(neighbor))));
  const areAllIsolated = absentTiles.length > 0 && neighborsOfIsolatedTiles.length === absentTiles.length;
  return areAllIsolated || neighborsOfIsolatedTiles.some((neighbors) => neighbors.length === 4);
}
