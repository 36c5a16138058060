import type { Coordinate, LineSegments } from '../geo/types';
import type { RouteLine } from './types';

export function splitIntoSegments({ geometry, segmentStartIndexes }: RouteLine): Coordinate[][] {
  return segmentStartIndexes.map((startIndex, index) => geometry.slice(startIndex, segmentStartIndexes[index + 1]));
}

/** The inverse of `splitIntoSegments`. Empty segments are dropped. */
export function buildRouteLine(segments: LineSegments): RouteLine {
  const line: RouteLine = { geometry: [], segmentStartIndexes: [] };
  for (const segment of segments) {
    if (segment.length > 0) line.segmentStartIndexes.push(line.geometry.length);
    for (const coordinate of segment) line.geometry.push(coordinate);
  }
  return line;
}

export function reverseRouteLine({ geometry, segmentStartIndexes }: RouteLine): RouteLine {
  const breakIndexes = segmentStartIndexes.slice(1).map((startIndex) => geometry.length - startIndex);
  return { geometry: geometry.slice().reverse(), segmentStartIndexes: [0].concat(breakIndexes.reverse()) };
}
