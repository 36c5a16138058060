import { Text, type TextProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { fontFamilies, MAX_FONT_SCALE, typography, type FontWeight, type TextVariant } from '../styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** `neutral` is the secondary text color. */
  tone?: Tone;
  /** Takes precedence over `tone`. */
  color?: string;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', weight, tone, color, align, style, ...textProps }: AppTextProps) {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: color ?? (tone ? tones[tone].main : colors.text), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
