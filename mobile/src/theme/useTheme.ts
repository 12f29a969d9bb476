import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook for a style sheet that is created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create<Styles>(defineStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
