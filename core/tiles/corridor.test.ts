import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toCoordinate } from '../geo/coordinate';
import { computeDestination } from '../geo/sphere';
import type { Coordinate } from '../geo/types';
import { createCorridorArea } from './corridor';
import { containsTile } from './tile-index';
import { computeBoxRanges, countTiles, getTileAt } from './tile-range';

it('includes every position within radiusM of the line, at any latitude and across the antimeridian', () => {
  const inputArbitrary = fc.record({
    start: fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.constantFrom(-179.99, 8, 179.99) }),
    bearingDeg: fc.nat(359),
    alongM: fc.nat(5000),
    offsetBearingDeg: fc.nat(359),
    z: fc.constantFrom(10, 14, 16),
  });
  const property = fc.property(inputArbitrary, ({ start, bearingDeg, alongM, offsetBearingDeg, z }) => {
    const line = [start, computeDestination(start, bearingDeg, 5000)].map(toCoordinate);
    const position = computeDestination(computeDestination(start, bearingDeg, alongM), offsetBearingDeg, 1000);
    expect(containsTile(createCorridorArea([line], 1000).computeRanges(z), getTileAt(position, z))).toBe(true);
  });
  fc.assert(property, { seed: 9, numRuns: 500 });
});

it('takes under a tenth of the tiles of the bounding box for a long diagonal line', () => {
  const area = createCorridorArea(
    [
      [
        [8, 46],
        [8.7, 46.5],
      ],
    ],
    1000,
  );
  expect(countTiles(area.computeRanges(16))).toBeLessThan(countTiles(computeBoxRanges(area.bbox, 16)) / 10);
});

it('leaves out the gap between two segments', () => {
  const segments = [8, 9].map((lon): Coordinate[] => [
    [lon, 46],
    [lon + 0.01, 46],
  ]);
  const ranges = createCorridorArea(segments, 1000).computeRanges(14);
  expect(containsTile(ranges, getTileAt({ lat: 46, lon: 8.5 }, 14))).toBe(false);
});
