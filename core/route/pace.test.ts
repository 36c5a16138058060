import { expect, it } from 'vitest';
import { estimateRemainingTimeS, INITIAL_PACE, updatePace } from './pace';
import { estimateHikingTimeS } from './time-estimate';

const EFFORT = { lengthM: 6000, ascentM: 0, descentM: 0 };

/** Each interval is `[durationS, speedMps]`. */
function estimateAfterIntervals(...intervals) {
  let pace = INITIAL_PACE;
  let sample = { timeMs: 0, distanceAlongM: 0 };
  for (const speedMps of intervals.flatMap(([durationS, speed]) => Array(durationS).fill(speed))) {
    sample = { timeMs: sample.timeMs + 1000, distanceAlongM: sample.distanceAlongM + speedMps };
    pace = updatePace(pace, sample, null);
  }
  return estimateRemainingTimeS(pace, EFFORT);
}

it('starts at the hiking estimate', () => {
  expect(estimateAfterIntervals()).toBe(estimateHikingTimeS(EFFORT));
});

it('is within 15% for a cyclist after 10 minutes', () => {
  expect(Math.abs(estimateAfterIntervals([600, 6]) - 1000)).toBeLessThan(150);
});

it('ignores a rest', () => {
  expect(estimateAfterIntervals([600, 1.25], [1800, 0], [120, 1.25])).toBeCloseTo(4800, 0);
});

it('ignores a jump along the route', () => {
  expect(estimateAfterIntervals([600, 1.25], [1, 5000], [120, 1.25])).toBeCloseTo(4800, 0);
});
