export const alerts = {
  spoken: {
    split: { metric: 'Kilometer {{splitNumber}}, {{duration}}', imperial: 'Mile {{splitNumber}}, {{duration}}' },
  },
} as const;
