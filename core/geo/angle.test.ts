import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDecimalArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { getCompassPoint, normalizeBearingDeg, normalizeSignedDeg, unwrapAngleDeg } from './angle';

const angles = createDecimalArbitrary(-2000, 2000);

function expectSameDirection(actualDeg, expectedDeg) {
  const turnCount = (actualDeg - expectedDeg) / 360;
  expect(turnCount).toBeCloseTo(Math.round(turnCount), 9);
}

it.each([
  [normalizeBearingDeg, 0],
  [normalizeSignedDeg, -180],
])('%o keeps the direction within one turn from %d°', (normalizeDeg, minimumDeg) => {
  const property = fc.property(angles, (angleDeg) => {
    expectSameDirection(normalizeDeg(angleDeg), angleDeg);
    expect(normalizeDeg(angleDeg)).toBeGreaterThanOrEqual(minimumDeg);
    expect(normalizeDeg(angleDeg)).toBeLessThan(minimumDeg + 360);
  });
  fc.assert(property, SEEDED_RUN);
});

it('normalizes a tiny negative bearing to 0, not 360', () => {
  expect(normalizeBearingDeg(-1e-15)).toBe(0);
});

it('unwraps an angle to within half a turn of the reference', () => {
  const property = fc.property(angles, angles, (angleDeg, referenceDeg) => {
    const unwrappedDeg = unwrapAngleDeg(angleDeg, referenceDeg);
    expectSameDirection(unwrappedDeg, angleDeg);
    expect(Math.abs(unwrappedDeg - referenceDeg)).toBeLessThanOrEqual(180);
  });
  fc.assert(property, SEEDED_RUN);
});

it.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [312, 'nw'],
  [359, 'n'],
  [-90, 'w'],
])('names the bearing %d° as %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
