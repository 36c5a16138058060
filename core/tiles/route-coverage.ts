import { toCoordinate } from '../geo/coordinate';
import type { Coordinate, LatLon, LineSegments } from '../geo/types';
import { sampleLine, type LineSample } from './line-samples';

/** Below this zoom, a map does not show the paths that a route follows. */
export const MIN_NAVIGATION_ZOOM = 14;

const SAMPLE_SPACING_M = 100;

export interface RouteCoverage {
  /** The share of the length that has tiles, from 0 to 1. */
  fraction: number;
  uncoveredLines: Coordinate[][];
}

function sliceLine(line: readonly Coordinate[], first: LineSample, last: LineSample): Coordinate[] {
  return [toCoordinate(first)].concat(line.slice(first.nextIndex, last.nextIndex), [toCoordinate(last)]);
}

export function computeRouteCoverage(segments: LineSegments, isCovered: (position: LatLon) => boolean): RouteCoverage {
  const uncoveredLines: Coordinate[][] = [];
  let sampleCount = 0;
  let coveredCount = 0;
  for (const segment of segments) {
    const samples = sampleLine(segment, SAMPLE_SPACING_M);
    sampleCount += samples.length;
    let gapStart: LineSample | null = null;
    for (const sample of samples) {
      const hasTile = isCovered(sample);
      if (hasTile) coveredCount++;
      else gapStart ??= sample;
      if (gapStart && (hasTile || sample.nextIndex === segment.length)) {
        uncoveredLines.push(sliceLine(segment, gapStart, sample));
        gapStart = null;
      }
    }
  }
  return { fraction: coveredCount / sampleCount, uncoveredLines };
}
