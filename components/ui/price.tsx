import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { useLanguage } from "@/hooks/ui/use-language";
import {
  CURRENCY_SYMBOL,
  formatAmount,
  formatEstimate,
  formatUnitPrice,
  formatUnitSuffix,
  markApproximate,
  roundToReais,
} from "@/libs/format/numbers";
import type { ColorName } from "@/libs/theme/palette";
import { useTheme } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  PRICE_SIZES,
  type PriceSize,
  SPACING,
  TYPOGRAPHY,
} from "@/libs/theme/tokens";

/** The decimal separator and two digits. */
const CENTAVOS_LENGTH = 3;
const SMALL_PART_RATIO = 0.6;
const MIN_SMALL_PART_SIZE = TYPOGRAPHY.caption.fontSize;
/** A digit's height as a part of its font size, which aligns the tops of the reais and the centavos. */
const DIGIT_HEIGHT_RATIO = 0.72;

type PriceProps = {
  cents: number;
  size?: PriceSize;
  color?: ColorName;
  unit?: SaleUnit;
  /** An estimate gets "≈": `approximate` for one item, and `whole`, in whole reais, for a total. */
  precision?: "exact" | "approximate" | "whole";
};

/** A shelf price: small symbol, large reais and raised centavos, which a screen reader speaks as one amount. */
export function Price({
  cents,
  size = "md",
  color = "text",
  unit = "un",
  precision = "exact",
}: PriceProps): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const isWhole = precision === "whole";
  const amount = formatAmount(language, isWhole ? roundToReais(cents) : cents);
  const markPrecision = (text: string): string =>
    precision === "exact" ? text : markApproximate(text);
  const fontSize = PRICE_SIZES[size];
  const smallFontSize = Math.max(
    MIN_SMALL_PART_SIZE,
    fontSize * SMALL_PART_RATIO,
  );
  const largeStyle = [styles.digits, { color: colors[color], fontSize }];
  const smallStyle = [
    styles.digits,
    { color: colors[color], fontSize: smallFontSize },
  ];
  const textProps = {
    maxFontSizeMultiplier:
      fontSize > PRICE_SIZES.md
        ? MAX_FONT_SCALES.large
        : MAX_FONT_SCALES.regular,
  };
  return (
    <View
      accessible
      aria-label={
        isWhole
          ? formatEstimate(language, cents)
          : markPrecision(formatUnitPrice(language, cents, unit))
      }
      style={styles.price}
    >
      <Text {...textProps} style={[smallStyle, styles.symbol]}>
        {markPrecision(CURRENCY_SYMBOL)}
      </Text>
      <Text {...textProps} style={largeStyle}>
        {amount.slice(0, -CENTAVOS_LENGTH)}
      </Text>
      {!isWhole && (
        <Text
          {...textProps}
          style={[
            smallStyle,
            {
              transform: [
                { translateY: (smallFontSize - fontSize) * DIGIT_HEIGHT_RATIO },
              ],
            },
          ]}
        >
          {amount.slice(-CENTAVOS_LENGTH)}
        </Text>
      )}
      {unit !== "un" && (
        <Text {...textProps} style={[smallStyle, styles.unit]}>
          {formatUnitSuffix(unit)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: "row", alignItems: "baseline" },
  digits: {
    fontWeight: "800",
    fontVariant: ["tabular-nums"],
    letterSpacing: -0.3,
  },
  symbol: { fontWeight: "700", marginRight: SPACING.xxs },
  unit: { fontWeight: "600" },
});
