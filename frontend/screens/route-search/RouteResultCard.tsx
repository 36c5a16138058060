import type { RouteResult } from '@tarnway/core/api/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon, type IconName } from '../../components/Icon';
import { StaticMapPreview } from '../../components/map/StaticMapPreview';
import { ValueText } from '../../components/ValueText';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Measurement } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';

export const RESULT_CARD_HEIGHT = 124;
const MIN_DISPLAYED_DISTANCE_M = 50;

interface RouteResultCardProps {
  result: RouteResult;
  /** The id in Routes, if the result has been saved. */
  savedRouteId: string | undefined;
}

function Figure({ icon, label, measurement }: { icon: IconName; label: string; measurement: Measurement }) {
  return (
    <Row accessible role="group" aria-label={`${label}: ${measurement.text}`} gap="xs">
      <Icon name={icon} size={14} tone="neutral" />
      <ValueText size="label" measurement={measurement} />
    </Row>
  );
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
  const { formatDistance, formatShortLength } = useFormatter();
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
        <Row isWrapping style={styles.figures}>
          <Figure icon="resize" label={t('routeSearch.length')} measurement={formatDistance(lengthM)} />
          {ascentM !== null && (
            <Figure icon="trending-up" label={t('routeSearch.ascent')} measurement={formatShortLength(ascentM)} />
          )}
        </Row>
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
  figures: { columnGap: spacing.md, rowGap: 0 },
  footer: { marginTop: 'auto' },
  distance: { flex: 1 },
});
