import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildLocalIndex, toPosition } from '../../dev/testing/route-fixtures';
import { toCoordinate } from '../geo/coordinate';
import { computeDestination } from '../geo/sphere';
import { buildRouteLine } from './route-line';
import { buildSegmentIndex, getRoutePosition, projectOntoRoute } from './segment-index';

const stepArbitrary = fc.record({ bearingDeg: fc.nat(359), distanceM: fc.nat(60) });
const originArbitrary = fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.constantFrom(8, -70, 179.999) });

it('agrees with cheap-ruler on the distance to the nearest segment, also across the antimeridian', () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 600, size: 'max' });
  const property = fc.property(originArbitrary, stepsArbitrary, stepArbitrary, (origin, steps, offset) => {
    let cursor = origin;
    const line = steps.map((step) =>
      toCoordinate((cursor = computeDestination(cursor, step.bearingDeg, step.distanceM))),
    );
    const segments = [line.slice(0, line.length >> 1), line.slice(line.length >> 1)];
    const position = computeDestination(origin, offset.bearingDeg, offset.distanceM * 10);
    const point = toCoordinate(position);
    const ruler = new CheapRuler(position.lat, 'meters');
    const expectedM = Math.min(
      ...segments.map((segment) => ruler.distance(point, ruler.pointOnLine(segment, point).point)),
    );

    const [nearest] = projectOntoRoute(buildSegmentIndex(buildRouteLine(segments)), position);

    // cheap-ruler measures on the ellipsoid, which differs from the sphere by up to 0.6%.
    expect(Math.abs(nearest.offsetM - expectedM)).toBeLessThan(0.01 + 0.007 * expectedM);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('measures to the segment, not to its end points', () => {
  const [nearest] = projectOntoRoute(
    buildLocalIndex([
      [0, 0],
      [0, 2000],
    ]),
    toPosition([30, 700]),
  );
  expect(nearest.offsetM).toBeCloseTo(30, 1);
  expect(nearest.distanceAlongM).toBeCloseTo(700, 1);
});

it('does not treat the gap between two segments as route', () => {
  const index = buildLocalIndex(
    [
      [0, 0],
      [0, 500],
    ],
    [
      [0, 900],
      [0, 1400],
    ],
  );
  expect(index.lengthM).toBeCloseTo(1000, 1);
  expect(projectOntoRoute(index, toPosition([0, 650]))[0].offsetM).toBeCloseTo(150, 1);
});

it('returns both passes of an out-and-back route', () => {
  const projections = projectOntoRoute(
    buildLocalIndex([
      [0, 0],
      [0, 1000],
      [0, 0],
    ]),
    toPosition([5, 400]),
  );
  expect(new Set(projections.map(({ distanceAlongM }) => Math.round(distanceAlongM)))).toEqual(new Set([400, 1600]));
});

it('finds a route that is 500 km away', () => {
  const [nearest] = projectOntoRoute(
    buildLocalIndex([
      [0, 0],
      [0, 1000],
    ]),
    toPosition([0, -500_000]),
  );
  expect(nearest.offsetM).toBeCloseTo(500_000, 0);
});

it('projects onto a route whose points all coincide', () => {
  expect(
    projectOntoRoute(
      buildLocalIndex([
        [0, 0],
        [0, 0],
      ]),
      toPosition([10, 0]),
    )[0].offsetM,
  ).toBeCloseTo(10, 1);
});

it('clamps a distance beyond the end of the route', () => {
  expect(
    getRoutePosition(
      buildLocalIndex([
        [0, 0],
        [0, 100],
      ]),
      500,
    ).distanceAlongM,
  ).toBeCloseTo(100, 1);
});
