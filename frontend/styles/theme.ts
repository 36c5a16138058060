export type Tone = 'action' | 'record' | 'route' | 'premium' | 'danger' | 'success' | 'neutral';

interface ToneColors {
  /** Text and icons on a card or on `tint`; also a solid fill under `colors.onTone`. */
  main: string;
  /** Fill of tiles and pills on a card. */
  tint: string;
  /** Fill of icon badges on an inset list. */
  badge: string;
}

type Gradient = readonly [string, string];

/** Colors that are the same in both themes. */
export const brandColors = {
  white: '#FFFFFF',
  ink: '#12333D',
  charcoal: '#2A2A2A',
  turquoise: '#4DB8D8',
  sand: '#E8DCC8',
  gold: '#C9A961',
  paleGold: '#E5D5A0',
  backdrop: '#0B1120',
} as const;

const sharedGradients = {
  primary: ['#14748D', '#126B6B'] as Gradient,
  gold: [brandColors.paleGold, brandColors.gold] as Gradient,
  bar: [brandColors.turquoise, '#14748D'] as Gradient,
};

export const lightTheme = {
  isDark: false,
  colors: {
    page: '#F5F3F0',
    card: '#FFFFFF',
    inset: '#F0EDE8',
    text: '#2A2A2A',
    secondaryText: '#666666',
    hairline: '#E8E4DF',
    handle: '#CFC9C0',
    onTone: '#FFFFFF',
    onHeader: '#12333D',
    headerButton: '#FFFFFF66',
    toast: '#12333D',
  },
  tones: {
    action: { main: '#14748D', tint: '#E8F5F9', badge: '#CFE9F2' },
    record: { main: '#C93F1C', tint: '#FDF3EE', badge: '#FADCCF' },
    route: { main: '#6B4E9B', tint: '#F2EEF8', badge: '#E1D8F1' },
    premium: { main: '#7A5C1A', tint: '#F9F3E3', badge: '#F1E2B8' },
    danger: { main: '#B3323F', tint: '#FBEEEF', badge: '#F7D7DA' },
    success: { main: '#25794F', tint: '#EAF5EE', badge: '#CFE9D8' },
    neutral: { main: '#666666', tint: '#F0EDE8', badge: '#E2DDD5' },
  } satisfies Record<Tone, ToneColors>,
  gradients: {
    ...sharedGradients,
    header: [brandColors.turquoise, brandColors.sand] as Gradient,
    thumbnail: ['#DDF0F5', '#F5EEDF'] as Gradient,
  },
  shadows: {
    card: '0 6px 14px #C9A9611A',
    floating: '0 3px 10px #0000002E',
    panel: '0 -4px 16px #00000021',
    subtle: '0 1px 3px #00000024',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#0B1120',
    card: '#0F172A',
    inset: '#1E293B',
    text: '#F8FAFC',
    secondaryText: '#94A3B8',
    hairline: '#334155',
    handle: '#475569',
    onTone: '#0B1120',
    onHeader: '#F8FAFC',
    headerButton: '#FFFFFF24',
    toast: '#27465A',
  },
  tones: {
    action: { main: '#4DB8D8', tint: '#162A3F', badge: '#27465A' },
    record: { main: '#FF7A54', tint: '#2C232F', badge: '#4B3940' },
    route: { main: '#A78BDA', tint: '#21253F', badge: '#393D5B' },
    premium: { main: '#E5D5A0', tint: '#252931', badge: '#404343' },
    danger: { main: '#F08A94', tint: '#2A2537', badge: '#483C4D' },
    success: { main: '#5CC795', tint: '#182C37', badge: '#2A494D' },
    neutral: { main: '#94A3B8', tint: '#1E293B', badge: '#334155' },
  },
  gradients: { ...sharedGradients, header: ['#14506A', '#1E293B'], thumbnail: ['#162A3F', '#252931'] },
  shadows: { ...lightTheme.shadows, card: '0 6px 14px #00000026' },
};

/** Tiles stay light in the dark theme, so everything drawn on the map keeps its light color. */
export const mapColors = {
  track: lightTheme.tones.record.main,
  route: lightTheme.tones.route.main,
  completedRoute: '#A9A3B5',
  position: lightTheme.tones.action.main,
  danger: lightTheme.tones.danger.main,
  start: lightTheme.tones.success.main,
  stale: '#8A8A8A',
  casing: brandColors.white,
} as const;
