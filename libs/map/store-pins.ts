import type { MapStore } from "@notinha/domain/map/map-store";
import { findCheapestPrice, type Price } from "@notinha/domain/prices/price";
import {
  getPriceLevel,
  type PriceLevel,
} from "@notinha/domain/prices/price-level";
import type { LocalDate } from "@notinha/domain/primitives";
import { keyBy } from "es-toolkit";

export type PinPrice = Price & {
  level: PriceLevel;
  /** The brand behind the price, when the map is filtered by a kind. */
  productName?: string;
};

/** `price` is null while the map has no filter. */
export type StorePin = { store: MapStore; price: PinPrice | null };

/** Returns a pin for each of `prices` whose store is known, in their order. */
export function createPricePins(
  stores: MapStore[],
  prices: (Omit<PinPrice, "level"> & { storeId: string })[],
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
