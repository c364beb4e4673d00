export type Tone = 'brand' | 'positive' | 'negative' | 'caution' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

/** Colours for content on a solid fill or a photo, equal in both themes. */
const fixedColors = {
  brandDeep: '#4338CA',
  danger: '#DC2626',
  onFill: '#FFFFFF',
  onFillMuted: '#F5F6FF',
  onFillDisabled: 'rgba(255, 255, 255, 0.55)',
  onFillTint: 'rgba(255, 255, 255, 0.16)',
  onWhite: '#0F172A',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(15, 23, 42, 0.78)',
  dangerScrim: 'rgba(127, 29, 29, 0.78)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  brand: '#4F46E5',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  muted: '#EDF1F7',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textMuted: '#5B6B82',
  backdrop: 'rgba(15, 23, 42, 0.6)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixedColors,
  brand: '#5B5EF0',
  page: '#0F172A',
  surface: '#1E293B',
  muted: '#2A384D',
  border: '#334155',
  borderStrong: '#52627A',
  text: '#F1F5F9',
  textMuted: '#A3B1C6',
  backdrop: 'rgba(2, 6, 23, 0.72)',
};

export const lightTones: Record<Tone, ToneColors> = {
  brand: { foreground: '#4F46E5', background: '#EEF2FF' },
  positive: { foreground: '#047857', background: '#D1FAE5' },
  negative: { foreground: '#B91C1C', background: '#FEE2E2' },
  caution: { foreground: '#92400E', background: '#FEF3C7' },
  neutral: { foreground: lightColors.text, background: lightColors.muted },
};

export const darkTones: Record<Tone, ToneColors> = {
  brand: { foreground: '#A5B4FC', background: '#292D63' },
  positive: { foreground: '#6EE7B7', background: '#064E3B' },
  negative: { foreground: '#FCA5A5', background: '#5F1A1A' },
  caution: { foreground: '#FCD34D', background: '#4A2B08' },
  neutral: { foreground: darkColors.text, background: darkColors.muted },
};

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.05)',
  control: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.18)',
  bar: '0 -2px 12px rgba(15, 23, 42, 0.08)',
};

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export type Spacing = keyof typeof spacing;

export const radii = {
  small: 8,
  thumbnail: 12,
  field: 14,
  button: 16,
  card: 20,
  dialog: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  gutter: spacing.lg,
  touchTarget: 44,
  control: 52,
};
