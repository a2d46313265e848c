import type {
  BillingPlatform,
  Plan,
  PlanId,
} from "@notinha/domain/premium/plans";
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { milliseconds } from "date-fns";
import { attempt } from "es-toolkit";
import { openURL } from "expo-linking";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { z } from "zod";

import { createPersistedAtom } from "@/libs/storage/persisted-atom";
import type { PurchaseOutcome, RestoreOutcome } from "@/services/premium/types";
import { useServices } from "@/services/services-context";

import { useErrorToast } from "../ui/use-error-message";

const SUBSCRIPTION_SETTINGS_URLS: Record<BillingPlatform, string> = {
  appStore: "https://apps.apple.com/account/subscriptions",
  googlePlay: "https://play.google.com/store/account/subscriptions",
};

/** The stores cancel an unpaid purchase within three days, and tell the app nothing. Restore asks them earlier. */
const MAX_PENDING_DURATION_MS = milliseconds({ days: 3 });

const pendingSinceAtom = createPersistedAtom(
  "pending-purchase",
  z.int().nullable(),
  null,
);

export function useIsPaymentPending(): boolean {
  const { clock } = useServices();
  const pendingSince = useAtomValue(pendingSinceAtom);
  return (
    pendingSince !== null &&
    clock.getTime() < pendingSince + MAX_PENDING_DURATION_MS
  );
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    queryFn: billing.getPlans,
    staleTime: 0,
  });
}

type BillingRequest =
  { type: "purchase"; planId: PlanId } | { type: "restore" };
export type BillingOutcome = PurchaseOutcome | RestoreOutcome;

/** Purchase and restore share one mutation, so that only the latest outcome shows. */
export function useBillingRequest(): UseMutationResult<
  BillingOutcome,
  Error,
  BillingRequest
> {
  const { billing, clock } = useServices();
  const setPendingSince = useSetAtom(pendingSinceAtom);
  return useMutation({
    // A full disk must not turn the store's answer into an error.
    onSuccess: (outcome) =>
      void attempt(() =>
        setPendingSince(outcome === "pending" ? clock.getTime() : null),
      ),
    mutationFn: (request): Promise<BillingOutcome> =>
      request.type === "purchase"
        ? billing.purchase(request.planId)
        : billing.restore(),
  });
}

/** An active subscription means that the pending payment was made. */
export function useClearPendingPayment(isSubscribed: boolean): void {
  const [pendingSince, setPendingSince] = useAtom(pendingSinceAtom);
  useEffect(() => {
    if (isSubscribed && pendingSince !== null)
      attempt(() => setPendingSince(null));
  }, [isSubscribed, pendingSince, setPendingSince]);
}

/** Returns a function that opens the store's page where a subscription is changed or cancelled. */
export function useOpenSubscriptionSettings(): (
  platform: BillingPlatform,
) => void {
  const showError = useErrorToast();
  return (platform) => {
    openURL(SUBSCRIPTION_SETTINGS_URLS[platform]).catch(showError);
  };
}
