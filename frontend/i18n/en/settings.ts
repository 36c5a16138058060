export const settings = {
  general: { title: 'App', subtitle: 'Appearance, privacy and credits' },
  theme: { title: 'Theme', system: 'Match phone', light: 'Light', dark: 'Dark' },
  about: 'About Tarnway',
} as const;
