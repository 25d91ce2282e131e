import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const radius = { xs: 6, sm: 8, md: 10, card: 12, large: 14, panel: 16, sheet: 20, pill: 999 } as const;

export const shadow = {
  card: '0 2px 12px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 24px rgba(0, 0, 0, 0.12)',
  glow: '0 4px 16px rgba(124, 58, 237, 0.4)',
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Screens and sheets stop growing here, on tablets and in a browser. */
export const CONTENT_WIDTH = 640;

export const textStyles = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '900' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '900' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  subheading: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  figureHuge: { fontSize: 48, lineHeight: 54, fontWeight: '900', fontVariant: ['tabular-nums'] },
  figureLarge: { fontSize: 26, lineHeight: 32, fontWeight: '800', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '800', fontVariant: ['tabular-nums'] },
  input: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '800',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tag: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
