import type { CategoryId } from '@ovoo/core';

const LIGHT_COLORS = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceVariant: '#f3f6f4',
  textPrimary: '#18211d',
  textSecondary: '#59635e',
  divider: '#e7ecea',
  track: '#dae2de',
  inputBorder: '#7f8883',
  primary: '#0a6f4d',
  onPrimary: '#ffffff',
  primaryContainer: '#e6f4ed',
  error: '#b3261e',
  errorContainer: '#fdecea',
  warning: '#7a4f00',
  warningContainer: '#fff3d6',
  mapBackground: '#e2eae2',
  routeLine: '#0c9466',
  routeCasing: '#ffffff',
  scrim: 'rgba(12, 18, 15, 0.5)',
};
export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** `color` has a contrast of 4.5:1 or more with `container`, `surface` and `onPrimary`. */
  categoryColors: Record<CategoryId, { color: string; container: string }>;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  categoryColors: {
    sight: { color: '#1d5fb8', container: '#e4eefc' },
    meal: { color: '#a84a00', container: '#ffeddc' },
    lodging: { color: '#6b3fbf', container: '#efe9fc' },
    restroom: { color: '#006b7a', container: '#ddf3f6' },
    meeting_point: { color: '#a82a78', container: '#fce8f4' },
    hazard: { color: '#b3261e', container: '#fdecea' },
    other: { color: '#4d5a63', container: '#e9edf0' },
  },
  shadows: {
    card: '0 2px 8px rgba(24, 33, 29, 0.06)',
    floating: '0 6px 24px rgba(24, 33, 29, 0.16)',
  },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    background: '#14171a',
    surface: '#1b2023',
    surfaceVariant: '#232a2d',
    textPrimary: '#eef1f0',
    textSecondary: '#a8b0ad',
    divider: '#2c3338',
    track: '#333c41',
    inputBorder: '#828a86',
    primary: '#44c391',
    onPrimary: '#0b1f17',
    primaryContainer: '#163528',
    error: '#ffb4ab',
    errorContainer: '#4a1f1c',
    warning: '#f2c46b',
    warningContainer: '#3d2f10',
    mapBackground: '#16201b',
    routeLine: '#44c391',
    routeCasing: '#0b1f17',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
  categoryColors: {
    sight: { color: '#8ebcff', container: '#182c48' },
    meal: { color: '#ffb273', container: '#40280f' },
    lodging: { color: '#c4abff', container: '#2e2449' },
    restroom: { color: '#6fd3e2', container: '#11343a' },
    meeting_point: { color: '#f7a1d4', container: '#421f35' },
    hazard: { color: '#ffb4ab', container: '#4a1f1c' },
    other: { color: '#bac5cc', container: '#2b3439' },
  },
  // A shadow is not visible on a dark background, so a 1 dp outline separates the surfaces.
  shadows: {
    card: '0 0 0 1px #242a2e',
    floating: '0 0 0 1px #343c42, 0 6px 24px rgba(0, 0, 0, 0.5)',
  },
};

export const TONE_COLORS = {
  neutral: { color: 'textSecondary', container: 'surfaceVariant' },
  primary: { color: 'primary', container: 'primaryContainer' },
  warning: { color: 'warning', container: 'warningContainer' },
  error: { color: 'error', container: 'errorContainer' },
} as const satisfies Record<string, { color: ColorName; container: ColorName }>;
export type Tone = keyof typeof TONE_COLORS;
