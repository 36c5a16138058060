import type { SeriesPoint } from '@tarnway/core/track/types';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Tone } from '../../styles/theme';

export interface ChartAxis {
  /** Series units per displayed unit, such as 1000 for meters shown as kilometers. Ticks are round displayed values. */
  unitSize: number;
  /** Follows the last tick of the x axis. */
  unit?: string;
}

export interface AreaChartProps {
  /** Ascending in x, in SI units, already downsampled. */
  series: readonly SeriesPoint[];
  height: number;
  tone: Tone;
  /** The text summary for screen readers. Without it, the chart is decorative. */
  summary?: string;
  xAxis?: ChartAxis;
  yAxis?: ChartAxis;
  /** The smallest y range, so that noise on level data does not fill the height. */
  minYSpan?: number;
  /** Draws the series up to this x in gray, with the position dot. */
  progressX?: number;
  /** Draws a dot on the series at each x. */
  markerXs?: readonly number[];
  /** Draws the scrubber line and its dot. */
  cursorX?: number;
}

// SKELETON: only the series is drawn. The gradient, axes, progress, markers and cursor are missing.
export function AreaChart({ series, height, tone }: AreaChartProps) {
  const color = useTheme().tones[tone].main;
  const [{ width }, handleLayout] = useLayoutSize();
  const values = series.flatMap(([, y]) => y ?? []);
  const scaleX = scaleLinear([series[0]?.[0] ?? 0, series.at(-1)?.[0] ?? 1], [0, width]);
  const scaleY = scaleLinear([Math.min(...values), Math.max(...values)], [height - 7, 7]);
  const points = series.flatMap(([x, y]): [number, number][] => (y === null ? [] : [[scaleX(x), scaleY(y)]]));
  return (
    <View onLayout={handleLayout} style={{ height }}>
      <Svg width={width} height={height}>
        <Path d={area().y0(height)(points) ?? ''} fill={color} fillOpacity={0.2} />
        <Path d={line()(points) ?? ''} fill="none" stroke={color} strokeWidth={2} />
      </Svg>
    </View>
  );
}
