import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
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

/** The line height of IBM Plex Sans, as a multiple of its font size. */
const FONT_LINE_HEIGHT_RATIO = 1.3;

/**
 * iOS shrinks only the font to fit. If pixel rounding makes the frame lower than a fixed `lineHeight`, no size fits
 * and the text is drawn at 4 points. Margins give the same layout without that risk.
 */
function getTypographyStyle(variant: TextVariant, adjustsFontSizeToFit: boolean | undefined): TextStyle {
  if (!adjustsFontSizeToFit || Platform.OS !== 'ios') return typography[variant];
  const { lineHeight, ...fontStyle } = typography[variant];
  return { ...fontStyle, marginVertical: (lineHeight - FONT_LINE_HEIGHT_RATIO * fontStyle.fontSize) / 2 };
}

export function AppText({ variant = 'body', weight, tone, color, align, style, ...textProps }: AppTextProps) {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getTypographyStyle(variant, textProps.adjustsFontSizeToFit),
        weight && { fontFamily: fontFamilies[weight] },
        { color: color ?? (tone ? tones[tone].main : colors.text), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
