import fc from 'fast-check';
import { expect, it } from 'vitest';
import { simulateMotionSample } from '../../dev/stand-ins/simulate-motion-sample';
import { bearingArbitrary, createDecimalArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { normalizeSignedDeg } from '../geo/angle';
import { computeMagneticHeadingDeg } from './heading';

function measureErrorDeg(pose) {
  const { down, magneticFieldUt } = simulateMotionSample(pose);
  return normalizeSignedDeg(computeMagneticHeadingDeg(down, magneticFieldUt) - pose.headingDeg);
}

it('reads 90° when north lies to the left of a flat phone', () => {
  expect(computeMagneticHeadingDeg({ x: 0, y: 0, z: -1 }, { x: -20, y: 0, z: -40 })).toBeCloseTo(90);
});

it.each([
  ['flat', createDecimalArbitrary(-30, 30), createDecimalArbitrary(-30, 30)],
  ['upright', createDecimalArbitrary(-20, 60), createDecimalArbitrary(-90, 90)],
])('is unaffected by tilt while the phone is %s', (posture, pitchDeg, rollDeg) => {
  const property = fc.property(fc.record({ headingDeg: bearingArbitrary, pitchDeg, rollDeg }), (pose) => {
    expect(measureErrorDeg({ ...pose, posture })).toBeCloseTo(0, 6);
  });
  fc.assert(property, SEEDED_RUN);
});

it('does not jump while a rolled phone is raised from flat to upright', () => {
  const errorsDeg = Array.from({ length: 90 }, (_, pitchDeg) =>
    measureErrorDeg({ posture: 'flat', headingDeg: 200, pitchDeg, rollDeg: 10 }),
  );
  const stepsDeg = errorsDeg.slice(1).map((errorDeg, index) => Math.abs(errorDeg - errorsDeg[index]));
  expect(Math.max(...stepsDeg)).toBeLessThan(1);
});
