import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { getLiveValueDefinition } from '../../components/live-values/definitions';
import { useLiveValue, type LiveValue, type LiveValueId } from '../../components/live-values/useLiveValue';
import { Pill } from '../../components/Pill';
import { Statistic } from '../../components/Statistic';
import { ValueText } from '../../components/ValueText';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createMeasurement, MISSING_VALUE } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { TrendChart } from './TrendChart';

/** A longer text does not fit half of a narrow screen at the display size. */
const MAX_NARROW_TEXT_LENGTH = 8;

/** A missing value is shown as a bare dash, with no unit and no chart. */
function useTileValue(id: LiveValueId) {
  const value = useLiveValue(id);
  const isMissing = value.measurement.value === MISSING_VALUE;
  if (isMissing) return { ...value, isMissing, measurement: createMeasurement(MISSING_VALUE), trend: undefined };
  return { ...value, isMissing, trend: getLiveValueDefinition(id).trend };
}

function TileContent({ value, accessory, children }: { value: LiveValue; accessory?: ReactNode; children: ReactNode }) {
  const { label, icon, tone, measurement, detail } = value;
  return (
    <Column accessible role="group" aria-label={`${label}: ${measurement.text}${detail ? `, ${detail}` : ''}`} gap="xs">
      <Row style={styles.heading}>
        <Icon name={icon} size={16} tone={measurement.value === MISSING_VALUE ? 'neutral' : tone} />
        <AppText
          variant="small"
          weight="medium"
          tone="neutral"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.flexible}
        >
          {label}
        </AppText>
        {accessory}
      </Row>
      <View>{children}</View>
    </Column>
  );
}

function Detail({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <AppText variant="small" tone="neutral" numberOfLines={2}>
      {text}
    </AppText>
  );
}

function RecordingPill() {
  const { t } = useTranslation();
  const status = useStoreValue(useRuntime().recording.store, (state) => state.status);
  if (status === 'idle') return null;
  const isPaused = status === 'paused';
  return (
    <Pill
      icon={isPaused ? 'pause' : 'ellipse'}
      tone={isPaused ? 'premium' : 'record'}
      label={t(`dashboard.statuses.${status}`)}
    />
  );
}

/** The first tile, which spans the screen. */
export function LeadingTile({ id }: { id: LiveValueId }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const value = useTileValue(id);
  const { measurement, average, maximum, tone, trend, isMissing } = value;
  const hasSummary = average !== undefined && maximum !== undefined && !isNarrow && !isMissing;
  return (
    <Card style={styles.tile}>
      <TileContent value={value} accessory={<RecordingPill />}>
        <Row gap="lg">
          <Column isFlexible>
            <ValueText measurement={measurement} size={id === 'coordinates' ? 'title' : 'hero'} />
          </Column>
          {hasSummary && (
            <>
              <Statistic size="heading" label={t('dashboard.average')} measurement={createMeasurement(average)} />
              <Statistic size="heading" label={t('dashboard.maximum')} measurement={createMeasurement(maximum)} />
            </>
          )}
        </Row>
        {!hasSummary && <Detail text={value.detail} />}
      </TileContent>
      {trend && <TrendChart trend={trend} tone={tone} height={isNarrow ? 40 : 64} />}
    </Card>
  );
}

export function DashboardTile({ id }: { id: LiveValueId }) {
  const { tones } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const value = useTileValue(id);
  const { measurement, tone, trend, isMissing } = value;
  const size = isNarrow && measurement.text.length > MAX_NARROW_TEXT_LENGTH ? 'title' : 'display';
  return (
    <Card
      variant={isNarrow ? 'compact' : 'regular'}
      style={[
        styles.tile,
        styles.gridTile,
        !isMissing && { backgroundColor: tones[tone].tint, borderColor: tones[tone].badge },
      ]}
    >
      <TileContent value={value}>
        {id === 'coordinates' ? (
          <AppText variant="title">{measurement.value.replace(', ', '\n')}</AppText>
        ) : (
          <ValueText measurement={measurement} size={size} />
        )}
        {!trend && <Detail text={value.detail} />}
      </TileContent>
      {trend && <TrendChart trend={trend} tone={tone} height={36} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, paddingVertical: spacing.md },
  gridTile: { flexGrow: 1 },
  heading: { gap: 6 },
  flexible: { flex: 1 },
});
