import { findPriceChange } from "@notinha/domain/purchases/price-changes";
import type { ProductHistory } from "@notinha/domain/purchases/purchase-history";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";
import { SPACING, SPARKLINE_SIZES } from "@/libs/theme/tokens";

import { getChangeColor, PaidPrice } from "./paid-price";
import { ProductIcon } from "../ui/product-icon";
import { Row } from "../ui/row";
import { Sparkline } from "../ui/sparkline";
import { Text } from "../ui/text";

const SPARKLINE_PURCHASE_COUNT = 8;

export function useOpenPurchase(): (history: ProductHistory) => void {
  const router = useRouter();
  return ({ key }) => router.push({ pathname: "/purchase", params: { key } });
}

export function PurchasedProductRow({
  history,
}: {
  history: ProductHistory;
}): ReactNode {
  const { formatAge } = useFormat();
  const isNarrow = useIsLayoutNarrow();
  const openPurchase = useOpenPurchase();
  const { product, purchases } = history;
  const [latest] = purchases;
  const change = findPriceChange(history);
  return (
    <Row
      title={product.canonicalName}
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {joinDetails(
            formatAge(latest.date),
            latest.store && latest.store.name,
          )}
        </Text>
      }
      leading={
        <ProductIcon name={product.canonicalName} category={product.category} />
      }
      trailing={
        <View style={styles.trailing}>
          {change && !isNarrow && (
            <Sparkline
              values={purchases
                .slice(0, SPARKLINE_PURCHASE_COUNT)
                .map(({ unitPriceCents }) => unitPriceCents)
                .reverse()}
              color={getChangeColor(change.rate)}
              {...SPARKLINE_SIZES.row}
            />
          )}
          <View style={styles.price}>
            <PaidPrice
              cents={latest.unitPriceCents}
              unit={product.unit}
              rate={change?.rate}
            />
          </View>
        </View>
      }
      onPress={() => openPurchase(history)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  price: { alignItems: "flex-end" },
});
