import { clampNumber } from '@tarnway/core/math/number';
import { computeValueRange, interpolateSeries } from '@tarnway/core/track/series-lookup';
import type { SeriesName } from '@tarnway/core/track/summary-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AreaChart } from '../../components/chart/AreaChart';
import { X_AXIS_HEIGHT, Y_AXIS_WIDTH } from '../../components/chart/chart-scales';
import { ChartScrubber, createSliderProps } from '../../components/chart/ChartScrubber';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { ValueText } from '../../components/ValueText';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDuration } from '../../i18n/formatter';
import { radius } from '../../styles/tokens';
import { createXAxis, getChartDefinition, getMaxX } from './chart-definitions';
import type { ChartCursor } from './useChartCursor';

const HANDLE_WIDTH = 88;

interface ActivityChartsProps {
  activity: ActivityDetail;
  names: readonly SeriesName[];
  cursor: ChartCursor;
}

interface SeriesChartProps {
  activity: ActivityDetail;
  name: SeriesName;
  cursorX: number | undefined;
  hasXAxis: boolean;
}

function SeriesChart({ activity, name, cursorX, hasXAxis }: SeriesChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { icon, statisticName, formatValue, ...chartProps } = getChartDefinition(name, formatter);
  const series = activity.summary.series[name];
  const [minimum, maximum] = computeValueRange(series) ?? [0, 0];
  const title = t(`activities.charts.${name}`);
  const value = cursorX === undefined ? activity.statistics[statisticName] : interpolateSeries(series, cursorX);
  return (
    <Column gap="xs">
      <Row style={styles.heading}>
        <Icon name={icon} size={16} tone={chartProps.tone} />
        <AppText variant="small" weight="semibold" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {cursorX === undefined && (
          <AppText variant="caption" tone="neutral">
            {t(name === 'elevation' ? 'activities.charts.highest' : 'activities.charts.average')}
          </AppText>
        )}
        <ValueText size="label" measurement={formatValue(value)} />
      </Row>
      <AreaChart
        {...chartProps}
        series={series}
        height={(name === 'elevation' ? 88 : 70) + (hasXAxis ? X_AXIS_HEIGHT : 0)}
        summary={t('activities.charts.summary', {
          name: title,
          minimum: formatValue(minimum).text,
          maximum: formatValue(maximum).text,
        })}
        xDomain={[0, getMaxX(activity)]}
        xAxis={hasXAxis ? createXAxis(activity, formatter.units) : undefined}
        cursorX={cursorX}
      />
    </Column>
  );
}

/** Invisible until the user scrubs, but always there for screen readers. */
function CursorHandle({ activity, cursor, left }: Omit<ActivityChartsProps, 'names'> & { left: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const value = cursor.x ?? 0;
  const valueText = activity.summary.axis === 'time' ? formatDuration(value) : formatDistance(value).text;
  const sliderProps = createSliderProps({
    label: t('activities.charts.scrubber'),
    value,
    valueText,
    maximum: getMaxX(activity),
    onChange: cursor.setX,
  });
  return (
    <View {...sliderProps} style={[styles.handleArea, { left }]}>
      {cursor.x !== undefined && (
        <View style={styles.handle}>
          <Icon name="chevron-back" size={12} color={colors.card} />
          <AppText variant="caption" weight="semibold" color={colors.card} numberOfLines={1}>
            {valueText}
          </AppText>
          <Icon name="chevron-forward" size={12} color={colors.card} />
        </View>
      )}
    </View>
  );
}

/** Stacked charts with one x axis and one scrubber. */
export function ActivityCharts({ activity, names, cursor }: ActivityChartsProps) {
  return (
    <ChartScrubber
      xDomain={[0, getMaxX(activity)]}
      onScrub={(x) => cursor.setX(x)}
      renderHandles={(scaleX, width) => (
        <CursorHandle
          activity={activity}
          cursor={cursor}
          left={clampNumber(scaleX(cursor.x ?? 0) - HANDLE_WIDTH / 2, 0, width - HANDLE_WIDTH)}
        />
      )}
    >
      <Column gap="sm">
        {names.map((name) => (
          <SeriesChart key={name} activity={activity} name={name} cursorX={cursor.x} hasXAxis={name === names.at(-1)} />
        ))}
      </Column>
    </ChartScrubber>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingRight: Y_AXIS_WIDTH },
  title: { flex: 1 },
  handleArea: { position: 'absolute', bottom: 0, width: HANDLE_WIDTH, height: 26 },
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
