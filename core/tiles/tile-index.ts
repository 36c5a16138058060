import type { TileAddress, TileRange } from './types';

export type TileColumn = Pick<TileAddress, 'z' | 'x'>;

type ColumnIndex = Map<number, TileColumn & { ranges: TileRange[] }>;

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
      const column = index.get(key) ?? { z: range.z, x, ranges: [] };
      column.ranges.push(range);
      index.set(key, column);
    }
  }
  return index;
}

/** A corridor has thousands of ranges, so the first call indexes `ranges`, which must not be mutated afterwards. */
function getColumnIndex(ranges: readonly TileRange[]): ColumnIndex {
  const index = columnIndexes.get(ranges) ?? buildColumnIndex(ranges);
  columnIndexes.set(ranges, index);
  return index;
}

export function containsTile(ranges: readonly TileRange[], { z, x, y }: TileAddress): boolean {
  const column = getColumnIndex(ranges).get(getColumnKey(z, x));
  return column?.ranges.some((range) => y >= range.minY && y <= range.maxY) ?? false;
}

export function containsColumn(ranges: readonly TileRange[], { z, x }: TileColumn): boolean {
  return getColumnIndex(ranges).has(getColumnKey(z, x));
}

export function listColumns(ranges: readonly TileRange[]): TileColumn[] {
  return Array.from(getColumnIndex(ranges).values(), ({ z, x }) => ({ z, x }));
}

/** A safe integer that is unique up to zoom 26. */
export function getTileKey({ z, x, y }: TileAddress): number {
  return getColumnKey(z, x) * 2 ** z + y;
}
