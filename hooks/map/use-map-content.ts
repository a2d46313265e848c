import { sortPrices } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { uniqBy } from "es-toolkit";
import { useMemo } from "react";

import { createPricePins, type StorePin } from "@/libs/map/store-pins";

import type { RemoteData } from "../core/use-subscription";
import { useToday } from "../core/use-today";
import { useProductPrices } from "../prices/use-prices";
import { useStorePrices } from "../prices/use-store-prices";
import { useNearbyStores } from "./use-nearby-stores";

export type MapContent = {
  /** The product that the map is filtered by. */
  product: ProductSummary | null;
  /** The area's stores, or with a filter those that have a price. */
  pins: StorePin[];
  /** Never clustered: the cheapest store, or without a filter the store that a link points at. */
  highlightedPin: StorePin | null;
};

export type RemoteMapContent = RemoteData<MapContent> & {
  dataUpdatedAt: number;
};

export function useMapContent(
  productId: string | null,
  focusedStoreId: string | null,
): RemoteMapContent {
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
    if (!productId) {
      if (!stores) return undefined;
      return {
        product: null,
        pins: stores.map((store) => ({ store, price: null })),
        highlightedPin: focusedStore
          ? { store: focusedStore, price: null }
          : null,
      };
    }
    if (!productPrices.data) return undefined;
    const { product, prices, stores: pricedStores } = productPrices.data;
    const knownStores = uniqBy(
      [...pricedStores, ...(stores ?? [])],
      ({ id }) => id,
    );
    const pins = createPricePins(knownStores, sortPrices(prices, today), today);
    return {
      product,
      pins,
      highlightedPin:
        pins.find(({ price }) => price?.level === "cheapest") ?? null,
    };
  }, [productId, productPrices.data, stores, focusedStore, today]);

  const { error, refetch, dataUpdatedAt } = productId
    ? productPrices
    : nearbyStores;
  return { data, error, refetch, dataUpdatedAt };
}
