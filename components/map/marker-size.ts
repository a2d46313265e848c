import type { MarkerSize } from "@/libs/map/marker-layout";
import type { StoreMarker } from "@/libs/map/store-marker";
import {
  ICON_SIZES,
  MAX_FONT_SCALES,
  SIZES,
  SPACING,
  type TextVariant,
  TILE_SIZES,
  TYPOGRAPHY,
} from "@/libs/theme/tokens";

/** A bold digit's width as a fraction of the font size. Separators and most letters are narrower. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** What a marker adds around its content, over both sides: the outline, and a gap to the next marker. */
const FRAME_SIZE = 2 * SIZES.thickBorder + SPACING.xs;
const POINTER_HEIGHT = SPACING.sm;

/** Returns the size that `MarkerView` gives a marker, which the layout needs before anything is drawn. */
export function estimateMarkerSize(
  { pin, pins }: StoreMarker,
  label: string,
  fontScale: number,
): MarkerSize {
  const textScale = Math.min(fontScale, MAX_FONT_SCALES.fixed);

  function measureText(
    text: string,
    variant: TextVariant,
    horizontalPadding: number,
    verticalPadding = 0,
  ): MarkerSize {
    const { fontSize, lineHeight } = TYPOGRAPHY[variant];
    const textWidth = text.length * CHARACTER_WIDTH_RATIO * fontSize;
    return {
      width: textWidth * textScale + horizontalPadding,
      height: lineHeight * textScale + verticalPadding,
    };
  }

  function measureCluster(): MarkerSize {
    const count = String(pins.length);
    if (label === "") {
      const { width } = measureText(count, "headline", SPACING.sm);
      return { width: Math.max(width, SIZES.chip), height: SIZES.chip };
    }
    const countWidth = measureText(count, "badge", SPACING.sm).width;
    const price = measureText(label, "label", SPACING.lg, SPACING.sm);
    return { ...price, width: price.width + Math.max(countWidth, SPACING.xl) };
  }

  function measureAvatarPin(): MarkerSize {
    const { width } = measureText(label, "captionStrong", SPACING.md);
    const nameWidth = label === "" ? 0 : Math.min(width, SIZES.pinLabel);
    return { width: TILE_SIZES.sm + nameWidth, height: TILE_SIZES.sm };
  }

  function measureContent(): MarkerSize {
    if (!pin) return measureCluster();
    if (!pin.price && !pin.store.level) return measureAvatarPin();
    if (pin.price?.level !== "cheapest")
      return measureText(label, "label", SPACING.lg, SPACING.sm);
    const crownWidth = ICON_SIZES.sm + SPACING.xs;
    return measureText(label, "headline", crownWidth + SPACING.xl, SPACING.md);
  }

  const { width, height } = measureContent();
  return {
    width: width + FRAME_SIZE,
    height: height + FRAME_SIZE + (pin ? POINTER_HEIGHT : 0),
  };
}
