import { toLatLon } from '@tarnway/core/geo/coordinate';
import type { LineSegments } from '@tarnway/core/geo/types';
import { sampleSegmentsEvenly } from '@tarnway/core/map/line-samples';
import type { MapLine, MapMarker, MapOverlay } from '../../services/map-view';
import { createArrowMarker, createStartMarker } from './markers';

type LineStyle = Pick<MapLine, 'color' | 'width' | 'style'>;

/** One line per segment, so that gaps stay undrawn. Simplify long segments first, and memoize the result. */
export function createSegmentLines(id: string, segments: LineSegments, lineStyle: LineStyle): MapLine[] {
  return segments.map((coordinates, index) => ({ ...lineStyle, id: `${id}:${index}`, coordinates }));
}

/** Evenly spaced arrowheads that show the direction of travel. */
export function createDirectionArrows(id: string, segments: LineSegments, color: string, arrowCount = 8): MapMarker[] {
  return sampleSegmentsEvenly(segments, arrowCount).map((sample, index) =>
    createArrowMarker({ ...sample, id: `${id}:arrow:${index}`, color }),
  );
}

/** The lines of a track or route, with its start dot. */
export function createLineOverlay(
  id: string,
  segments: LineSegments,
  lineStyle: LineStyle,
): Required<Pick<MapOverlay, 'lines' | 'markers'>> {
  const start = segments[0]?.[0];
  return {
    lines: createSegmentLines(id, segments, lineStyle),
    markers: start ? [createStartMarker(toLatLon(start), `${id}:start`)] : [],
  };
}
