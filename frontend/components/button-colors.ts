import { brandColors, type Theme, type Tone } from '../styles/theme';

/** `primary` and `gold` are gradients and ignore the tone. `floating` is for controls over a map. */
export type ButtonVariant = 'primary' | 'gold' | 'solid' | 'tinted' | 'outlined' | 'plain' | 'floating';

/** Returns the label color, the optional gradient and the surface style of a button. */
export function getButtonColors({ colors, tones, gradients, shadows }: Theme, variant: ButtonVariant, tone: Tone) {
  const toneColor = tone === 'neutral' ? colors.text : tones[tone].main;
  switch (variant) {
    case 'primary':
    case 'gold':
      return {
        foreground: variant === 'gold' ? brandColors.charcoal : brandColors.white,
        gradientName: variant,
        surfaceStyle: { backgroundColor: gradients[variant][1], overflow: 'hidden' as const },
      };
    case 'solid':
      return { foreground: colors.onTone, surfaceStyle: { backgroundColor: tones[tone].main } };
    case 'tinted':
      return { foreground: toneColor, surfaceStyle: { backgroundColor: tones[tone].tint } };
    case 'outlined':
      return {
        foreground: toneColor,
        surfaceStyle: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
      };
    case 'floating':
      return { foreground: toneColor, surfaceStyle: { backgroundColor: colors.card, boxShadow: shadows.floating } };
    case 'plain':
      return { foreground: tones[tone].main, surfaceStyle: {} };
  }
}
