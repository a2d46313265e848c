import { sortPrices } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { compact, unionBy } from "es-toolkit";
import { useMemo } from "react";

import { createPricePins, type StorePin } from "@/libs/map/store-pins";

import type { RemoteData } from "../core/use-subscription";
import { useToday } from "../core/use-today";
import { type ProductPrices, useProductPrices } from "../prices/use-prices";
import { useStorePrices } from "../prices/use-store-prices";
import { useNearbyStores } from "./use-nearby-stores";

export type MapContent = {
  /** The product that the map is filtered by. */
  product: ProductSummary | null;
  /** The area's stores, or with a filter those that have a price. */
  pins: StorePin[];
  /** The member of `pins` that always has its own marker: the cheapest, or without a filter the focused store. */
  highlightedPin: StorePin | null;
};

function createUnfilteredContent(
  stores: StoreSummary[],
  focusedStore: StoreSummary | undefined,
): MapContent {
  const pins = unionBy(stores, compact([focusedStore]), ({ id }) => id).map(
    (store) => ({ store, price: null }),
  );
  const highlightedPin =
    pins.find(({ store }) => store.id === focusedStore?.id) ?? null;
  return { product: null, pins, highlightedPin };
}

function createFilteredContent(
  { product, prices, stores }: ProductPrices,
  nearbyStores: StoreSummary[],
  today: LocalDate,
): MapContent {
  const knownStores = unionBy(stores, nearbyStores, ({ id }) => id);
  const pins = createPricePins(knownStores, sortPrices(prices, today), today);
  const highlightedPin =
    pins.find(({ price }) => price?.level === "cheapest") ?? null;
  return { product, pins, highlightedPin };
}

export function useMapContent(
  productId: string | null,
  focusedStoreId: string | null,
): RemoteData<MapContent> {
  const today = useToday();
  const nearbyStores = useNearbyStores();
  const productPrices = useProductPrices(productId);
  const stores = nearbyStores.data?.stores;
  const nearbyFocusedStore = stores?.find(({ id }) => id === focusedStoreId);
  const distantFocusedStore = useStorePrices(
    nearbyFocusedStore ? null : focusedStoreId,
  ).data?.store;
  const focusedStore = nearbyFocusedStore ?? distantFocusedStore;

  const data = useMemo((): MapContent | undefined => {
    if (!productId)
      return stores && createUnfilteredContent(stores, focusedStore);
    return (
      productPrices.data &&
      createFilteredContent(productPrices.data, stores ?? [], today)
    );
  }, [productId, productPrices.data, stores, focusedStore, today]);

  const { error, refetch, dataUpdatedAt } = productId
    ? productPrices
    : nearbyStores;
  return { data, error, refetch, dataUpdatedAt };
}
