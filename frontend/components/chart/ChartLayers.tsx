import type { SeriesPoint } from '@tarnway/core/track/types';
import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { fontFamilies } from '../../styles/tokens';
import { X_AXIS_HEIGHT, Y_AXIS_WIDTH, type Tick } from './chart-scales';

/** The drawing area of a chart, without its axes. */
export interface Plot {
  width: number;
  height: number;
  baselineY: number;
  scaleX(x: number): number;
  scaleY(y: number): number;
}

export function ChartArea({ plot, series, color }: { plot: Plot; series: readonly SeriesPoint[]; color: string }) {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  const getX = ([x]: SeriesPoint) => plot.scaleX(x);
  const getY = ([, y]: SeriesPoint) => plot.scaleY(y ?? 0);
  const hasValue = ([, y]: SeriesPoint) => y !== null;
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={plot.baselineY}>
          <Stop offset={0} stopColor={color} stopOpacity={0.34} />
          <Stop offset={1} stopColor={color} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <Path d={area(getX, plot.baselineY, getY).defined(hasValue)(series) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={line(getX, getY).defined(hasValue)(series) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

interface ChartDotProps {
  plot: Plot;
  point: SeriesPoint;
  radius: number;
  color: string;
}

/** Draws nothing in a gap. */
export function ChartDot({ plot, point: [x, y], radius, color }: ChartDotProps) {
  const { colors } = useTheme();
  if (y === null) return null;
  return (
    <Circle cx={plot.scaleX(x)} cy={plot.scaleY(y)} r={radius} fill={color} stroke={colors.card} strokeWidth={2} />
  );
}

function getTextAnchor(tickIndex: number, tickCount: number) {
  if (tickIndex === tickCount - 1) return 'end';
  return tickIndex === 0 ? 'start' : 'middle';
}

export function ChartAxes({ plot, xTicks, yTicks }: { plot: Plot; xTicks: Tick[]; yTicks: Tick[] }) {
  const { colors } = useTheme();
  const textProps = { fontSize: 12, fontFamily: fontFamilies.regular, fill: colors.secondaryText };
  return (
    <G>
      {yTicks.map(({ value, label }) => (
        <G key={value}>
          <Line x2={plot.width} y1={plot.scaleY(value)} y2={plot.scaleY(value)} stroke={colors.hairline} />
          <Text {...textProps} x={plot.width + Y_AXIS_WIDTH} y={plot.scaleY(value) + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {xTicks.map(({ value, label }, tickIndex) => (
        <Text
          {...textProps}
          key={value}
          x={plot.scaleX(value)}
          y={plot.height + X_AXIS_HEIGHT - 5}
          textAnchor={getTextAnchor(tickIndex, xTicks.length)}
        >
          {label}
        </Text>
      ))}
    </G>
  );
}
