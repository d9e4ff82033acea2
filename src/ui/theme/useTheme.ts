import { createContext, useContext } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

/** Overrides the system color scheme for a subtree, such as the controls over a camera preview. */
export const ColorSchemeOverride = createContext<'light' | 'dark' | undefined>(undefined);

/** Every text and row reads the scheme, so they share one subscription to `Appearance`. */
const useSystemColorScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => useSystemColorScheme.setState(colorScheme));

export function useTheme(): Theme {
  const systemColorScheme = useSystemColorScheme();
  const colorScheme = useContext(ColorSchemeOverride) ?? systemColorScheme;
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightColors));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
