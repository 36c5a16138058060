import { toCoordinate } from '../geo/coordinate';
import { simplifyLine } from '../geo/simplify';
import type { Coordinate } from '../geo/types';
import { buildRouteLine } from '../route/route-line';
import type { RouteLine } from '../route/types';
import type { TrackPoint } from './types';

/**
 * Omits segments of one point, such as a wrong first fix. With `toleranceM`, it keeps only the points needed to stay
 * that close to the track. It simplifies page by page, so that no step grows with the track.
 */
export async function collectTrackLine(pages: AsyncIterable<TrackPoint[]>, toleranceM?: number): Promise<RouteLine> {
  const segments = new Map<number, Coordinate[]>();
  for await (const points of pages) {
    for (const segmentIndex of new Set(points.map((point) => point.segmentIndex))) {
      const line = points.filter((point) => point.segmentIndex === segmentIndex).map(toCoordinate);
      const segment = segments.get(segmentIndex) ?? [];
      segment.push(...(toleranceM ? simplifyLine(line, toleranceM) : line));
      segments.set(segmentIndex, segment);
    }
  }
  return buildRouteLine([...segments.values()].filter((segment) => segment.length > 1));
}
