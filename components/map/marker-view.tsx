import {
  getLevelGrade,
  type LevelGrade,
} from "@notinha/domain/map/level-grade";
import type { PriceLevel } from "@notinha/domain/prices/price-level";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StoreAvatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import {
  getMarkerLevel,
  getMarkerPrice,
  type StoreMarker,
} from "@/libs/map/store-marker";
import type { StorePin } from "@/libs/map/store-pins";
import type { ColorName } from "@/libs/theme/palette";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from "@/libs/theme/tokens";

type MarkerColors = { background: ColorName; foreground: ColorName };

const LEVEL_COLORS: Record<PriceLevel, MarkerColors> = {
  cheapest: { background: "highlight", foreground: "onHighlight" },
  low: { background: "priceLow", foreground: "onAccent" },
  medium: { background: "priceMedium", foreground: "onAccent" },
  high: { background: "priceHigh", foreground: "onAccent" },
  stale: { background: "priceStale", foreground: "onAccent" },
};
const GRADE_COLORS: Record<LevelGrade, MarkerColors> = {
  below: LEVEL_COLORS.low,
  typical: LEVEL_COLORS.stale,
  above: LEVEL_COLORS.high,
};
const NEUTRAL_COLORS: MarkerColors = {
  background: "surface",
  foreground: "text",
};
const TEXT_PROPS = {
  maxFontSizeMultiplier: MAX_FONT_SCALES.fixed,
  numberOfLines: 1,
};

type MarkerViewProps = { marker: StoreMarker; label: string };
type PinProps = MarkerViewProps & { pin: StorePin };

function getMarkerColors(marker: StoreMarker): MarkerColors {
  const percent = getMarkerLevel(marker);
  if (percent !== null) return GRADE_COLORS[getLevelGrade(percent)];
  const hasFilter = marker.pins.some(({ price }) => price);
  return hasFilter
    ? LEVEL_COLORS[getMarkerPrice(marker)?.level ?? "stale"]
    : NEUTRAL_COLORS;
}

/** A pill that points at its store, unless it was displaced. An approximate location has a dashed outline instead. */
function PinShape({
  marker,
  color,
  children,
}: {
  marker: StoreMarker;
  color: ColorName;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const isNeutral = color === "surface";
  if (marker.pin?.store.locationPrecision !== "exact")
    return (
      <View style={styles.dashedOutline}>
        <View style={[styles.pill, { backgroundColor }]}>{children}</View>
      </View>
    );
  return (
    <>
      <View
        style={[
          styles.pill,
          styles.solidOutline,
          { backgroundColor },
          isNeutral && styles.abovePointer,
        ]}
      >
        {children}
      </View>
      {!marker.isDisplaced && (
        <View
          style={[
            styles.pointer,
            isNeutral ? styles.neutralPointer : { backgroundColor },
          ]}
        />
      )}
    </>
  );
}

function PinPill({
  marker,
  pin: { store, price },
  label,
}: PinProps): ReactNode {
  const styles = useStyles();
  if (!price && !store.level)
    return (
      <PinShape marker={marker} color="surface">
        <StoreAvatar name={store.name} size="sm" />
        {label !== "" && (
          <Text {...TEXT_PROPS} variant="captionStrong" style={styles.label}>
            {label}
          </Text>
        )}
      </PinShape>
    );

  const { background, foreground } = getMarkerColors(marker);
  const isCheapest = price?.level === "cheapest";
  return (
    <PinShape marker={marker} color={background}>
      <View style={[styles.price, isCheapest && styles.cheapestPrice]}>
        {isCheapest && <Icon name="crown" size="sm" color={foreground} />}
        <Text
          {...TEXT_PROPS}
          variant={isCheapest ? "headline" : "label"}
          color={foreground}
        >
          {label}
        </Text>
      </View>
    </PinShape>
  );
}

/** The number of stores, and their lowest current price or price level. */
function ClusterPill({ marker, label }: MarkerViewProps): ReactNode {
  const styles = useStyles();
  const hasLabel = label !== "";
  const { background, foreground } = getMarkerColors(marker);
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.pill, styles.solidOutline, { backgroundColor }]}>
      <View style={[styles.count, hasLabel && styles.countBesidePrice]}>
        <Text
          {...TEXT_PROPS}
          variant={hasLabel ? "badge" : "headline"}
          color={hasLabel ? "onHighlight" : foreground}
        >
          {marker.pins.length}
        </Text>
      </View>
      {hasLabel && (
        <Text
          {...TEXT_PROPS}
          variant="label"
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

/** A change to a size or a padding here needs the same change in `estimateMarkerSize`. */
export function MarkerView(props: MarkerViewProps): ReactNode {
  const styles = useStyles();
  const { pin } = props.marker;
  return (
    <View style={styles.marker}>
      {pin ? <PinPill {...props} pin={pin} /> : <ClusterPill {...props} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Android clips a marker to its bounds, so the padding holds the shadow and the pointer's corner.
  marker: { alignItems: "center", padding: SPACING.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.full,
  },
  solidOutline: {
    borderWidth: SIZES.thickBorder,
    borderColor: colors.onAccent,
    boxShadow: SHADOWS.control,
  },
  dashedOutline: {
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
    borderColor: colors.onFill,
  },
  // The pointer would otherwise cover part of the avatar.
  abovePointer: { zIndex: 1 },
  pointer: {
    width: SIZES.pinPointer,
    height: SIZES.pinPointer,
    marginTop: -SIZES.pinPointer / 2 - SIZES.border,
    borderRightWidth: SIZES.thickBorder,
    borderBottomWidth: SIZES.thickBorder,
    borderColor: colors.onAccent,
    transform: [{ rotate: "45deg" }],
  },
  neutralPointer: {
    backgroundColor: colors.onAccent,
    boxShadow: SHADOWS.control,
  },
  price: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  cheapestPrice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
  },
  label: {
    maxWidth: SIZES.pinLabel,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  count: {
    minWidth: SIZES.chip,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  countBesidePrice: {
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    margin: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.onAccent,
  },
}));
