import fc from 'fast-check';

export const SEEDED_RUN = { seed: 20270109, numRuns: 300 };

const STEPS_PER_UNIT = 1e6;

/** Uniform over the range, unlike `fc.double`, which clusters near zero. */
export function createDecimalArbitrary(minimum: number, maximum: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: minimum * STEPS_PER_UNIT, max: maximum * STEPS_PER_UNIT })
    .map((steps) => steps / STEPS_PER_UNIT);
}

export function createPositionArbitrary(maxAbsoluteLat = 90) {
  return fc.record({
    lat: createDecimalArbitrary(-maxAbsoluteLat, maxAbsoluteLat),
    lon: createDecimalArbitrary(-180, 180),
  });
}

export const bearingArbitrary = createDecimalArbitrary(0, 360);
