import { toCoordinate } from '../geo/coordinate';
import type { Coordinate, LatLon } from '../geo/types';
import { findLastIndexAtMost } from '../math/sorted-search';
import { EDGES_PER_GROUP, getEdge, type RoutePosition, type SegmentIndex } from './segment-index';

/** A short part of the drawn line, so that progress redraws only the piece that it falls in. */
export interface RoutePiece {
  startIndex: number;
  endIndex: number;
  /** Ascending indexes into the route's geometry, one for each of `coordinates`. */
  coordinateIndexes: number[];
  coordinates: Coordinate[];
}

const MAX_PIECE_COORDINATE_COUNT = 128;
const EXACT_GROUP_COUNT = 128;
const COARSE_GROUP_COUNT = 768;
const OVERVIEW_EDGE_COUNT = 800;

/** True if `buildRoutePieces` keeps every coordinate, wherever the focus is. */
export function isDrawnInFull({ geometry }: SegmentIndex): boolean {
  return geometry.length <= EXACT_GROUP_COUNT * EDGES_PER_GROUP;
}

/** Keeps every coordinate near `focus`, one per group farther out, and evenly spaced edges everywhere. */
function selectCoordinateIndexes(index: SegmentIndex, focus: LatLon): number[] {
  const { geometry, segmentStartIndexes, distancesM, lengthM, spatialIndex } = index;
  const selection = new Set<number>();
  spatialIndex.findNearbyGroups(focus, Infinity, COARSE_GROUP_COUNT).forEach((groupIndex, rank) => {
    const startIndex = groupIndex * EDGES_PER_GROUP;
    const edgeCount = rank < EXACT_GROUP_COUNT ? Math.min(EDGES_PER_GROUP, geometry.length - 1 - startIndex) : 0;
    for (let offset = 0; offset <= edgeCount; offset++) selection.add(startIndex + offset);
  });
  for (let sampleIndex = 0; sampleIndex < OVERVIEW_EDGE_COUNT; sampleIndex++) {
    const edgeIndex = findLastIndexAtMost(distancesM, (lengthM * sampleIndex) / OVERVIEW_EDGE_COUNT);
    const segmentIndex = findLastIndexAtMost(segmentStartIndexes, edgeIndex);
    const segmentEndIndex = (segmentStartIndexes[segmentIndex + 1] ?? geometry.length) - 1;
    selection.add(segmentStartIndexes[segmentIndex] ?? 0).add(segmentEndIndex);
    selection.add(edgeIndex).add(Math.min(edgeIndex + 1, segmentEndIndex));
  }
  return Array.from(selection).sort((first, second) => first - second);
}

/** Returns the route with a bounded number of coordinates, exact around `focus`. No piece spans a gap. */
export function buildRoutePieces(index: SegmentIndex, focus: LatLon): RoutePiece[] {
  const runs: number[][] = [];
  let run: number[] = [];
  let previousSegmentIndex = -1;
  for (const coordinateIndex of selectCoordinateIndexes(index, focus)) {
    const segmentIndex = findLastIndexAtMost(index.segmentStartIndexes, coordinateIndex);
    const isContinuous = segmentIndex === previousSegmentIndex;
    if (isContinuous) run.push(coordinateIndex);
    if (!isContinuous || run.length === MAX_PIECE_COORDINATE_COUNT) {
      run = [coordinateIndex];
      runs.push(run);
    }
    previousSegmentIndex = segmentIndex;
  }
  return runs
    .filter((coordinateIndexes) => coordinateIndexes.length > 1)
    .map((coordinateIndexes) => ({
      startIndex: Math.min(...coordinateIndexes),
      endIndex: Math.max(...coordinateIndexes),
      coordinateIndexes,
      coordinates: coordinateIndexes.map((coordinateIndex) => getEdge(index, coordinateIndex).start),
    }));
}

export function splitRoutePiece(piece: RoutePiece, position: RoutePosition) {
  const completedCount = findLastIndexAtMost(piece.coordinateIndexes, position.edgeIndex) + 1;
  return {
    completed: [...piece.coordinates.slice(0, completedCount), toCoordinate(position)],
    remaining: [toCoordinate(position), ...piece.coordinates.slice(completedCount)],
  };
}
