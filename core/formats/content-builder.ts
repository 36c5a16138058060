import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import type { WaypointFields } from '../route/types';
import { normalizeName, normalizeNote } from '../text/normalize-text';
import { classifyWaypoint } from './classify';
import { FileError } from './file-error';
import { MAX_POINT_COUNT, MAX_SEGMENT_COUNT, MAX_WAYPOINT_COUNT } from './limits';
import { parseDecimal } from './parse-value';
import type { FileContent, FileLine, FilePoint } from './types';

const MAX_QUOTED_LENGTH = 20;
/** No land lies within this distance of 0°, 0°. */
const ORIGIN_SEA_RADIUS_M = 500_000;

export interface WaypointText {
  name: string;
  note: string;
  /** The symbol, type or tag from which the kind is derived. */
  category: string;
}

function toDegrees(value: unknown): number {
  if (typeof value === 'string') return parseDecimal(value);
  return typeof value === 'number' ? value : NaN;
}

function quoteValue(value: unknown): string {
  const isPrintable = typeof value === 'string' || typeof value === 'number';
  return (isPrintable && String(value).trim().slice(0, MAX_QUOTED_LENGTH)) || '?';
}

/** Takes numbers or their text. One invalid position refuses the file: skipping it would change the line. */
export function parsePosition(latValue: unknown, lonValue: unknown): LatLon {
  const lat = toDegrees(latValue);
  const lon = toDegrees(lonValue);
  if (lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) return { lat, lon };
  throw new FileError('invalidPosition', `${quoteValue(latValue)}, ${quoteValue(lonValue)}`);
}

function createLine(kind: FileLine['kind']): FileLine {
  return { name: '', kind, activityType: null, points: [] };
}

/** Programs without elevation data write 0 for every point. */
function clearPlaceholderElevation(points: FilePoint[]): void {
  if (points.some((point) => point.ele)) return;
  for (const point of points) point.ele = null;
}

function isOrigin({ lat, lon }: LatLon): boolean {
  return lat === 0 && lon === 0;
}

/** Some devices write 0°, 0° while they have no fix. */
function removePlaceholderPositions(points: FilePoint[]): FilePoint[] {
  const origin = points.find(isOrigin);
  if (!origin) return points;
  const otherPoints = points.filter((point) => !isOrigin(point));
  const isDistant = otherPoints.every((point) => computeDistanceM(origin, point) > ORIGIN_SEA_RADIUS_M);
  return isDistant && otherPoints.length > 1 ? otherPoints : points;
}

export type ContentBuilder = ReturnType<typeof createContentBuilder>;

/** Collects what a reader finds, and enforces the limits that all formats share. */
export function createContentBuilder() {
  const lines: FileLine[] = [];
  const waypoints: WaypointFields[] = [];
  let line = createLine('track');
  let segmentIndex = -1;
  let isSegmentOpen = false;
  let pointCount = 0;
  let segmentCount = 0;

  function openSegment(): void {
    if (++segmentCount > MAX_SEGMENT_COUNT) throw new FileError('tooManySegments', MAX_SEGMENT_COUNT);
    if (line.points.length === 0) lines.push(line);
    segmentIndex++;
    isSegmentOpen = true;
  }

  function addWaypoints(positions: readonly LatLon[], { name, note, category }: WaypointText): void {
    if (positions.length === 0) return;
    if (waypoints.length + positions.length > MAX_WAYPOINT_COUNT) {
      throw new FileError('tooManyWaypoints', MAX_WAYPOINT_COUNT);
    }
    const fields = { name: normalizeName(name), note: normalizeNote(note), kind: classifyWaypoint(category) };
    for (const { lat, lon } of positions) waypoints.push({ lat, lon, ...fields });
  }

  return {
    /** The caller fills in the other fields of the result. A line that gets no point is dropped. */
    startLine(kind: FileLine['kind']): FileLine {
      line = createLine(kind);
      segmentIndex = -1;
      isSegmentOpen = false;
      return line;
    },
    /** The next point starts a new segment. */
    endSegment(): void {
      isSegmentOpen = false;
    },
    /** The caller fills in the other fields of the result. */
    addPoint({ lat, lon }: LatLon): FilePoint {
      if (++pointCount > MAX_POINT_COUNT) throw new FileError('tooManyPoints', MAX_POINT_COUNT);
      if (!isSegmentOpen) openSegment();
      const point: FilePoint = {
        lat,
        lon,
        segmentIndex,
        ele: null,
        timeMs: null,
        hr: null,
        cadence: null,
        powerW: null,
        speedSensor: null,
      };
      line.points.push(point);
      return point;
    },
    addWaypoints,
    addWaypoint: (position: LatLon, text: WaypointText) => addWaypoints([position], text),
    buildContent(documentName = ''): FileContent {
      for (const builtLine of lines) {
        builtLine.name = normalizeName(builtLine.name);
        builtLine.points = removePlaceholderPositions(builtLine.points);
        clearPlaceholderElevation(builtLine.points);
      }
      return { name: normalizeName(documentName), lines, waypoints };
    },
  };
}
