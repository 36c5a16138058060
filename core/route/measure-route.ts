import { toLatLon } from '../geo/coordinate';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import type { RouteLine } from './types';

/** The length summed within segments. */
export function computeRouteLengthM({ geometry, segmentStartIndexes }: RouteLine): number {
  const startIndexes = new Set(segmentStartIndexes);
  let lengthM = 0;
  let previous: LatLon | undefined;
  geometry.forEach((coordinate, index) => {
    const position = toLatLon(coordinate);
    if (previous && !startIndexes.has(index)) lengthM += computeDistanceM(previous, position);
    previous = position;
  });
  return lengthM;
}
