import { expect, it } from 'vitest';
import { startTestApp } from '../testing/test-app';
import { readFixFile } from './read-fix-file';
import { replaySegments } from './replay-segments';

const CSV_HEADER = 'time,lat,lon,ele,accuracyM,speedMps';

function formatSegment(...minutes: number[]) {
  const points = minutes.map(
    (minute) => `<trkpt lat="${minute / 1000}" lon="8"><time>2020-01-01T10:0${minute}:00Z</time></trkpt>`,
  );
  return `<trkseg>${points.join('')}</trkseg>`;
}

it('reads a CSV with a byte order mark, CRLF and empty columns', async () => {
  const csv = `\uFEFF${CSV_HEADER}\r\n1970-01-01T00:00:01.000Z,46.5,8.3,,7,\r\n`;
  expect(await readFixFile('walk.csv', Buffer.from(csv))).toEqual([
    [{ timeMs: 1000, lat: 46.5, lon: 8.3, ele: null, accuracyM: 7, speedMps: null, courseDeg: null }],
  ]);
});

it('names the line and column of an invalid CSV value', async () => {
  const csv = `${CSV_HEADER}\n1970-01-01T00:00:01.000Z,96.5,8.3,,7,`;
  await expect(readFixFile('walk.csv', Buffer.from(csv))).rejects.toThrow('CSV line 2 has an invalid lat');
});

it('refuses a track without times', async () => {
  const gpx = '<gpx><trk><trkseg><trkpt lat="1" lon="8"/></trkseg></trk></gpx>';
  await expect(readFixFile('plan.gpx', Buffer.from(gpx))).rejects.toThrow('no track point with a time');
});

it('replays each trkseg as its own segment', async () => {
  const gpx = `<gpx><trk>${formatSegment(0, 1)}${formatSegment(5, 6)}</trk></gpx>`;
  const { statistics } = await replaySegments(await startTestApp(), await readFixFile('walk.gpx', Buffer.from(gpx)));
  expect(statistics).toMatchObject({ pointCount: 4, movingTimeS: 120, distanceM: expect.closeTo(222.4, 1) });
});
