import { createThemedStyles, type ColorName } from '../../theme';

/** `tonal` is for use on a card; `surface` on the page background; `floating` over content. */
export const BUTTON_CONTENT_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  surface: 'textPrimary',
  floating: 'textPrimary',
  danger: 'error',
  plain: 'textPrimary',
} as const satisfies Record<string, ColorName>;
export type ButtonVariant = keyof typeof BUTTON_CONTENT_COLORS;

export const useButtonVariantStyles = createThemedStyles(({ colors, shadows }) => ({
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  danger: { backgroundColor: colors.errorContainer },
  plain: {},
}));
