import { mapValues } from "es-toolkit";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type ColorScheme, type Palette, PALETTES } from "./palette";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** True inside a sheet, which in the dark scheme is lighter than the screen beneath it. */
export const ElevationContext = createContext(false);

function usePaletteName(): keyof typeof PALETTES {
  const colorScheme = use(ColorSchemeContext);
  const isElevated = use(ElevationContext);
  return colorScheme === "dark" && isElevated ? "elevatedDark" : colorScheme;
}

export function useTheme(): { colorScheme: ColorScheme; colors: Palette } {
  return {
    colorScheme: use(ColorSchemeContext),
    colors: PALETTES[usePaletteName()],
  };
}

/** Builds a style sheet for each palette, and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = mapValues(PALETTES, (colors) =>
    StyleSheet.create(createStyles(colors)),
  );
  return function useStyles() {
    return styleSheets[usePaletteName()];
  };
}
