import type { RouteResult } from '@tarnway/core/api/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { StaticMapPreview } from '../../components/map/StaticMapPreview';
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

function SaveButton({ result: { id, name }, savedRouteId }: RouteResultCardProps) {
  const { t } = useTranslation();
  const { routeSearch, toasts } = useRuntime();
  const navigation = useAppNavigation();
  const openRoute = (routeId: string) => navigation.navigate('RouteDetail', { routeId });
  const [saveRoute, isSaving] = useAsyncAction(async () => {
    const routeId = await routeSearch.saveRoute(id);
    const action = { label: t('routeSearch.open'), onPress: () => openRoute(routeId) };
    toasts.showToast({ message: t('routeSearch.savedToast'), action });
  });

  if (savedRouteId) {
    return (
      <Button
        size="small"
        variant="tinted"
        tone="success"
        icon="checkmark"
        label={t('routeSearch.saved')}
        accessibilityLabel={t('routeSearch.openLabel', { name })}
        onPress={() => openRoute(savedRouteId)}
      />
    );
  }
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

export function RouteResultCard({ result, savedRouteId }: RouteResultCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const previewWidth = useIsNarrowScreen() ? 92 : 128;
  const { name, geometry, lengthM, ascentM, distanceM } = result;
  const distanceKey = distanceM < MIN_DISPLAYED_DISTANCE_M ? 'passesHere' : 'passesAt';
  return (
    <Card variant="flush" style={styles.card}>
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
          <SaveButton result={result} savedRouteId={savedRouteId} />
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
