import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { RADII, SHADOWS, SIZES, SPACING } from "@/libs/theme/tokens";

import { Icon, type IconName } from "./icon";
import {
  drawShoppingBag,
  drawBell,
  drawChart,
  drawChecklist,
  drawCloud,
  drawMagnifier,
  drawMap,
  drawPhone,
  drawReceipt,
} from "./illustration-drawings";

/** On a screen shorter than this, in points at the default text size, the full size would push the action out of view. */
const MIN_FULL_SIZE_HEIGHT = 720;

const ILLUSTRATIONS = {
  passkey: { draw: drawPhone, icon: "key-variant" },
  receipt: { draw: drawReceipt, icon: "camera" },
  published: { draw: drawReceipt, icon: "check-bold" },
  list: { draw: drawChecklist, icon: "cart" },
  map: { draw: drawMap, icon: "storefront" },
  search: { draw: drawMagnifier, icon: "tag" },
  chart: { draw: drawChart, icon: "tag" },
  alert: { draw: drawBell, icon: "tag" },
  purchases: { draw: drawShoppingBag, icon: "history" },
  offline: { draw: drawCloud, icon: "wifi-off" },
  error: { draw: drawReceipt, icon: "alert" },
  notFound: { draw: drawMagnifier, icon: "help" },
} satisfies Record<string, { draw: () => ReactNode; icon: IconName }>;
export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** A drawing on a green disc with a yellow tag. `icon` replaces the tag's own glyph. */
export function Illustration({
  name,
  icon,
}: {
  name: IllustrationName;
  icon?: IconName;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  const illustration = ILLUSTRATIONS[name];
  return (
    <View
      aria-hidden
      style={[styles.illustration, isCompact && styles.compact]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={96} fill={colors.primaryContainer} />
        <G transform="rotate(-5 100 100)">{illustration.draw()}</G>
      </Svg>
      <View style={[styles.tag, isCompact && styles.compactTag]}>
        <Icon
          name={icon ?? illustration.icon}
          size={isCompact ? "sm" : "lg"}
          color="onHighlight"
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  illustration: {
    width: SIZES.illustration,
    height: SIZES.illustration,
    alignSelf: "center",
  },
  compact: {
    width: SIZES.compactIllustration,
    height: SIZES.compactIllustration,
  },
  compactTag: {
    right: SPACING.xs,
    bottom: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  tag: {
    position: "absolute",
    right: SPACING.md,
    bottom: SPACING.xl,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.highlight,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: "8deg" }],
  },
}));
