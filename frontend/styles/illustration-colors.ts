export const illustrationColors = {
  skyTop: '#9BD7E8',
  skyBottom: '#F3E9D6',
  sun: '#FFF6DC',
  distantRange: '#8CC3D0',
  mountain: '#2B8CA3',
  mountainShadow: '#14748D',
  farMeadow: '#BAD9A6',
  nearMeadow: '#94C48C',
  shore: '#EAF5EE',
  darkTree: '#25794F',
  lightTree: '#3F9168',
  flag: '#C93F1C',
} as const;
