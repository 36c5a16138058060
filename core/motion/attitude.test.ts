import fc from 'fast-check';
import { expect, it } from 'vitest';
import { simulateMotionSample } from '../../dev/stand-ins/simulate-motion-sample';
import { createDecimalArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { computeAttitude, detectPosture, POSTURE_LEVELS } from './attitude';

const simulateDown = (posture, pitchDeg, rollDeg = 0) =>
  simulateMotionSample({ posture, headingDeg: 0, pitchDeg, rollDeg }).down;
const matchAttitude = (pitchDeg, rollDeg) => ({ pitchDeg: expect.closeTo(pitchDeg), rollDeg: expect.closeTo(rollDeg) });

it.each(['flat', 'upright'])('recovers pitch and roll of a phone that is %s', (posture) => {
  const property = fc.property(
    createDecimalArbitrary(-89, 89),
    createDecimalArbitrary(-179, 179),
    (pitchDeg, rollDeg) => {
      expect(computeAttitude(simulateDown(posture, pitchDeg, rollDeg), POSTURE_LEVELS[posture])).toEqual(
        matchAttitude(pitchDeg, rollDeg),
      );
    },
  );
  fc.assert(property, SEEDED_RUN);
});

it('measures pitch from the level of a tilted mount', () => {
  expect(computeAttitude(simulateDown('flat', 48), simulateDown('flat', 40))).toEqual(matchAttitude(8, 0));
});

it.each([90, -90])('measures from the level of a mount that is rolled by %d°', (rollDeg) => {
  const level = simulateDown('upright', 0, rollDeg);
  expect(computeAttitude(simulateDown('upright', 5, rollDeg + 10), level)).toEqual(matchAttitude(5, 10));
});

it.each([
  [30, 'upright', 'flat'],
  [45, 'flat', 'flat'],
  [45, 'upright', 'upright'],
  [60, 'flat', 'upright'],
])('at %d° of tilt, turns the posture %s into %s', (tiltDeg, previousPosture, expectedPosture) => {
  expect(detectPosture(simulateDown('flat', tiltDeg), previousPosture)).toBe(expectedPosture);
});
