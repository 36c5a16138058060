import CheapRuler from 'cheap-ruler';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toLatLon } from '../geo/coordinate';
import { createNearestOutlineFinder, locateOutlineWaypoints } from './outline';
import { buildRouteLine, reverseRouteLine, splitIntoSegments } from './route-line';
import { summarizeRoute } from './route-summary';

const ruler = new CheapRuler(46, 'meters');
const coordinateArbitrary = fc.tuple(fc.nat(1000), fc.nat(1000)).map(([x, y]) => [8 + x / 1e5, 46 + y / 1e5]);
const segmentsArbitrary = fc.array(fc.array(coordinateArbitrary, { minLength: 1 }), { minLength: 1 });

function createZigzag(coordinateCount) {
  return Array.from({ length: coordinateCount }, (_, index) => [8 + index * 2e-5, 46 + (index % 2) * 2e-5, 1000]);
}

function summarizeElevations(elevations) {
  return summarizeRoute(buildRouteLine([elevations.map((ele, index) => [8, 46 + index / 1000, ele])]));
}

describe('summarizeRoute', () => {
  it('agrees within 0.5% with cheap-ruler on the length within segments', async () => {
    await fc.assert(
      fc.asyncProperty(segmentsArbitrary, async (segments) => {
        const expectedLengthM = segments.reduce((sum, segment) => sum + ruler.lineDistance(segment), 0);
        const { lengthM } = await summarizeRoute(buildRouteLine(segments));
        expect(Math.abs(lengthM - expectedLengthM)).toBeLessThanOrEqual(0.005 * expectedLengthM);
      }),
      { seed: 1 },
    );
  });

  it('ignores elevation changes within the hysteresis, and missing elevations', async () => {
    const { elevation } = await summarizeElevations([100, 102, 100, undefined, 150, 130]);
    expect(elevation).toEqual({ ascentM: 50, descentM: 20, minEle: 100, maxEle: 150 });
  });

  it('has no elevation statistics or profile for a route without elevation', async () => {
    expect(await summarizeElevations([undefined, undefined])).toMatchObject({
      elevation: null,
      outline: { profile: [] },
    });
  });

  it('keeps every coordinate of a short route', async () => {
    const segments = [createZigzag(3000)];
    expect((await summarizeRoute(buildRouteLine(segments))).outline).toMatchObject({ segments, isSimplified: false });
  });

  it('bounds the size of the summary of a long route', async () => {
    const summary = await summarizeRoute(buildRouteLine([createZigzag(50_000)]));
    expect(JSON.stringify(summary).length).toBeLessThan(200_000);
  });
});

describe('route outline', () => {
  it('orders waypoints by their distance along the full route', async () => {
    const geometry = createZigzag(20_000);
    const { outline, lengthM } = await summarizeRoute(buildRouteLine([geometry]));
    const positions = locateOutlineWaypoints(outline, [toLatLon(geometry[15_000]), toLatLon(geometry[5000])]);
    expect(positions.map(({ distanceAlongM }) => distanceAlongM / lengthM)).toEqual([
      expect.closeTo(0.25, 3),
      expect.closeTo(0.75, 3),
    ]);
  });

  it('lists a waypoint of an out-and-back route once', async () => {
    const { outline } = await summarizeRoute(
      buildRouteLine([
        [
          [8, 46],
          [8, 46.02],
          [8, 46],
        ],
      ]),
    );
    expect(locateOutlineWaypoints(outline, [{ lat: 46.01, lon: 8 }])).toMatchObject([
      { distanceAlongM: expect.closeTo(1112, 0) },
    ]);
  });

  it('finds the outline nearest to a position', async () => {
    const summaries = await Promise.all(
      [8, 9].map((lon) =>
        summarizeRoute(
          buildRouteLine([
            [
              [lon, 46],
              [lon, 47],
            ],
          ]),
        ),
      ),
    );
    const findOutlineIndex = createNearestOutlineFinder(summaries.map(({ outline }) => outline));
    expect([8.4, 8.6].map((lon) => findOutlineIndex({ lat: 46.5, lon }))).toEqual([0, 1]);
  });
});

describe('reverseRouteLine', () => {
  it('reverses the order of the segments and of their coordinates', () => {
    fc.assert(
      fc.property(segmentsArbitrary, (segments) => {
        const expectedSegments = segments.map((segment) => [...segment].reverse()).reverse();
        expect(splitIntoSegments(reverseRouteLine(buildRouteLine(segments)))).toEqual(expectedSegments);
      }),
      { seed: 1 },
    );
  });
});
