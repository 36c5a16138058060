import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import { buildRoutePieces, splitRoutePiece, type RoutePiece } from '@tarnway/core/route/route-pieces';
import type { RoutePosition, SegmentIndex } from '@tarnway/core/route/segment-index';
import type { MapLine } from '../../services/map-view';
import { mapColors } from '../../styles/theme';

const LINE_COLORS = { completed: mapColors.completedRoute, remaining: mapColors.route };

function createLine(part: keyof typeof LINE_COLORS, piece: RoutePiece, coordinates: Coordinate[]): MapLine {
  return { id: `route:${part}:${piece.startIndex}`, coordinates, color: LINE_COLORS[part] };
}

/** Returns a function that gives the lines for a position. Only the two lines that meet there are new objects. */
export function createRouteLineBuilder(index: SegmentIndex, focus: LatLon): (position: RoutePosition) => MapLine[] {
  const entries = buildRoutePieces(index, focus).map((piece) => ({
    piece,
    completedLine: createLine('completed', piece, piece.coordinates),
    remainingLine: createLine('remaining', piece, piece.coordinates),
  }));

  return function buildRouteLines(position) {
    const completedLines: MapLine[] = [];
    const remainingLines: MapLine[] = [];
    for (const { piece, completedLine, remainingLine } of entries) {
      if (piece.endIndex <= position.edgeIndex) completedLines.push(completedLine);
      else if (piece.startIndex > position.edgeIndex) remainingLines.push(remainingLine);
      else {
        const { completed, remaining } = splitRoutePiece(piece, position);
        completedLines.push(createLine('completed', piece, completed));
        remainingLines.push(createLine('remaining', piece, remaining));
      }
    }
    // Where the route retraces itself, the part still to go is on top.
    return completedLines.concat(remainingLines);
  };
}
