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

/** Rounds to about 1 cm. The schema allows neither an exponent nor a longitude of +180. */
function formatPosition(lat: number, lon: number): string {
  return `lat="${lat.toFixed(7)}" lon="${(lon > 179.9999999 ? -180 : lon).toFixed(7)}"`;
}

function formatElevation(ele: number | null | undefined): string {
  return typeof ele === 'number' ? `<ele>${Math.round(ele * 100) / 100}</ele>` : '';
}

function formatWaypoint({ lat, lon, name, note, kind }: WaypointFields): string {
  const text = formatTextElement('name', name) + formatTextElement('desc', note);
  return `<wpt ${formatPosition(lat, lon)}>${text}<sym>${GARMIN_SYMBOLS[kind]}</sym><type>${kind}</type></wpt>\n`;
}

/** Concatenation dominates the cost of a point, and most values repeat along a track. */
function memoizeFormat(formatValue: (value: number) => string): (value: number) => string {
  const texts = new Map<number, string>();
  return (value) => {
    let text = texts.get(value);
    if (text === undefined) {
      text = formatValue(value);
      texts.set(value, text);
    }
    return text;
  };
}

function createSensorFormatter(): (point: FilePoint) => string {
  const formatHr = memoizeFormat((hr) => `<gpxtpx:hr>${Math.round(hr)}</gpxtpx:hr>`);
  const formatCadence = memoizeFormat((cadence) => `<gpxtpx:cad>${Math.round(cadence)}</gpxtpx:cad>`);
  const formatPower = memoizeFormat(
    (watts) => `${STRAVA_POWER_START_TAG}${watts}</power><gpxpx:PowerInWatts>${watts}</gpxpx:PowerInWatts>`,
  );
  return ({ hr, cadence, powerW, speedSensor }) => {
    let values = hr === null ? '' : formatHr(hr);
    if (cadence !== null) values += formatCadence(cadence);
    if (speedSensor !== null) values += `<gpxtpx:speed>${speedSensor.toFixed(2)}</gpxtpx:speed>`;
    const start = powerW === null ? '<extensions>' : `<extensions>${formatPower(Math.round(powerW))}`;
    if (values) return `${start}<gpxtpx:TrackPointExtension>${values}</gpxtpx:TrackPointExtension></extensions>`;
    return powerW === null ? '' : `${start}</extensions>`;
  };
}

function createTimeFormatter(): (timeMs: number) => string {
  const formatMinute = memoizeFormat((minute) =>
    `<time>${new Date(minute * MS_PER_MINUTE).toISOString()}`.slice(0, -'00.000Z'.length),
  );
  const formatSeconds = memoizeFormat(
    (offsetMs) => `${offsetMs < 10_000 ? '0' : ''}${Math.floor(offsetMs) / 1000}Z</time>`,
  );
  return (timeMs) => {
    const minute = Math.floor(timeMs / MS_PER_MINUTE);
    return formatMinute(minute) + formatSeconds(timeMs - minute * MS_PER_MINUTE);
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
  const formatSensorValues = createSensorFormatter();
  let segmentIndex: number | null = null;

  function formatPoint(point: FilePoint): string {
    const segmentBreak = segmentIndex !== null && segmentIndex !== point.segmentIndex ? SEGMENT_BREAK : '';
    segmentIndex = point.segmentIndex;
    const position = formatPosition(point.lat, point.lon);
    const time = point.timeMs === null ? '' : formatTime(point.timeMs);
    return `${segmentBreak}<trkpt ${position}>${formatElevation(point.ele)}${time}${formatSensorValues(point)}</trkpt>\n`;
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
        const position = formatPosition(coordinate[1], coordinate[0]);
        return `${segmentBreak}<trkpt ${position}>${formatElevation(coordinate[2])}</trkpt>\n`;
      })
      .join('');
  }
  yield TRACK_END + DOCUMENT_END;
}

/** Returns a GPX document that holds only waypoints. */
export function formatWaypointsGpx(waypoints: readonly WaypointFields[]): string {
  return DOCUMENT_START + waypoints.map(formatWaypoint).join('') + DOCUMENT_END;
}
