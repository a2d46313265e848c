import {
  type AreaPrice,
  isCurrentPrice,
  type Price as PriceFields,
} from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Price } from "@/components/ui/price";
import { ProductIcon } from "@/components/ui/product-icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/core/use-today";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

type ProductRowProps = {
  product: ProductSummary;
  /** Without `store`, the price is that of the store on screen. */
  price: (PriceFields & Partial<Pick<AreaPrice, "store">>) | null;
  /** Replaces the price per kilogram or litre under the price. */
  priceNote?: ReactNode;
  onPress: () => void;
};

/** A product with one price, which is grey when it is stale. */
export function ProductRow({
  product,
  price,
  priceNote,
  onPress,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation("prices");
  const today = useToday();
  const { formatAge, formatPrice } = useFormat();
  const { radius, formatStoreDistance, formatMeasurePrice } = usePriceLabels();
  const rowProps = {
    title: product.canonicalName,
    leading: (
      <ProductIcon category={product.category} imageUrl={product.imageUrl} />
    ),
    onPress,
  };
  if (!price)
    return (
      <Row
        {...rowProps}
        subtitle={t("search.noPrice", { radius })}
        hasChevron
      />
    );

  const { store, unitPriceCents, discountCents, observedAt } = price;
  const isCurrent = isCurrentPrice(price, today);
  const measurePrice = formatMeasurePrice(product, unitPriceCents);
  return (
    <Row
      {...rowProps}
      titleColor={isCurrent ? "text" : "secondaryText"}
      subtitle={
        <>
          {store && (
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {store.name}
            </Text>
          )}
          <Text variant="caption" color="secondaryText">
            {joinDetails(
              store ? formatStoreDistance(store) : null,
              formatAge(observedAt),
            )}
          </Text>
          {discountCents > 0 && (
            <Text variant="caption" color="primary">
              {t("discount", { amount: formatPrice(discountCents) })}
            </Text>
          )}
        </>
      }
      trailing={
        <>
          <Price
            cents={unitPriceCents}
            unit={product.unit}
            color={isCurrent ? "text" : "secondaryText"}
          />
          {priceNote ??
            (measurePrice && (
              <Text variant="caption" color="secondaryText">
                {measurePrice}
              </Text>
            ))}
        </>
      }
    />
  );
}
