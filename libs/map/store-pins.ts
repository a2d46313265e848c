import { findCheapestPrice, type Price } from "@notinha/domain/prices/price";
import {
  getPriceLevel,
  type PriceLevel,
} from "@notinha/domain/prices/price-level";
import type { LocalDate } from "@notinha/domain/primitives";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { keyBy } from "es-toolkit";

export type PinPrice = Price & { level: PriceLevel };

/** `price` is null while the map has no product filter. */
export type StorePin = { store: StoreSummary; price: PinPrice | null };

/** Returns a pin for each of `prices` whose store is known, in their order. */
export function createPricePins(
  stores: StoreSummary[],
  prices: (Price & { storeId: string })[],
  today: LocalDate,
): StorePin[] {
  const storesById = keyBy(stores, ({ id }) => id);
  const cheapestPrice = findCheapestPrice(prices, today);
  return prices.flatMap((price) => {
    const store = storesById[price.storeId];
    return store
      ? {
          store,
          price: {
            ...price,
            level: getPriceLevel(price, cheapestPrice, today),
          },
        }
      : [];
  });
}
