import {
  getComparisonItems,
  type StoreBreakdown,
} from "@notinha/domain/lists/comparison";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import { useIsOnline } from "../core/use-is-online";
import type { RemoteData } from "../core/use-subscription";
import { useComparisonInput } from "./use-comparison";

/**
 * A list's prices at one store. One cache entry serves the list whatever its edits, so that the prices stay in an aisle
 * without signal. Checking an item asks for nothing.
 */
export function useStoreCart(
  list: ShoppingList,
  storeId: string | null,
): RemoteData<StoreBreakdown> & { isLoading: boolean } {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const items = getComparisonItems(list.items);
  const input = useComparisonInput(items);
  const itemKeys = list.items
    .flatMap(({ id, subject, qty }) =>
      subject.type === "freeText" ? [] : `${id} ${qty}`,
    )
    .join();
  const { data, dataUpdatedAt, error, isFetching, isLoading, refetch } =
    useQuery({
      queryKey: cacheKeys.operationCall("getStoreCart", [list.id, storeId]),
      queryFn:
        storeId === null || items.length === 0
          ? skipToken
          : async () => ({
              ...(await callOperation(firebase, "getStoreCart", {
                ...input,
                storeId,
              })),
              itemKeys,
            }),
    });

  const isOutdated =
    data !== undefined && items.length > 0 && data.itemKeys !== itemKeys;
  const canRefetch = isOnline && !isFetching && !error;
  useEffect(() => {
    if (isOutdated && canRefetch) void refetch();
  }, [isOutdated, canRefetch, refetch]);

  return { data, dataUpdatedAt, error, isLoading, refetch };
}
