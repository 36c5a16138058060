import { expect, it } from 'vitest';
import { measureArc } from './great-circle';

it('measures 111.2 km at 90° from 0,0 to 0,1', () => {
  const { distanceM, course } = measureArc({ lat: 0, lon: 0 }, { lat: 0, lon: 1 });
  expect(distanceM).toBeCloseTo(111_195.08, 1);
  expect(course.initialBearingDeg).toBeCloseTo(90);
});

it('gives a final bearing that mirrors the initial one between points of equal latitude', () => {
  const { course } = measureArc({ lat: 35, lon: 45 }, { lat: 35, lon: 135 });
  expect(course.initialBearingDeg).toBeCloseTo(60.16, 2);
  expect(course.finalBearingDeg).toBeCloseTo(119.84, 2);
});

it('finds the midpoint across the antimeridian', () => {
  expect(measureArc({ lat: 0, lon: 179 }, { lat: 0, lon: -177 }).course.midpoint.lon).toBeCloseTo(-179);
});

it.each([
  ['coincident points', { lat: 10, lon: -180 }],
  ['antipodes', { lat: -10, lon: 0 }],
])('has no course between %s', (_, end) => {
  expect(measureArc({ lat: 10, lon: 180 }, end).course).toBeNull();
});
