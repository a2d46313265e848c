import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type ColorScheme, type Palette, PALETTES } from "./palette";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
