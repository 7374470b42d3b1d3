import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppearanceStore } from '@/shared/appearance';
import { PALETTES, type Colors, type ThemeName } from './tokens';

/** Fixes the theme of a subtree, whatever the setting. */
export const FixedThemeContext = createContext<ThemeName | null>(null);

export function useThemeName(): ThemeName {
  const fixedTheme = useContext(FixedThemeContext);
  const preference = useAppearanceStore(state => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return fixedTheme ?? (preference === 'system' ? systemTheme : preference);
}

export function useColors(): Colors {
  return PALETTES[useThemeName()];
}

/** Builds one style sheet per theme at module load, and returns the hook that selects it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
