import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { intersectsBox } from './bounds';
import { containsTile, getTileKey } from './tile-index';
import { clipRanges, computeBoxRanges, countTiles, getTileAt, iterateTiles, mergeColumnRanges } from './tile-range';
import type { TileRange } from './types';

const OPTIONS = { seed: 3 };
const rangeArbitrary = fc
  .tuple(fc.nat(9), fc.nat(6), fc.nat(9), fc.nat(6))
  .map(([x, width, y, height]) => ({ z: 4, minX: x, maxX: x + width, minY: y, maxY: y + height }));

function listTileKeys(ranges: TileRange[]) {
  return [...iterateTiles(ranges)].map(getTileKey).sort();
}

describe('getTileAt', () => {
  it('agrees with tilebelt', () => {
    const createDegreesArbitrary = (limit: number) =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => (value + 0.5) / 1e5);
    const property = fc.property(createDegreesArbitrary(85), createDegreesArbitrary(179), fc.nat(16), (lat, lon, z) => {
      const [x, y] = pointToTile(lon, lat, z);
      expect(getTileAt({ lat, lon }, z)).toEqual({ z, x, y });
    });
    fc.assert(property, OPTIONS);
  });

  it('clamps a pole and longitude 180 to existing tiles', () => {
    expect(getTileAt({ lat: -90, lon: 180 }, 10)).toEqual({ z: 10, x: 1023, y: 1023 });
  });
});

describe('computeBoxRanges', () => {
  it('takes the short way across the antimeridian', () => {
    const columns = [...iterateTiles(computeBoxRanges([179.9, -16.85, -179.9, -16.8], 10))].map((tile) => tile.x);
    expect(columns).toEqual([1023, 0]);
  });

  it('counts a column once when a box wraps around the world into it', () => {
    expect(countTiles(computeBoxRanges([20, 1, 10, 2], 2))).toBe(4);
  });
});

it('clipRanges returns each tile that is in any mask exactly once', () => {
  const property = fc.property(rangeArbitrary, fc.array(rangeArbitrary), (range, masks) => {
    const expectedKeys = [...iterateTiles([range])].filter((tile) => containsTile(masks, tile)).map(getTileKey);
    expect(listTileKeys(clipRanges([range], masks))).toEqual(expectedKeys.sort());
  });
  fc.assert(property, OPTIONS);
});

it('mergeColumnRanges returns each tile exactly once', () => {
  const property = fc.property(fc.array(rangeArbitrary.map((range) => ({ ...range, maxX: range.minX }))), (ranges) => {
    expect(listTileKeys(mergeColumnRanges(ranges))).toEqual([...new Set(listTileKeys(ranges))]);
  });
  fc.assert(property, OPTIONS);
});

it('intersectsBox handles a box across the antimeridian', () => {
  expect(intersectsBox([179, 0, -179, 1], [-179.5, 0, -170, 1])).toBe(true);
  expect(intersectsBox([179, 0, -179, 1], [0, 0, 10, 1])).toBe(false);
});
