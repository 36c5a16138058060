import { expect, it } from 'vitest';
import { createFix, toPosition } from '../../dev/testing/route-fixtures';
import { createFixFilter } from './fix-filter';
import { createLiveMotionTracker } from './live-motion';

function trackClimb(speedMps: number, reportedSpeedMps: number | null) {
  const { filterFix } = createFixFilter();
  const fixes = Array.from({ length: 300 }, (_, timeS) =>
    createFix(toPosition([0, speedMps * timeS]), timeS * 1000, { ele: 0.2 * timeS, speedMps: reportedSpeedMps }),
  );
  return fixes
    .flatMap((fix) => filterFix(fix) ?? [])
    .map(createLiveMotionTracker())
    .at(-1);
}

it.each([2, 0, null])('measures a steady climb at 2 m/s with the reported speed %s', (reportedSpeedMps) => {
  expect(trackClimb(2, reportedSpeedMps)).toEqual({
    speedMps: expect.closeTo(2),
    gradient: expect.closeTo(0.1),
    verticalSpeedMps: expect.closeTo(0.2),
  });
});

it('ignores the drift of speed and altitude at rest', () => {
  expect(trackClimb(0, 0.2)).toEqual({ speedMps: 0, gradient: null, verticalSpeedMps: 0 });
});
