import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readTrackFile } from './read-track-file';

function formatKml(placemarkBody) {
  return Buffer.from(
    `<kml><Document><name>Map</name><Folder><Placemark>${placemarkBody}</Placemark></Folder></Document></kml>`,
  );
}

function formatLineString(coordinates) {
  return `<LineString><coordinates>${coordinates}</coordinates></LineString>`;
}

const LINE_KML = formatKml(formatLineString('8,46 9,47'));

describe('KML reader', () => {
  it.each(['8.3,46.5,1500 8.4,46.6,1600', '\n\t8.3, 46.5, 1500\r\n\t8.4, 46.6, 1600\n'])(
    'reads the coordinates %j',
    async (text) => {
      const file = await readTrackFile(formatKml(formatLineString(text)));
      expect(file.lines[0].points).toMatchObject([
        { lon: 8.3, lat: 46.5, ele: 1500 },
        { lon: 8.4, lat: 46.6, ele: 1600 },
      ]);
    },
  );

  it('refuses coordinates with decimal commas, which are ambiguous', async () => {
    await expect(readTrackFile(formatKml(formatLineString('8,3,46,5 8,4,46,6')))).rejects.toMatchObject({
      code: 'invalidPosition',
    });
  });

  it('reads the line strings of one placemark as the segments of one line', async () => {
    const lineString = formatLineString('8,46 9,47');
    const file = await readTrackFile(
      formatKml(`<MultiGeometry>${lineString}${lineString}</MultiGeometry><name>Trail</name>`),
    );
    expect(file.lines).toMatchObject([
      { name: 'Trail', points: [0, 0, 1, 1].map((segmentIndex) => ({ segmentIndex })) },
    ]);
  });

  it('reads a point as a waypoint, with its description as plain text', async () => {
    const file = await readTrackFile(
      formatKml(`<name>Hut</name><description><![CDATA[<b>Open</b><br>B&amp;B]]></description>
      <Point><coordinates>8.3,46.5,0</coordinates></Point>`),
    );
    expect(file.waypoints).toEqual([{ lat: 46.5, lon: 8.3, name: 'Hut', note: 'Open\nB&B', kind: 'poi' }]);
  });

  it('keeps the lists of a gx:Track parallel when a sample has no position', async () => {
    const file = await readTrackFile(
      formatKml(`<gx:Track>
      <when>2024-05-01T10:00:00Z</when><when>2024-05-01T11:00:00Z</when><gx:coord/><gx:coord>8.3 46.5 1500</gx:coord>
      <gx:SimpleArrayData name="heartrate"><gx:value>100</gx:value><gx:value>140</gx:value></gx:SimpleArrayData>
      </gx:Track>`),
    );
    expect(file.lines).toMatchObject([
      { kind: 'track', points: [{ ele: 1500, timeMs: Date.UTC(2024, 4, 1, 11), hr: 140 }] },
    ]);
  });
});

describe('KMZ reader', () => {
  it('reads doc.kml among other entries', async () => {
    const archive = zipSync({
      'files/icon.png': new Uint8Array(100),
      'legend.kml': Buffer.from('<kml/>'),
      'doc.kml': LINE_KML,
    });
    expect(await readTrackFile(archive)).toEqual({ ...(await readTrackFile(LINE_KML)), format: 'kmz' });
  });

  it('refuses an archive without a KML document', async () => {
    await expect(readTrackFile(zipSync({ 'notes.txt': LINE_KML }))).rejects.toMatchObject({
      code: 'archiveWithoutKml',
    });
  });

  describe('with a document of 30 MB in 30 KB', () => {
    const archive = zipSync({ 'doc.kml': Buffer.alloc(30e6, ' ') });

    it('refuses it by its declared size', async () => {
      await expect(readTrackFile(archive)).rejects.toMatchObject({ code: 'tooLargeUnzipped', detail: 25 });
    });

    it('stops in the first chunk if the declared size is false', async () => {
      const corruptedArchive = Buffer.from(archive);
      corruptedArchive.writeUInt32LE(1000, corruptedArchive.lastIndexOf('PK\x01\x02') + 24);
      let chunkCount = 0;
      await expect(readTrackFile(corruptedArchive, () => void chunkCount++)).rejects.toMatchObject({ code: 'damaged' });
      expect(chunkCount).toBe(1);
    });
  });
});
