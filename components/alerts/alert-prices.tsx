import {
  type AlertCondition,
  isBelowThreshold,
} from "@notinha/domain/alerts/alert";
import type { DatedPrice } from "@notinha/domain/prices/price";
import type { SaleUnit } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/ui/use-format";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";

import { Price } from "../ui/price";
import { Text } from "../ui/text";

type PriceCellProps = {
  label: string;
  cents: number | null;
  /** Shown when `cents` is null. */
  fallback: string;
  unit: SaleUnit;
  age?: string;
  isHighlighted?: boolean;
};

function PriceCell({
  label,
  cents,
  fallback,
  unit,
  age,
  isHighlighted = false,
}: PriceCellProps): ReactNode {
  const styles = useStyles();
  const labelColor = isHighlighted ? "onHighlight" : "onFill";
  const color = isHighlighted ? "onHighlight" : "text";
  return (
    <View accessible style={[styles.cell, isHighlighted && styles.highlighted]}>
      <Text variant="badge" color={labelColor}>
        {label}
      </Text>
      {cents === null ? (
        <Text variant="row">{fallback}</Text>
      ) : (
        <View style={styles.amount}>
          <Price cents={cents} unit={unit} color={color} />
          {age !== undefined && (
            <Text variant="caption" color={labelColor}>
              {age}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

type AlertPricesProps = {
  condition: AlertCondition;
  bestPrice: DatedPrice | null;
  unit: SaleUnit;
};

/** The alert's threshold beside the lowest current price and its age. */
export function AlertPrices({
  condition,
  bestPrice,
  unit,
}: AlertPricesProps): ReactNode {
  const { t } = useTranslation("alerts");
  const styles = useStyles();
  const { formatAge } = useFormat();
  const bestPriceCents = bestPrice?.unitPriceCents ?? null;
  const isThresholdReached =
    bestPriceCents !== null && isBelowThreshold(condition, bestPriceCents);
  return (
    <View style={styles.cells}>
      <PriceCell
        label={t(`conditionLabel.${condition.mode}`)}
        cents={condition.thresholdPriceCents}
        fallback={t("anyDrop")}
        unit={unit}
      />
      <PriceCell
        label={t(isThresholdReached ? "reached" : "bestPrice")}
        age={bestPrice ? formatAge(bestPrice.observedAt) : undefined}
        cents={bestPriceCents}
        fallback="—"
        unit={unit}
        isHighlighted={isThresholdReached}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cells: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  cell: {
    flexGrow: 1,
    minWidth: "48%",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.fill,
  },
  amount: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  highlighted: { backgroundColor: colors.highlight },
}));
