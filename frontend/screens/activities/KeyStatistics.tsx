import type { ActivityStatistics } from '@tarnway/core/track/types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Flex';
import { Statistic } from '../../components/Statistic';
import type { ValueSize } from '../../components/ValueText';
import { useFormatter } from '../../hooks/useFormatter';
import { createMeasurement, formatDuration } from '../../i18n/formatter';

const CELL_STYLE = { flexGrow: 1, flexShrink: 1, minWidth: '30%' } as const;

/** Distance, time and ascent in one row. */
export function KeyStatistics({ statistics, size }: { statistics: ActivityStatistics; size: ValueSize }) {
  const { t } = useTranslation();
  const { formatDistance, formatShortLength } = useFormatter();
  const cells = [
    { label: t('activities.statistics.distance'), measurement: formatDistance(statistics.distanceM) },
    { label: t('activities.statistics.time'), measurement: createMeasurement(formatDuration(statistics.durationS)) },
    { label: t('activities.statistics.ascent'), measurement: formatShortLength(statistics.ascentM) },
  ];
  return (
    <Row gap="xs">
      {cells.map((cell) => (
        <View key={cell.label} style={CELL_STYLE}>
          <Statistic {...cell} size={size} />
        </View>
      ))}
    </Row>
  );
}
