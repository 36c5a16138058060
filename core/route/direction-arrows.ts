import { computeBearingDeg, computeDistanceM } from '../geo/sphere';
import { getEdgePosition, getRoutePosition, type RoutePosition, type SegmentIndex } from './segment-index';

const MAX_ARROW_COUNT = 24;
/** About the length of an arrow, as a fraction of the spacing. */
const CHORD_FRACTION = 0.3;

/** Uses a chord, so that bends smaller than the arrow do not turn it. */
function computeArrowBearingDeg(index: SegmentIndex, position: RoutePosition, chordM: number): number {
  const start = getRoutePosition(index, position.distanceAlongM - chordM / 2);
  const end = getRoutePosition(index, position.distanceAlongM + chordM / 2);
  const spansGap = computeDistanceM(start, end) > chordM + 1;
  return spansGap
    ? computeBearingDeg(position, getEdgePosition(index, position.edgeIndex, 1))
    : computeBearingDeg(start, end);
}

/** Returns evenly spaced positions ahead, starting at `startM`, each with the direction of the route there. */
export function listDirectionArrows(index: SegmentIndex, startM: number, spacingM: number) {
  const arrows: { position: RoutePosition; bearingDeg: number }[] = [];
  for (let distanceM = startM; distanceM < index.lengthM && arrows.length < MAX_ARROW_COUNT; distanceM += spacingM) {
    const position = getRoutePosition(index, distanceM);
    arrows.push({ position, bearingDeg: computeArrowBearingDeg(index, position, spacingM * CHORD_FRACTION) });
  }
  return arrows;
}
