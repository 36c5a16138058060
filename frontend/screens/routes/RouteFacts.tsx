import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { Icon, type IconName } from '../../components/Icon';
import { useFormatter } from '../../hooks/useFormatter';
import { formatQuantity, type Measurement } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';

function Fact({ icon, measurement }: { icon: IconName; measurement: Measurement }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} tone="neutral" />
      <AppText variant="small" weight="bold">
        {measurement.value}
        <AppText variant="caption" tone="neutral">{` ${measurement.unit}`}</AppText>
      </AppText>
    </Row>
  );
}

interface RouteFactsProps {
  lengthM: number;
  elevation: { ascentM: number } | null;
  waypointCount: number;
}

/** One line with the length, ascent and waypoint count of a route. */
export function RouteFacts({ lengthM, elevation, waypointCount }: RouteFactsProps) {
  const { t } = useTranslation();
  const { formatDistance, formatShortLength } = useFormatter();
  return (
    <Row isWrapping style={{ rowGap: 0, columnGap: spacing.md }}>
      <Fact icon="resize" measurement={formatDistance(lengthM)} />
      {elevation && <Fact icon="trending-up" measurement={formatShortLength(elevation.ascentM)} />}
      {waypointCount > 0 && (
        <Fact
          icon="location-outline"
          measurement={formatQuantity(waypointCount, t('routes.waypointUnit', { count: waypointCount }))}
        />
      )}
    </Row>
  );
}
