import type { MarkerType } from '../domain/markers/types';

export const TONES = ['accent', 'ok', 'ng', 'keep', 'range', 'neutral'] as const;

/** `ok` also means locked, `ng` recording and error, and `keep` warning. */
export type Tone = (typeof TONES)[number];
export type ColorScheme = 'dark' | 'light';

export interface ToneColors {
  /** Text and icons on the page, a surface, a control or `tint`. */
  text: string;
  tint: string;
  border: string;
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  surface: string;
  control: string;
  border: string;
  text: string;
  secondaryText: string;
  /** The translucent backdrop of a dialog or a sheet. */
  scrim: string;
  /** The thin shapes of a marker strip. The light text colors are too dark to tell apart at that size. */
  strip: Record<MarkerType, string>;
}

export const COLORS: Record<ColorScheme, Colors> = {
  dark: {
    page: '#0a0b14',
    surface: '#111320',
    control: '#1a1d2e',
    border: '#262a45',
    text: '#e2e8f0',
    secondaryText: '#94a3b8',
    scrim: 'rgba(2, 3, 8, 0.72)',
    strip: { OK: '#34d399', NG: '#f87171', KEEP: '#fbbf24', RANGE: '#38bdf8' },
    accent: { text: '#818cf8', tint: '#1f2142', border: '#6366f1', fill: '#4f46e5', onFill: '#ffffff' },
    ok: { text: '#34d399', tint: '#122c2a', border: '#238463', fill: '#34d399', onFill: '#0a0b14' },
    ng: { text: '#f87171', tint: '#321c24', border: '#9c494e', fill: '#f87171', onFill: '#0a0b14' },
    keep: { text: '#fbbf24', tint: '#322818', border: '#a07b1e', fill: '#fbbf24', onFill: '#0a0b14' },
    range: { text: '#38bdf8', tint: '#11283a', border: '#26779f', fill: '#38bdf8', onFill: '#0a0b14' },
    neutral: { text: '#94a3b8', tint: '#212536', border: '#3a405f', fill: '#94a3b8', onFill: '#0a0b14' },
  },
  light: {
    page: '#f8f8fd',
    surface: '#ffffff',
    control: '#f0f0f8',
    border: '#e0e2ec',
    text: '#1a1b2e',
    secondaryText: '#4b5563',
    scrim: 'rgba(26, 27, 46, 0.45)',
    strip: { OK: '#059669', NG: '#e11d48', KEEP: '#b88000', RANGE: '#0284c7' },
    accent: { text: '#4338ca', tint: '#e7e7fc', border: '#6366f1', fill: '#4f46e5', onFill: '#ffffff' },
    ok: { text: '#046c4e', tint: '#d1fae5', border: '#56a78a', fill: '#046c4e', onFill: '#ffffff' },
    ng: { text: '#b91c1c', tint: '#fee2e2', border: '#d97676', fill: '#b91c1c', onFill: '#ffffff' },
    keep: { text: '#92400e', tint: '#fef3c7', border: '#c29260', fill: '#92400e', onFill: '#ffffff' },
    range: { text: '#075985', tint: '#e0f2fe', border: '#659bba', fill: '#075985', onFill: '#ffffff' },
    neutral: { text: '#4b5563', tint: '#e9eaf2', border: '#c3c7d6', fill: '#4b5563', onFill: '#ffffff' },
  },
};
