import { toCoordinate } from '../geo/coordinate';
import { computeDistanceM } from '../geo/sphere';
import type { RouteLine } from '../route/types';
import type { FilePoint } from './types';

/** Segments whose ends are this close meet, and become one. */
const MAX_JOIN_DISTANCE_M = 1;

type LinePoint = Pick<FilePoint, 'lat' | 'lon' | 'ele' | 'segmentIndex'>;

/** The length summed within segments. */
export function computeLineLengthM(points: readonly LinePoint[]): number {
  let lengthM = 0;
  let previous: LinePoint | undefined;
  for (const point of points) {
    if (previous?.segmentIndex === point.segmentIndex) lengthM += computeDistanceM(previous, point);
    previous = point;
  }
  return lengthM;
}

/** Concatenates lines. A break between two segments or lines remains, unless they meet. */
export function combineIntoRouteLine(lines: readonly (readonly LinePoint[])[]): RouteLine {
  const routeLine: RouteLine = { geometry: [], segmentStartIndexes: [] };
  let previous: LinePoint | undefined;
  for (const points of lines) {
    points.forEach((point, index) => {
      const isSegmentStart = index === 0 || point.segmentIndex !== previous?.segmentIndex;
      if (!previous || (isSegmentStart && computeDistanceM(previous, point) > MAX_JOIN_DISTANCE_M)) {
        routeLine.segmentStartIndexes.push(routeLine.geometry.length);
      }
      routeLine.geometry.push(toCoordinate(point));
      previous = point;
    });
  }
  return routeLine;
}

export function toRouteLine(points: readonly LinePoint[]): RouteLine {
  return combineIntoRouteLine([points]);
}
