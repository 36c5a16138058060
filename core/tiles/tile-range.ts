import { projectMercator, unprojectMercator } from '../geo/mercator';
import type { BoundingBox, LatLon } from '../geo/types';
import { clampNumber } from '../math/number';
import { splitAtAntimeridian } from './bounds';
import type { TileAddress, TileRange, ZoomRange } from './types';

export function getTileAt(position: LatLon, z: number): TileAddress {
  const { x, y } = projectMercator(position);
  const tilesPerAxis = 2 ** z;
  const toIndex = (fraction: number) => clampNumber(Math.floor(fraction * tilesPerAxis), 0, tilesPerAxis - 1);
  return { z, x: toIndex(x), y: toIndex(y) };
}

export function listZooms({ minZoom, maxZoom }: ZoomRange): number[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => minZoom + index);
}

/** Returns disjoint ranges of the tiles that intersect `box`. */
export function computeBoxRanges(box: BoundingBox, z: number): TileRange[] {
  const ranges = splitAtAntimeridian(box).map(([west, south, east, north]) => {
    const northWest = getTileAt({ lat: north, lon: west }, z);
    const southEast = getTileAt({ lat: south, lon: east }, z);
    return { z, minX: northWest.x, maxX: southEast.x, minY: northWest.y, maxY: southEast.y };
  });
  const [first, second] = ranges;
  return first && second && second.maxX >= first.minX ? [{ ...first, minX: 0 }] : ranges;
}

export function countTiles(ranges: readonly TileRange[]): number {
  return ranges.reduce((count, range) => count + (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1), 0);
}

export function* iterateTiles(ranges: readonly TileRange[]): Generator<TileAddress, void> {
  for (const { z, minX, maxX, minY, maxY } of ranges) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) yield { z, x, y };
    }
  }
}

function hasTiles(range: TileRange): boolean {
  return range.minX <= range.maxX && range.minY <= range.maxY;
}

/** Splits `range` into its part inside `mask` and up to four parts outside it. Both have the same zoom. */
function splitRange(range: TileRange, mask: TileRange): { inside: TileRange[]; outside: TileRange[] } {
  const overlap = {
    z: range.z,
    minX: Math.max(range.minX, mask.minX),
    maxX: Math.min(range.maxX, mask.maxX),
    minY: Math.max(range.minY, mask.minY),
    maxY: Math.min(range.maxY, mask.maxY),
  };
  if (!hasTiles(overlap)) return { inside: [], outside: [range] };
  const outside = [
    { ...range, maxX: overlap.minX - 1 },
    { ...range, minX: overlap.maxX + 1 },
    { ...overlap, minY: range.minY, maxY: overlap.minY - 1 },
    { ...overlap, minY: overlap.maxY + 1, maxY: range.maxY },
  ];
  return { inside: [overlap], outside: outside.filter(hasTiles) };
}

/** Returns the disjoint parts of `ranges` that are in any of `masks`, which may overlap. All have the same zoom. */
export function clipRanges(ranges: readonly TileRange[], masks: readonly TileRange[]): TileRange[] {
  let remaining = ranges;
  return masks.flatMap((mask) => {
    const splits = remaining.map((range) => splitRange(range, mask));
    remaining = splits.flatMap((split) => split.outside);
    return splits.flatMap((split) => split.inside);
  });
}

/** Joins ranges of one column that overlap or touch. The result is disjoint and ordered by zoom, column and row. */
export function mergeColumnRanges(columnRanges: readonly TileRange[]): TileRange[] {
  const sorted = [...columnRanges].sort(
    (first, second) => first.z - second.z || first.minX - second.minX || first.minY - second.minY,
  );
  const merged: TileRange[] = [];
  for (const range of sorted) {
    const last = merged[merged.length - 1];
    if (last?.z === range.z && last.minX === range.minX && range.minY <= last.maxY + 1) {
      last.maxY = Math.max(last.maxY, range.maxY);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** `ranges` must not be empty. */
export function computeRangeBounds(ranges: readonly TileRange[]): BoundingBox {
  const minimum = { x: 1, y: 1 };
  const maximum = { x: 0, y: 0 };
  for (const { z, minX, maxX, minY, maxY } of ranges) {
    minimum.x = Math.min(minimum.x, minX / 2 ** z);
    minimum.y = Math.min(minimum.y, minY / 2 ** z);
    maximum.x = Math.max(maximum.x, (maxX + 1) / 2 ** z);
    maximum.y = Math.max(maximum.y, (maxY + 1) / 2 ** z);
  }
  const northWest = unprojectMercator(minimum);
  const southEast = unprojectMercator(maximum);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}
