import { SPLIT_LENGTHS_M } from '@tarnway/core/track/splits';
import type { Split } from '@tarnway/core/track/summary-types';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import type { ActivityDetail } from '../../features/activities/types';
import { useFormatter } from '../../hooks/useFormatter';
import { formatNumber, formatQuantity, UNIT_SYSTEMS } from '../../i18n/formatter';

const INITIAL_ROW_COUNT = 4;
/** The rows are not virtualized, so a very long activity shows them in steps. */
const ROW_COUNT_STEP = 100;

interface TableRowProps extends ViewProps {
  cells: { number: string; speed: string; climb: string; hr: string | null };
  /** The length of the bar. The heading row has none. */
  fraction?: number;
}

function TableRow({ cells, fraction, ...viewProps }: TableRowProps) {
  const isHeading = fraction === undefined;
  const textProps = {
    variant: isHeading ? 'caption' : 'small',
    tone: isHeading ? 'neutral' : undefined,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;
  return (
    <Row {...viewProps}>
      <AppText {...textProps} style={styles.number}>
        {cells.number}
      </AppText>
      <AppText {...textProps} weight={isHeading ? 'medium' : 'semibold'} style={styles.speed}>
        {cells.speed}
      </AppText>
      <Column isFlexible>
        <View style={[styles.bar, { width: `${100 * (fraction ?? 0)}%` }]}>
          <GradientFill name="bar" />
        </View>
      </Column>
      <AppText {...textProps} align="right" style={styles.climb}>
        {cells.climb}
      </AppText>
      {cells.hr !== null && (
        <AppText {...textProps} align="right" style={styles.number}>
          {cells.hr}
        </AppText>
      )}
    </Row>
  );
}

export const SplitsCard = memo(function SplitsCard({ activity }: { activity: ActivityDetail }) {
  const { t } = useTranslation();
  const { units, formatPace, formatSpeed, formatShortLength } = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const splits = activity.summary.splits[units];
  if (activity.summary.axis === 'time' || splits.length === 0) return null;
  const isRide = activity.type === 'bike';
  const hasHeartRate = activity.statistics.avgHr !== null;
  const maxSpeed = splits.reduce((maximum, split) => Math.max(maximum, split.avgSpeed), 0) || 1;
  const hiddenCount = splits.length - rowCount;

  function renderSplit(split: Split, splitIndex: number) {
    const isFullLength = split.distanceM >= Math.floor(SPLIT_LENGTHS_M[units]);
    const number = isFullLength ? String(splitIndex + 1) : formatNumber(split.distanceM / SPLIT_LENGTHS_M[units], 2);
    const speed = isRide ? formatSpeed(split.avgSpeed) : formatPace(split.avgSpeed);
    const climb = `+${formatShortLength(split.ascentM).text}`;
    const hr = hasHeartRate ? formatQuantity(split.avgHr, t('common.units.bpm')) : null;
    const values = [speed.text, climb, hr?.text].filter(Boolean).join(', ');
    return (
      <TableRow
        key={splitIndex}
        accessible
        role="group"
        aria-label={t('activities.splits.row', { number, values })}
        cells={{ number, speed: speed.value, climb, hr: hr && hr.value }}
        fraction={split.avgSpeed / maxSpeed}
      />
    );
  }

  function getToggleLabel(): string {
    if (hiddenCount <= 0) return t('activities.splits.showFewer');
    if (hiddenCount > ROW_COUNT_STEP) return t('activities.splits.showMore', { count: ROW_COUNT_STEP });
    return t('activities.splits.showAll', { count: splits.length });
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="label">
          {t('activities.splits.title')}
        </AppText>
        <TableRow
          aria-hidden
          cells={{
            number: t(`common.units.${UNIT_SYSTEMS[units].longUnit}`),
            speed: isRide ? formatSpeed(null).unit : t('activities.splits.pace'),
            climb: t('activities.splits.climb'),
            hr: hasHeartRate ? t('activities.splits.hr') : null,
          }}
        />
        {splits.slice(0, rowCount).map(renderSplit)}
      </Column>
      {splits.length > INITIAL_ROW_COUNT && (
        <Button
          size="small"
          variant="tinted"
          label={getToggleLabel()}
          onPress={() => setRowCount(hiddenCount > 0 ? rowCount + ROW_COUNT_STEP : INITIAL_ROW_COUNT)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  number: { width: 32 },
  speed: { width: 48 },
  bar: { height: 10, borderRadius: 5, overflow: 'hidden' },
  climb: { width: 64 },
});
