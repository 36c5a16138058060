export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** The layouts hold up to this system font scale. */
export const MAX_FONT_SCALE = 1.3;

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
} as const;

export const typography = {
  hero: { fontSize: 56, lineHeight: 64, letterSpacing: -1.5, fontFamily: fontFamilies.bold },
  display: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semibold },
  label: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
} as const;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontFamilies;
export type Spacing = keyof typeof spacing;
