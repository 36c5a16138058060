import type { TileAddress, TileRange } from './types';

type ColumnIndex = Map<number, TileRange[]>;

const columnIndexes = new WeakMap<readonly TileRange[], ColumnIndex>();

/** Unique across zooms, because `x` is below 2^z. */
function getColumnKey(z: number, x: number): number {
  return 2 ** z + x;
}

function buildColumnIndex(ranges: readonly TileRange[]): ColumnIndex {
  const index: ColumnIndex = new Map();
  for (const range of ranges) {
    for (let x = range.minX; x <= range.maxX; x++) {
      const key = getColumnKey(range.z, x);
      index.set(key, [...(index.get(key) ?? []), range]);
    }
  }
  return index;
}

/** A corridor has thousands of ranges, so the first call indexes `ranges`, which must not be mutated afterwards. */
export function containsTile(ranges: readonly TileRange[], { z, x, y }: TileAddress): boolean {
  let index = columnIndexes.get(ranges);
  if (!index) {
    index = buildColumnIndex(ranges);
    columnIndexes.set(ranges, index);
  }
  return index.get(getColumnKey(z, x))?.some((range) => y >= range.minY && y <= range.maxY) ?? false;
}
