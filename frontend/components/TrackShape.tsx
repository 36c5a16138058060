import { normalizeBearingDeg, normalizeSignedDeg } from '@tarnway/core/geo/angle';
import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import { projectMercator } from '@tarnway/core/geo/mercator';
import type { BoundingBox, LatLon, LineSegments } from '@tarnway/core/geo/types';
import { line } from 'd3-shape';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';

const PADDING_RATIO = 0.14;

interface TrackShapeProps {
  /** Simplified lines: every coordinate is drawn. */
  segments: LineSegments;
  width: number;
  height: number;
  color: string;
  lineWidth?: number;
  /** Draws a dot at this position. */
  cursor?: LatLon | null;
}

/** Projects `bounds` into the center of a `width` x `height` box, keeping its aspect ratio. */
function createProjection([west, south, east, north]: BoundingBox, width: number, height: number) {
  const lonSpanDeg = normalizeBearingDeg(east - west);
  const centerLon = west + lonSpanDeg / 2;
  const top = projectMercator({ lat: north, lon: 0 }).y;
  const bottom = projectMercator({ lat: south, lon: 0 }).y;
  const padding = 2 * PADDING_RATIO * Math.min(width, height);
  const unitsPerPoint = Math.max(lonSpanDeg / 360 / (width - padding), (bottom - top) / (height - padding)) || 1;
  return (position: LatLon): [x: number, y: number] => [
    width / 2 + normalizeSignedDeg(position.lon - centerLon) / 360 / unitsPerPoint,
    height / 2 + (projectMercator(position).y - (top + bottom) / 2) / unitsPerPoint,
  ];
}

/** The outline of a track or route without a map, with a dot at its start. */
export const TrackShape = memo(function TrackShape({
  segments,
  width,
  height,
  color,
  lineWidth = 2.5,
  cursor,
}: TrackShapeProps) {
  const { colors, tones } = useTheme();
  const start = segments[0]?.[0];
  if (!start) return null;
  const projectPosition = createProjection(computeBoundingBox(segments.flat()), width, height);
  const path = segments.map((segment) => line()(segment.map(toLatLon).map(projectPosition)) ?? '').join('');
  const strokeProps = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  function renderDot(position: LatLon, radius: number, fill: string) {
    const [x, y] = projectPosition(position);
    return <Circle cx={x} cy={y} r={radius} fill={fill} stroke={colors.card} strokeWidth={1.8} />;
  }

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path {...strokeProps} stroke={colors.card} strokeWidth={lineWidth * 2.2} />
      <Path {...strokeProps} stroke={color} strokeWidth={lineWidth} />
      {renderDot(toLatLon(start), lineWidth + 2, tones.success.main)}
      {cursor && renderDot(cursor, lineWidth + 3.5, tones.action.main)}
    </Svg>
  );
});
