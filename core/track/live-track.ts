import { simplifyLine, simplifySegments } from '../geo/simplify';
import { computeDistanceM } from '../geo/sphere';
import type { Coordinate } from '../geo/types';
import type { SeriesPoint, TrackPoint } from './types';

const MAX_TAIL_COORDINATE_COUNT = 100;
/** The map receives a changed line in full, so a line of this length is not extended. */
const FULL_LINE_COORDINATE_COUNT = 150;
const MAX_HISTORY_COORDINATE_COUNT = 3000;
/** Below the limit, so that the history is simplified rarely. */
const SIMPLIFIED_HISTORY_COORDINATE_COUNT = 2400;
const TAIL_TOLERANCE_M = 1;
const MAX_SERIES_POINT_COUNT = 200;
const INITIAL_SERIES_SPACING_M = 10;

/** What the map and the profile show of a recording. It is plain JSON, and its size does not grow with the track. */
export interface LiveTrack {
  pointCount: number;
  lastPoint: TrackPoint | null;
  distanceM: number;
  /** Simplified lines. `tail` joins them when it is full or its segment ends, which changes only the last one. */
  history: Coordinate[][];
  /** The latest positions in full detail. */
  tail: Coordinate[];
  elevationSeries: SeriesPoint[];
  seriesSpacingM: number;
}

export const EMPTY_LIVE_TRACK: LiveTrack = {
  pointCount: 0,
  lastPoint: null,
  distanceM: 0,
  history: [],
  tail: [],
  elevationSeries: [],
  seriesSpacingM: INITIAL_SERIES_SPACING_M,
};

function isSameCoordinate(first: Coordinate | undefined, second: Coordinate | undefined): boolean {
  return first?.[0] === second?.[0] && first?.[1] === second?.[1];
}

/** Extends the last of `lines` if `line` starts at its end. */
function appendLine(lines: Coordinate[][], line: Coordinate[]): Coordinate[][] {
  const lastLine = lines.at(-1) ?? [];
  if (!isSameCoordinate(lastLine.at(-1), line[0])) return [...lines, line];
  return [...lines.slice(0, -1), lastLine.concat(line.slice(1))];
}

function appendToHistory(history: Coordinate[][], tail: Coordinate[]): Coordinate[][] {
  if (tail.length < 2) return history;
  const line = simplifyLine(tail, TAIL_TOLERANCE_M);
  const isLastLineFull = (history.at(-1)?.length ?? 0) >= FULL_LINE_COORDINATE_COUNT;
  const lines = isLastLineFull ? [...history, line] : appendLine(history, line);
  if (lines.flat().length <= MAX_HISTORY_COORDINATE_COUNT) return lines;
  return simplifySegments(lines.reduce(appendLine, []), SIMPLIFIED_HISTORY_COORDINATE_COUNT);
}

function extendLines({ history, tail, lastPoint }: LiveTrack, point: TrackPoint): Pick<LiveTrack, 'history' | 'tail'> {
  const coordinate: Coordinate = [point.lon, point.lat];
  if (lastPoint?.segmentIndex !== point.segmentIndex) {
    return { history: appendToHistory(history, tail), tail: [coordinate] };
  }
  if (isSameCoordinate(tail.at(-1), coordinate)) return { history, tail };
  if (tail.length < MAX_TAIL_COORDINATE_COUNT) return { history, tail: [...tail, coordinate] };
  return { history: appendToHistory(history, tail), tail: [...tail.slice(-1), coordinate] };
}

function extendSeries({ elevationSeries, seriesSpacingM }: LiveTrack, distanceM: number, ele: number | null) {
  const nextDistanceM = (elevationSeries.at(-1)?.[0] ?? -Infinity) + seriesSpacingM;
  if (ele === null || distanceM < nextDistanceM) return { elevationSeries, seriesSpacingM };
  const series: SeriesPoint[] = [...elevationSeries, [distanceM, ele]];
  if (series.length <= MAX_SERIES_POINT_COUNT) return { elevationSeries: series, seriesSpacingM };
  return { elevationSeries: series.filter((_, index) => index % 2 === 0), seriesSpacingM: 2 * seriesSpacingM };
}

export function extendLiveTrack(track: LiveTrack, point: TrackPoint): LiveTrack {
  const { lastPoint } = track;
  const stepM = lastPoint?.segmentIndex === point.segmentIndex ? computeDistanceM(lastPoint, point) : 0;
  const distanceM = track.distanceM + stepM;
  return {
    pointCount: track.pointCount + 1,
    lastPoint: point,
    distanceM,
    ...extendLines(track, point),
    ...extendSeries(track, distanceM, point.ele),
  };
}
