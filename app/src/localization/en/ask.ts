export const ask = {
  footer: 'Educational reference — verify against your protocols.',
} as const;
