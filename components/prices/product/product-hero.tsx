import { findCheapestPrice } from "@notinha/domain/prices/price";
import { upperFirst } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Hero } from "@/components/prices/hero";
import { ProductIcon } from "@/components/ui/product-icon";
import { useToday } from "@/hooks/core/use-today";
import { usePriceLabels } from "@/hooks/prices/use-price-labels";
import type { ProductPrices } from "@/hooks/prices/use-prices";
import { useFormat } from "@/hooks/ui/use-format";
import { joinDetails } from "@/libs/format/join-details";

export function ProductHero({ product, prices }: ProductPrices): ReactNode {
  const { t } = useTranslation(["prices", "common"]);
  const { formatPackSize, formatUnitPrice } = useFormat();
  const { formatMeasurePrice } = usePriceLabels();
  const cheapestPrice = findCheapestPrice(prices, useToday());
  const startingPrice =
    cheapestPrice &&
    (formatMeasurePrice(product, cheapestPrice.unitPriceCents) ??
      formatUnitPrice(cheapestPrice.unitPriceCents, product.unit));
  // Most names end with the size, so it is given only when the name has no digit.
  const unnamedSize =
    product.size &&
    !/\d/.test(product.canonicalName) &&
    formatPackSize(product.size);
  const details = joinDetails(
    unnamedSize,
    startingPrice && t("product.from", { price: startingPrice }),
  );
  return (
    <Hero
      renderIcon={(size) => (
        <ProductIcon
          name={product.canonicalName}
          category={product.category}
          imageUrl={product.imageUrl}
          size={size}
        />
      )}
      title={product.canonicalName}
      subtitle={
        upperFirst(details) || t(`common:categories.${product.category}`)
      }
    />
  );
}
