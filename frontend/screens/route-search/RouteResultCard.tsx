import type { RouteResult } from '@tarnway/core/api/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { StaticMapPreview } from '../../components/map/StaticMapPreview';
import { Pill } from '../../components/Pill';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../styles/tokens';
import { RouteFacts } from '../routes/RouteFacts';

export const RESULT_CARD_HEIGHT = 124;
const MIN_DISPLAYED_DISTANCE_M = 50;

interface RouteResultCardProps {
  result: RouteResult;
  /** The id in Routes, if the result has been saved. */
  savedRouteId: string | undefined;
}

function SaveButton({ result: { id, name } }: Pick<RouteResultCardProps, 'result'>) {
  const { t } = useTranslation();
  const { routeSearch } = useRuntime();
  const [saveRoute, isSaving] = useAsyncAction(() => routeSearch.saveRoute(id));
  return (
    <Button
      size="small"
      variant="tinted"
      icon="bookmark-outline"
      label={t('common.actions.save')}
      accessibilityLabel={t('routeSearch.saveLabel', { name })}
      isLoading={isSaving}
      onPress={saveRoute}
    />
  );
}

function SavedMark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Pill icon="checkmark" tone="success" label={t('routeSearch.saved')} />
      <Icon name="chevron-forward" size={18} tone="neutral" />
    </Row>
  );
}

/** Once the result is saved, the whole card opens its route. */
export function RouteResultCard({ result, savedRouteId }: RouteResultCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatter();
  const previewWidth = useIsNarrowScreen() ? 92 : 128;
  const { name, geometry, lengthM, ascentM, distanceM } = result;
  const distanceKey = distanceM < MIN_DISPLAYED_DISTANCE_M ? 'passesHere' : 'passesAt';
  const openRoute = savedRouteId ? () => navigation.navigate('RouteDetail', { routeId: savedRouteId }) : undefined;
  return (
    <Card variant="flush" style={styles.card} onPress={openRoute}>
      <StaticMapPreview segments={[geometry]} style={{ width: previewWidth }} />
      <Column isFlexible gap="xs" style={styles.body}>
        <AppText variant="label" numberOfLines={3}>
          {name}
        </AppText>
        <RouteFacts lengthM={lengthM} elevation={ascentM === null ? null : { ascentM }} waypointCount={0} />
        <Row style={styles.footer}>
          <AppText variant="caption" tone="neutral" style={styles.distance}>
            {t(`routeSearch.${distanceKey}`, { distance: formatDistance(distanceM).text })}
          </AppText>
          {savedRouteId ? <SavedMark /> : <SaveButton result={result} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: RESULT_CARD_HEIGHT },
  body: { padding: spacing.md },
  footer: { marginTop: 'auto' },
  distance: { flex: 1 },
});
