import { expect, it } from 'vitest';
import { buildLocalIndex } from '../../dev/testing/route-fixtures';
import { listDirectionArrows } from './direction-arrows';

it('points along each segment, never across the gap between them', () => {
  const index = buildLocalIndex(
    [
      [0, 0],
      [210, 0],
    ],
    [
      [210, 900],
      [210, 700],
    ],
  );
  expect(listDirectionArrows(index, 100, 100).map(({ bearingDeg }) => Math.round(bearingDeg))).toEqual([
    90, 90, 180, 180,
  ]);
});

it('limits the number of arrows on a long route', () => {
  expect(
    listDirectionArrows(
      buildLocalIndex([
        [0, 0],
        [0, 100_000],
      ]),
      100,
      100,
    ),
  ).toHaveLength(24);
});
