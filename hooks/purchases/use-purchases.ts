import {
  findProductHistory,
  type ProductHistory,
  type ProductIdentity,
  type PurchaseHistory,
} from "@notinha/domain/purchases/purchase-history";
import type { PurchaseMonth } from "@notinha/domain/purchases/purchase-month";
import { useQuery } from "@tanstack/react-query";
import { milliseconds } from "date-fns";
import { useAtomValue, useStore } from "jotai";

import { callOperation } from "@/api/operations";
import {
  purchaseHistoryAtom,
  purchaseMonthsAtom,
} from "@/libs/purchases/purchase-state";
import { useServices } from "@/services/services-context";

import { cacheKeys } from "../core/cache-keys";
import type { RemoteData } from "../core/use-subscription";

/** This phone's own changes and any publication refresh at once. This covers a correction made on another phone. */
const STALE_TIME_MS = milliseconds({ hours: 12 });

/** Everything that the user bought, from the phone's own copy, which this keeps up to date. */
export function usePurchaseMonths(): RemoteData<PurchaseMonth[]> {
  const { firebase } = useServices();
  const store = useStore();
  const storedMonths = useAtomValue(purchaseMonthsAtom);
  const { error, refetch, dataUpdatedAt } = useQuery({
    queryKey: cacheKeys.operation("syncPurchases"),
    staleTime: storedMonths ? STALE_TIME_MS : 0,
    async queryFn({ signal }) {
      const knownMonths = store.get(purchaseMonthsAtom) ?? [];
      const { months, changedMonths } = await callOperation(
        firebase,
        "syncPurchases",
        {
          knownMonths: knownMonths.map(({ month, revision }) => ({
            month,
            revision,
          })),
        },
      );
      const candidates = [...changedMonths, ...knownMonths];
      // A later sync has begun, and this response may be older than its.
      if (!signal.aborted)
        store.set(
          purchaseMonthsAtom,
          months.flatMap(
            (month) =>
              candidates.find((candidate) => candidate.month === month) ?? [],
          ),
        );
      return null;
    },
  });
  return { data: storedMonths ?? undefined, dataUpdatedAt, error, refetch };
}

/** Empty until the first sync. */
export function usePurchaseHistory(): PurchaseHistory {
  return useAtomValue(purchaseHistoryAtom);
}

/** What the user paid for `product`, newest first. */
export function useProductHistory(
  product: ProductIdentity | undefined,
): ProductHistory | undefined {
  const history = usePurchaseHistory();
  return product && findProductHistory(history, product);
}
