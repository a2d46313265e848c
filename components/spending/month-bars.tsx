import type { MonthTotal } from "@notinha/domain/spending/spending-trend";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFormat } from "@/hooks/ui/use-format";
import { playSelectionHaptic } from "@/libs/haptics";
import { createStyleHook } from "@/libs/theme/theme";
import {
  BAR_CHART_SIZES,
  MAX_FONT_SCALES,
  OPACITIES,
  RADII,
  SPACING,
} from "@/libs/theme/tokens";

import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type MonthBarsProps = {
  totals: MonthTotal[];
  selectedMonth: string;
  onSelect: (month: string) => void;
};

export function MonthBars({
  totals,
  selectedMonth,
  onSelect,
}: MonthBarsProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatNumber, formatPrice } = useFormat();
  const maxCents = Math.max(1, ...totals.map(({ totalCents }) => totalCents));

  function renderBar({ month, totalCents }: MonthTotal): ReactNode {
    const isSelected = month === selectedMonth;
    const textProps = {
      variant: isSelected ? "captionStrong" : "caption",
      color: isSelected ? "text" : "secondaryText",
      maxFontSizeMultiplier: MAX_FONT_SCALES.fixed,
      numberOfLines: 1,
    } as const;
    return (
      <Touchable
        key={month}
        aria-label={`${formatDate(month, "monthYear")}: ${formatPrice(totalCents)}`}
        aria-selected={isSelected}
        disabled={totalCents === 0}
        style={styles.column}
        onPress={() => {
          playSelectionHaptic();
          onSelect(month);
        }}
      >
        {totalCents > 0 && (
          <Text {...textProps}>
            {formatNumber(Math.round(totalCents / 100))}
          </Text>
        )}
        <View
          style={[
            styles.bar,
            totalCents === 0 && styles.emptyBar,
            isSelected && styles.selectedBar,
            { height: (totalCents / maxCents) * BAR_CHART_SIZES.height },
          ]}
        />
        <Text {...textProps}>{formatDate(month, "shortMonth")}</Text>
      </Touchable>
    );
  }

  return <Card style={styles.chart}>{totals.map(renderBar)}</Card>;
}

const useStyles = createStyleHook((colors) => ({
  chart: { flexDirection: "row", gap: 0, paddingHorizontal: SPACING.sm },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
  },
  bar: {
    width: BAR_CHART_SIZES.barWidth,
    minHeight: SPACING.xs,
    borderRadius: RADII.tag,
    backgroundColor: colors.primary,
    opacity: OPACITIES.disabled,
  },
  selectedBar: { opacity: 1 },
  emptyBar: { backgroundColor: colors.outline },
}));
