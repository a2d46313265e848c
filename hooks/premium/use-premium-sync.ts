import { getErrorCode } from "@notinha/domain/errors";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/services/services-context";

import { useClearPendingPayment } from "./use-billing";
import { usePremium } from "./use-premium";
import { useAlerts } from "../alerts/use-alerts";
import { useIsOnline } from "../core/use-is-online";

/** Keeps the entitlements and the alerts loaded, and sends the server what the app store did outside a purchase. */
export function usePremiumSync(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useClearPendingPayment(Boolean(usePremium().entitlement?.subscription));
  useAlerts();

  useEffect(() => {
    if (!isOnline) return;
    return billing.onEntitlementChange(() => {
      void queryClient.invalidateQueries({
        predicate: ({ state }) =>
          getErrorCode(state.error) === "premiumRequired",
      });
    });
  }, [billing, isOnline, queryClient]);
}
