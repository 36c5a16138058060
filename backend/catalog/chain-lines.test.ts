import { METERS_PER_DEGREE } from '@tarnway/core/geo/sphere';
import { expect, it } from 'vitest';
import { chainLines } from './chain-lines';

/** A line along the equator. */
function createLine(...distancesM) {
  return distancesM.map((distanceM) => [distanceM / METERS_PER_DEGREE, 0]);
}

it('orders and orients lines with short gaps as the segments of one route', () => {
  const lines = [createLine(1010, 2000), createLine(3000, 2049), createLine(1000, 0)];
  const geometry = createLine(0, 1000, 1010, 2000, 2049, 3000);
  expect(chainLines(lines)).toEqual([{ geometry, segmentStartIndexes: [0, 2, 4] }]);
});

it('starts a new route after a gap of more than 50 m', () => {
  expect(chainLines([createLine(0, 1000), createLine(1051, 2000)])).toHaveLength(2);
});
