import { createThemedStyles, type ColorName } from '../../theme';

/** `tonal` and `neutral` are for a card, `surface` for the page background, `floating` for a map. */
export const BUTTON_CONTENT_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  neutral: 'textPrimary',
  surface: 'textPrimary',
  floating: 'textPrimary',
  danger: 'error',
  plain: 'textPrimary',
} as const satisfies Record<string, ColorName>;
export type ButtonVariant = keyof typeof BUTTON_CONTENT_COLORS;

export const useButtonVariantStyles = createThemedStyles(({ colors, shadows }) => ({
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  neutral: { backgroundColor: colors.surfaceVariant },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  danger: { backgroundColor: colors.errorContainer },
  plain: {},
}));
