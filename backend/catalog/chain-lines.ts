import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { Coordinate } from '@tarnway/core/geo/types';
import { buildRouteLine } from '@tarnway/core/route/route-line';
import type { RouteLine } from '@tarnway/core/route/types';
import { minBy } from 'es-toolkit';

/** Relations often omit a road crossing or a square. */
const MAX_BREAK_LENGTH_M = 50;

function measureGapM(from: Coordinate | undefined, to: Coordinate | undefined): number {
  return from && to ? computeDistanceM(toLatLon(from), toLatLon(to)) : Infinity;
}

/** Removes the lines that lead on from `end` from `unusedLines`, and returns them in order, pointing away from it. */
function takeContinuation(end: Coordinate | undefined, unusedLines: Set<Coordinate[]>): Coordinate[][] {
  const candidates = [...unusedLines].flatMap((line) => [
    { line, isReversed: false, gapM: measureGapM(end, line[0]) },
    { line, isReversed: true, gapM: measureGapM(end, line.at(-1)) },
  ]);
  const nearest = minBy(candidates, ({ gapM }) => gapM);
  if (!nearest || nearest.gapM > MAX_BREAK_LENGTH_M) return [];
  unusedLines.delete(nearest.line);
  const segment = nearest.isReversed ? nearest.line.toReversed() : nearest.line;
  return [segment, ...takeContinuation(segment.at(-1), unusedLines)];
}

/** A short gap becomes a break between two segments of one route. A longer gap separates two routes. */
export function chainLines(lines: readonly Coordinate[][]): RouteLine[] {
  const unusedLines = new Set(lines);
  const routeLines: RouteLine[] = [];
  for (const line of unusedLines) {
    unusedLines.delete(line);
    const laterSegments = takeContinuation(line.at(-1), unusedLines);
    const earlierSegments = takeContinuation(line[0], unusedLines).map((segment) => segment.toReversed());
    routeLines.push(buildRouteLine([...earlierSegments.reverse(), line, ...laterSegments]));
  }
  return routeLines;
}
