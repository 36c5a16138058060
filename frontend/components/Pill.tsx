import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { radius } from '../styles/tokens';
import { AppText } from './AppText';
import { getButtonColors } from './button-colors';
import { Row } from './Flex';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  /** `ellipse` is drawn as a small status dot. */
  icon?: IconName;
  tone?: Tone;
  /** `floating` sits on a picture or a map. */
  variant?: 'tinted' | 'solid' | 'gold' | 'floating';
}

export function Pill({ label, icon, tone = 'neutral', variant = 'tinted' }: PillProps) {
  const theme = useTheme();
  const { foreground, gradientName, surfaceStyle } = getButtonColors(theme, variant, tone);
  return (
    <Row gap="xs" style={[styles.pill, surfaceStyle, variant === 'floating' && { boxShadow: theme.shadows.subtle }]}>
      {gradientName && <GradientFill name={gradientName} />}
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 9 : 14} color={foreground} />}
      <AppText variant="caption" weight="semibold" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, maxWidth: '100%', minHeight: 26, paddingHorizontal: 10, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
