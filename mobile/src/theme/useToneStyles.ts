import { mapValues } from 'es-toolkit';
import { TONE_COLORS } from './themes';
import { createThemedStyles } from './useTheme';

const BORDER_ALPHA_HEX = '33';

/** A tinted surface for each tone. Its outline separates it from the page, which is as pale. */
export const useToneStyles = createThemedStyles(({ colors }) =>
  mapValues(TONE_COLORS, ({ color, container }) => ({
    borderWidth: 1,
    borderColor: `${colors[color]}${BORDER_ALPHA_HEX}`,
    backgroundColor: colors[container],
  })),
);
