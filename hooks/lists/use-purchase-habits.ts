import { listOwnKinds } from "@notinha/domain/lists/own-purchases";
import type { PurchaseHabits } from "@notinha/domain/lists/usual-purchase";
import { milliseconds } from "date-fns";
import { useMemo } from "react";

import { useArea } from "../accounts/use-user";
import { useOperationQuery } from "../core/use-operation";
import { usePurchaseHistory } from "../purchases/use-purchases";

/** What a neighbourhood buys changes slowly. */
const POPULAR_KINDS_STALE_TIME_MS = milliseconds({ days: 1 });

/** Never waits: until the habits are known, and offline without a saved copy, the vocabulary's defaults apply. */
export function usePurchaseHabits(): PurchaseHabits {
  const area = useArea();
  const { data } = useOperationQuery(
    "listPopularKinds",
    { area },
    { staleTime: POPULAR_KINDS_STALE_TIME_MS },
  );
  const history = usePurchaseHistory();
  return useMemo(
    () => ({ own: listOwnKinds(history), nearby: data?.kinds ?? [] }),
    [history, data],
  );
}
