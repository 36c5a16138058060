import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bearingArbitrary, createPositionArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { intersectLines, intersectRays } from './intersection';
import { computeBearingDeg, computeDestination, computeDistanceM } from './sphere';

const createLine = (startLat, startLon, endLat, endLon) => [
  { lat: startLat, lon: startLon },
  { lat: endLat, lon: endLon },
];
const createRay = (lat, lon, bearingDeg) => ({ origin: { lat, lon }, bearingDeg });

/** A crossing, and two origins from which it is seen in directions that differ by 1° or more. */
const crossings = fc
  .tuple(
    createPositionArbitrary(),
    bearingArbitrary,
    fc.integer({ min: 1, max: 179 }),
    fc.integer({ min: 10, max: 1_900_000 }),
  )
  .map(([crossing, bearingDeg, angleDeg, distanceM]) => ({
    crossing,
    origins: [
      computeDestination(crossing, bearingDeg, distanceM),
      computeDestination(crossing, bearingDeg + angleDeg, distanceM / 2),
    ],
  }));

describe('intersectRays', () => {
  it('finds the point that both bearings lead to, within 1 cm', () => {
    const property = fc.property(crossings, ({ crossing, origins }) => {
      const rays = origins.map((origin) => ({ origin, bearingDeg: computeBearingDeg(origin, crossing) }));
      expect(computeDistanceM(intersectRays(...rays).position, crossing)).toBeLessThan(0.01);
    });
    fc.assert(property, SEEDED_RUN);
  });

  it('accepts a crossing at the origin of one bearing', () => {
    expect(intersectRays(createRay(0, 0, 90), createRay(0, 1, 0)).position.lon).toBeCloseTo(1, 9);
  });

  it.each([
    ['diverging', 'point away from each other', createRay(0, 0, 315), createRay(0, 1, 45)],
    ['diverging', 'cross behind one origin', createRay(0, 0, 45), createRay(0, 1, 135)],
    ['parallel', 'follow one great circle', createRay(0, 0, 90), createRay(0, 1, 270)],
    ['parallel', 'are equal at nearby origins', createRay(46.5, 8.5, 30), createRay(46.5, 8.51, 30)],
    ['tooFar', 'meet only at the pole', createRay(0, 0, 0), createRay(0, 1, 0)],
  ])('reports %s for bearings that %s', (reason, _, first, second) => {
    expect(intersectRays(first, second)).toEqual({ position: null, reason });
  });

  it.each([
    [0.09, false],
    [0.11, true],
  ])('at a crossing angle of %d°, has a result: %s', (angleDeg, hasResult) => {
    expect(intersectRays(createRay(0, 0, 90), createRay(0, 1, 90 + angleDeg)).position !== null).toBe(hasResult);
  });

  it.each([
    [17.9, true],
    [18.1, false],
  ])('with both origins %d° from the crossing, has a result: %s', (arcDeg, hasResult) => {
    expect(intersectRays(createRay(0, -arcDeg, 90), createRay(-arcDeg, 0, 0)).position !== null).toBe(hasResult);
  });
});

describe('intersectLines', () => {
  it('extends two lines that stop halfway to their crossing', () => {
    const property = fc.property(crossings, ({ crossing, origins }) => {
      const lines = origins.map((origin) => [
        origin,
        computeDestination(origin, computeBearingDeg(origin, crossing), computeDistanceM(origin, crossing) / 2),
      ]);
      const { position, ...flags } = intersectLines(...lines);
      expect(computeDistanceM(position, crossing)).toBeLessThan(0.01);
      expect(flags).toEqual({ isBeyondFirstLine: true, isBeyondSecondLine: true });
    });
    fc.assert(property, SEEDED_RUN);
  });

  it.each([
    ['between the points of both lines', createLine(-1, 1, 1, 1), false, false],
    ['at an end point', createLine(0, 2, 1, 2), false, false],
    ['before the start of the first line', createLine(-1, -1, 1, -1), true, false],
    ['past the end of the second line', createLine(-2, 1, -1, 1), false, true],
  ])('classifies a crossing %s', (_, second, isBeyondFirstLine, isBeyondSecondLine) => {
    expect(intersectLines(createLine(0, 0, 0, 2), second)).toMatchObject({ isBeyondFirstLine, isBeyondSecondLine });
  });

  it.each([
    ['1 km apart', createLine(46.5, 8.5, 46.5, 8.6), createLine(46.51, 8.5, 46.51, 8.6)],
    ['1° apart', createLine(0, 0, 0, 1), createLine(1, 0, 1, 1)],
    ['on two meridians', createLine(0, 0, 1, 0), createLine(0, 1, 1, 1)],
  ])('finds no intersection for parallel lines %s', (_, first, second) => {
    expect(intersectLines(first, second).position).toBeNull();
  });

  it('rejects a line whose points coincide', () => {
    expect(intersectLines(createLine(1, 1, 1, 1), createLine(0, 0, 0, 1)).reason).toBe('zeroLength');
  });
});
