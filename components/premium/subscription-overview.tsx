import type { BillingPlatform, PlanId } from "@notinha/domain/premium/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useOpenSubscriptionSettings } from "@/hooks/premium/use-billing";

import { LegalLinks } from "./legal-links";
import { PaywallIntro } from "./paywall-intro";
import { PlanChangeButton } from "./plan-change-button";
import { PlanStatusRow } from "./plan-status-card";
import { RewardProgressRow } from "./reward-progress-card";
import { Button } from "../ui/button";
import { RowGroup } from "../ui/card";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";

/** The Paywall of a subscriber, who cancels the plan in the store that sold it. */
export function SubscriptionOverview({
  platform,
  planId,
}: {
  platform: BillingPlatform;
  planId: PlanId;
}): ReactNode {
  const { t } = useTranslation("premium");
  const openSubscriptionSettings = useOpenSubscriptionSettings();
  return (
    <Screen
      variant="modal"
      footer={
        <>
          {platform === "googlePlay" && Platform.OS === "android" && (
            <PlanChangeButton currentPlanId={planId} />
          )}
          <Button
            variant="secondary"
            icon="open-in-new"
            label={t("paywall.manage")}
            onPress={() => openSubscriptionSettings(platform)}
          />
          <LegalLinks />
        </>
      }
    >
      <PaywallIntro title={t("paywall.subscriberTitle")} />
      <Section footnote={t("paywall.rewardOverlap")}>
        <RowGroup>
          <PlanStatusRow />
          <RewardProgressRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
