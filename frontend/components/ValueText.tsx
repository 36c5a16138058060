import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE, type Measurement } from '../i18n/formatter';
import type { Tone } from '../styles/theme';
import { AppText } from './AppText';

const UNIT_VARIANTS = {
  hero: 'title',
  display: 'small',
  title: 'caption',
  heading: 'caption',
  label: 'caption',
} as const;

export type ValueSize = keyof typeof UNIT_VARIANTS;

interface ValueTextProps {
  measurement: Measurement;
  size?: ValueSize;
  tone?: Tone;
}

/** A bold value followed by its smaller, secondary unit. A missing value has no unit. */
export function ValueText({ measurement, size = 'title', tone }: ValueTextProps) {
  return (
    <View style={styles.line}>
      <AppText variant={size} weight="bold" tone={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {measurement.value}
      </AppText>
      {measurement.unit && measurement.value !== MISSING_VALUE ? (
        <AppText variant={UNIT_VARIANTS[size]} weight="medium" tone="neutral">
          {`\u00A0${measurement.unit}`}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  value: { flexShrink: 1 },
});
