import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRoles, DARK_COLORS, LIGHT_COLORS } from './colors';

/** Dark by default, so that nothing rendered before the settings load can flash white. */
export const ColorContext = createContext(DARK_COLORS);

export function useColors(): ColorRoles {
  return use(ColorContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorRoles) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useColors().scheme];
  };
}
