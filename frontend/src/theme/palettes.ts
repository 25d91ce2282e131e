export type Tone = 'brand' | 'neutral' | 'red' | 'amber' | 'green' | 'blue' | 'teal' | 'pink';

interface ToneColors {
  /** Dots, edges, bars and lines. Never text. */
  solid: string;
  /** Text and icons, on the page, on a card or on `fill`. */
  text: string;
  /** Opaque, so that a pill stays readable over a photo. */
  fill: string;
  border: string;
}

export interface Theme {
  dark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
}

const lightColors = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  /** The outline of a control. */
  outline: '#D1D5DB',
  skeleton: '#D5DCE6',
  ink: '#1A1A2E',
  muted: '#5F6775',
  /** `brand` and `danger` are grounds for `onSolid`. */
  brand: '#7C3AED',
  danger: '#DC2626',
  onSolid: '#FFFFFF',
  /** Behind a sheet, and behind `onSolid` text on a photo. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  viewer: '#000000',
};

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  tones: {
    brand: { solid: '#7C3AED', text: '#6C2BD9', fill: '#EDE9FE', border: '#D8CBFB' },
    neutral: { solid: '#8A93A3', text: '#4B5563', fill: '#F3F4F6', border: '#E5E7EB' },
    red: { solid: '#EF4444', text: '#C81E1E', fill: '#FDECEC', border: '#FBD0D0' },
    amber: { solid: '#F59E0B', text: '#92400E', fill: '#FEF3C7', border: '#FBE0A2' },
    green: { solid: '#10B981', text: '#047857', fill: '#E2F7F0', border: '#BBEBDB' },
    blue: { solid: '#3B82F6', text: '#1D4ED8', fill: '#E7F0FE', border: '#CEE0FD' },
    teal: { solid: '#06B6D4', text: '#0E7490', fill: '#E1F6FA', border: '#B8EAF3' },
    pink: { solid: '#EC4899', text: '#BE185D', fill: '#FDE9F3', border: '#FAD1E5' },
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...lightColors,
    page: '#0B0F1A',
    card: '#141926',
    fill: '#1E2536',
    border: '#242C40',
    outline: '#39435C',
    skeleton: '#39435C',
    ink: '#F1F3F9',
    muted: '#98A2B5',
  },
  tones: {
    brand: { solid: '#A78BFA', text: '#B9A3FC', fill: '#272148', border: '#3F3372' },
    neutral: { solid: '#6E7990', text: '#B4BCCB', fill: '#1E2536', border: '#2C354B' },
    red: { solid: '#F05D5D', text: '#FCA5A5', fill: '#341F2A', border: '#582830' },
    amber: { solid: '#F59E0B', text: '#FCD34D', fill: '#322A22', border: '#57411E' },
    green: { solid: '#10B981', text: '#6EE7B7', fill: '#132F32', border: '#134941' },
    blue: { solid: '#4F8FF7', text: '#93C5FD', fill: '#192843', border: '#203964' },
    teal: { solid: '#06B6D4', text: '#67E8F9', fill: '#122E3D', border: '#10485A' },
    pink: { solid: '#EC4899', text: '#F9A8D4', fill: '#321F36', border: '#552748' },
  },
};
