import { getRoutePosition } from '@tarnway/core/route/segment-index';
import { expect, it } from 'vitest';
import { buildLocalIndex, generateWindingPoints } from '../../../dev/testing/route-fixtures';
import { createRouteLineBuilder } from './route-lines';

it.each([1000, 100_000])('redraws at most 130 coordinates for a step on a route of %i points', (pointCount) => {
  const index = buildLocalIndex(generateWindingPoints(pointCount));
  const buildRouteLines = createRouteLineBuilder(index, getRoutePosition(index, 3000));
  const previousLines = buildRouteLines(getRoutePosition(index, 3000));

  const changedLines = buildRouteLines(getRoutePosition(index, 3001)).filter((line) => !previousLines.includes(line));

  expect(changedLines).toHaveLength(2);
  expect(changedLines.flatMap((line) => line.coordinates).length).toBeLessThanOrEqual(130);
});
