import { convertToMapStores } from "@notinha/domain/map/map-store";
import { useMemo } from "react";

import {
  createKindContent,
  createProductContent,
  createStoreContent,
  type MapContent,
} from "@/libs/map/map-content";
import type { MapParams } from "@/libs/map/map-params";

import { useArea } from "../accounts/use-user";
import { useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";
import { useToday } from "../core/use-today";
import { useProductPrices } from "../prices/use-prices";
import { useStorePrices } from "../prices/use-store-prices";
import { useNearbyStores } from "./use-nearby-stores";

export function useMapContent({
  productId,
  kind,
  focus,
}: MapParams): RemoteData<MapContent> {
  const today = useToday();
  const area = useArea();
  const nearbyStores = useNearbyStores(area);
  const productPrices = useProductPrices(productId);
  const kindPrices = useOperationQuery(
    "getKindPrices",
    kind === null ? null : { kind, area },
  );
  const nearby = nearbyStores.data;
  const nearbyFocusedStore = nearby?.stores.find(
    ({ id }) => id === focus?.storeId,
  );
  const distantFocusedStore = useStorePrices(
    nearbyFocusedStore ? null : (focus?.storeId ?? null),
  ).data?.store;

  const data = useMemo((): MapContent | undefined => {
    if (productId)
      return (
        productPrices.data &&
        createProductContent(productPrices.data, nearby?.stores ?? [], today)
      );
    if (kind)
      return kindPrices.data && nearby?.isComplete
        ? createKindContent(kindPrices.data, nearby.stores, today)
        : undefined;
    const focusedStore =
      nearbyFocusedStore ??
      (distantFocusedStore && convertToMapStores([distantFocusedStore])[0]);
    return nearby && createStoreContent(nearby, focusedStore);
  }, [
    productId,
    productPrices.data,
    kind,
    kindPrices.data,
    nearby,
    nearbyFocusedStore,
    distantFocusedStore,
    today,
  ]);

  const hasKindStores =
    kind !== null && (nearby?.isComplete || !nearbyStores.error);
  const { error, refetch, dataUpdatedAt } = productId
    ? productPrices
    : hasKindStores
      ? kindPrices
      : nearbyStores;
  return { data, error, refetch, dataUpdatedAt };
}
