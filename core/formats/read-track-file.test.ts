import fc from 'fast-check';
import { zipSync } from 'fflate';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { describe, expect, it } from 'vitest';
import { scaleRunCount } from '../../dev/testing/run-count';
import { SAMPLE_TEXT_FILES } from '../../dev/testing/sample-files';
import { FileError } from './file-error';
import { readTrackFile } from './read-track-file';

const TRACK_POINT = '<trkpt lat="1" lon="2"/>';
const KML = SAMPLE_TEXT_FILES.kml;
const FIT_POSITION = [0, 1].map((number) => ({ number, size: 4, baseType: FitBaseType.Sint32, value: 1000 }));

const SAMPLES = [
  ...Object.entries(SAMPLE_TEXT_FILES).map(([format, text]) => [format, Buffer.from(text)]),
  ['fit', new FitEncoder().writeMessage(20, FIT_POSITION).writeMessage(20, FIT_POSITION).close()],
  ['kmz', zipSync({ 'doc.kml': Buffer.from(KML) }, { mtime: new Date(2024, 0) })],
];

/** Resolves to the code of the refusal and the number of chunks that were read before it. */
async function readRefusal(content) {
  let chunkCount = 0;
  const error = await readTrackFile(Buffer.from(content), () => void chunkCount++).catch((reason) => reason);
  return { code: error.code, chunkCount };
}

async function expectRefusalOrValidResult(bytes) {
  const result = await readTrackFile(bytes).catch((error) => error);
  if (result instanceof Error) return expect(result).toBeInstanceOf(FileError);
  const positions = [...result.waypoints, ...result.lines.flatMap(({ points }) => points)];
  expect(positions.length).toBeGreaterThan(0);
  for (const { lat, lon, ele, timeMs } of positions) {
    expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite((ele ?? 0) + (timeMs ?? 0))).toBe(true);
  }
}

describe.each(SAMPLES)('readTrackFile with %s', (format, sample) => {
  it('recognizes the format by content', async () => {
    expect((await readTrackFile(sample)).format).toBe(format);
  });

  it('reports every prefix as truncated', async () => {
    for (let byteCount = 12; byteCount < sample.length; byteCount++) {
      expect((await readRefusal(sample.subarray(0, byteCount))).code, `${byteCount} bytes`).toBe('truncated');
    }
  });

  it('gives a refusal or a valid result for any mutation', async () => {
    const syntaxByte = fc.constantFrom(...Buffer.from('<>/"&[]{},:-.e09 '));
    const edit = fc.tuple(
      fc.nat(sample.length),
      fc.nat(3),
      fc.array(fc.oneof(fc.nat(255), syntaxByte), { maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
        const bytes = [...sample];
        for (const [offset, deleteCount, insertedBytes] of edits) bytes.splice(offset, deleteCount, ...insertedBytes);
        await expectRefusalOrValidResult(Uint8Array.from(bytes));
      }),
      { seed: 1, numRuns: scaleRunCount(1000) },
    );
  });
});

describe('readTrackFile', () => {
  it('gives a refusal or a valid result for any JSON in the members of GeoJSON', async () => {
    const member = fc.oneof(fc.jsonValue(), fc.array(fc.array(fc.jsonValue({ maxDepth: 1 }))));
    const type = fc.constantFrom('FeatureCollection', 'Feature', 'Point', 'LineString', 'MultiLineString');
    const document = fc.record({ type, features: member, geometry: member, coordinates: member, properties: member });
    await fc.assert(
      fc.asyncProperty(
        document,
        async (value) => void (await expectRefusalOrValidResult(Buffer.from(JSON.stringify(value)))),
      ),
      { seed: 1, numRuns: scaleRunCount(200) },
    );
  });

  it.each([
    ['empty', ''],
    ['empty', '\uFEFF \r\n'],
    ['unknownFormat', 'lat,lon\n46.5,8.3'],
    ['unknownFormat', '<svg></svg>'],
    ['unknownFormat', '{"error":"not found"}'],
    ['webPage', '<!DOCTYPE html><html lang=en><meta charset=utf-8><p>Sign in'],
    ['unsupportedEncoding', '<?xml version="1.0" encoding="EBCDIC"?><gpx/>'],
    ['invalidXml', `<gpx><trk><trkseg>${TRACK_POINT}</trk></gpx>`],
    ['invalidJson', '// comment\n{"type":"Feature"}'],
    ['invalidJson', '{"type":"LineString","coordinates":[[8,46],]}'],
    ['invalidPosition', '<gpx><wpt lat="91" lon="8"/></gpx>'],
    ['invalidPosition', '<gpx><wpt lat="" lon="8"/></gpx>'],
    ['noPositions', '<gpx><trk><trkseg/></trk></gpx>'],
  ])('refuses as %s: %j', async (expectedCode, text) => {
    expect((await readRefusal(text)).code).toBe(expectedCode);
  });

  it.each([
    ['GPX over 60 MB', 'tooLarge', () => '<gpx><trk>'.padEnd(60e6 + 1)],
    ['KML over 25 MB', 'tooLarge', () => KML.padEnd(25e6 + 1)],
    ['GeoJSON over 25 MB', 'tooLarge', () => '{}'.padEnd(25e6 + 1)],
    ['deeply nested XML', 'tooDeep', () => `<gpx>${'<a>'.repeat(1e6)}`],
    ['deeply nested JSON', 'tooDeep', () => `{"a":${'['.repeat(1e6)}`],
    ['5,001 waypoints', 'tooManyWaypoints', () => `<gpx>${'<wpt lat="1" lon="2"/>'.repeat(5001)}</gpx>`],
  ])('refuses %s within the first chunk', async (_description, expectedCode, createText) => {
    const { code, chunkCount } = await readRefusal(createText());
    expect(code).toBe(expectedCode);
    expect(chunkCount).toBeLessThanOrEqual(1);
  });

  it('refuses a tag that never ends without reading the whole file', async () => {
    const { code, chunkCount } = await readRefusal(`<gpx><a ${'<'.repeat(50e6)}`);
    expect(code).toBe('invalidXml');
    expect(chunkCount).toBeLessThan(20);
  });

  it('refuses 5,001 segments', async () => {
    const text = `<gpx><trk>${`<trkseg>${TRACK_POINT}</trkseg>`.repeat(5001)}</trk></gpx>`;
    expect((await readRefusal(text)).code).toBe('tooManySegments');
  });

  it('refuses 250,001 points', async () => {
    const text = `<gpx><trk><trkseg>${TRACK_POINT.repeat(250_001)}</trkseg></trk></gpx>`;
    expect((await readRefusal(text)).code).toBe('tooManyPoints');
  });
});
