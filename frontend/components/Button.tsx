import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { getButtonColors, type ButtonVariant } from './button-colors';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const SIZES = {
  small: { minHeight: 40, iconSize: 18, textVariant: 'small', hitSlop: 4 },
  medium: { minHeight: 56, iconSize: 22, textVariant: 'label', hitSlop: 0 },
  large: { minHeight: 64, iconSize: 22, textVariant: 'heading', hitSlop: 0 },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof SIZES;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  tone = 'action',
  size = 'medium',
  isFlexible,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
}: ButtonProps) {
  const { foreground, gradientName, surfaceStyle } = getButtonColors(useTheme(), variant, tone);
  const { minHeight, iconSize, textVariant, hitSlop } = SIZES[size];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={hitSlop}
      onPress={onPress}
      style={[
        styles.button,
        surfaceStyle,
        { minHeight },
        isFlexible && styles.flexible,
        isFlexible && size === 'small' && styles.smallFlexible,
      ]}
    >
      {gradientName && <GradientFill name={gradientName} />}
      {isLoading && <ActivityIndicator aria-hidden size={iconSize} color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText variant={textVariant} weight="semibold" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  // Three fit side by side in a card on a narrow screen.
  smallFlexible: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
