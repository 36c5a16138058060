import { describe, expect, it } from 'vitest';
import { readTrackFile } from './read-track-file';

const DOCUMENT = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>Tour</name><author><name>Author</name></author></metadata>
  <wpt lat="46.51" lon="8.31">
    <name>Brünnli</name>
    <desc>Dry in
August</desc>
    <sym>Drinking Water</sym>
  </wpt>
  <trk>
    <name>Höhenweg</name>
    <link href="https://example.org"><type>text/html</type></link>
    <type>hiking</type>
    <trkseg>
      <trkpt lat="46.5" lon="8.3"><ele>1500.5</ele><time>2024-05-01T10:00:00Z</time></trkpt>
      <trkpt lat="46.501" lon="8.301"><ele>1510</ele><time>2024-05-01T10:01:00Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>`;

function readText(text) {
  return readTrackFile(Buffer.from(text));
}

async function readPoint(children) {
  const file = await readText(`<gpx><trk><trkseg><trkpt lat="1" lon="2">${children}</trkpt></trkseg></trk></gpx>`);
  return file.lines[0].points[0];
}

describe('GPX reader', () => {
  it('reads the title, a track and a waypoint', async () => {
    expect(await readText(DOCUMENT)).toMatchObject({
      format: 'gpx',
      name: 'Tour',
      waypoints: [{ lat: 46.51, lon: 8.31, name: 'Brünnli', note: 'Dry in\nAugust', kind: 'water' }],
      lines: [
        {
          name: 'Höhenweg',
          kind: 'track',
          activityType: 'hike',
          points: [
            { lat: 46.5, lon: 8.3, ele: 1500.5, timeMs: Date.UTC(2024, 4, 1, 10) },
            { lat: 46.501, lon: 8.301, ele: 1510, timeMs: Date.UTC(2024, 4, 1, 10, 1) },
          ],
        },
      ],
    });
  });

  it.each([
    ['a blank line before the XML declaration', Buffer.from(`\n${DOCUMENT}`)],
    ['CRLF line ends', Buffer.from(DOCUMENT.replaceAll('\n', '\r\n'))],
    ['CR line ends', Buffer.from(DOCUMENT.replaceAll('\n', '\r'))],
    ['a UTF-8 byte order mark', Buffer.from(`\uFEFF${DOCUMENT}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${DOCUMENT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${DOCUMENT}`, 'utf16le').swap16()],
    ['ISO-8859-1', Buffer.from(DOCUMENT.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['UTF-8 that is declared as UTF-16', Buffer.from(DOCUMENT.replace('UTF-8', 'utf-16'))],
    ['decomposed accents', Buffer.from(DOCUMENT.normalize('NFD'))],
    ['character references', Buffer.from(DOCUMENT.replace('ö', '&#246;').replace('ü', '&uuml;'))],
    ['CDATA', Buffer.from(DOCUMENT.replace('Höhenweg', '\n <![CDATA[Höhenweg]]>\n'))],
    ['upper-case names', Buffer.from(DOCUMENT.replace(/<\/?\w+|lat=|lon=/g, (name) => name.toUpperCase()))],
    ['prefixed elements', Buffer.from(DOCUMENT.replace(/<(\/?)(\w)/g, '<$1g:$2'))],
    ['single quotes', Buffer.from(DOCUMENT.replaceAll('"', "'"))],
    ['spaces around equals signs', Buffer.from(DOCUMENT.replaceAll('="', ' = "'))],
    ['decimal commas', Buffer.from(DOCUMENT.replace(/(\d)\.(\d)/g, '$1,$2'))],
    ['NUL padding after the root', Buffer.from(`${DOCUMENT}\0\0\0`)],
  ])('reads the same content with %s', async (_description, bytes) => {
    expect(await readTrackFile(bytes)).toEqual(await readText(DOCUMENT));
  });

  it('reads the same content wherever a chunk boundary falls', async () => {
    const body = DOCUMENT.replace(/<\?xml.*\n/, '').replace('example.org', 'example.org/a>b');
    const expectedFile = await readText(body);
    for (let offset = 0; offset < Buffer.byteLength(body); offset++) {
      expect(await readText(`${'<!--'.padEnd(128 * 1024 - 3 - offset, 'x')}-->${body}`)).toEqual(expectedFile);
    }
  });

  it('reads the full line of a route whose geometry is in gpxx:rpt extensions', async () => {
    const file = await readText(`<gpx><rte>
      <rtept lat="1" lon="8"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="8"/><gpxx:rpt lat="3" lon="8"><gpxx:Subclass>00</gpxx:Subclass></gpxx:rpt>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="4" lon="8"/></rte></gpx>`);
    expect(file.lines[0].points.map(({ lat }) => lat)).toEqual([1, 2, 3, 4]);
  });

  it('numbers the segments of each track, without the empty ones', async () => {
    const segment = '<trkseg><trkpt lat="1" lon="2"/></trkseg>';
    const file = await readText(`<gpx><trk>${segment}<trkseg/>${segment}</trk><trk/><trk>${segment}</trk></gpx>`);
    expect(file.lines.map(({ points }) => points.map(({ segmentIndex }) => segmentIndex))).toEqual([[0, 1], [0]]);
  });

  it.each([
    ['<time>2020-06-05T19:40:00</time>', Date.UTC(2020, 5, 5, 19, 40)],
    ['<time>2020-06-05T19:40:00.25+02:00</time>', Date.UTC(2020, 5, 5, 17, 40, 0, 250)],
    ['<time> 2020-06-05 19:40:00-0330 </time>', Date.UTC(2020, 5, 5, 23, 10)],
    ['<time>2020-06-05t19:40:00z</time>', Date.UTC(2020, 5, 5, 19, 40)],
    ['<time>2024-05-00T10:00:00Z</time>', null],
    ['<time>2023-02-29T10:00:00Z</time>', null],
    ['<time>05/06/2020 19:40</time>', null],
    ['', null],
  ])('reads the time of "%s"', async (element, expectedTimeMs) => {
    expect((await readPoint(element)).timeMs).toBe(expectedTimeMs);
  });

  it.each(['<ele/>', '<ele>NaN</ele>', '<ele>-32768</ele>'])('reads %s as an unknown elevation', async (element) => {
    expect((await readPoint(element)).ele).toBeNull();
  });

  it('reads a line whose elevations are all 0 as one without elevation', async () => {
    const file = await readText(DOCUMENT.replace(/<ele>[^<]*/g, '<ele>0'));
    expect(file.lines[0].points.map(({ ele }) => ele)).toEqual([null, null]);
  });

  it('reads sensor values under any namespace prefix', async () => {
    const point = await readPoint(
      '<extensions><power>0</power><a:x><ns3:hr>150</ns3:hr><b:cad>85</b:cad></a:x></extensions>',
    );
    expect(point).toMatchObject({ hr: 150, cadence: 85, powerW: 0 });
  });

  it('reads a heart rate of 0 as no reading', async () => {
    expect((await readPoint('<extensions><hr>0</hr></extensions>')).hr).toBeNull();
  });

  it('does not expand the entities of a DTD', async () => {
    const file = await readText(
      '<!DOCTYPE gpx [<!ENTITY big "expanded">]><gpx><wpt lat="1" lon="2"><name>&big;</name></wpt></gpx>',
    );
    expect(file.waypoints[0].name).toBe('&big;');
  });
});

it('keeps the time of a point whose extension is also named time', async () => {
  const point = await readPoint('<time>2024-05-01T10:00:00Z</time><extensions><x:time>12</x:time></extensions>');
  expect(point.timeMs).toBe(Date.UTC(2024, 4, 1, 10));
});

describe('a point at 0°, 0°', () => {
  async function readLatitudes(latitudes) {
    const points = latitudes.map((lat) => `<trkpt lat="${lat}" lon="0"/>`).join('');
    const file = await readText(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
    return file.lines[0].points.map(({ lat }) => lat);
  }

  it('is dropped from a track on land', async () => {
    expect(await readLatitudes([51.4, 0, 51.5])).toEqual([51.4, 51.5]);
  });

  it('is kept in a track that passes there', async () => {
    expect(await readLatitudes([-1, 0, 1])).toEqual([-1, 0, 1]);
  });
});
