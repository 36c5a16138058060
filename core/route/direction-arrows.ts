import { computeBearingDeg } from '../geo/sphere';
import { getEdgePosition, getRoutePosition, type RoutePosition, type SegmentIndex } from './segment-index';

const MAX_ARROW_COUNT = 24;

/** Returns evenly spaced positions ahead, starting at `startM`, each with the direction of the route there. */
export function listDirectionArrows(index: SegmentIndex, startM: number, spacingM: number) {
  const arrows: { position: RoutePosition; bearingDeg: number }[] = [];
  for (let distanceM = startM; distanceM < index.lengthM && arrows.length < MAX_ARROW_COUNT; distanceM += spacingM) {
    const position = getRoutePosition(index, distanceM);
    arrows.push({ position, bearingDeg: computeBearingDeg(position, getEdgePosition(index, position.edgeIndex, 1)) });
  }
  return arrows;
}
