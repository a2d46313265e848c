import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import type { Palette } from "@/libs/theme/palette";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import { RADII, SHADOWS, SIZES, SPACING } from "@/libs/theme/tokens";

import { Icon, type IconName } from "./icon";

function drawReceipt(colors: Palette): ReactNode {
  return (
    <>
      <Path
        d={`M56 42a6 6 0 0 1 6 -6h76a6 6 0 0 1 6 6v118${"l-5.5 6l-5.5 -6".repeat(8)}z`}
        fill={colors.surface}
      />
      <Path
        d="M82 56h36"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M70 78h36m14 0h10M70 94h26m24 0h10M70 110h40m10 0h10M70 126h30m20 0h10M70 144h20"
        stroke={colors.separator}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </>
  );
}

function drawChecklist(colors: Palette): ReactNode {
  return (
    <>
      <Rect
        x={36}
        y={42}
        width={128}
        height={118}
        rx={16}
        fill={colors.surface}
      />
      <Circle cx={62} cy={70} r={10} fill={colors.primary} />
      <Circle cx={62} cy={101} r={10} fill={colors.primary} />
      <Circle
        cx={62}
        cy={132}
        r={9}
        fill="none"
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Path
        d="M57 70l4 4l6 -8M57 101l4 4l6 -8"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M85 70h58M85 101h40M85 132h48"
        stroke={colors.separator}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </>
  );
}

function drawMap(colors: Palette): ReactNode {
  return (
    <>
      <Rect
        x={36}
        y={46}
        width={128}
        height={112}
        rx={16}
        fill={colors.surface}
      />
      <Path
        d="M36 84l128 -10M36 128l128 6M70 46l-6 112M128 46l8 112"
        stroke={colors.separator}
        strokeWidth={6}
      />
      <Path
        d="M100 124c-14 -16 -22 -27 -22 -39a22 22 0 0 1 44 0c0 12 -8 23 -22 39z"
        fill={colors.primary}
      />
      <Circle cx={100} cy={85} r={8} fill={colors.surface} />
    </>
  );
}

function drawChart(colors: Palette): ReactNode {
  return (
    <>
      <Rect
        x={36}
        y={46}
        width={128}
        height={112}
        rx={16}
        fill={colors.surface}
      />
      <Path
        d="M52 76h96M52 104h96M52 132h96"
        stroke={colors.separator}
        strokeWidth={2}
      />
      <Path
        d="M54 72l22 20l20 -10l22 30l24 10"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function drawPhone(colors: Palette): ReactNode {
  return (
    <>
      <Rect
        x={60}
        y={30}
        width={80}
        height={140}
        rx={16}
        fill={colors.surface}
      />
      <Circle cx={100} cy={80} r={14} fill={colors.primary} />
      <Path d="M76 120a24 20 0 0 1 48 0z" fill={colors.primary} />
      <Path
        d="M90 42h20M84 140h32"
        stroke={colors.separator}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </>
  );
}

const ILLUSTRATIONS = {
  passkey: { draw: drawPhone, icon: "key-variant" },
  receipt: { draw: drawReceipt, icon: "camera" },
  published: { draw: drawReceipt, icon: "check-bold" },
  list: { draw: drawChecklist, icon: "cart" },
  map: { draw: drawMap, icon: "storefront" },
  location: { draw: drawMap, icon: "crosshairs-gps" },
  search: { draw: drawChecklist, icon: "magnify" },
  chart: { draw: drawChart, icon: "tag" },
  alert: { draw: drawChart, icon: "bell" },
  offline: { draw: drawMap, icon: "cloud-off-outline" },
  error: { draw: drawReceipt, icon: "alert" },
  notFound: { draw: drawMap, icon: "help" },
} satisfies Record<
  string,
  { draw: (colors: Palette) => ReactNode; icon: IconName }
>;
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
  const illustration = ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={96} fill={colors.primaryContainer} />
        <G transform="rotate(-5 100 100)">{illustration.draw(colors)}</G>
      </Svg>
      <View style={styles.tag}>
        <Icon name={icon ?? illustration.icon} size="lg" color="onHighlight" />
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
