export const horizon = {
  title: 'Artificial horizon',
  pitchDeg: { label: 'Pitch', positive: 'up', negative: 'down' },
  rollDeg: { label: 'Roll', positive: 'right', negative: 'left' },
  level: 'level',
  setLevel: 'Set level',
  reset: 'Reset',
  references: {
    flat: 'Measured from flat. On a mount, set level.',
    upright: 'Measured from upright. On a mount, set level.',
    mount: 'Measured from the level you set.',
  },
} as const;
