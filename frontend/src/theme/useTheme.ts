import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}

/** Builds a style sheet once for each color scheme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
