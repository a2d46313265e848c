import type { OperationOutput } from "@notinha/domain/operations";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { maxBy } from "es-toolkit";

import { cacheKeys } from "../core/cache-keys";
import { useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";
import { useArea } from "../accounts/use-user";

type StoreList = OperationOutput<"listNearbyStores">;

type NearbyStores = RemoteData<StoreList>;

function findLastResult(
  queryClient: QueryClient,
): Pick<NearbyStores, "data" | "dataUpdatedAt"> | null {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: cacheKeys.operation("listNearbyStores") });
  const state = maxBy(queries, (query) => query.state.dataUpdatedAt)?.state;
  return state
    ? {
        data: state.data as StoreList | undefined,
        dataUpdatedAt: state.dataUpdatedAt,
      }
    : null;
}

/** The area can change while the device is offline, so a failed request falls back to the last cached area's stores. */
export function useNearbyStores(): NearbyStores {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, refetch } = useOperationQuery(
    "listNearbyStores",
    useArea(),
  );
  const lastResult = error && !data ? findLastResult(queryClient) : null;
  return { data, dataUpdatedAt, error, refetch, ...lastResult };
}
