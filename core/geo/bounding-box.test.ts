import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPositionArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { normalizeBearingDeg } from './angle';
import { computeBoundingBox } from './bounding-box';
import { toCoordinate } from './coordinate';

const TOLERANCE_DEG = 1e-9;

it('contains every coordinate of the line', () => {
  const property = fc.property(fc.array(createPositionArbitrary(), { minLength: 1 }), (positions) => {
    const [west, south, east, north] = computeBoundingBox(positions.map(toCoordinate));
    const widthDeg = east < west ? east - west + 360 : east - west;
    for (const { lat, lon } of positions) {
      expect(lat).toBeGreaterThanOrEqual(south);
      expect(lat).toBeLessThanOrEqual(north);
      expect(normalizeBearingDeg(lon - west + TOLERANCE_DEG)).toBeLessThanOrEqual(widthDeg + 2 * TOLERANCE_DEG);
    }
  });
  fc.assert(property, SEEDED_RUN);
});

it('takes the short way across the antimeridian', () => {
  expect(
    computeBoundingBox([
      [179, -17],
      [-179, -16],
    ]),
  ).toEqual([179, -17, -179, -16]);
});

it('spans all longitudes for a line around the world', () => {
  expect(computeBoundingBox([0, 120, -120, 0].map((lon) => [lon, 5]))).toEqual([-180, 5, 180, 5]);
});

it('rejects an empty line', () => {
  expect(() => computeBoundingBox([])).toThrow(RangeError);
});
