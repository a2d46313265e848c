import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Price } from "@/components/ui/price";
import { Text } from "@/components/ui/text";
import type { LowestPrices } from "@/hooks/lists/use-lowest-prices";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { SPACING } from "@/libs/theme/tokens";

import { CompareButton } from "./compare-button";

export function ListFooter({
  list,
  prices,
}: {
  list: ShoppingList;
  prices: LowestPrices;
}): ReactNode {
  const { t } = useTranslation("lists");
  const isNarrow = useIsLayoutNarrow();
  const itemCount = list.items.length;
  const estimates = list.items.flatMap(
    ({ id }) => prices.getEstimate(id) ?? [],
  );
  const pricedCount = estimates.length;

  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <View style={isNarrow && styles.inline}>
        <Text variant="caption" color="secondaryText">
          {pricedCount > 0 && pricedCount < itemCount
            ? t("detail.pricedCount", { pricedCount, itemCount })
            : t("itemCount", { count: itemCount })}
        </Text>
        {pricedCount > 0 && (
          <Price
            cents={sumBy(estimates, ({ typicalCents }) => typicalCents)}
            precision="whole"
          />
        )}
      </View>
      <View style={!isNarrow && styles.action}>
        <CompareButton listId={list.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  stacked: { gap: SPACING.xs },
  action: { flex: 1 },
});
