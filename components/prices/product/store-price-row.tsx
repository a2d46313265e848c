import type {
  AreaPrice,
  Price as PriceFields,
} from "@notinha/domain/prices/price";
import { getPriceLevel } from "@notinha/domain/prices/price-level";
import type { ProductSummary } from "@notinha/domain/products/product";
import { getBranchName } from "@notinha/domain/stores/branch-label";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StoreAvatar } from "@/components/ui/avatar";
import { Tag } from "@/components/ui/badge";
import { Price } from "@/components/ui/price";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/core/use-today";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import { useFormat } from "@/hooks/ui/use-format";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { joinDetails } from "@/libs/format/join-details";

type StorePriceRowProps = {
  product: ProductSummary;
  price: AreaPrice;
  /** Tells apart two branches of a chain. */
  listedStores: StoreSummary[];
  cheapestPrice: PriceFields | null;
  onPress: () => void;
};

export function StorePriceRow({
  product,
  price,
  listedStores,
  cheapestPrice,
  onPress,
}: StorePriceRowProps): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const { formatAge, formatPrice } = useFormat();
  const { formatStoreDistance, formatMeasurePrice } = usePriceLabels();
  const { store, unitPriceCents, discountCents, observedAt } = price;
  const level = getPriceLevel(price, cheapestPrice, useToday());
  const isNarrow = useIsLayoutNarrow();
  const isStale = level === "stale";
  // The screen's heading already gives the cheapest price per measure.
  const measurePrice =
    isStale || level === "cheapest"
      ? null
      : formatMeasurePrice(product, unitPriceCents);
  const color = isStale ? "secondaryText" : "text";
  const extraCents = unitPriceCents - (cheapestPrice?.unitPriceCents ?? 0);

  return (
    <Row
      title={store.name}
      titleColor={color}
      subtitle={joinDetails(
        getBranchName(store, listedStores),
        formatStoreDistance(store),
        formatAge(observedAt),
      )}
      leading={!isNarrow && <StoreAvatar name={store.name} isMuted={isStale} />}
      trailing={
        <>
          <Price cents={unitPriceCents} unit={product.unit} color={color} />
          {level === "cheapest" ? (
            <Tag label={t("common:cheapest")} />
          ) : (
            <Text variant="caption" color="secondaryText">
              {isStale ? t("stalePrice") : `+ ${formatPrice(extraCents)}`}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    >
      {measurePrice !== null && (
        <Text variant="caption" color="secondaryText">
          {measurePrice}
        </Text>
      )}
      {discountCents > 0 && (
        <Text variant="caption" color="primary">
          {t("discount", { amount: formatPrice(discountCents) })}
        </Text>
      )}
    </Row>
  );
}
