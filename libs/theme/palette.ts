export type ColorScheme = "light" | "dark";

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  highlight: "#FFD43B",
  onHighlight: "#2A2100",
  brand: "#0B6B43",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#D5EBDF",
  /** Text and icons on a solid accent, a price pin or a photo. */
  onAccent: "#FFFFFF",
  /** Behind text on a camera image. */
  scrim: "#000000BF",
  /** Over the screen beneath a menu. */
  backdrop: "#00000080",
  paper: "#F8F6EE",
  paperLine: "#BDB9AE",
  paperInk: "#55534D",
  priceLow: "#0B7A4B",
  priceMedium: "#B04F00",
  priceHigh: "#C4302B",
  priceStale: "#6E6E73",
  userLocation: "#0A84FF",
  radiusStroke: "#1E9E6680",
  radiusFill: "#1E9E660F",
};

const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: "#F2F2F7",
  surface: "#FFFFFF",
  glass: "#FFFFFFFA",
  text: "#000000",
  secondaryText: "#6E6E73",
  /** Chevrons and empty checkboxes. Too light for text. */
  outline: "#8E8E93",
  separator: "#E5E5EA",
  fill: "#E9E9EE",
  onFill: "#5C5C61",
  selectedSegment: "#FFFFFF",
  primary: "#0B7A4B",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DFF3E8",
  warning: "#9A4500",
  warningContainer: "#FFF0DB",
  warningAccent: "#E8A03C",
  error: "#C40013",
  errorContainer: "#FFE5E5",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: "#000000",
  surface: "#1C1C1E",
  glass: "#28282AFA",
  text: "#FFFFFF",
  secondaryText: "#AEAEB2",
  outline: "#7C7C82",
  separator: "#323235",
  fill: "#2C2C2E",
  onFill: "#AEAEB2",
  selectedSegment: "#48484A",
  primary: "#3DD68C",
  onPrimary: "#00210F",
  primaryContainer: "#0E2E1F",
  warning: "#FF9F0A",
  warningContainer: "#3A2605",
  warningAccent: "#FF9F0A",
  error: "#FF6961",
  errorContainer: "#4A1111",
};

const ELEVATED_DARK_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: "#1C1C1E",
  surface: "#2C2C2E",
  glass: "#3A3A3CFA",
  separator: "#404043",
  fill: "#3A3A3C",
  selectedSegment: "#5A5A5E",
};

export const PALETTES = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
  elevatedDark: ELEVATED_DARK_PALETTE,
};
