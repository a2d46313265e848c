import type { CartLine } from "@notinha/domain/estimates/cart-line";
import type { ListItem } from "@notinha/domain/lists/shopping-list";
import { sumTripItems } from "@notinha/domain/lists/shopping-trip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Price } from "@/components/ui/price";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SPACING } from "@/libs/theme/tokens";

type TripSummaryProps = {
  isLoading: boolean;
  items: ListItem[];
  linesByItemId: Map<string, CartLine>;
};

/** The running total of the cart beside the expected total of the list. */
export function TripSummary({
  isLoading,
  items,
  linesByItemId,
}: TripSummaryProps): ReactNode {
  const { t } = useTranslation("lists");
  const isNarrow = useIsLayoutNarrow();
  const checkedItems = items.filter(({ checked }) => checked);
  const cart = sumTripItems(checkedItems, linesByItemId);
  const expected = sumTripItems(items, linesByItemId);
  const hasPrices = linesByItemId.size > 0;
  const progress = t("shopping.progress", {
    checkedCount: checkedItems.length,
    itemCount: items.length,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <View>
          <Text variant="caption" color="secondaryText">
            {progress}
          </Text>
          {isLoading && <Skeleton height={SPACING.xxl} />}
          {hasPrices && (
            <Price
              size="lg"
              cents={cart.totalCents}
              precision={cart.isExact ? "exact" : "approximate"}
            />
          )}
        </View>
        {hasPrices && (
          <View style={isNarrow ? styles.stackedExpected : styles.expected}>
            <Text variant="caption" color="secondaryText">
              {expected.unpricedCount === 0
                ? t("shopping.wholeList")
                : t("shopping.pricedItems", { count: linesByItemId.size })}
            </Text>
            <Price
              size="sm"
              cents={expected.totalCents}
              precision={expected.isExact ? "exact" : "whole"}
            />
          </View>
        )}
      </View>
      <ProgressBar
        label={progress}
        progress={checkedItems.length / items.length}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  expected: { alignItems: "flex-end" },
  stackedExpected: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
