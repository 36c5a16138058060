import { clampNumber } from '@tarnway/core/math/number';
import type { TimeRange } from '@tarnway/core/track/trim';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaChart } from '../../components/chart/AreaChart';
import { X_AXIS_HEIGHT, Y_AXIS_WIDTH } from '../../components/chart/chart-scales';
import { ChartScrubber, createSliderProps } from '../../components/chart/ChartScrubber';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { TitleBlock } from '../../components/TitleBlock';
import { Row } from '../../components/Flex';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useFormatter } from '../../hooks/useFormatter';
import { createMeasurement, formatDuration } from '../../i18n/formatter';
import { createTimeAxis, getChartDefinition, listChartNames } from './chart-definitions';

const STEP_S = 10;
const MIN_RANGE_S = 1;
const HANDLE_WIDTH = 20;

const EDGES = [
  { edge: 'startS', name: 'start', icon: 'chevron-forward' },
  { edge: 'endS', name: 'end', icon: 'chevron-back' },
] as const;

interface TrimRangeControlProps {
  activity: ActivityDetail;
  range: TimeRange;
  onChange(range: TimeRange): void;
}

/** Speed shows where a drive begins. A stationary activity shows its first series, which runs against time. */
function selectChart(activity: ActivityDetail) {
  const { speedByTime, series, axis } = activity.summary;
  const [name] = listChartNames(activity);
  if (!speedByTime.some(([, speed]) => speed) && axis === 'time' && name) return { name, series: series[name] };
  return { name: 'speed' as const, series: speedByTime };
}

/** Two handles on a chart against time, and steppers for the last seconds. */
export function TrimRangeControl({ activity, range, onChange }: TrimRangeControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { durationS } = activity.statistics;
  const chart = selectChart(activity);
  const { tone, yAxis, minYSpan, formatValue } = getChartDefinition(chart.name, useFormatter());
  const draggedEdgeRef = useRef<keyof TimeRange>('startS');

  function limitEdge(edge: keyof TimeRange, timeS: number): number {
    const limitedS =
      edge === 'startS'
        ? Math.min(Math.floor(timeS), range.endS - MIN_RANGE_S)
        : Math.max(Math.ceil(timeS), range.startS + MIN_RANGE_S);
    return clampNumber(limitedS, 0, durationS);
  }

  function moveEdge(edge: keyof TimeRange, timeS: number): void {
    onChange({ ...range, [edge]: limitEdge(edge, timeS) });
  }

  function dragNearestEdge(timeS: number, isStart: boolean): void {
    if (isStart) draggedEdgeRef.current = timeS < (range.startS + range.endS) / 2 ? 'startS' : 'endS';
    moveEdge(draggedEdgeRef.current, timeS);
  }

  function renderHandles(scaleX: (x: number) => number) {
    return (
      <>
        <View style={[styles.shade, { left: 0, width: scaleX(range.startS) }]} />
        <View style={[styles.shade, { left: scaleX(range.endS), right: Y_AXIS_WIDTH }]} />
        {EDGES.map(({ edge, name, icon }) => (
          <View
            key={edge}
            {...createSliderProps({
              label: t(`activities.trim.${name}Handle`),
              value: range[edge],
              valueText: formatDuration(range[edge]),
              maximum: durationS,
              onChange: (timeS) => moveEdge(edge, timeS),
            })}
            style={[styles.handle, { left: scaleX(range[edge]) - HANDLE_WIDTH / 2 }]}
          >
            <View style={styles.handleLine} />
            <View style={styles.grip}>
              <Icon name={icon} size={14} color={colors.onTone} />
            </View>
          </View>
        ))}
      </>
    );
  }

  return (
    <>
      <Row>
        <TitleBlock
          title={`${t(`activities.charts.${chart.name}`)} (${formatValue(null).unit})`}
          subtitle={t('activities.trim.hint')}
        />
      </Row>
      <ChartScrubber xDomain={[0, durationS]} onScrub={dragNearestEdge} renderHandles={renderHandles}>
        <AreaChart
          series={chart.series}
          height={100}
          tone={tone}
          minYSpan={minYSpan}
          xDomain={[0, durationS]}
          xAxis={createTimeAxis(durationS)}
          yAxis={yAxis}
        />
      </ChartScrubber>
      <InsetList>
        {EDGES.map(({ edge, name }) => (
          <ListRow
            key={edge}
            title={t(`activities.trim.${name}`)}
            accessory={
              <Stepper
                label={t(`activities.trim.${name}`)}
                steps={[limitEdge(edge, range[edge] - STEP_S), limitEdge(edge, range[edge] + STEP_S)]}
                value={range[edge]}
                formatValue={(timeS) => createMeasurement(formatDuration(timeS))}
                onChange={(timeS) => moveEdge(edge, timeS)}
              />
            }
          />
        ))}
      </InsetList>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  shade: { position: 'absolute', top: 0, bottom: X_AXIS_HEIGHT, opacity: 0.7, backgroundColor: colors.card },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: X_AXIS_HEIGHT,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: tones.record.main },
  grip: {
    width: HANDLE_WIDTH,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_WIDTH / 2,
    backgroundColor: tones.record.main,
  },
}));
