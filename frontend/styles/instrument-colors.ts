import { brandColors, darkTheme, lightTheme, type Theme } from './theme';

export const horizonColors = {
  zenith: '#14506A',
  sky: '#177C98',
  lowSky: brandColors.turquoise,
  ground: '#94733A',
  nadir: '#54401A',
  marking: brandColors.white,
  reference: '#FFE08A',
  referenceOutline: brandColors.ink,
} as const;

const lightDialColors = {
  bezel: brandColors.ink,
  minorTick: '#A9A49C',
  rose: '#B2DCE9',
  southNeedle: brandColors.ink,
  face: lightTheme.colors.card,
};

const darkDialColors = {
  bezel: '#27465A',
  minorTick: '#64748B',
  rose: '#27566E',
  southNeedle: '#CBD5E1',
  face: darkTheme.colors.card,
};

export function getDialColors({ isDark }: Theme) {
  return isDark ? darkDialColors : lightDialColors;
}
