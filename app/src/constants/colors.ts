import type { ProcedureType } from '@primed/domain';

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F4F7',
  outline: '#E5E9EF',
  text: '#111827',
  textSecondary: '#5B6777',
  primary: '#46B7C6',
  onPrimary: '#06282E',
  accent: '#0B7483',
  accentContainer: '#E6F5F7',
  error: '#C62828',
  errorContainer: '#FDECEC',
  destructive: '#C62828',
  onDestructive: '#FFFFFF',
  warning: '#92500A',
  warningContainer: '#FEF3C7',
  success: '#047857',
  successContainer: '#DFF7EC',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0D0D0D',
  surface: '#191919',
  surfaceVariant: '#242424',
  outline: '#2A2A2A',
  text: '#FAFAFA',
  textSecondary: '#A6A6A6',
  accent: '#5CC6D4',
  accentContainer: '#16292C',
  error: '#F87171',
  errorContainer: '#2E1717',
  warning: '#FBBF24',
  warningContainer: '#2D2410',
  success: '#34D399',
  successContainer: '#12281F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Pairs of a foreground and the tinted background on which it is legible. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const BRAND_GRADIENT = ['#318BC0', '#359CB4', '#27AF9D'] as const;
export const ON_BRAND_COLOR = '#FFFFFF';

/** Always shown with a label, never as the only signal. */
export const PROCEDURE_COLORS: Record<ProcedureType, string> = {
  CPB: '#46B7C6',
  ECMO_VA: '#E5677A',
  ECMO_VV: '#5B8DEF',
  VAD: '#9B7BEA',
  IABP: '#F0A93B',
  other: '#94A3B8',
};
