import { groupBy, maxBy, uniqBy } from "es-toolkit";

import { getMeasurePrice } from "../prices/measure-price";
import { type AreaPrice, sortPrices } from "../prices/price";
import type { LocalDate } from "../primitives";
import type { ProductSummary, SaleUnit } from "../products/product";

/** `unitPriceCents` is the price of one kilogram, litre or piece of `product`. */
type KindOffer = AreaPrice & { product: ProductSummary };

/**
 * Returns each store's best price for any of `productPrices`, in the order of `sortPrices`. It compares by the measure
 * that most prices have, and leaves out the products of another or an unknown measure.
 */
export function listKindOffers(
  productPrices: { product: ProductSummary; prices: AreaPrice[] }[],
  today: LocalDate,
): { unit: SaleUnit | null; offers: KindOffer[] } {
  const measuredOffers = productPrices.flatMap(({ product, prices }) =>
    prices.flatMap((price) => {
      const measure = getMeasurePrice(product, price.unitPriceCents);
      return measure && measure.cents > 0
        ? {
            ...price,
            product,
            unit: measure.unit,
            unitPriceCents: measure.cents,
            discountCents: 0,
          }
        : [];
    }),
  );
  const comparableOffers =
    maxBy(
      Object.values(groupBy(measuredOffers, ({ unit }) => unit)),
      ({ length }) => length,
    ) ?? [];
  return {
    unit: comparableOffers[0]?.unit ?? null,
    offers: uniqBy(
      sortPrices(comparableOffers, today),
      ({ store }) => store.id,
    ),
  };
}
