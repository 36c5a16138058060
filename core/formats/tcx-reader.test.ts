import { describe, expect, it } from 'vitest';
import { readTrackFile } from './read-track-file';

const POSITION = '<Position><LatitudeDegrees>46.5</LatitudeDegrees><LongitudeDegrees>8.3</LongitudeDegrees></Position>';
const TRACK = `<Track><Trackpoint>${POSITION}</Trackpoint></Track>`;

function readTcx(body) {
  return readTrackFile(Buffer.from(`<TrainingCenterDatabase>${body}</TrainingCenterDatabase>`));
}

async function readActivity(laps) {
  return (await readTcx(`<Activities><Activity Sport="Biking">${laps}</Activity></Activities>`)).lines[0];
}

describe('TCX reader', () => {
  it('reads an activity with its sensor values', async () => {
    const line = await readActivity(`<Lap><Track><Trackpoint>
      <Time>2024-05-01T10:00:00Z</Time>${POSITION}<AltitudeMeters>1500</AltitudeMeters>
      <HeartRateBpm><Value>140</Value></HeartRateBpm><Cadence>80</Cadence>
      <Extensions><ns3:TPX><ns3:Watts>210</ns3:Watts></ns3:TPX></Extensions>
      </Trackpoint></Track></Lap><Creator><Name>Device</Name></Creator>`);
    expect(line).toMatchObject({
      name: '',
      kind: 'track',
      activityType: 'bike',
      points: [{ lat: 46.5, lon: 8.3, ele: 1500, timeMs: Date.UTC(2024, 4, 1, 10), hr: 140, cadence: 80, powerW: 210 }],
    });
  });

  it('breaks the line at a pause, and not at a new lap', async () => {
    const line = await readActivity(`<Lap>${TRACK}</Lap><Lap>${TRACK}${TRACK}</Lap>`);
    expect(line.points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1]);
  });

  it('skips a trackpoint without a position', async () => {
    const line = await readActivity(`<Lap><Track><Trackpoint><Cadence>80</Cadence></Trackpoint></Track>${TRACK}</Lap>`);
    expect(line.points).toMatchObject([{ cadence: null }]);
  });

  it('reads a course with its course points, except for turn cues', async () => {
    const file = await readTcx(`<Courses><Course><Name>Loop</Name>${TRACK}
      <CoursePoint><Name>Top</Name>${POSITION}<PointType>Summit</PointType><Notes>Windy</Notes></CoursePoint>
      <CoursePoint><Name>Turn</Name>${POSITION}<PointType>Left</PointType></CoursePoint></Course></Courses>`);
    expect(file).toMatchObject({
      lines: [{ name: 'Loop', kind: 'route' }],
      waypoints: [{ name: 'Top', kind: 'summit', note: 'Windy' }],
    });
  });
});
