import { StyleSheet } from 'react-native';
import { DefaultTheme, useTheme as usePaperTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

// Both extend DefaultTheme: Paper's Babel plugin has no mapping for MD3DarkTheme, and would bundle every component.
export const LIGHT_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, ...LIGHT_COLORS } };
export const DARK_THEME = { ...DefaultTheme, dark: true, colors: { ...DefaultTheme.colors, ...DARK_COLORS } };

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

/** Builds a light and a dark style sheet once, and returns a hook that selects the current theme's. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
