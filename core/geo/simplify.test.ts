import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bearingArbitrary, createPositionArbitrary, SEEDED_RUN } from '../../dev/testing/geo-arbitraries';
import { toCoordinate } from './coordinate';
import { simplifyLine, simplifySegments } from './simplify';
import { computeDestination } from './sphere';

function buildWalk([start, steps]) {
  const positions = [start];
  for (const [bearingDeg, distanceM] of steps)
    positions.push(computeDestination(positions.at(-1), bearingDeg, distanceM));
  return positions.map(toCoordinate);
}

const steps = fc.array(fc.tuple(bearingArbitrary, fc.nat(60)), { maxLength: 80, size: 'max' });
const lines = fc.tuple(createPositionArbitrary(80), steps).map(buildWalk);
const tolerances = fc.integer({ min: 1, max: 50 });

it('keeps both ends, and the order of the coordinates between them', () => {
  const property = fc.property(lines, tolerances, (line, toleranceM) => {
    const simplified = simplifyLine(line, toleranceM);
    expect(simplified).toEqual(line.filter((coordinate) => simplified.includes(coordinate)));
    expect([simplified[0], simplified.at(-1)]).toEqual([line[0], line.at(-1)]);
  });
  fc.assert(property, SEEDED_RUN);
});

it('stays within twice toleranceM of every input coordinate', () => {
  const property = fc.property(lines, tolerances, (line, toleranceM) => {
    fc.pre(line.length > 1);
    const ruler = new CheapRuler(line[0][1], 'meters');
    const simplified = simplifyLine(line, toleranceM);
    const offsetsM = line.map((coordinate) =>
      ruler.distance(coordinate, ruler.pointOnLine(simplified, coordinate).point),
    );
    expect(Math.max(...offsetsM)).toBeLessThanOrEqual(2 * toleranceM);
  });
  fc.assert(property, SEEDED_RUN);
});

it('meets maxCoordinateCount and keeps every segment', () => {
  const property = fc.property(fc.array(lines, { maxLength: 4 }), fc.nat(60), (segments, maxCoordinateCount) => {
    const simplified = simplifySegments(segments, maxCoordinateCount);
    expect(simplified).toHaveLength(segments.length);
    expect(simplified.flat().length).toBeLessThanOrEqual(Math.max(maxCoordinateCount, 2 * segments.length));
  });
  fc.assert(property, SEEDED_RUN);
});

it('reduces a straight line across the antimeridian to its ends', () => {
  const line = [179.998, 179.999, -180, -179.999].map((lon) => [lon, 10]);
  expect(simplifyLine(line, 1)).toEqual([line[0], line[3]]);
});
