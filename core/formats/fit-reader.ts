import type { LatLon } from '../geo/types';
import type { ActivityType } from '../track/types';
import { createContentBuilder, parsePosition, type ContentBuilder } from './content-builder';
import { decodeFitMessages } from './fit-decoder';
import { readDegreesField, readStringField, readUnsignedField, type FitMessage } from './fit-message';
import { toElevation } from './parse-value';
import type { ProgressCallback, TrackFile } from './types';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);

/** Message and field numbers of the FIT profile. */
const SESSION = { messageNumber: 18, sport: 5 };
const RECORD = { messageNumber: 20, lat: 0, lon: 1, altitude: 2, hr: 3, cadence: 4, power: 7, enhancedAltitude: 78 };
const EVENT = { messageNumber: 21, event: 0, eventType: 1 };
const COURSE = { messageNumber: 31, name: 5 };
const COURSE_POINT = { messageNumber: 32, lat: 2, lon: 3, type: 5, name: 6 };

/** Enumeration values of the FIT profile. */
const TIMER_EVENT = 0;
const STOP_EVENT_TYPES = new Set<number | null>([1, 4, 8, 9]);
const TURN_CUE_TYPES = new Set<number | null>([6, 7, 8, 16, 17, 18, 19, 20, 21, 22, 23]);
const COURSE_POINT_CATEGORIES: Record<number, string> = { 1: 'summit', 3: 'water' };
const ACTIVITY_TYPES_BY_SPORT: Record<number, ActivityType> = {
  1: 'run',
  2: 'bike',
  11: 'hike',
  16: 'hike',
  17: 'hike',
  21: 'bike',
};

function readPosition(message: FitMessage, fieldNumbers: { lat: number; lon: number }): LatLon | null {
  const lat = readDegreesField(message, fieldNumbers.lat);
  const lon = readDegreesField(message, fieldNumbers.lon);
  return lat === null || lon === null ? null : parsePosition(lat, lon);
}

function addRecord(builder: ContentBuilder, message: FitMessage): void {
  const position = readPosition(message, RECORD);
  if (!position) return;
  const point = builder.addPoint(position);
  const altitude = readUnsignedField(message, RECORD.enhancedAltitude) ?? readUnsignedField(message, RECORD.altitude);
  // The profile gives altitude a scale of 5 and an offset of 500 m.
  point.ele = altitude === null ? null : toElevation((altitude - 2500) / 5);
  point.timeMs = message.timestamp === null ? null : FIT_EPOCH_MS + message.timestamp * 1000;
  point.hr = readUnsignedField(message, RECORD.hr) || null;
  point.cadence = readUnsignedField(message, RECORD.cadence);
  point.powerW = readUnsignedField(message, RECORD.power);
}

function addCoursePoint(builder: ContentBuilder, message: FitMessage): void {
  const position = readPosition(message, COURSE_POINT);
  const type = readUnsignedField(message, COURSE_POINT.type);
  if (!position || TURN_CUE_TYPES.has(type)) return;
  const category = COURSE_POINT_CATEGORIES[type ?? 0] ?? '';
  builder.addWaypoint(position, { name: readStringField(message, COURSE_POINT.name), note: '', category });
}

function isTimerStop(event: FitMessage): boolean {
  return (
    readUnsignedField(event, EVENT.event) === TIMER_EVENT &&
    STOP_EVENT_TYPES.has(readUnsignedField(event, EVENT.eventType))
  );
}

/** Reads a FIT activity or course as one line, with a new segment after each stop of the timer. */
export async function readFit(bytes: Uint8Array, onProgress: ProgressCallback): Promise<TrackFile> {
  const builder = createContentBuilder();
  const line = builder.startLine('track');

  function addMessage(message: FitMessage): void {
    switch (message.definition.messageNumber) {
      case RECORD.messageNumber:
        return addRecord(builder, message);
      case COURSE_POINT.messageNumber:
        return addCoursePoint(builder, message);
      case EVENT.messageNumber:
        if (isTimerStop(message)) builder.endSegment();
        return;
      case SESSION.messageNumber:
        line.activityType ??= ACTIVITY_TYPES_BY_SPORT[readUnsignedField(message, SESSION.sport) ?? 0] ?? null;
        return;
      case COURSE.messageNumber:
        line.kind = 'route';
        line.name = readStringField(message, COURSE.name);
    }
  }

  await decodeFitMessages(bytes, addMessage, onProgress);
  return { format: 'fit', ...builder.buildContent() };
}
