import type { PlanId } from "@notinha/domain/premium/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useBillingRequest, usePlans } from "@/hooks/premium/use-billing";
import { usePlanPriceFormat } from "@/hooks/premium/use-plan-price-format";

import { BillingOutcomeBanner } from "./billing-outcome-banner";
import { Button } from "../ui/button";

/** Google Play's subscription page cannot change a plan, so the app starts the replacement purchase. */
export function PlanChangeButton({
  currentPlanId,
}: {
  currentPlanId: PlanId;
}): ReactNode {
  const { t } = useTranslation("premium");
  const formatPlanPrice = usePlanPriceFormat();
  const request = useBillingRequest();
  const plan = usePlans().data?.find(({ id }) => id !== currentPlanId);
  if (!plan) return null;
  return (
    <>
      <BillingOutcomeBanner outcome={request.data} error={request.error} />
      <Button
        label={t(`paywall.change.${plan.id}`, {
          price: formatPlanPrice(plan.priceCents, plan.currencyCode),
        })}
        isLoading={request.isPending}
        onPress={() => request.mutate({ type: "purchase", planId: plan.id })}
      />
    </>
  );
}
