import { useQueryClient } from "@tanstack/react-query";
import { milliseconds } from "date-fns";

import { cacheKeys } from "../core/cache-keys";
import { PRICE_OPERATION_NAMES } from "./price-operations";

/**
 * A warm `indexReceiptPrices` finishes before the first delay. The later ones cover a cold start and a
 * long receipt: 13 lines took 15 s on a loaded emulator.
 */
const REFRESH_DELAYS_MS = [3, 12, 30, 90].map((seconds) =>
  milliseconds({ seconds }),
);

/**
 * A trigger indexes a receipt's prices after `publishReceipt` returns, so a screen opened at once would
 * cache the old ones. The returned function refetches later, also if its caller has unmounted by then.
 */
export function useRefreshAfterIndexing(): () => void {
  const queryClient = useQueryClient();

  function refreshPrices(): void {
    for (const name of PRICE_OPERATION_NAMES)
      void queryClient.invalidateQueries({
        queryKey: cacheKeys.operation(name),
      });
  }

  return () =>
    REFRESH_DELAYS_MS.forEach((delayMs) => setTimeout(refreshPrices, delayMs));
}
