import { computeHeartRateZones, type HeartRateZone } from '@tarnway/core/track/heart-rate-zones';
import type { HeartRateHistogram } from '@tarnway/core/track/summary-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Stepper } from '../../components/Stepper';
import { SETTING_RANGES } from '../../features/settings/settings-schema';
import { useSetting } from '../../hooks/useSetting';
import { formatDuration, formatQuantity } from '../../i18n/formatter';

const ZONE_STYLES = [
  { name: 'easy', tone: 'neutral' },
  { name: 'steady', tone: 'action' },
  { name: 'moderate', tone: 'success' },
  { name: 'hard', tone: 'premium' },
  { name: 'maximum', tone: 'danger' },
] as const;

const { minimum, maximum } = SETTING_RANGES.maxHeartRateBpm;
const MAX_HEART_RATE_STEPS = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);

function ZoneRow({ zone, zoneIndex, totalS }: { zone: HeartRateZone; zoneIndex: number; totalS: number }) {
  const { t } = useTranslation();
  const { name, tone } = ZONE_STYLES[zoneIndex] ?? ZONE_STYLES[0];
  const { minBpm, maxBpm, durationS } = zone;
  const title = t(`activities.zones.names.${name}`);
  const boundedKey = minBpm === 0 ? 'activities.zones.below' : 'activities.zones.between';
  const range = maxBpm === null ? t('activities.zones.above', { minBpm }) : t(boundedKey, { minBpm, maxBpm });
  const duration = formatDuration(durationS);
  return (
    <Column
      accessible
      role="group"
      aria-label={t('activities.zones.row', { number: zoneIndex + 1, name: title, range, duration })}
      gap="xs"
    >
      <Row>
        <AppText variant="small" weight="semibold">
          {title}
        </AppText>
        <Column isFlexible>
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {range}
          </AppText>
        </Column>
        <AppText variant="small" weight="semibold">
          {duration}
        </AppText>
      </Row>
      <View aria-hidden>
        <ProgressBar fraction={durationS / totalS} label={title} tone={tone} />
      </View>
    </Column>
  );
}

export const ZonesCard = memo(function ZonesCard({ histogram }: { histogram: HeartRateHistogram }) {
  const { t } = useTranslation();
  const [maxHeartRateBpm, setMaxHeartRateBpm] = useSetting('maxHeartRateBpm');
  if (histogram.length === 0) return null;
  const zones = computeHeartRateZones(histogram, maxHeartRateBpm);
  const totalS = zones.reduce((sum, zone) => sum + zone.durationS, 0);
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('activities.zones.title')}
      </AppText>
      {zones.map((zone, zoneIndex) => (
        <ZoneRow key={zoneIndex} zone={zone} zoneIndex={zoneIndex} totalS={totalS} />
      ))}
      <InsetList>
        <ListRow
          title={t('activities.zones.maxHeartRate')}
          accessory={
            <Stepper
              label={t('activities.zones.maxHeartRateLabel')}
              steps={MAX_HEART_RATE_STEPS}
              value={maxHeartRateBpm}
              formatValue={(bpm) => formatQuantity(bpm, t('common.units.bpm'))}
              onChange={setMaxHeartRateBpm}
            />
          }
        />
      </InsetList>
    </Card>
  );
});
