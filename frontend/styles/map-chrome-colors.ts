/** Drawn directly on the tiles, which stay light in the dark theme. */
export const mapChromeColors = {
  gridFill: '#F0EDE8',
  gridLine: '#DDD8D0',
  labelFill: '#FFFFFFD9',
  text: '#2A2A2A',
  accuracyFill: '#14748D1F',
  accuracyStroke: '#14748D40',
  markerShadow: '#00000033',
  reliefShadow: '#12333D59',
} as const;
