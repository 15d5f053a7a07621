import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type ColorScheme, type Palette } from './palettes';

export type AppearancePreference = ColorScheme | 'system';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
  /** A `boxShadow` value for floating controls. */
  floatingShadow: string;
}

function createTheme(colorScheme: ColorScheme): Theme {
  const colors = palettes[colorScheme];
  return {
    colorScheme,
    colors,
    floatingShadow: `0px 8px 24px ${colors.shadow}`,
  };
}

const themes = { dark: createTheme('dark'), light: createTheme('light') };

const ThemeContext = createContext(themes.dark);

interface ThemeProviderProps {
  preference: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for `buildStyles`, which runs once per theme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByScheme: Partial<Record<ColorScheme, T>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(
      buildStyles(theme),
    ));
  };
}
