import type { LatLon } from '../geo/types';
import { convertHtmlToText } from '../text/html-text';
import { createContentBuilder, parsePosition } from './content-builder';
import { FileError } from './file-error';
import { MAX_WAYPOINT_COUNT } from './limits';
import { parseElevation, parseHeartRate, parseSensorValue, parseTimeMs } from './parse-value';
import type { FilePoint } from './types';
import { getAttribute, type XmlReader } from './xml-parser';

/** A `gx:Track` holds parallel lists: `gx:coord`, `when`, and a `gx:SimpleArrayData` for each sensor. */
interface TimedTrack {
  points: FilePoint[];
  times: string[];
  sensorArrays: Map<string, string[]>;
}

function createTimedTrack(): TimedTrack {
  return { points: [], times: [], sensorArrays: new Map() };
}

function assignTrackValues({ points, times, sensorArrays }: TimedTrack): void {
  const heartRates = sensorArrays.get('heart_rate') ?? sensorArrays.get('heartrate');
  points.forEach((point, index) => {
    point.timeMs = parseTimeMs(times[index] ?? '');
    point.hr = parseHeartRate(heartRates?.[index] ?? '');
    point.cadence = parseSensorValue(sensorArrays.get('cadence')?.[index] ?? '');
    point.powerW = parseSensorValue(sensorArrays.get('power')?.[index] ?? '');
  });
}

/** Visits each `lon,lat[,ele]` tuple. Like Google Earth, it accepts spaces after the commas. */
function visitTuples(text: string, onTuple: (position: LatLon, ele: number | null) => void): void {
  const tuplePattern = /([^\s,]+)(?:,[ \t]*([^\s,]*))?(?:,[ \t]*([^\s,]*))?(?:,[ \t]*([^\s,]*))?/g;
  for (let match = tuplePattern.exec(text); match; match = tuplePattern.exec(text)) {
    const { 0: tuple, 1: lon, 2: lat, 3: ele = '', 4: surplusValue } = match;
    if (surplusValue) throw new FileError('invalidPosition', tuple.slice(0, 40));
    onTuple(parsePosition(lat, lon), parseElevation(ele));
  }
}

/** Reads placemarks: a point is a waypoint, and the line strings or tracks of one placemark are one line. */
export function createKmlReader(): XmlReader {
  const builder = createContentBuilder();
  let documentName = '';
  let line = builder.startLine('route');
  let description = '';
  let pointPositions: LatLon[] = [];
  let track = createTimedTrack();
  let sensorArray: string[] = [];
  let coordIndex = 0;

  function addLineString(text: string): void {
    builder.endSegment();
    visitTuples(text, (position, ele) => {
      builder.addPoint(position).ele = ele;
    });
  }

  function addPointPosition(position: LatLon): void {
    if (pointPositions.push(position) > MAX_WAYPOINT_COUNT) throw new FileError('tooManyWaypoints', MAX_WAYPOINT_COUNT);
  }

  /** An empty `gx:coord` is a sample without a position. It leaves a hole, so that the lists stay parallel. */
  function addTrackCoord(text: string): void {
    const values = text.trim().split(/\s+/, 3);
    const index = coordIndex++;
    if (!values[0]) return;
    const point = builder.addPoint(parsePosition(values[1], values[0]));
    point.ele = parseElevation(values[2] ?? '');
    track.points[index] = point;
  }

  function addWaypoints(): void {
    const text = { name: line.name, note: convertHtmlToText(description), category: '' };
    builder.addWaypoints(pointPositions, text);
  }

  return {
    openElement(name, getAttributes) {
      if (name === 'placemark') {
        line = builder.startLine('route');
        description = '';
        pointPositions = [];
      } else if (name === 'track') {
        line.kind = 'track';
        track = createTimedTrack();
        coordIndex = 0;
        builder.endSegment();
      } else if (name === 'simplearraydata') {
        sensorArray = [];
        track.sensorArrays.set(getAttribute(getAttributes(), 'name').toLowerCase(), sensorArray);
      }
    },
    closeElement(name, parentName, text) {
      if (name === 'coord' && parentName === 'track') addTrackCoord(text);
      else if (name === 'when' && parentName === 'track') track.times.push(text);
      else if (name === 'value' && parentName === 'simplearraydata') sensorArray.push(text);
      else if (name === 'track') assignTrackValues(track);
      else if (name === 'coordinates' && parentName === 'linestring') addLineString(text);
      else if (name === 'coordinates' && parentName === 'point') visitTuples(text, addPointPosition);
      else if (name === 'description' && parentName === 'placemark') description = text;
      else if (name === 'name' && parentName === 'placemark') line.name = text;
      else if (name === 'name' && parentName === 'document') documentName ||= text;
      else if (name === 'placemark') addWaypoints();
    },
    buildFile: () => ({ format: 'kml', ...builder.buildContent(documentName) }),
  };
}
