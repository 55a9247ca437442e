import type { TextStyle } from 'react-native';

export const MONO_FONT_FAMILY = 'JetBrainsMono_700Bold';

/** The advance width of every glyph of the monospaced font, divided by the font size. */
export const MONO_GLYPH_WIDTH_RATIO = 0.6;

/** The limit on the system text scale for controls and headers, which cannot scroll. */
export const CONTROL_MAX_FONT_SCALE = 1.4;

/** The limit on the system text scale for content. WCAG 1.4.4 asks for 200%. */
export const CONTENT_MAX_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: MONO_FONT_FAMILY, fontSize: 15, lineHeight: 20 },
  monoSmall: { fontFamily: MONO_FONT_FAMILY, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
