import { countDaysBetween } from "@notinha/domain/calendar";
import type { PriceLevel } from "@notinha/domain/prices/price-level";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StoreAvatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/core/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";
import type { PinCluster } from "@/libs/map/pin-clusters";
import type { PinPrice } from "@/libs/map/store-pins";
import type { ColorName } from "@/libs/theme/palette";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  OPACITIES,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
  TILE_SIZES,
} from "@/libs/theme/tokens";

const LEVEL_COLORS: Record<
  PriceLevel,
  { background: ColorName; foreground: ColorName }
> = {
  cheapest: { background: "highlight", foreground: "onHighlight" },
  low: { background: "priceLow", foreground: "onAccent" },
  medium: { background: "priceMedium", foreground: "onAccent" },
  high: { background: "priceHigh", foreground: "onAccent" },
  stale: { background: "priceStale", foreground: "onAccent" },
};
const TEXT_PROPS = {
  maxFontSizeMultiplier: MAX_FONT_SCALES.fixed,
  numberOfLines: 1,
};

type PinShapeProps = {
  store: StoreSummary;
  color: ColorName;
  children: ReactNode;
};

/** A pill that points at an exact location. An approximate one has a dashed border and no pointer. */
function PinShape({ store, color, children }: PinShapeProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const isExact = store.locationPrecision === "exact";
  const isNeutral = color === "surface";
  return (
    <View style={styles.pin}>
      <View
        style={[
          styles.pill,
          { backgroundColor },
          isNeutral && styles.neutralPill,
          !isExact && styles.approximatePill,
          !isExact && isNeutral && styles.approximateNeutralPill,
        ]}
      >
        {children}
      </View>
      {isExact && (
        <View
          style={[
            styles.pointer,
            isNeutral ? styles.neutralPointer : { backgroundColor },
          ]}
        />
      )}
    </View>
  );
}

export function PricePin({
  store,
  price,
}: {
  store: StoreSummary;
  price: PinPrice;
}): ReactNode {
  const { t } = useTranslation("map");
  const styles = useStyles();
  const { formatAmount } = useFormat();
  const dayCount = countDaysBetween(price.observedAt, useToday());
  const { background, foreground } = LEVEL_COLORS[price.level];
  const isCheapest = price.level === "cheapest";
  return (
    <PinShape store={store} color={background}>
      <View style={[styles.label, isCheapest && styles.largeLabel]}>
        {isCheapest && <Icon name="crown" size="sm" color={foreground} />}
        <Text
          {...TEXT_PROPS}
          variant={isCheapest ? "headline" : "label"}
          color={foreground}
        >
          {joinDetails(
            formatAmount(price.unitPriceCents),
            price.level === "stale" && t("pin.dayCount", { dayCount }),
          )}
        </Text>
      </View>
    </PinShape>
  );
}

export function StorePin({
  store,
  showsName,
}: {
  store: StoreSummary;
  showsName: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <PinShape store={store} color="surface">
      <StoreAvatar name={store.name} size="sm" />
      {showsName && (
        <Text {...TEXT_PROPS} variant="captionStrong" style={styles.name}>
          {store.name}
        </Text>
      )}
    </PinShape>
  );
}

/** The number of stores, and with a filter their lowest current price. */
export function ClusterPin({
  cluster: { pins, lowestPrice },
}: {
  cluster: PinCluster;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatAmount } = useFormat();
  const hasFilter = pins.some(({ price }) => price);
  const { background, foreground } =
    LEVEL_COLORS[lowestPrice?.level ?? (hasFilter ? "stale" : "low")];
  return (
    <View style={styles.pin}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <View style={[styles.count, lowestPrice && styles.countBesidePrice]}>
          <Text
            {...TEXT_PROPS}
            variant={lowestPrice ? "badge" : "headline"}
            color={lowestPrice ? "onHighlight" : foreground}
          >
            {pins.length}
          </Text>
        </View>
        {lowestPrice && (
          <Text
            {...TEXT_PROPS}
            variant="label"
            color={foreground}
            style={styles.name}
          >
            {formatAmount(lowestPrice.unitPriceCents)}
          </Text>
        )}
      </View>
    </View>
  );
}

export function UserLocationDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.location}>
      <View style={styles.locationHalo} />
      <View style={styles.locationDot} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Android clips a marker to its bounds, so the padding holds the shadow and the pointer's corner.
  pin: { alignItems: "center", padding: SPACING.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.full,
    borderWidth: SIZES.thickBorder,
    borderColor: colors.onAccent,
    boxShadow: SHADOWS.control,
  },
  // Above its pointer, which would otherwise cut into the avatar.
  neutralPill: { zIndex: 1 },
  neutralPointer: {
    backgroundColor: colors.onAccent,
    boxShadow: SHADOWS.control,
  },
  approximatePill: { borderStyle: "dashed" },
  approximateNeutralPill: { padding: SPACING.xxs, borderColor: colors.outline },
  pointer: {
    width: SIZES.pinPointer,
    height: SIZES.pinPointer,
    marginTop: -SIZES.pinPointer / 2 - SIZES.border,
    borderRightWidth: SIZES.thickBorder,
    borderBottomWidth: SIZES.thickBorder,
    borderColor: colors.onAccent,
    transform: [{ rotate: "45deg" }],
  },
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  largeLabel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
  },
  name: {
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
  location: {
    width: TILE_SIZES.md,
    height: TILE_SIZES.md,
    alignItems: "center",
    justifyContent: "center",
  },
  locationHalo: {
    position: "absolute",
    inset: 0,
    borderRadius: RADII.full,
    backgroundColor: colors.userLocation,
    opacity: OPACITIES.halo,
  },
  locationDot: {
    width: SPACING.lg + SPACING.xs,
    height: SPACING.lg + SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: SIZES.thickBorder + SIZES.border,
    borderColor: colors.onAccent,
    backgroundColor: colors.userLocation,
  },
}));
