import { clampNumber } from '@tarnway/core/math/number';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import type { ProgressProps } from './ProgressBar';

const SIZE = 52;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - 2, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ProgressRing({ fraction, label, tone = 'action' }: ProgressProps) {
  const { main, badge } = useTheme().tones[tone];
  const percent = Math.floor(clampNumber(fraction, 0, 1) * 100);
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuetext={`${percent}%`} style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={badge} />
        <Circle
          {...RING}
          stroke={main}
          strokeLinecap={percent > 0 ? 'round' : 'butt'}
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="caption" weight="bold">
        {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
