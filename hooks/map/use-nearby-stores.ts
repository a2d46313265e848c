import type { Area } from "@notinha/domain/geography/area";
import {
  type MapStore,
  type PackedStores,
  unpackStores,
} from "@notinha/domain/map/map-store";
import { isStoreInArea } from "@notinha/domain/stores/store-area";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { maxBy } from "es-toolkit";
import { useMemo } from "react";

import { cacheKeys } from "../core/cache-keys";
import { useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";

type NearbyStores = {
  stores: MapStore[];
  /** False when `stores` are only those that an earlier area had in common with this one. */
  isComplete: boolean;
};

function findLastResult(
  queryClient: QueryClient,
): { data: unknown; dataUpdatedAt: number } | undefined {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: cacheKeys.operation("listNearbyStores") });
  return maxBy(queries, ({ state }) => state.dataUpdatedAt)?.state;
}

/** The area can change while the device is offline, so a failed request falls back to the last cached area's stores. A null `area` disables it. */
export function useNearbyStores(area: Area | null): RemoteData<NearbyStores> {
  const queryClient = useQueryClient();
  const { error, refetch, ...result } = useOperationQuery(
    "listNearbyStores",
    area,
  );
  const isComplete = result.data !== undefined;
  const source =
    (error && !isComplete ? findLastResult(queryClient) : undefined) ?? result;
  const packedStores = source.data as PackedStores | undefined;

  const data = useMemo(() => {
    if (!packedStores || !area) return undefined;
    const stores = unpackStores(packedStores);
    if (isComplete) return { stores, isComplete };
    const knownStores = stores.filter((store) => isStoreInArea(store, area));
    return knownStores.length > 0
      ? { stores: knownStores, isComplete }
      : undefined;
  }, [packedStores, area, isComplete]);
  return { data, error, refetch, dataUpdatedAt: source.dataUpdatedAt };
}
