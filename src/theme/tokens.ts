export const TONES = ['neutral', 'accent', 'success', 'warning', 'danger', 'info'] as const;
export type Tone = (typeof TONES)[number];

export interface Palette {
  background: string;
  surface: string;
  muted: string;
  /** A selected part of a `muted` control. It is lighter than `muted` in both themes. */
  raised: string;
  border: string;
  text: string;
  secondaryText: string;
  placeholder: string;
  primary: string;
  onPrimary: string;
  tones: Record<Tone, { text: string; fill: string }>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  muted: '#F3F4F6',
  raised: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  secondaryText: '#4B5563',
  placeholder: '#6B7280',
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  tones: {
    neutral: { text: '#4B5563', fill: '#F3F4F6' },
    accent: { text: '#5B21B6', fill: '#EDE9FE' },
    success: { text: '#166534', fill: '#DCFCE7' },
    warning: { text: '#854D0E', fill: '#FEF9C3' },
    danger: { text: '#B91C1C', fill: '#FEE2E2' },
    info: { text: '#0369A1', fill: '#E0F2FE' },
  },
};

export const DARK_PALETTE: Palette = {
  background: '#0B0F19',
  surface: '#161B28',
  muted: '#1F2637',
  raised: '#3A445E',
  border: '#2B3347',
  text: '#F3F4F6',
  secondaryText: '#A9B1C2',
  placeholder: '#838DA3',
  primary: '#A78BFA',
  onPrimary: '#1E1145',
  tones: {
    neutral: { text: '#A9B1C2', fill: '#1F2637' },
    accent: { text: '#DDD6FE', fill: '#2E2159' },
    success: { text: '#86EFAC', fill: '#12351F' },
    warning: { text: '#FDE68A', fill: '#3B2F0B' },
    danger: { text: '#FCA5A5', fill: '#451A1A' },
    info: { text: '#7DD3FC', fill: '#0C2F45' },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { key: 10, card: 12, pill: 20 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const PRIMARY_ACTION_HEIGHT = 56;
export const TABLET_MIN_WIDTH = 768;

/** Caps system text scaling for one-word labels that share a row, such as tabs. */
export const COMPACT_MAX_FONT_SCALE = 1.2;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
} as const;
