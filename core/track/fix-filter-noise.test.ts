import { randomLcg, randomNormal } from 'd3-random';
import { describe, expect, it } from 'vitest';
import { computeStatistics, filterFixes } from '../../dev/gps/filter-evaluation';
import { createFix, toPosition } from '../../dev/testing/route-fixtures';
import { createPoint } from '../../dev/testing/track-records';

/** `getSample` returns `eastM`, `northM` and any fields of the fix. */
function generateFixes(durationS, intervalS, getSample) {
  return Array.from({ length: durationS / intervalS + 1 }, (_, index) => {
    const { eastM = 0, northM = 0, ...fields } = getSample(index * intervalS);
    return createFix(toPosition([eastM, northM]), index * intervalS * 1000, fields);
  });
}

function measureDistanceM(fixes) {
  return computeStatistics(filterFixes(fixes)).distanceM;
}

describe.each([0.3, 1.4, 3.3, 8])('uncorrelated noise of 3 m at %s m/s', (speedMps) => {
  it.each([1, 2, 5, 10])('changes the distance by under 5% with a fix every %i s', (intervalS) => {
    const sampleNoiseM = randomNormal.source(randomLcg(1))(0, 3);
    const fixes = generateFixes(1200, intervalS, (timeS) => ({
      eastM: sampleNoiseM(),
      northM: speedMps * timeS + sampleNoiseM(),
    }));
    expect(measureDistanceM(fixes) / (1200 * speedMps)).toBeCloseTo(1, 1);
  });
});

it.each([1, 5, 10])('keeps the ascent of 10 m hills with a clean altitude every %i s', (intervalS) => {
  const fixes = generateFixes(3600, intervalS, (timeS) => ({
    northM: 1.4 * timeS,
    ele: 100 + 5 * Math.sin(timeS / 60),
  }));
  const unfiltered = computeStatistics(fixes.map((fix) => createPoint(0, 0, fix)));
  expect(computeStatistics(filterFixes(fixes)).ascentM).toBeGreaterThan(0.9 * unfiltered.ascentM);
});

it('keeps the length of 30 m switchbacks with clean fixes within 4%', () => {
  const fixes = generateFixes(600, 1, (timeS) => ({
    eastM: 0.96 * Math.abs((timeS % 60) - 30),
    northM: 0.28 * timeS,
    speedMps: 1,
  }));
  expect(measureDistanceM(fixes)).toBeGreaterThan(0.96 * 600);
});

it('adds no distance at ten stops', () => {
  const fixes = generateFixes(1200, 1, (timeS) => ({
    northM: 1.4 * (60 * Math.floor(timeS / 120) + Math.min(60, timeS % 120)),
  }));
  expect(measureDistanceM(fixes)).toBeCloseTo(840, -1);
});

it('adds under 15 m for one fix that is 60 m beside a walk', () => {
  const fixes = generateFixes(800, 1, (timeS) => ({
    eastM: timeS === 300 ? 60 : 0,
    northM: 1.25 * timeS,
    accuracyM: 20,
  }));
  expect(measureDistanceM(fixes)).toBeLessThan(1015);
});

it('counts no distance from a first fix that is 100 m wrong', () => {
  const fixes = generateFixes(800, 1, (timeS) => ({ eastM: timeS === 0 ? 100 : 0, northM: 1.25 * timeS }));
  expect(measureDistanceM(fixes)).toBeCloseTo(1000, -1);
});

it('keeps the first fixes of a recording that starts at a reported 45 m/s', () => {
  const fixes = generateFixes(100, 5, (timeS) => ({ northM: 45 * timeS, speedMps: 45 }));
  expect(measureDistanceM(fixes)).toBeCloseTo(4500, 0);
});

describe('10 min within 8 m, with a fix every 10 s', () => {
  function generateRest(getFields) {
    return generateFixes(600, 10, (timeS) => ({ eastM: timeS % 20 === 0 ? 8 : -8, ...getFields(timeS) }));
  }

  it('stays under 20 m with accuracyM 3', () => {
    expect(measureDistanceM(generateRest(() => ({ accuracyM: 3 })))).toBeLessThan(20);
  });

  it('stays under 20 m if single fixes report 0.8 m/s', () => {
    expect(measureDistanceM(generateRest((timeS) => ({ speedMps: timeS % 30 === 10 ? 0.8 : 0.1 })))).toBeLessThan(20);
  });
});
