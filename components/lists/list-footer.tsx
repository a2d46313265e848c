import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { sumBy } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Price } from "@/components/ui/price";
import { Text } from "@/components/ui/text";
import type { LowestPrices } from "@/hooks/lists/use-lowest-prices";
import { usePremiumAction } from "@/hooks/premium/use-premium-action";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useIsTextLarge } from "@/hooks/ui/use-is-text-large";
import { SPACING } from "@/libs/theme/tokens";

export function ListFooter({
  list,
  prices,
}: {
  list: ShoppingList;
  prices: LowestPrices;
}): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  const runWithPremium = usePremiumAction();
  const isNarrow = useIsLayoutNarrow();
  const isTextLarge = useIsTextLarge();
  const itemCount = list.items.length;
  const estimates = list.items.flatMap(
    ({ id }) => prices.getEstimate(id) ?? [],
  );
  const pricedCount = estimates.length;

  return (
    <View style={isNarrow ? styles.stacked : styles.inline}>
      <View style={isNarrow && styles.total}>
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
      <View style={[styles.inline, !isNarrow && styles.flexible]}>
        <IconButton
          size="large"
          icon="cart-outline"
          color="primary"
          label={t("shopping.start")}
          onPress={() => router.push(`/shop/${list.id}`)}
        />
        <Button
          label={t(isTextLarge ? "detail.compareShort" : "detail.compare")}
          style={styles.flexible}
          onPress={() =>
            runWithPremium(() => router.push(`/comparison/${list.id}`))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  stacked: { gap: SPACING.xs },
  flexible: { flex: 1 },
});
