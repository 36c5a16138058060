import { View } from 'react-native';
import type { Measurement } from '../i18n/formatter';
import { AppText } from './AppText';
import { ValueText, type ValueSize } from './ValueText';

interface StatisticProps {
  label: string;
  measurement: Measurement;
  size?: ValueSize;
}

/** A value above its caption, with no background. */
export function Statistic({ label, measurement, size }: StatisticProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${measurement.text}`} style={{ flexShrink: 1 }}>
      <ValueText measurement={measurement} size={size} />
      <AppText variant="caption" tone="neutral" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
