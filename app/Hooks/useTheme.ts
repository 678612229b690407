import { mapValues } from 'es-toolkit';
import { use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { THEME_COLORS, type ThemeColors, type ThemeName } from '@Constants/Theme';
import { ThemeContext } from '@Contexts/ThemeProvider';

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Builds a style sheet per theme once, and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: ThemeColors) => Styles): () => Styles {
  const stylesByTheme = mapValues(THEME_COLORS, (colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
