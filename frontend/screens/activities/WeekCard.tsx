import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Statistic } from '../../components/Statistic';
import { ValueText } from '../../components/ValueText';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { WeekTotals } from '../../features/activities/activity-list';
import { useFormatter } from '../../hooks/useFormatter';
import { createMeasurement } from '../../i18n/formatter';

const BAR_WIDTH = 14;
const BAR_HEIGHT = 76;

function formatHours(durationS: number): string {
  const minutes = Math.round(durationS / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function DayBars({ days, todayMs }: { days: WeekTotals['days']; todayMs: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatter();
  const maxDistanceM = Math.max(...days.map((day) => day.distanceM));
  const dayTexts = days.map((day) => `${format(day.dayStartMs, 'EEEE')} ${formatDistance(day.distanceM).text}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('activities.week.chart', { days: dayTexts.join(', ') })}
      style={styles.bars}
    >
      {days.map(({ dayStartMs, distanceM }) => (
        <Column key={dayStartMs} gap="xs" align="center">
          <View style={[styles.bar, styles.track]}>
            {distanceM > 0 && (
              <View style={[styles.bar, { height: Math.max(BAR_WIDTH, (BAR_HEIGHT * distanceM) / maxDistanceM) }]}>
                <GradientFill name="bar" direction="vertical" />
              </View>
            )}
          </View>
          <AppText
            variant="caption"
            tone={dayStartMs === todayMs ? 'action' : 'neutral'}
            weight={dayStartMs === todayMs ? 'bold' : 'medium'}
          >
            {format(dayStartMs, 'EEEEE')}
          </AppText>
        </Column>
      ))}
    </View>
  );
}

export function WeekCard({ totals, todayMs }: { totals: WeekTotals; todayMs: number }) {
  const { t } = useTranslation();
  const { formatDistance, formatShortLength } = useFormatter();
  return (
    <Card>
      <Row role="group" aria-label={t('activities.week.title')}>
        <Column isFlexible gap="xs">
          <Column>
            <AppText variant="small" weight="semibold" tone="action">
              {t('activities.week.title')}
            </AppText>
            <ValueText size="display" measurement={formatDistance(totals.distanceM)} />
          </Column>
          <Row gap="lg">
            <Statistic
              size="label"
              label={t('activities.statistics.time')}
              measurement={createMeasurement(formatHours(totals.durationS), t('activities.week.hours'))}
            />
            <Statistic
              size="label"
              label={t('activities.statistics.ascent')}
              measurement={formatShortLength(totals.ascentM)}
            />
          </Row>
        </Column>
        <DayBars days={totals.days} todayMs={todayMs} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { width: '48%', flexDirection: 'row', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, overflow: 'hidden' },
  track: { height: BAR_HEIGHT, justifyContent: 'flex-end', backgroundColor: colors.inset },
}));
