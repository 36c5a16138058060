import { intersectsBox } from './bounds';
import type { OfflinePack } from './pack';
import { containsTile } from './tile-index';
import { iterateTiles } from './tile-range';

function countSharedTiles(pack: OfflinePack, otherPacks: readonly OfflinePack[]): number {
  const overlappingPacks = otherPacks.filter(
    (other) => other.state === 'done' && other.sourceId === pack.sourceId && intersectsBox(other.bbox, pack.bbox),
  );
  if (overlappingPacks.length === 0) return 0;
  let sharedCount = 0;
  for (const tile of iterateTiles(pack.tileRanges)) {
    if (overlappingPacks.some((other) => containsTile(other.tileRanges, tile))) sharedCount++;
  }
  return sharedCount;
}

/** Overlapping packs share files. A shared tile is deducted at the average tile size of the later pack. */
export function estimateUsedByteCount(packs: readonly OfflinePack[]): number {
  return packs.reduce((byteCount, pack, index) => {
    const ownTileCount = pack.storedTileCount - countSharedTiles(pack, packs.slice(0, index));
    return ownTileCount > 0 ? byteCount + (pack.bytes * ownTileCount) / pack.storedTileCount : byteCount;
  }, 0);
}
