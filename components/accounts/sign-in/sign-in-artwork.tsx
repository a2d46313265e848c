import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import {
  ColorSchemeContext,
  createStyleHook,
  useTheme,
} from "@/libs/theme/theme";
import { RADII, SHADOWS, SPACING } from "@/libs/theme/tokens";

import { Price } from "../../ui/price";
import { ProductIcon } from "../../ui/product-icon";

const WIDTH = 288;
const HEIGHT = 228;
const SHELF_PRICE_CENTS = 499;

function Drawing(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G transform="rotate(-6 144 114)" strokeLinecap="round">
          <Path
            d={`M64 18a6 6 0 0 1 6 -6h148a6 6 0 0 1 6 6v188${"l-8 7l-8 -7".repeat(10)}z`}
            fill={colors.paper}
          />
          <Path d="M110 36h68" stroke={colors.paperInk} strokeWidth={5} />
          <Path
            d="M84 60h78m22 0h20M84 78h56m44 0h20M84 96h84m16 0h20M84 114h64m36 0h20M84 132h74m26 0h20M84 150h50M84 168h66M84 186h40"
            stroke={colors.paperLine}
            strokeWidth={4}
          />
        </G>
      </Svg>
      <View style={[styles.product, styles.coffee]}>
        <ProductIcon category="coffee" name="Café" size="lg" />
      </View>
      <View style={[styles.product, styles.produce]}>
        <ProductIcon category="produce" name="Tomate" size="lg" />
      </View>
      <View style={styles.tag}>
        <Price cents={SHELF_PRICE_CENTS} size="lg" color="onHighlight" />
      </View>
    </View>
  );
}

/** It sits on the brand green, so it keeps its light colours in both schemes. */
export function SignInArtwork(): ReactNode {
  return (
    <ColorSchemeContext value="light">
      <Drawing />
    </ColorSchemeContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  artwork: { width: WIDTH, height: HEIGHT, alignSelf: "center" },
  product: {
    position: "absolute",
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  coffee: { left: 0, top: "52%", transform: [{ rotate: "-10deg" }] },
  produce: { right: 0, top: "12%", transform: [{ rotate: "10deg" }] },
  tag: {
    position: "absolute",
    right: SPACING.md,
    bottom: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.highlight,
    boxShadow: SHADOWS.floating,
    transform: [{ rotate: "7deg" }],
  },
}));
