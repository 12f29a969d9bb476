import { sum } from 'es-toolkit';
import { DARK_THEME, LIGHT_THEME, TONE_COLORS } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG 2 relative luminance of `#rrggbb`. */
function calculateLuminance(color: string) {
  return sum(
    [0.2126, 0.7152, 0.0722].map((weight, index) => {
      const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
      return weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }),
  );
}

function calculateContrast(colorPair: string[]) {
  const luminances = colorPair.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([LIGHT_THEME, DARK_THEME])(
  'every text color of the $colorScheme theme has a contrast of 4.5:1 on its backgrounds',
  ({ colors, categoryColors }) => {
    const tones = Object.values(TONE_COLORS).map(tone => ({
      color: colors[tone.color],
      container: colors[tone.container],
    }));
    const colorPairs = [...tones, ...Object.values(categoryColors)].flatMap(
      ({ color, container }) => [
        [color, container],
        [color, colors.surface],
        [color, colors.background],
        [colors.onPrimary, color],
        [colors.textPrimary, container],
      ],
    );
    expect(colorPairs.filter(pair => calculateContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
  },
);
