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
import { openURL } from "expo-linking";

import type { PurchaseOutcome, RestoreOutcome } from "@/services/premium/types";
import { useServices } from "@/services/services-context";

import { useErrorToast } from "../ui/use-error-message";

const SUBSCRIPTION_SETTINGS_URLS: Record<BillingPlatform, string> = {
  appStore: "https://apps.apple.com/account/subscriptions",
  googlePlay: "https://play.google.com/store/account/subscriptions",
};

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
  const { billing } = useServices();
  return useMutation({
    mutationFn: (request): Promise<BillingOutcome> =>
      request.type === "purchase"
        ? billing.purchase(request.planId)
        : billing.restore(),
  });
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
