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

/** The bytes that the sum of `bytes` counts more than once, because overlapping packs share their files. */
export function estimateSharedByteCount(packs: readonly OfflinePack[]): number {
  // Only the files of a finished pack are known from its ranges, so the others are compared with those.
  const donePacksFirst = [...packs].sort(
    (first, second) => Number(second.state === 'done') - Number(first.state === 'done'),
  );
  return donePacksFirst.reduce((byteCount, pack, index) => {
    const sharedTileCount = Math.min(pack.storedTileCount, countSharedTiles(pack, donePacksFirst.slice(0, index)));
    return sharedTileCount > 0 ? byteCount + (pack.bytes * sharedTileCount) / pack.storedTileCount : byteCount;
  }, 0);
}
