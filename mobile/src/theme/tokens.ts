import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { sm: 12, md: 16, card: 22, map: 30, pill: 999 } as const;
export const MOTION_DURATIONS_MS = { fast: 120, slow: 220 } as const;

export const MIN_TOUCH_SIZE = 48;
export const ICON_STROKE_WIDTH = 1.8;

// Android resolves a font by file name and iOS by PostScript name; these names are both.
const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
