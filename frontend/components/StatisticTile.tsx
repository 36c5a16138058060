import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { MISSING_VALUE, type Measurement } from '../i18n/formatter';
import type { Tone } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { ValueText } from './ValueText';

/** A longer value does not fit a third of the screen at the regular size. */
const MAX_REGULAR_VALUE_LENGTH = 7;

export interface StatisticTileProps {
  label: string;
  measurement: Measurement;
  icon: IconName;
  tone: Tone;
  /** A related figure, or the reason why the value is missing. */
  detail?: string;
}

export function StatisticTile({ label, measurement, icon, tone, detail }: StatisticTileProps) {
  const { tones } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const effectiveTone = measurement.value === MISSING_VALUE ? 'neutral' : tone;
  const regularSize = measurement.value.length > MAX_REGULAR_VALUE_LENGTH ? 'heading' : 'title';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${measurement.text}${detail ? `, ${detail}` : ''}`}
      style={[styles.tile, isNarrow && styles.narrowTile, { backgroundColor: tones[effectiveTone].tint }]}
    >
      <Row gap="xs" style={styles.heading}>
        {!isNarrow && <Icon name={icon} size={14} tone={effectiveTone} />}
        <AppText variant="caption" tone="neutral" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </AppText>
      </Row>
      <ValueText measurement={measurement} size={isNarrow ? 'label' : regularSize} />
      {detail ? (
        <AppText variant="caption" tone="neutral" numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
  },
  narrowTile: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  heading: { marginBottom: 2 },
  label: { flexShrink: 1 },
});
