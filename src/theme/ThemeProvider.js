import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const themes = {
  dark: { name: 'dark', isDark: true, colors: darkColors },
  light: { name: 'light', isDark: false, colors: lightColors },
};

const ThemeContext = createContext(themes.light);

/** `appearance` is 'system', 'light' or 'dark'. Nest a provider to force a theme on a subtree. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet of `getStyles(colors)` for the current theme. */
export function createStyles(getStyles) {
  const styleSheets = {
    dark: StyleSheet.create(getStyles(darkColors)),
    light: StyleSheet.create(getStyles(lightColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
