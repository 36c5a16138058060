import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listVisibleTiles } from './visible-tiles';

const SIZE = { width: 358, height: 140 };

it('covers the map with no gap or overlap', () => {
  const property = fc.property(
    fc.integer({ min: -70, max: 70 }),
    fc.integer({ min: -180, max: 179 }),
    fc.nat(100),
    (lat, lon, zoomStep) => {
      const zoom = 6 + zoomStep / 10;
      const visibleAreas = listVisibleTiles({ center: { lat, lon }, zoom }, SIZE, Math.round(zoom)).map(
        ({ frame: { left, top, width, height } }) =>
          (Math.min(SIZE.width, left + width) - Math.max(0, left)) *
          (Math.min(SIZE.height, top + height) - Math.max(0, top)),
      );
      expect(visibleAreas.reduce((sum, area) => sum + area)).toBe(SIZE.width * SIZE.height);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('wraps columns at the antimeridian', () => {
  const tiles = listVisibleTiles({ center: { lat: 10, lon: -180 }, zoom: 4 }, SIZE, 4);
  expect(tiles.map(({ x, y }) => [x, y])).toEqual([
    [15, 7],
    [0, 7],
  ]);
});
