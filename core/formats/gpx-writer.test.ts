import { gpx as convertToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NO_SENSOR_VALUES } from '../track/types';
import { toRouteLine } from './file-line';
import { createGpxTrackWriter, formatWaypointsGpx, generateRouteGpx } from './gpx-writer';
import { readTrackFile } from './read-track-file';

const POINT = { ...NO_SENSOR_VALUES, lat: 46.5, lon: 8.3, ele: null, timeMs: null, segmentIndex: 0 };

function formatTrack(pages, name = 'Track') {
  const writer = createGpxTrackWriter({ name, activityType: 'bike' });
  return writer.header + pages.map((points) => writer.formatPoints(points)).join('') + writer.footer;
}

function readText(text) {
  return readTrackFile(Buffer.from(text));
}

describe('GPX writer', () => {
  it.each(['A & B <1>', '"quoted" ]]> &amp;', 'Über den Knoten 🏔'])(
    'keeps the name %s through export and import',
    async (name) => {
      expect((await readText(formatTrack([[POINT]], name))).lines[0].name).toBe(name);
    },
  );

  it('drops the characters that XML cannot hold', () => {
    expect(formatTrack([[POINT]], 'a\0b\u001bc\ud800d')).toContain('<name>abcd</name>');
  });

  it('starts a trkseg where segmentIndex changes, and not where a page ends', () => {
    expect(formatTrack([[POINT], [POINT], [{ ...POINT, segmentIndex: 3 }]]).match(/<trkseg>/g)).toHaveLength(2);
  });

  it('writes a coordinate near 0 without an exponent', () => {
    expect(formatTrack([[{ ...POINT, lon: -3e-7 }]])).toContain('lon="-0.0000003"');
  });

  it('writes longitude 180 as -180, which the schema allows', () => {
    expect(formatTrack([[{ ...POINT, lon: 180 }]])).toMatch(/lon="-180(\.0+)?"/);
  });

  it('writes sensor values that an independent reader finds', () => {
    const point = { ...POINT, hr: 150, cadence: 85.4, powerW: 220 };
    const document = new DOMParser().parseFromString(formatTrack([[point, point]]), 'text/xml');
    expect(convertToGeoJson(document).features[0].properties.coordinateProperties).toMatchObject({
      heart: [150, 150],
      cads: [85, 85],
      powers: [220, 220],
    });
  });

  it('keeps every value of a track through export and import', async () => {
    const createScaled = (min, max, scale) => fc.integer({ min, max }).map((value) => value / scale);
    const pointArbitrary = fc.record({
      lat: createScaled(-9e8, 9e8, 1e7),
      lon: createScaled(-18e8, 18e8 - 1, 1e7),
      ele: fc.option(createScaled(-40_000, 880_000, 100).filter(Boolean)),
      timeMs: fc.option(fc.integer({ min: 1.7e12, max: 1.7e12 + 200_000 })),
      hr: fc.option(fc.integer({ min: 1, max: 250 })),
      cadence: fc.option(fc.nat(250)),
      powerW: fc.option(fc.nat(2000)),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(pointArbitrary, { minLength: 1 }), async (values) => {
        const points = values.map((value) => ({ ...POINT, ...value }));
        expect((await readText(formatTrack([points]))).lines[0].points).toEqual(points);
      }),
      { seed: 1 },
    );
  });

  it('keeps the segments of a route through export and import', async () => {
    const geometry = Array.from({ length: 6000 }, (_, index) => [8, (460_000 + index) / 10_000, 1000]);
    const line = { geometry, segmentStartIndexes: [0, 10, 5000] };
    const file = await readText([...generateRouteGpx({ name: 'Route', ...line }, [])].join(''));
    expect(toRouteLine(file.lines[0].points)).toEqual(line);
  });

  it.each(['poi', 'water', 'summit', 'other'])(
    'keeps a waypoint of kind %s through export and import',
    async (kind) => {
      const waypoint = { lat: 46.5, lon: 8.3, name: 'A & B <1>', note: 'First\nsecond', kind };
      expect((await readText(formatWaypointsGpx([waypoint]))).waypoints).toEqual([waypoint]);
    },
  );
});
