import { mapColors } from './theme';

/** Drawn directly on the tiles, which stay light in the dark theme. */
export const packColors = {
  outline: mapColors.position,
  fill: '#14748D0A',
  outsideSelection: '#12333D59',
  uncoveredRoute: '#FFD166',
} as const;
