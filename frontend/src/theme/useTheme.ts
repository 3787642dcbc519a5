import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { type Colors, darkColors, lightColors } from './colors';

// One listener for the app. `useColorScheme` would add one for every text on the screen.
const useAppearanceStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearanceStore.setState({ colorScheme }));

export function useIsDarkMode(): boolean {
  return useAppearanceStore((state) => state.colorScheme === 'dark');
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
