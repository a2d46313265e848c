import type {
  StoreComparison,
  ComparisonItem,
  ComparisonPreview,
  ComparisonView,
} from "@notinha/domain/lists/comparison";
import { selectOwnPrices } from "@notinha/domain/lists/own-prices";
import type {
  OperationInput,
  OperationOutput,
} from "@notinha/domain/operations";
import { useInfiniteQuery } from "@tanstack/react-query";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import { useOperationQuery } from "../core/use-operation";
import type { RemoteData } from "../core/use-subscription";
import { useToday } from "../core/use-today";
import { usePurchaseHistory } from "../purchases/use-purchases";
import { useArea } from "../accounts/use-user";

export function useComparisonInput(
  items: ComparisonItem[],
): Omit<OperationInput<"compareStores">, "pageIndex"> {
  const history = usePurchaseHistory();
  const today = useToday();
  const ownPrices = items.map(({ subject }) =>
    selectOwnPrices(history, subject, today),
  );
  return { items, ownPrices, area: useArea() };
}

/** The rankings in `data` have all the pages loaded so far. */
export function useComparison(
  items: ComparisonItem[],
): RemoteData<StoreComparison> & {
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
} {
  const { firebase } = useServices();
  const input = useComparisonInput(items);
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
): RemoteData<OperationOutput<"getCartBreakdown">> {
  const input = useComparisonInput(items);
  return useOperationQuery("getCartBreakdown", { ...input, storeIds, view });
}

export function useComparisonPreview(
  items: ComparisonItem[],
): RemoteData<ComparisonPreview> {
  const input = useComparisonInput(items);
  return useOperationQuery(
    "previewComparison",
    items.length > 0 ? input : null,
  );
}
