import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeStatistics,
  filterFixes,
  generateWalkWithRests,
  measureFilterErrors,
} from '../../dev/gps/filter-evaluation';
import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import {
  bearingArbitrary,
  createDecimalArbitrary,
  createPositionArbitrary,
  SEEDED_RUN,
} from '../../dev/testing/geo-arbitraries';
import { createFix, toPosition } from '../../dev/testing/route-fixtures';
import { computeDestination, computeDistanceM } from '../geo/sphere';
import { createFixFilter } from './fix-filter';
import type { Fix } from './types';

const ORIGIN = toPosition([0, 0]);

function createNorthFix(timeS: number, northM: number, fields: Partial<Fix> = {}) {
  return createFix(toPosition([0, northM]), timeS * 1000, fields);
}

function generateFixes(durationS: number, speedMps: number, getFields: (timeS: number) => Partial<Fix> = () => ({})) {
  return Array.from({ length: durationS + 1 }, (_, timeS) => createNorthFix(timeS, timeS * speedMps, getFields(timeS)));
}

function measureFixes(fixes: Fix[], intervalS = 1) {
  return computeStatistics(filterFixes(fixes, intervalS));
}

function filterLastFix(fixes: Fix[]) {
  return fixes.map(createFixFilter().filterFix).at(-1);
}

describe('rejection', () => {
  it('keeps a fix with accuracyM 50', () => {
    expect(filterLastFix([createNorthFix(0, 0, { accuracyM: 50 })])).not.toBeNull();
  });

  it('drops a fix with accuracyM above 50', () => {
    expect(filterLastFix([createNorthFix(0, 0, { accuracyM: 50.1 })])).toBeNull();
  });

  it('keeps a fix 3 km away after 10 min without one', () => {
    const distantFix = createNorthFix(660, 3060);
    expect(filterLastFix([...generateFixes(60, 1), distantFix])).toMatchObject({ lat: distantFix.lat });
  });

  it('drops one fix 10 km away with accuracyM 20', () => {
    expect(filterLastFix([...generateFixes(60, 1), createNorthFix(61, 10_000, { accuracyM: 20 })])).toBeNull();
  });

  it('drops distant fixes that alternate with valid ones', () => {
    const fixes = generateFixes(100, 1, (timeS) => (timeS % 2 === 1 ? toPosition([5000, 0]) : {}));
    expect(measureFixes(fixes).distanceM).toBeCloseTo(100, 0);
  });

  it('starts a new segment after five consistent fixes at a distant position', () => {
    const fixes = generateFixes(65, 1, (timeS) => (timeS > 60 ? toPosition([10_000, 0]) : {}));
    expect(filterFixes(fixes).at(-1)).toMatchObject({ segmentIndex: 1, ...toPosition([10_000, 0]) });
  });

  it('counts no distance from a wrong first fix', () => {
    const fixes = generateFixes(200, 1, (timeS) => (timeS === 0 ? toPosition([10_000, 0]) : {}));
    expect(measureFixes(fixes).distanceM).toBeCloseTo(200, -1);
  });

  it('follows a train that is already at 80 m/s', () => {
    expect(measureFixes(generateFixes(105, 80)).distanceM).toBeCloseTo(8000, 0);
  });

  it('gives a finite speed for two fixes with one timestamp', () => {
    expect(measureFixes([...generateFixes(60, 1), createNorthFix(60, 65)]).maxSpeed).toBeCloseTo(1);
  });
});

describe('distance', () => {
  it.each([null, 0, 0.3])('stays under 20 m for 10 min of fixes within 8 m, with speedMps %s', (speedMps) => {
    const offsets = fc.sample(fc.noBias(fc.tuple(bearingArbitrary, createDecimalArbitrary(0, 8))), {
      seed: 1,
      numRuns: 600,
    });
    const fixes = offsets.map((offset, timeS) =>
      createFix(computeDestination(ORIGIN, ...offset), timeS * 1000, { speedMps }),
    );
    expect(measureFixes(fixes).distanceM).toBeLessThan(20);
  });

  describe.each([0, null])('with speedMps always %s', (speedMps) => {
    it.each([1, 2, 5, 10, 30])('measures a 1 km walk stored every %i s', (intervalS) => {
      const fixes = generateFixes(800, 1.25, () => ({ speedMps }));
      expect(measureFixes(fixes, intervalS).distanceM).toBeCloseTo(1000, 0);
    });

    it.each([2, 5, 10, 32])('measures a 1 km walk reported every %i s', (intervalS) => {
      const fixes = generateFixes(800, 1.25, () => ({ speedMps })).filter((_, timeS) => timeS % intervalS === 0);
      expect(measureFixes(fixes).distanceM).toBeCloseTo(1000, 0);
    });
  });

  it('measures a 1 km walk with accuracyM 45', () => {
    expect(measureFixes(generateFixes(800, 1.25, () => ({ accuracyM: 45 }))).distanceM).toBeCloseTo(1000, 0);
  });

  it.each([10, null])('is within 2% through hairpins at 10 m/s, with speedMps %s', (speedMps) => {
    // Each 100 m ramp is followed by a half circle with a radius of 13 m.
    const turnBearingsDeg = [67.5, 22.5, -22.5, -67.5];
    const rampBearingsDeg = [...Array(10).fill(90), ...turnBearingsDeg];
    const bearingsDeg = [...rampBearingsDeg, ...rampBearingsDeg.map((bearingDeg) => -bearingDeg)];
    let position = ORIGIN;
    const fixes = generateFixes(280, 0, (timeS) => {
      position = computeDestination(position, bearingsDeg[timeS % bearingsDeg.length], 10);
      return { ...position, speedMps };
    });
    expect(Math.abs(measureFixes(fixes).distanceM / 2800 - 1)).toBeLessThan(0.02);
  });

  it('is within 2% through 50 m zigzags at 10 m/s without speedMps', () => {
    let position = ORIGIN;
    const fixes = generateFixes(200, 0, (timeS) => {
      position = computeDestination(position, timeS % 10 < 5 ? 75 : -75, 10);
      return { ...position, speedMps: null };
    });
    expect(Math.abs(measureFixes(fixes).distanceM / 2000 - 1)).toBeLessThan(0.02);
  });

  it('removes the smoothing lag at the end of a segment', () => {
    expect(measureFixes(generateFixes(100, 0.1)).distanceM).toBeCloseTo(10, 0);
  });

  it('measures a straight line anywhere on Earth, at any speed', () => {
    const startArbitrary = fc.oneof(createPositionArbitrary(85), fc.constant({ lat: -16.8, lon: 179.9999 }));
    const property = fc.property(
      startArbitrary,
      bearingArbitrary,
      createDecimalArbitrary(0.3, 30),
      (start, bearingDeg, speedMps) => {
        const fixes = generateFixes(120, 0, (timeS) => computeDestination(start, bearingDeg, timeS * speedMps));
        expect(measureFixes(fixes).distanceM).toBeCloseTo(120 * speedMps, 0);
      },
    );
    fc.assert(property, SEEDED_RUN);
  });

  it('keeps every point within 100 m of its raw position, for arbitrary fixes', () => {
    const stepArbitrary = fc.record({
      bearingDeg: bearingArbitrary,
      stepM: createDecimalArbitrary(0, 30),
      intervalMs: fc.integer({ min: 500, max: 60_000 }),
      accuracyM: createDecimalArbitrary(1, 50),
      speedMps: fc.option(createDecimalArbitrary(0, 30)),
    });
    const property = fc.property(fc.array(stepArbitrary, { minLength: 50 }), (steps) => {
      let fix = createNorthFix(0, 0);
      const fixes = steps.map(({ bearingDeg, stepM, intervalMs, ...fields }) => {
        fix = createFix(computeDestination(fix, bearingDeg, stepM), fix.timeMs + intervalMs, fields);
        return fix;
      });
      const lagsM = filterFixes(fixes).map((point) =>
        computeDistanceM(point, { lat: point.rawLat, lon: point.rawLon }),
      );
      expect(Math.max(...lagsM)).toBeLessThan(100);
    });
    fc.assert(property, SEEDED_RUN);
  });
});

describe('moving time and ascent', () => {
  it.each([0.3, 0, null])('measures a 300 m scramble at 0.3 m/s that gains 100 m, with speedMps %s', (speedMps) => {
    expect(measureFixes(generateFixes(1000, 0.3, (timeS) => ({ speedMps, ele: timeS / 10 })))).toMatchObject({
      distanceM: expect.closeTo(300, 0),
      ascentM: expect.closeTo(100, -1),
      movingTimeS: 0,
    });
  });

  it('counts no moving time for two fixes 300 s and 5 m apart', () => {
    expect(measureFixes([createNorthFix(0, 0), createNorthFix(300, 5)]).movingTimeS).toBe(0);
  });

  it('counts no ascent for an altitude that alternates between 98 and 102 m', () => {
    expect(measureFixes(generateFixes(999, 1.4, (timeS) => ({ ele: timeS % 2 ? 102 : 98 }))).ascentM).toBe(0);
  });

  it.each([0, 1.4])('measures a 100 m climb in 0.5 m steps with null altitudes, at %s m/s', (speedMps) => {
    const fixes = generateFixes(200, speedMps, (timeS) => ({ ele: timeS % 7 === 3 ? null : 500 + timeS / 2 }));
    expect(measureFixes(fixes).ascentM).toBeCloseTo(100, -1);
  });
});

describe.each([
  { hasSpeed: true, limitPercent: 2 },
  { hasSpeed: false, limitPercent: 4 },
])('a noisy walk with rests, hasSpeed $hasSpeed', ({ hasSpeed, limitPercent }) => {
  it.each([1, 2, 3])('stays within the error limits for seed %i', (seed) => {
    const errors = measureFilterErrors(generateWalkWithRests(MAIN_TRAIL.geometry), seed, hasSpeed);
    expect(errors.distancePercent).toBeLessThan(limitPercent);
    expect(errors.movingTimePercent).toBeLessThan(limitPercent);
    expect(errors.ascentM).toBeLessThan(130);
  });
});
