/** Formats GPX points. Without a JIT, calls and concatenations dominate an export, so there are few of them. */
import type { FilePoint } from './types';

const MS_PER_MINUTE = 60_000;

/** Strava reads power from an element named `power`. The GPX schema requires a foreign namespace for it. */
const STRAVA_POWER_START_TAG = '<power xmlns="urn:tarnway:gpx">';

export const SEGMENT_BREAK = '</trkseg>\n<trkseg>\n';

/** Formats a start tag and `ele`, rounded to about 1 cm. The schema allows neither an exponent nor a longitude of +180. */
function createPointStartFormatter(tagName: string): (lat: number, lon: number, ele?: number | null) => string {
  const prefix = `<${tagName} lat="`;
  return (lat, lon, ele) => {
    const position = prefix + lat.toFixed(7) + '" lon="' + (lon > 179.9999999 ? -180 : lon).toFixed(7);
    return typeof ele === 'number' ? position + '"><ele>' + Math.round(ele * 100) / 100 + '</ele>' : position + '">';
  };
}

export const formatWaypointStart = createPointStartFormatter('wpt');
export const formatTrackPointStart = createPointStartFormatter('trkpt');

function formatPower(powerW: number): string {
  const watts = Math.round(powerW);
  return `${STRAVA_POWER_START_TAG}${watts}</power><gpxpx:PowerInWatts>${watts}</gpxpx:PowerInWatts>`;
}

/** The elements are cached by value, because values repeat along a track. */
function createSensorFormatter(): (point: FilePoint) => string {
  const hrElements: string[] = [];
  const cadenceElements: string[] = [];
  const powerElements: string[] = [];
  return ({ hr, cadence, powerW, speedSensor }) => {
    let values = hr === null ? '' : (hrElements[hr] ??= `<gpxtpx:hr>${Math.round(hr)}</gpxtpx:hr>`);
    if (cadence !== null) values += cadenceElements[cadence] ??= `<gpxtpx:cad>${Math.round(cadence)}</gpxtpx:cad>`;
    if (speedSensor !== null) values += `<gpxtpx:speed>${speedSensor.toFixed(2)}</gpxtpx:speed>`;
    const power = powerW === null ? '' : (powerElements[powerW] ??= formatPower(powerW));
    if (!values) return power && `<extensions>${power}</extensions>`;
    return `<extensions>${power}<gpxtpx:TrackPointExtension>${values}</gpxtpx:TrackPointExtension></extensions>`;
  };
}

/** Calls `Date.toISOString` once per minute of the track. */
function createTimeFormatter(): (timeMs: number) => string {
  const secondSuffixes = new Map<number, string>();
  let minuteStartMs = Infinity;
  let minutePrefix = '';

  function cacheSuffix(offsetMs: number): string {
    const suffix = `${offsetMs < 10_000 ? '0' : ''}${offsetMs / 1000}Z</time>`;
    secondSuffixes.set(offsetMs, suffix);
    return suffix;
  }

  return (timeMs) => {
    if (timeMs < minuteStartMs || timeMs >= minuteStartMs + MS_PER_MINUTE) {
      minuteStartMs = Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
      minutePrefix = `<time>${new Date(minuteStartMs).toISOString()}`.slice(0, -'00.000Z'.length);
    }
    const offsetMs = Math.floor(timeMs - minuteStartMs);
    return minutePrefix + (secondSuffixes.get(offsetMs) ?? cacheSuffix(offsetMs));
  };
}

/** The result formats the consecutive points of one track, with a segment break wherever `segmentIndex` changes. */
export function createTrackPointFormatter(): (point: FilePoint) => string {
  const formatTime = createTimeFormatter();
  const formatSensorValues = createSensorFormatter();
  let segmentIndex: number | null = null;
  return (point) => {
    const { lat, lon, ele, timeMs } = point;
    const segmentBreak = segmentIndex === null || segmentIndex === point.segmentIndex ? '' : SEGMENT_BREAK;
    segmentIndex = point.segmentIndex;
    const start = segmentBreak + formatTrackPointStart(lat, lon, ele);
    const time = timeMs === null ? '' : formatTime(timeMs);
    return start + time + formatSensorValues(point) + '</trkpt>\n';
  };
}
