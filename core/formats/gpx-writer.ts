import { escapeUTF8 } from 'entities/escape';
import type { RouteLine, WaypointFields, WaypointKind } from '../route/types';
import type { ActivityType } from '../track/types';
import type { FilePoint } from './types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const ROUTE_CHUNK_POINT_COUNT = 5000;
const MS_PER_MINUTE = 60_000;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tarnway" xmlns="http://www.topografix.com/GPX/1/1" \
xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2" \
xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1" \
xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" \
xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
`;
const DOCUMENT_END = '</gpx>\n';
const SEGMENT_BREAK = '</trkseg>\n<trkseg>\n';
const TRACK_END = '</trkseg>\n</trk>\n';

/** Strava reads power from an element named `power`. The GPX schema requires a foreign namespace for it. */
const STRAVA_POWER_START_TAG = '<power xmlns="urn:tarnway:gpx">';

const TRACK_TYPES: Record<ActivityType, string> = { hike: 'hiking', run: 'running', bike: 'cycling', other: 'other' };
const GARMIN_SYMBOLS: Record<WaypointKind, string> = {
  poi: 'Scenic Area',
  water: 'Drinking Water',
  summit: 'Summit',
  other: 'Waypoint',
};

/** Control characters, lone surrogates and noncharacters, which XML 1.0 forbids or discourages. */
const NON_XML_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

function formatTextElement(tagName: string, text: string): string {
  return text && `<${tagName}>${escapeUTF8(text.replace(NON_XML_CHARACTER_PATTERN, ''))}</${tagName}>`;
}

/** Rounds to about 1 cm. `xsd:decimal` has no exponent, which `String` uses below 1e-6. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}

function formatPointStart(tagName: string, lat: number, lon: number): string {
  // The schema's longitude range excludes +180.
  return `<${tagName} lat="${formatDegrees(lat)}" lon="${formatDegrees(lon > 179.99999995 ? -180 : lon)}">`;
}

function formatElevation(ele: number | null | undefined): string {
  return typeof ele === 'number' ? `<ele>${Math.round(ele * 100) / 100}</ele>` : '';
}

function formatWaypoint({ lat, lon, name, note, kind }: WaypointFields): string {
  const text = formatTextElement('name', name) + formatTextElement('desc', note);
  return `${formatPointStart('wpt', lat, lon)}${text}<sym>${GARMIN_SYMBOLS[kind]}</sym><type>${kind}</type></wpt>\n`;
}

function formatSensorExtensions({ hr, cadence, powerW, speedSensor }: FilePoint): string {
  let values = '';
  if (hr !== null) values += `<gpxtpx:hr>${Math.round(hr)}</gpxtpx:hr>`;
  if (cadence !== null) values += `<gpxtpx:cad>${Math.round(cadence)}</gpxtpx:cad>`;
  if (speedSensor !== null) values += `<gpxtpx:speed>${speedSensor.toFixed(2)}</gpxtpx:speed>`;
  let extensions = values && `<gpxtpx:TrackPointExtension>${values}</gpxtpx:TrackPointExtension>`;
  if (powerW !== null) {
    const watts = Math.round(powerW);
    extensions += `${STRAVA_POWER_START_TAG}${watts}</power><gpxpx:PowerInWatts>${watts}</gpxpx:PowerInWatts>`;
  }
  return extensions && `<extensions>${extensions}</extensions>`;
}

/** `Date.toISOString` is the slowest step of a point, so it runs once per minute of track. */
function createTimeFormatter(): (timeMs: number) => string {
  let minuteStartMs = NaN;
  let minutePrefix = '';
  return (timeMs) => {
    const startMs = Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
    if (startMs !== minuteStartMs) {
      minuteStartMs = startMs;
      minutePrefix = new Date(startMs).toISOString().slice(0, -'00.000Z'.length);
    }
    const seconds = Math.floor(timeMs - startMs) / 1000;
    return `<time>${minutePrefix}${seconds < 10 ? '0' : ''}${seconds}Z</time>`;
  };
}

export interface GpxTrackHeader {
  name: string;
  activityType?: ActivityType;
  waypoints?: readonly WaypointFields[];
}

function formatTrackStart({ name, activityType, waypoints = [] }: GpxTrackHeader): string {
  const nameElement = formatTextElement('name', name);
  const typeElement = activityType ? formatTextElement('type', TRACK_TYPES[activityType]) : '';
  const metadata = `<metadata>${nameElement}</metadata>\n`;
  return `${DOCUMENT_START}${metadata}${waypoints.map(formatWaypoint).join('')}<trk>${nameElement}${typeElement}\n<trkseg>\n`;
}

/** A GPX 1.1 document is `header`, then `formatPoints` of each page of points in order, then `footer`. */
export interface GpxTrackWriter {
  header: string;
  /** Starts a new `trkseg` wherever `segmentIndex` changes, also between two calls. */
  formatPoints(points: readonly FilePoint[]): string;
  footer: string;
}

export function createGpxTrackWriter(trackHeader: GpxTrackHeader): GpxTrackWriter {
  const formatTime = createTimeFormatter();
  let segmentIndex: number | null = null;

  function formatPoint(point: FilePoint): string {
    const segmentBreak = segmentIndex !== null && segmentIndex !== point.segmentIndex ? SEGMENT_BREAK : '';
    segmentIndex = point.segmentIndex;
    const start = formatPointStart('trkpt', point.lat, point.lon);
    const time = point.timeMs === null ? '' : formatTime(point.timeMs);
    return `${segmentBreak}${start}${formatElevation(point.ele)}${time}${formatSensorExtensions(point)}</trkpt>\n`;
  }

  return {
    header: formatTrackStart(trackHeader),
    formatPoints: (points) => points.map(formatPoint).join(''),
    footer: TRACK_END + DOCUMENT_END,
  };
}

/** Yields a GPX document in chunks. The line is a `trk`, because a `rte` has no segments and devices reroute it. */
export function* generateRouteGpx(
  { name, geometry, segmentStartIndexes }: RouteLine & { name: string },
  waypoints: readonly WaypointFields[],
): Generator<string> {
  const breakIndexes = new Set(segmentStartIndexes.slice(1));
  yield formatTrackStart({ name, waypoints });
  for (let startIndex = 0; startIndex < geometry.length; startIndex += ROUTE_CHUNK_POINT_COUNT) {
    yield geometry
      .slice(startIndex, startIndex + ROUTE_CHUNK_POINT_COUNT)
      .map((coordinate, offset) => {
        const segmentBreak = breakIndexes.has(startIndex + offset) ? SEGMENT_BREAK : '';
        const start = formatPointStart('trkpt', coordinate[1], coordinate[0]);
        return `${segmentBreak}${start}${formatElevation(coordinate[2])}</trkpt>\n`;
      })
      .join('');
  }
  yield TRACK_END + DOCUMENT_END;
}

/** Returns a GPX document that holds only waypoints. */
export function formatWaypointsGpx(waypoints: readonly WaypointFields[]): string {
  return DOCUMENT_START + waypoints.map(formatWaypoint).join('') + DOCUMENT_END;
}
