import { rankStores } from "@notinha/domain/map/level-grade";
import {
  convertToMapStores,
  type MapStore,
} from "@notinha/domain/map/map-store";
import type { OperationOutput } from "@notinha/domain/operations";
import { sortPrices } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import type {
  ProductSummary,
  SaleUnit,
} from "@notinha/domain/products/product";
import { compact, unionBy } from "es-toolkit";

import { createPricePins, type StorePin } from "./store-pins";

export type MapContent = {
  /** The area's stores, or with a filter those that have a price. */
  pins: StorePin[];
  /** The member of `pins` that always has its own marker: the cheapest, the focused store, or the first in the ranking. */
  highlightedPin: StorePin | null;
} & (
  | {
      type: "stores";
      isComplete: boolean;
      isFocused: boolean;
      ranking: MapStore[];
    }
  | {
      type: "prices";
      product: ProductSummary | null;
      unit: SaleUnit | undefined;
    }
);

export function createStoreContent(
  { stores, isComplete }: { stores: MapStore[]; isComplete: boolean },
  focusedStore: MapStore | undefined,
): MapContent {
  const pins = unionBy(stores, compact([focusedStore]), ({ id }) => id).map(
    (store) => ({ store, price: null }),
  );
  const ranking = rankStores(stores);
  const highlightedStore = focusedStore ?? ranking[0];
  return {
    type: "stores",
    pins,
    highlightedPin:
      pins.find(({ store }) => store.id === highlightedStore?.id) ?? null,
    isComplete,
    isFocused: focusedStore !== undefined,
    ranking,
  };
}

function createPriceContent(
  pins: StorePin[],
  product: ProductSummary | null,
  unit: SaleUnit | undefined,
): MapContent {
  const highlightedPin =
    pins.find(({ price }) => price?.level === "cheapest") ?? null;
  return { type: "prices", pins, highlightedPin, product, unit };
}

export function createProductContent(
  { product, prices, stores }: OperationOutput<"getProductPrices">,
  nearbyStores: MapStore[],
  today: LocalDate,
): MapContent {
  const knownStores = unionBy(
    nearbyStores,
    convertToMapStores(stores),
    ({ id }) => id,
  );
  return createPriceContent(
    createPricePins(knownStores, sortPrices(prices, today), today),
    product,
    product.unit,
  );
}

export function createKindContent(
  { unit, productNames, prices }: OperationOutput<"getKindPrices">,
  nearbyStores: MapStore[],
  today: LocalDate,
): MapContent {
  const storePrices = prices.map(
    ([storeId, unitPriceCents, observedAt, productIndex]) => ({
      storeId,
      unitPriceCents,
      observedAt,
      discountCents: 0,
      productName: productNames[productIndex],
    }),
  );
  return createPriceContent(
    createPricePins(nearbyStores, sortPrices(storePrices, today), today),
    null,
    unit ?? undefined,
  );
}
