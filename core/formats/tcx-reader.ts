import { classifyActivity } from './classify';
import { createContentBuilder, parsePosition, type ContentBuilder } from './content-builder';
import { parseElevation, parseHeartRate, parseSensorValue, parseTimeMs } from './parse-value';
import { getAttribute, type XmlReader } from './xml-parser';

const TURN_CUE_PATTERN = /^\s*(left|right|straight)\s*$/i;

/** The text of the descendants of a `Trackpoint` or `CoursePoint`. `value` is the child of `HeartRateBpm`. */
const EMPTY_FIELDS = {
  latitudedegrees: '',
  longitudedegrees: '',
  altitudemeters: '',
  time: '',
  value: '',
  cadence: '',
  runcadence: '',
  watts: '',
  name: '',
  notes: '',
  pointtype: '',
};
type PointFields = typeof EMPTY_FIELDS;

function isPointField(name: string): name is keyof PointFields {
  return Object.hasOwn(EMPTY_FIELDS, name);
}

function addTrackpoint(builder: ContentBuilder, fields: PointFields): void {
  // A device without a fix writes trackpoints that have no position.
  if (!fields.latitudedegrees && !fields.longitudedegrees) return;
  const point = builder.addPoint(parsePosition(fields.latitudedegrees, fields.longitudedegrees));
  point.ele = parseElevation(fields.altitudemeters);
  point.timeMs = parseTimeMs(fields.time);
  point.hr = parseHeartRate(fields.value);
  point.cadence = parseSensorValue(fields.cadence || fields.runcadence);
  point.powerW = parseSensorValue(fields.watts);
}

function addCoursePoint(builder: ContentBuilder, fields: PointFields): void {
  if (TURN_CUE_PATTERN.test(fields.pointtype)) return;
  const position = parsePosition(fields.latitudedegrees, fields.longitudedegrees);
  builder.addWaypoint(position, { name: fields.name, note: fields.notes, category: fields.pointtype });
}

/** Reads the activities and courses of a Garmin Training Center file. */
export function createTcxReader(): XmlReader {
  const builder = createContentBuilder();
  let line = builder.startLine('track');
  let fields = { ...EMPTY_FIELDS };
  let previousClosedName = '';

  return {
    openElement(name, getAttributes) {
      if (name === 'trackpoint' || name === 'coursepoint') {
        fields = { ...EMPTY_FIELDS };
      } else if (name === 'track' && previousClosedName === 'track') {
        // A second track in one lap follows a pause. The first track of a new lap continues the line.
        builder.endSegment();
      } else if (name === 'activity' || name === 'course') {
        line = builder.startLine(name === 'activity' ? 'track' : 'route');
        line.activityType = classifyActivity(getAttribute(getAttributes(), 'sport'));
      }
    },
    closeElement(name, parentName, text) {
      previousClosedName = name;
      if (name === 'trackpoint') addTrackpoint(builder, fields);
      else if (name === 'coursepoint') addCoursePoint(builder, fields);
      else if (name === 'name' && parentName === 'course') line.name = text;
      else if (isPointField(name)) fields[name] = text;
    },
    buildFile: () => ({ format: 'tcx', ...builder.buildContent() }),
  };
}
