import {
  type AreaPrice,
  isCurrentPrice,
  type Price as PriceFields,
} from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { formatStoreLabel } from "@notinha/domain/stores/branch-label";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Price } from "@/components/ui/price";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/core/use-today";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useIsTextLarge } from "@/hooks/ui/use-is-text-large";
import { joinDetails } from "@/libs/format/join-details";
import { SPACING } from "@/libs/theme/tokens";

/** Without `store`, the price is that of the store on screen. */
type RowPrice = PriceFields & Partial<Pick<AreaPrice, "store">>;

type ProductRowProps = {
  product: ProductSummary;
  price: RowPrice | null;
  /** Replaces the price per kilogram or litre under the price. */
  priceNote?: ReactNode;
  onPress?: () => void;
};

/** The price sits under the product's name, which is too long to share a line with it. */
function PriceDetails({
  product,
  price: { store, unitPriceCents, discountCents, observedAt },
  priceNote,
  color,
}: Pick<ProductRowProps, "product" | "priceNote"> & {
  price: RowPrice;
  color: "text" | "secondaryText";
}): ReactNode {
  const { t } = useTranslation("prices");
  const isStacked = useIsTextLarge();
  const { formatAge, formatPrice } = useFormat();
  const { formatStoreDistance, formatMeasurePrice } = usePriceLabels();
  const measurePrice = formatMeasurePrice(product, unitPriceCents);
  const age = formatAge(observedAt);
  const measurePriceNote = store && measurePrice && (
    <Text variant="caption" color="secondaryText">
      {measurePrice}
    </Text>
  );

  return (
    <View style={!isStacked && styles.columns}>
      <View style={!isStacked && styles.details}>
        {store && (
          <Text variant="caption" color={color} numberOfLines={2}>
            {formatStoreLabel(store)}
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {store
            ? joinDetails(formatStoreDistance(store), age)
            : joinDetails(measurePrice, age)}
        </Text>
        {discountCents > 0 && (
          <Text variant="caption" color="primary">
            {t("discount", { amount: formatPrice(discountCents) })}
          </Text>
        )}
      </View>
      <View style={!isStacked && styles.price}>
        <Price cents={unitPriceCents} unit={product.unit} color={color} />
        {priceNote ?? measurePriceNote}
      </View>
    </View>
  );
}

/** A product with one price, which is grey when it is stale. */
export function ProductRow({
  product,
  price,
  priceNote,
  onPress,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation("prices");
  const today = useToday();
  const { radius } = usePriceLabels();
  const isNarrow = useIsLayoutNarrow();
  const isStale = price !== null && !isCurrentPrice(price, today);
  const color = isStale ? "secondaryText" : "text";
  return (
    <Row
      leading={
        !isNarrow && (
          <ProductIcon
            name={product.canonicalName}
            category={product.category}
            imageUrl={product.imageUrl}
          />
        )
      }
      title={product.canonicalName}
      titleColor={color}
      subtitle={
        price ? (
          <PriceDetails
            product={product}
            price={price}
            priceNote={priceNote}
            color={color}
          />
        ) : (
          t("search.noPrice", { radius })
        )
      }
      hasChevron={!price}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  details: { flex: 1, gap: SPACING.xxs },
  price: { alignItems: "flex-end", gap: SPACING.xxs },
});
