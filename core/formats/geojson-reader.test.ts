import { describe, expect, it } from 'vitest';
import { readTrackFile } from './read-track-file';

const COORDINATES = [
  [8.3, 46.5, 1500],
  [8.4, 46.6],
];
const LINE_STRING = { type: 'LineString', coordinates: COORDINATES };

function readDocument(document) {
  return readTrackFile(Buffer.from(JSON.stringify(document)));
}

function createFeature(geometry, properties = null) {
  return { type: 'Feature', properties, geometry };
}

describe('GeoJSON reader', () => {
  it.each([
    ['a geometry', LINE_STRING],
    ['a feature', createFeature(LINE_STRING)],
    ['a geometry collection', { type: 'GeometryCollection', geometries: [LINE_STRING] }],
    [
      'a feature collection',
      { type: 'FeatureCollection', features: [createFeature(null), createFeature(LINE_STRING)] },
    ],
  ])('reads the line of %s', async (_description, document) => {
    expect((await readDocument(document)).lines).toMatchObject([
      {
        kind: 'route',
        points: [
          { lon: 8.3, lat: 46.5, ele: 1500 },
          { lon: 8.4, lat: 46.6, ele: null },
        ],
      },
    ]);
  });

  it('keeps the parts of a MultiLineString apart', async () => {
    const file = await readDocument({ type: 'MultiLineString', coordinates: [COORDINATES, COORDINATES] });
    expect(file.lines[0].points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1, 1]);
  });

  it('reads a point as a waypoint, with property names in any case', async () => {
    const file = await readDocument(
      createFeature({ type: 'Point', coordinates: [8.3, 46.5] }, { NAME: 'Top "[{"', natural: 'peak' }),
    );
    expect(file.waypoints).toEqual([{ lat: 46.5, lon: 8.3, name: 'Top "[{"', kind: 'summit', note: '' }]);
  });

  it('reads the times of a converted GPX track', async () => {
    const times = ['2024-05-01T10:00:00Z', '2024-05-01T10:01:00Z'];
    const file = await readDocument(createFeature(LINE_STRING, { coordinateProperties: { times } }));
    expect(file.lines[0]).toMatchObject({ kind: 'track', points: times.map((time) => ({ timeMs: Date.parse(time) })) });
  });

  it('reads NaN outside a string as a missing value', async () => {
    const text = JSON.stringify(createFeature(LINE_STRING, { name: 'A "NaN"' })).replace('1500', 'NaN');
    expect((await readTrackFile(Buffer.from(text))).lines).toMatchObject([
      { name: 'A "NaN"', points: [{ ele: null }, {}] },
    ]);
  });

  it('refuses projected coordinates, and quotes them', async () => {
    await expect(readDocument({ type: 'Point', coordinates: [2_670_000, 1_150_000] })).rejects.toMatchObject({
      code: 'invalidPosition',
      detail: '1150000, 2670000',
    });
  });
});
