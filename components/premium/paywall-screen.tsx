import type { ReactNode } from "react";

import { useOnPremiumStart } from "@/hooks/premium/use-on-premium-start";
import { usePremium } from "@/hooks/premium/use-premium";
import { useGoBack } from "@/hooks/ui/use-go-back";

import { PlanOffer } from "./plan-offer";
import { SubscriptionOverview } from "./subscription-overview";

export function PaywallScreen(): ReactNode {
  const subscription = usePremium().entitlement?.subscription;
  useOnPremiumStart(useGoBack());
  return subscription ? (
    <SubscriptionOverview {...subscription} />
  ) : (
    <PlanOffer />
  );
}
