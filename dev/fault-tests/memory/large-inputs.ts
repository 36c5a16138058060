/** Files within the size limits whose content costs the most memory to read. */
import { MAX_GPX_BYTE_COUNT, MAX_OTHER_BYTE_COUNT, MAX_POINT_COUNT } from '@tarnway/core/formats/limits';
import { DATA_FILE_NAME } from '@tarnway/frontend/features/user-data/backup-format';
import { randomInt, randomLcg } from 'd3-random';
import { zipSync } from 'fflate';
import { SAMPLE_TEXT_FILES } from '../../testing/sample-files';

interface LargeInput {
  name: string;
  createContent(): Uint8Array;
}

interface RefusedInput extends LargeInput {
  /** A part of the expected message. */
  message: string;
}

const TOKEN_PATTERN = /<[^<>]*>|"[^"]*"|[\w.]+|[^]/g;

function repeatPart(prefix: string, part: string, repeatCount: number, suffix: string): Buffer {
  const repetition = Buffer.alloc(repeatCount * Buffer.byteLength(part), part);
  return Buffer.concat([Buffer.from(prefix), repetition, Buffer.from(suffix)]);
}

/** Repeats `part` until the file reaches the size limit of its format. */
function fillFile(prefix: string, part: string, suffix: string): Buffer {
  const maxByteCount = (prefix + part).startsWith('<gpx') ? MAX_GPX_BYTE_COUNT : MAX_OTHER_BYTE_COUNT;
  const freeByteCount = maxByteCount - Buffer.byteLength(prefix + suffix);
  return repeatPart(prefix, part, Math.floor(freeByteCount / Buffer.byteLength(part)), suffix);
}

/** Overwrites each `#####` with a distinct name. */
function numberPlaceholders(content: Buffer): Buffer {
  let nameCount = 0;
  for (let offset = content.indexOf('#'); offset !== -1; offset = content.indexOf('#', offset)) {
    content.write((nameCount++).toString(36).padStart(5, '_'), offset);
  }
  return content;
}

/** Repeats a random run of the tokens of a valid file. */
export function generateRepetitiveFile(seed: number): Buffer {
  const samples = Object.values(SAMPLE_TEXT_FILES);
  const tokens = samples[seed % samples.length]?.match(TOKEN_PATTERN) ?? [];
  const createIntegerSource = randomInt.source(randomLcg(seed * 7919));
  const startIndex = createIntegerSource(tokens.length)();
  const endIndex = startIndex + createIntegerSource(1, 5)();
  const joinTokens = (start: number, end?: number) => tokens.slice(start, end).join('');
  return fillFile(joinTokens(0, startIndex), joinTokens(startIndex, endIndex), joinTokens(endIndex));
}

const GPX_POINT = `<trkpt lat="46.1234567" lon="8.1234567"><ele>1234.5</ele><time>2024-05-01T10:00:00Z</time>
<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>120</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions></trkpt>`;
const WAYPOINT_START = '<gpx><wpt lat="1" lon="2">';
const WAYPOINT_END = '</wpt></gpx>';
const PLACEMARK_START = '<kml><Placemark>';
const PLACEMARK_END = `<Point><coordinates>${'1,2 '.repeat(5000)}</coordinates></Point></Placemark></kml>`;
const LINE_STRING_START = '{"type":"LineString","coordinates":[';

export const ACCEPTED_FILES: LargeInput[] = [
  {
    name: 'the most points, in GPX',
    createContent: () => repeatPart('<gpx><trk><trkseg>', GPX_POINT, MAX_POINT_COUNT, '</trkseg></trk></gpx>'),
  },
  {
    name: 'the most points, in GeoJSON',
    createContent: () => repeatPart(LINE_STRING_START, '[8.1,46.1,10.5],', MAX_POINT_COUNT - 1, '[8,46]]}'),
  },
  {
    name: 'a name of many words',
    createContent: () => fillFile(`${WAYPOINT_START}<name>`, 'a ', `</name>${WAYPOINT_END}`),
  },
  { name: 'many symbols of a waypoint', createContent: () => fillFile(WAYPOINT_START, '<sym>a</sym>', WAYPOINT_END) },
  {
    name: 'a long name of many waypoints',
    createContent: () => fillFile(`${PLACEMARK_START}<name>a`, '\u0301\u0316', `</name>${PLACEMARK_END}`),
  },
  {
    name: 'many sensor arrays',
    createContent: () =>
      numberPlaceholders(
        fillFile(`${PLACEMARK_START}<Track>`, '<SimpleArrayData name="#####"/>', `</Track>${PLACEMARK_END}`),
      ),
  },
];

export const REFUSED_FILES: RefusedInput[] = [
  {
    name: 'many attributes',
    createContent: () => numberPlaceholders(fillFile('<kml><SimpleArrayData', ' a#####="1"', '/></kml>')),
    message: 'element too long',
  },
  {
    name: 'many entities',
    createContent: () => fillFile(`${WAYPOINT_START}<desc>`, '&lt;', `</desc>${WAYPOINT_END}`),
    message: 'element too long',
  },
  { name: 'many numbers', createContent: () => fillFile(LINE_STRING_START, '0,', '0]}'), message: 'too much data' },
  {
    name: 'many NaN values',
    createContent: () => fillFile(LINE_STRING_START, 'NaN,', '0]}'),
    message: 'too much data',
  },
  {
    name: 'many keys',
    createContent: () => numberPlaceholders(fillFile('{', '"#####":0,', '"type":"Feature"}')),
    message: 'too much data',
  },
];

const BACKUP_START = `{"kind":"tarnway-backup","version":1}
{"kind":"preferences","settings":{},"mapSources":[]}\n`;

function formatLine(line: object): string {
  return `${JSON.stringify(line)}\n`;
}

/** Without compression, so that the limit on its ratio does not apply. */
function buildBackup(firstLines: string, line: object, repeatCount: number): Uint8Array {
  return zipSync(
    { [DATA_FILE_NAME]: repeatPart(BACKUP_START + firstLines, formatLine(line), repeatCount, '') },
    { level: 0 },
  );
}

const ROUTE_LINE = formatLine({
  kind: 'route',
  id: 'a',
  name: '',
  source: 'import',
  originKey: null,
  createdAtMs: 0,
  segmentStartIndexes: [0],
});
const WAYPOINT = { id: 'a', routeId: null, name: 'Spring', kind: 'water', note: '', lat: 46.5, lon: 8.3 };

export const REFUSED_BACKUPS: RefusedInput[] = [
  {
    name: 'an endless route',
    createContent: () =>
      buildBackup(ROUTE_LINE, { kind: 'coordinates', coordinates: Array(2000).fill([8.3, 46.5, 9]) }, 2500),
    message: 'larger than',
  },
  {
    name: 'many waypoints',
    createContent: () => buildBackup('', { kind: 'waypoint', waypoint: WAYPOINT }, 600_000),
    message: 'larger than',
  },
  {
    name: 'many long notes',
    createContent: () =>
      buildBackup('', { kind: 'waypoint', waypoint: { ...WAYPOINT, note: '€'.padEnd(10_000) } }, 20_000),
    message: 'larger than',
  },
];
