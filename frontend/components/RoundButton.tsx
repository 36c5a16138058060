import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { radius } from '../styles/tokens';
import { getButtonColors, type ButtonVariant } from './button-colors';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const SIZES = {
  small: { diameter: 40, iconSize: 20, hitSlop: 4 },
  medium: { diameter: 48, iconSize: 22, hitSlop: 0 },
  large: { diameter: 64, iconSize: 28, hitSlop: 0 },
} as const;

interface RoundButtonProps {
  icon: IconName;
  /** The accessible name. It is not displayed. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  tone = 'neutral',
  size = 'medium',
  isDisabled,
}: RoundButtonProps) {
  const { foreground, gradientName, surfaceStyle } = getButtonColors(useTheme(), variant, tone);
  const { diameter, iconSize, hitSlop } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={hitSlop}
      onPress={onPress}
      style={[styles.button, surfaceStyle, { width: diameter, height: diameter }]}
    >
      {gradientName && <GradientFill name={gradientName} />}
      <Icon name={icon} size={iconSize} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
