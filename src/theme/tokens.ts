export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radius = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  pill: 999,
} as const;

export const targetSize = { sm: 44, md: 48, lg: 56 } as const;

export const iconSize = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const fontWeight = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  heavy: '800',
} as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeight.regular },
  footnote: { fontSize: 14, lineHeight: 20, fontWeight: fontWeight.regular },
  body: { fontSize: 16, lineHeight: 22, fontWeight: fontWeight.regular },
  title: { fontSize: 20, lineHeight: 26, fontWeight: fontWeight.bold },
  headline: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: fontWeight.heavy,
    letterSpacing: -0.5,
  },
  display: {
    fontSize: 36,
    lineHeight: 40,
    fontWeight: fontWeight.heavy,
    letterSpacing: -0.8,
  },
  countdown: { fontSize: 96, lineHeight: 104, fontWeight: fontWeight.heavy },
} as const;

export type TextVariant = keyof typeof typography;

/** Large styles scale less with the system text size, as they do on iOS. */
export const maxFontScale: Record<TextVariant, number> = {
  caption: 2,
  footnote: 2,
  body: 2,
  title: 1.7,
  headline: 1.4,
  display: 1.25,
  countdown: 1,
};

export const motionDurationMs = { fast: 200, pulse: 900 } as const;
