import type { StoreCursor, StoreItem } from "@notinha/domain/prices/operations";
import type { StoreSummary } from "@notinha/domain/stores/store";
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import { SEARCH_CACHE_TIME_MS } from "./use-product-search";

type StorePrices = {
  store: StoreSummary | undefined;
  items: StoreItem[];
};

/** The store and its prices, newest first, or those that match `query`. A null `storeId` disables the query. */
export function useStorePrices(
  storeId: string | null,
  query = "",
): UseInfiniteQueryResult<StorePrices> {
  const { firebase } = useServices();
  return useInfiniteQuery({
    queryKey: cacheKeys.operationPages("listStorePrices", { storeId, query }),
    queryFn:
      storeId === null
        ? skipToken
        : ({ pageParam }) =>
            callOperation(firebase, "listStorePrices", {
              storeId,
              query,
              cursor: pageParam,
            }),
    initialPageParam: null as StoreCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => ({
      store: pages[0]?.store,
      // A price that is hidden between two requests can move its product to a later page.
      items: uniqBy(
        pages.flatMap(({ items }) => items),
        ({ product }) => product.id,
      ),
    }),
    ...(query !== "" && {
      gcTime: SEARCH_CACHE_TIME_MS,
      placeholderData: keepPreviousData,
    }),
  });
}
