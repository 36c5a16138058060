import { brandColors, mapColors } from './theme';

/** The direction banner lies on the map, so it keeps these colors in the dark theme. */
export const bannerColors = {
  alarm: mapColors.danger,
  information: mapColors.route,
  foreground: brandColors.white,
  button: '#FFFFFF2E',
} as const;
