import { interpolatePosition } from '../geo/interpolate-position';
import type { Coordinate, LatLon } from '../geo/types';
import { interpolateLinear } from '../math/number';
import { findNeighbors } from './series-lookup';
import type { ActivitySummary, TimelineEntry } from './summary-types';
import type { TimeRange } from './trim';

export interface TimelinePosition extends LatLon {
  elapsedS: number;
  distanceM: number;
  segmentIndex: number;
}

/** Groups consecutive positions of one `segmentIndex` into lines. */
export function groupIntoSegments(positions: readonly (LatLon & { segmentIndex: number })[]): Coordinate[][] {
  const segments: Coordinate[][] = [];
  positions.forEach(({ lat, lon, segmentIndex }, index) => {
    if (positions[index - 1]?.segmentIndex !== segmentIndex) segments.push([]);
    segments.at(-1)?.push([lon, lat]);
  });
  return segments;
}

/** The position at `x` meters or recorded seconds; null for an activity without points. */
export function findTimelinePosition(
  timeline: readonly TimelineEntry[],
  axis: ActivitySummary['axis'],
  x: number,
): TimelinePosition | null {
  const neighbors = findNeighbors(timeline, x, ([elapsedS, distanceM]) => (axis === 'time' ? elapsedS : distanceM));
  if (!neighbors) return null;
  const { ratio } = neighbors;
  const start = toTimelinePosition(neighbors.start);
  const end = toTimelinePosition(neighbors.end);
  if (start.segmentIndex !== end.segmentIndex) return ratio < 0.5 ? start : end;
  return {
    elapsedS: interpolateLinear(start.elapsedS, end.elapsedS, ratio),
    distanceM: interpolateLinear(start.distanceM, end.distanceM, ratio),
    ...interpolatePosition(start, end, ratio),
    segmentIndex: start.segmentIndex,
  };
}

function toTimelinePosition([elapsedS, distanceM, lon, lat, segmentIndex]: TimelineEntry): TimelinePosition {
  return { elapsedS, distanceM, lon, lat, segmentIndex };
}

/** The approximate line and distance of the part of an activity inside `range`. */
export function sliceTimeline(timeline: readonly TimelineEntry[], { startS, endS }: TimeRange) {
  const start = findTimelinePosition(timeline, 'time', startS);
  const end = findTimelinePosition(timeline, 'time', endS);
  if (!start || !end) return { segments: [], distanceM: 0 };
  const inner = timeline.map(toTimelinePosition).filter(({ elapsedS }) => elapsedS > startS && elapsedS < endS);
  return { segments: groupIntoSegments([start, ...inner, end]), distanceM: end.distanceM - start.distanceM };
}
