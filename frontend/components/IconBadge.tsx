import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  /** `round` and `solid` sit on a card; `square` sits on an inset list. */
  variant?: 'round' | 'solid' | 'square';
}

export function IconBadge({ icon, tone, variant = 'round' }: IconBadgeProps) {
  const { colors, tones } = useTheme();
  const { main, tint, badge } = tones[tone];
  const backgroundColor = { round: tint, solid: main, square: badge }[variant];
  const isSquare = variant === 'square';
  return (
    <View style={[styles.badge, isSquare ? styles.square : styles.round, { backgroundColor }]}>
      <Icon name={icon} size={isSquare ? 18 : 20} color={variant === 'solid' ? colors.onTone : main} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  round: { width: 40, height: 40, borderRadius: 20 },
  square: { width: 32, height: 32, borderRadius: 9 },
});
