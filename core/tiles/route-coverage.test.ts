import { expect, it } from 'vitest';
import type { Coordinate } from '../geo/types';
import { computeRouteCoverage } from './route-coverage';

function createEquatorLine(...lons: number[]) {
  return lons.map((lon): Coordinate => [lon, 0]);
}

it('measures the share by length, not by coordinate count', () => {
  const { fraction } = computeRouteCoverage([createEquatorLine(0, 0.001, 0.002, 0.003, 1)], ({ lon }) => lon < 0.25);
  expect(fraction).toBeCloseTo(0.25, 2);
});

it('returns an uncovered part with the coordinates inside it', () => {
  const { uncoveredLines } = computeRouteCoverage([createEquatorLine(0, 0.5, 1)], ({ lon }) => lon < 0.4 || lon > 0.6);
  expect(uncoveredLines.map((line) => line.map(([lon]) => lon.toFixed(2)))).toEqual([['0.40', '0.50', '0.60']]);
});

it('ignores the gap between two segments', () => {
  const segments = [createEquatorLine(0, 0.1), createEquatorLine(0.9, 1)];
  expect(computeRouteCoverage(segments, ({ lon }) => lon < 0.2 || lon > 0.8)).toEqual({
    fraction: 1,
    uncoveredLines: [],
  });
});
