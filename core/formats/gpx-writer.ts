import { escapeUTF8 } from 'entities/escape';
import type { RouteLine, WaypointFields, WaypointKind } from '../route/types';
import type { ActivityType } from '../track/types';
import { createTrackPointFormatter, formatTrackPointStart, formatWaypointStart, SEGMENT_BREAK } from './gpx-points';
import type { FilePoint } from './types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const ROUTE_CHUNK_POINT_COUNT = 2500;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tarnway" xmlns="http://www.topografix.com/GPX/1/1" \
xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2" \
xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1" \
xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" \
xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
`;
const DOCUMENT_END = '</gpx>\n';
const TRACK_END = '</trkseg>\n</trk>\n';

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

function formatWaypoint({ lat, lon, name, note, kind }: WaypointFields): string {
  const text = formatTextElement('name', name) + formatTextElement('desc', note);
  return `${formatWaypointStart(lat, lon)}${text}<sym>${GARMIN_SYMBOLS[kind]}</sym><type>${kind}</type></wpt>\n`;
}

interface GpxTrackHeader {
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
interface GpxTrackWriter {
  header: string;
  /** Starts a new `trkseg` wherever `segmentIndex` changes, also between two calls. */
  formatPoints(points: readonly FilePoint[]): string;
  footer: string;
}

export function createGpxTrackWriter(trackHeader: GpxTrackHeader): GpxTrackWriter {
  const formatPoint = createTrackPointFormatter();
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
        return segmentBreak + formatTrackPointStart(coordinate[1], coordinate[0], coordinate[2]) + '</trkpt>\n';
      })
      .join('');
  }
  yield TRACK_END + DOCUMENT_END;
}

/** Returns a GPX document that holds only waypoints. */
export function formatWaypointsGpx(waypoints: readonly WaypointFields[]): string {
  return DOCUMENT_START + waypoints.map(formatWaypoint).join('') + DOCUMENT_END;
}
