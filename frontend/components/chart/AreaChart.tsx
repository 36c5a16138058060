import { interpolateSeries } from '@tarnway/core/track/series-lookup';
import type { SeriesPoint } from '@tarnway/core/track/types';
import { scaleLinear } from 'd3-scale';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { mapColors, type Tone } from '../../styles/theme';
import {
  computeYDomain,
  listXTicks,
  listYTicks,
  PLOT_PADDING,
  X_AXIS_HEIGHT,
  Y_AXIS_WIDTH,
  type ChartAxis,
  type Domain,
} from './chart-scales';
import { ChartArea, ChartAxes, ChartDot, type Plot } from './ChartLayers';

export type { ChartAxis };

export interface AreaChartProps {
  /** Ascending in x, in SI units, already downsampled. */
  series: readonly SeriesPoint[];
  height: number;
  tone: Tone;
  /** The text summary for screen readers. Without it, the chart is decorative. */
  summary?: string;
  xAxis?: ChartAxis;
  yAxis?: ChartAxis;
  /** The default is the x range of `series`. Stacked charts share one. */
  xDomain?: Domain;
  /** The smallest y range, so that noise on level data does not fill the height. */
  minYSpan?: number;
  /** Draws the series up to this x in gray, with the position dot. */
  progressX?: number;
  /** Draws a dot on the series at each x. */
  markerXs?: readonly number[];
  /** Draws the scrubber line and its dot. */
  cursorX?: number;
}

/** Memoized, so that moving the cursor does not rebuild the paths. */
const SeriesLayer = memo(function SeriesLayer({
  plot,
  series,
  tone,
  progressX,
}: Pick<AreaChartProps, 'series' | 'tone' | 'progressX'> & { plot: Plot }) {
  const color = useTheme().tones[tone].main;
  if (progressX === undefined) return <ChartArea plot={plot} series={series} color={color} />;
  const progressPoint: SeriesPoint = [progressX, interpolateSeries(series, progressX)];
  return (
    <G>
      <ChartArea
        plot={plot}
        series={[...series.filter(([x]) => x < progressX), progressPoint]}
        color={mapColors.stale}
      />
      <ChartArea plot={plot} series={[progressPoint, ...series.filter(([x]) => x > progressX)]} color={color} />
    </G>
  );
});

function ChartDrawing(props: AreaChartProps & { width: number }) {
  const { series, width, height, tone, xAxis, yAxis, minYSpan = 0, progressX, markerXs = [], cursorX } = props;
  const { colors, tones } = useTheme();
  const [minX, maxX] = props.xDomain ?? [series[0]?.[0] ?? 0, series.at(-1)?.[0] ?? 1];
  const [minY, maxY] = computeYDomain(series, minYSpan, yAxis);
  const plotWidth = width - (yAxis ? Y_AXIS_WIDTH : 0);
  const plotHeight = height - (xAxis ? X_AXIS_HEIGHT : 0);
  const baselineY = plotHeight - (yAxis ? PLOT_PADDING : 0);
  const sidePadding = yAxis || markerXs.length > 0 || progressX !== undefined ? PLOT_PADDING : 0;
  const plot = useMemo<Plot>(
    () => ({
      width: plotWidth,
      height: plotHeight,
      baselineY,
      scaleX: scaleLinear([minX, maxX], [sidePadding, plotWidth - sidePadding]).clamp(true),
      scaleY: scaleLinear([minY, maxY], [plotHeight - PLOT_PADDING, PLOT_PADDING]),
    }),
    [plotWidth, plotHeight, baselineY, sidePadding, minX, maxX, minY, maxY],
  );
  const getPoint = (x: number): SeriesPoint => [x, interpolateSeries(series, x)];
  return (
    <Svg aria-hidden width={width} height={height} style={{ position: 'absolute' }}>
      <ChartAxes
        plot={plot}
        xTicks={xAxis ? listXTicks([minX, maxX], xAxis, plotWidth) : []}
        yTicks={yAxis ? listYTicks([minY, maxY], yAxis, plotHeight - 2 * PLOT_PADDING) : []}
      />
      <SeriesLayer plot={plot} series={series} tone={tone} progressX={progressX} />
      {markerXs.map((x, markerIndex) => (
        <ChartDot key={markerIndex} plot={plot} point={getPoint(x)} radius={4.5} color={tones[tone].main} />
      ))}
      {progressX !== undefined && (
        <ChartDot plot={plot} point={getPoint(progressX)} radius={6} color={tones.action.main} />
      )}
      {cursorX !== undefined && (
        <G>
          <Line
            x1={plot.scaleX(cursorX)}
            x2={plot.scaleX(cursorX)}
            y2={baselineY}
            stroke={colors.text}
            strokeWidth={1.2}
          />
          <ChartDot plot={plot} point={getPoint(cursorX)} radius={5.5} color={tones[tone].main} />
        </G>
      )}
    </Svg>
  );
}

export function AreaChart(props: AreaChartProps) {
  const { series, height, summary } = props;
  const [{ width }, handleLayout] = useLayoutSize();
  const accessibilityProps = summary ? ({ accessible: true, role: 'img', 'aria-label': summary } as const) : {};
  return (
    <View {...accessibilityProps} onLayout={handleLayout} style={{ height }}>
      {width > 0 && series.length > 0 && <ChartDrawing {...props} width={width} />}
    </View>
  );
}
