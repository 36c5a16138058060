import type { LatLon } from '../geo/types';
import { MAX_NAME_LENGTH } from '../text/name';
import { classifyActivity } from './classify';
import { createContentBuilder, parsePosition, type WaypointText } from './content-builder';
import { parseElevation, parseHeartRate, parseSensorValue, parseTimeMs } from './parse-value';
import type { FileLine, FilePoint } from './types';
import { getAttribute, type XmlAttributes, type XmlReader } from './xml-parser';

function readPosition(attributes: XmlAttributes): LatLon {
  return parsePosition(getAttribute(attributes, 'lat'), getAttribute(attributes, 'lon'));
}

/** Sensor elements match by local name, because each vendor has its own namespace for them. */
function setPointField(point: FilePoint, name: string, text: string): void {
  if (name === 'ele') point.ele ??= parseElevation(text);
  else if (name === 'time') point.timeMs ??= parseTimeMs(text);
  else if (name === 'hr' || name === 'heartrate') point.hr = parseHeartRate(text);
  else if (name === 'cad' || name === 'cadence') point.cadence = parseSensorValue(text);
  else if (name === 'power' || name === 'powerinwatts') point.powerW = parseSensorValue(text);
}

function setWaypointField(waypoint: WaypointText, name: string, text: string): void {
  if (name === 'name') waypoint.name = text;
  else if (name === 'desc') waypoint.note = text.trim() || waypoint.note;
  else if (name === 'cmt') waypoint.note ||= text;
  else if (name === 'sym' || name === 'type')
    waypoint.category = `${waypoint.category} ${text}`.slice(0, MAX_NAME_LENGTH);
}

function setLineField(line: FileLine, name: string, text: string): void {
  if (name === 'name') line.name = text;
  else if (name === 'type') line.activityType = classifyActivity(text);
}

/** Reads GPX 1.0 and 1.1. */
export function createGpxReader(): XmlReader {
  const builder = createContentBuilder();
  let documentName = '';
  let line = builder.startLine('track');
  let point: FilePoint | null = null;
  let waypoint: (LatLon & WaypointText) | null = null;

  return {
    openElement(name, getAttributes) {
      switch (name) {
        case 'trkpt':
        case 'rtept':
          point = builder.addPoint(readPosition(getAttributes()));
          break;
        // Garmin's `gpxx:rpt` elements hold the calculated path from their `rtept` to the next one.
        case 'rpt':
          builder.addPoint(readPosition(getAttributes()));
          break;
        case 'wpt':
          waypoint = { ...readPosition(getAttributes()), name: '', note: '', category: '' };
          break;
        case 'trkseg':
          builder.endSegment();
          break;
        case 'trk':
        case 'rte':
          line = builder.startLine(name === 'trk' ? 'track' : 'route');
      }
    },
    closeElement(name, parentName, text) {
      if (name === 'trkpt' || name === 'rtept') point = null;
      else if (point) setPointField(point, name, text);
      else if (waypoint && name === 'wpt') builder.addWaypoint(waypoint, waypoint);
      else if (waypoint && parentName === 'wpt') setWaypointField(waypoint, name, text);
      else if (parentName === 'trk' || parentName === 'rte') setLineField(line, name, text);
      else if (name === 'name' && (parentName === 'metadata' || parentName === 'gpx')) documentName = text;
    },
    buildFile: () => ({ format: 'gpx', ...builder.buildContent(documentName) }),
  };
}
