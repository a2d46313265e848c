import type { PlanId } from "@notinha/domain/premium/plans";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ComparisonPreview } from "@/components/lists/comparison/comparison-preview";
import { useLists } from "@/hooks/lists/use-lists";
import {
  useBillingRequest,
  useIsPaymentPending,
  usePlans,
} from "@/hooks/premium/use-billing";
import { usePlanPriceFormat } from "@/hooks/premium/use-plan-price-format";
import { usePremium } from "@/hooks/premium/use-premium";
import { useErrorMessage } from "@/hooks/ui/use-error-message";
import { MAX_FONT_SCALES } from "@/libs/theme/tokens";

import { BillingOutcomeBanner } from "./billing-outcome-banner";
import { LegalLinks } from "./legal-links";
import { PaywallIntro } from "./paywall-intro";
import { PlanPicker, PlanPickerSkeleton } from "./plan-picker";
import { PlanStatusRow } from "./plan-status-card";
import { RewardProgressCard } from "./reward-progress-card";
import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { Text } from "../ui/text";

/** The Paywall of a user who has no subscription. */
export function PlanOffer(): ReactNode {
  const { t } = useTranslation(["premium", "common"]);
  const getErrorMessage = useErrorMessage();
  const formatPlanPrice = usePlanPriceFormat();
  const { isPremium } = usePremium();
  const latestList = useLists().data?.find(({ items }) => items.length > 0);
  const plansQuery = usePlans();
  const request = useBillingRequest();
  const outcome = useIsPaymentPending() ? "pending" : request.data;
  const [selectedId, setSelectedId] = useState<PlanId>("annual");

  const plans = plansQuery.data;
  const plan = plans?.find(({ id }) => id === selectedId) ?? plans?.[0];
  const runningRequestType = request.isPending ? request.variables.type : null;

  function renderPlans(): ReactNode {
    if (plans)
      return (
        <PlanPicker
          plans={plans}
          selectedId={plan?.id}
          onSelect={setSelectedId}
        />
      );
    if (!plansQuery.error) return <PlanPickerSkeleton />;
    return (
      <Banner
        icon="store-alert-outline"
        title={getErrorMessage(plansQuery.error)}
        action={{ label: t("common:retry"), onPress: plansQuery.refetch }}
      />
    );
  }

  return (
    <Screen
      variant="modal"
      actions={
        <Button
          variant="text"
          label={t("paywall.restore")}
          isLoading={runningRequestType === "restore"}
          isDisabled={runningRequestType === "purchase"}
          onPress={() => request.mutate({ type: "restore" })}
        />
      }
      footer={
        <>
          <BillingOutcomeBanner outcome={outcome} error={request.error} />
          {plan && (
            <>
              <Button
                label={t(`paywall.subscribe.${plan.id}`, {
                  price: formatPlanPrice(plan.priceCents, plan.currencyCode),
                })}
                isLoading={runningRequestType === "purchase"}
                isDisabled={
                  runningRequestType === "restore" || outcome === "pending"
                }
                onPress={() =>
                  request.mutate({ type: "purchase", planId: plan.id })
                }
              />
              <Text
                variant="caption"
                color="secondaryText"
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
              >
                {t("paywall.renewalTerms")}
              </Text>
            </>
          )}
          <LegalLinks />
        </>
      }
    >
      <PaywallIntro title={t("paywall.title")} />
      {isPremium && (
        <RowGroup>
          <PlanStatusRow />
        </RowGroup>
      )}
      {latestList && <ComparisonPreview list={latestList} />}
      {renderPlans()}
      <Section title={t("paywall.earnIt")}>
        <RewardProgressCard variant="offer" />
      </Section>
    </Screen>
  );
}
