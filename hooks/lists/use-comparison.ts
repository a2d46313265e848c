import type {
  Comparison,
  ComparisonItem,
  ComparisonView,
  StoreBreakdown,
} from "@notinha/domain/lists/comparison";
import { useInfiniteQuery } from "@tanstack/react-query";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import { useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";
import { useArea } from "../accounts/use-user";

/** The rankings in `data` have all the pages loaded so far. */
export function useComparison(
  items: ComparisonItem[],
): RemoteData<Comparison> & {
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
} {
  const { firebase } = useServices();
  const input = { items, area: useArea() };
  const query = useInfiniteQuery({
    queryKey: cacheKeys.operationPages("compareStores", input),
    queryFn: ({ pageParam: pageIndex }) =>
      callOperation(firebase, "compareStores", { ...input, pageIndex }),
    initialPageParam: 0,
    getNextPageParam: ({ nextPageIndex }) => nextPageIndex,
  });
  const pages = query.data?.pages ?? [];

  return {
    data: pages[0] && {
      ...pages[0],
      current: {
        ...pages[0].current,
        ranking: pages.flatMap(({ current }) => current.ranking),
      },
      estimate: {
        ...pages[0].estimate,
        ranking: pages.flatMap(({ estimate }) => estimate.ranking),
      },
    },
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

export function useCartBreakdown(
  items: ComparisonItem[],
  storeIds: string[],
  view: ComparisonView,
): RemoteData<{ stores: StoreBreakdown[] }> {
  const area = useArea();
  return useOperationQuery("getCartBreakdown", { items, area, storeIds, view });
}
