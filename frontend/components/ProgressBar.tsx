import { clampNumber } from '@tarnway/core/math/number';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';

export interface ProgressProps {
  /** 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'action' }: ProgressProps) {
  const { main, badge } = useTheme().tones[tone];
  const percent = Math.floor(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: badge }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: main }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
