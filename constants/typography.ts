export const FONTS = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

/** In points. */
export const TYPE_SCALE = {
  hero: { size: 40, line: 44 },
  headline: { size: 28, line: 34 },
  title: { size: 24, line: 30 },
  stat: { size: 20, line: 26 },
  button: { size: 17, line: 22 },
  body: { size: 16, line: 22 },
  secondary: { size: 14, line: 20 },
  caption: { size: 13, line: 18 },
  axis: { size: 12, line: 16 },
} as const;

/** How far system text size may enlarge text that is already large, or that sits in a fixed bar. */
export const MAX_DISPLAY_SCALE = 1.4;
/** Any larger, and a table's columns no longer fit across a small phone. */
export const MAX_TABLE_SCALE = 1.6;
