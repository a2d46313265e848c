import { Platform, type TextStyle } from "react-native";

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const RADII = {
  tag: 6,
  thumbnail: 8,
  input: 12,
  card: 16,
  large: 24,
  full: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  row: 60,
  progressBar: 6,
  switchWidth: 51,
  switchThumb: 27,
  border: 1,
  thickBorder: 2,
  illustration: 200,
  compactIllustration: 120,
  chart: 120,
  chartAxis: 36,
  chartDot: 5,
  priceField: 170,
  pinPointer: 10,
  pinLabel: 170,
} as const;

export const ICON_SIZES = { xs: 14, sm: 18, md: 22, lg: 28, xl: 44 } as const;
export type IconSize = keyof typeof ICON_SIZES;

/** The side of an avatar, a product icon or an icon tile. */
export const TILE_SIZES = { sm: 30, md: 40, lg: 56, xl: 72 } as const;
export type TileSize = keyof typeof TILE_SIZES;

export const OPACITIES = {
  pressed: 0.6,
  disabled: 0.4,
  muted: 0.55,
  chartFill: 0.3,
  halo: 0.2,
} as const;

export const DURATIONS_MS = { fast: 160, medium: 300, pulse: 900 } as const;

export const SHADOWS = {
  control: "0 1px 3px rgba(0, 0, 0, 0.16)",
  floating: "0 4px 16px rgba(0, 0, 0, 0.12)",
} as const;

export const TYPOGRAPHY = {
  display: {
    fontSize: 40,
    lineHeight: 46,
    fontWeight: "800",
    letterSpacing: -1,
  },
  title: {
    fontSize: 34,
    lineHeight: 40,
    fontWeight: "800",
    letterSpacing: -0.8,
  },
  heading: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: "700",
    letterSpacing: -0.4,
  },
  headline: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: "700",
    letterSpacing: -0.2,
  },
  lead: {
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: -0.2,
    fontWeight: "400",
  },
  row: { fontSize: 16, lineHeight: 21, fontWeight: "600", letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  footnote: { fontSize: 11, lineHeight: 14, fontWeight: "400" },
  receipt: {
    fontSize: 12,
    lineHeight: 17,
    fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font size of the reais in a price. */
export const PRICE_SIZES = { sm: 18, md: 21, lg: 28, xl: 46 } as const;
export type PriceSize = keyof typeof PRICE_SIZES;

/**
 * Caps on the system's text scale: `large` for text that is already large, and `fixed` for titles and text in a
 * shape of fixed size. iOS scales past 3.5, at which a header and a footer would leave no room for the content.
 */
export const MAX_FONT_SCALES = { regular: 2, large: 1.4, fixed: 1.2 } as const;

export const CAMERA_SIZES = {
  shutter: 84,
  frameCorner: 44,
  stroke: 4,
  barcodeFrame: 180,
} as const;

export const THUMBNAIL_SIZE = { width: 48, height: 62 } as const;

export const BAR_CHART_SIZES = {
  height: 112,
  barWidth: 28,
  shareBarWidth: 160,
} as const;

export const SPARKLINE_SIZES = {
  row: { width: 40, height: 24 },
  card: { width: 120, height: 48 },
} as const;
