import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import { projectMercator } from '@tarnway/core/geo/mercator';
import type { Coordinate } from '@tarnway/core/geo/types';
import { line } from 'd3-shape';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { mapColors } from '../styles/theme';

const PADDING_RATIO = 0.14;

interface TrackShapeProps {
  /** Simplified lines: every coordinate is drawn. */
  segments: readonly (readonly Coordinate[])[];
  width: number;
  height: number;
  color: string;
  lineWidth?: number;
}

/** Projects `segments` into the center of a `width` x `height` box, keeping their aspect ratio. */
function fitSegments({ segments, width, height }: Pick<TrackShapeProps, 'segments' | 'width' | 'height'>) {
  const originLon = segments[0]?.[0]?.[0] ?? 0;
  const projected = segments.map((segment) =>
    segment.map(([lon, lat]) => projectMercator({ lat, lon: normalizeSignedDeg(lon - originLon) })),
  );
  const xValues = projected.flat().map((point) => point.x);
  const yValues = projected.flat().map((point) => point.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const padding = 2 * PADDING_RATIO * Math.min(width, height);
  const unitsPerPoint = Math.max((right - left) / (width - padding), (bottom - top) / (height - padding)) || 1;
  return projected.map((segment) =>
    segment.map(({ x, y }): [number, number] => [
      width / 2 + (x - (left + right) / 2) / unitsPerPoint,
      height / 2 + (y - (top + bottom) / 2) / unitsPerPoint,
    ]),
  );
}

/** The outline of a track or route without a map, with a dot at its start. */
export const TrackShape = memo(function TrackShape({
  segments,
  width,
  height,
  color,
  lineWidth = 2.5,
}: TrackShapeProps) {
  const fittedSegments = fitSegments({ segments, width, height });
  const start = fittedSegments[0]?.[0];
  const path = fittedSegments.map((segment) => line()(segment) ?? '').join('');
  const strokeProps = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path {...strokeProps} stroke={mapColors.casing} strokeWidth={lineWidth * 2.2} />
      <Path {...strokeProps} stroke={color} strokeWidth={lineWidth} />
      {start && (
        <Circle
          cx={start[0]}
          cy={start[1]}
          r={lineWidth + 2}
          fill={mapColors.start}
          stroke={mapColors.casing}
          strokeWidth={1.8}
        />
      )}
    </Svg>
  );
});
