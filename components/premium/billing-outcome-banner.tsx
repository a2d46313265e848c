import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { BillingOutcome } from "@/hooks/premium/use-billing";

import type { Tone } from "../ui/badge";
import { Banner } from "../ui/banner";
import { ErrorBanner } from "../ui/error-banner";
import type { IconName } from "../ui/icon";

const OUTCOME_STYLES: Record<BillingOutcome, { icon: IconName; tone: Tone }> = {
  active: { icon: "check-circle", tone: "success" },
  pending: { icon: "clock-outline", tone: "warning" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
  expired: { icon: "calendar-remove-outline", tone: "neutral" },
  none: { icon: "information-outline", tone: "neutral" },
};

type BillingOutcomeBannerProps = {
  outcome: BillingOutcome | undefined;
  error: Error | null;
};

export function BillingOutcomeBanner({
  outcome,
  error,
}: BillingOutcomeBannerProps): ReactNode {
  const { t } = useTranslation("premium");
  if (error) return <ErrorBanner error={error} />;
  if (!outcome) return null;
  return (
    <Banner
      {...OUTCOME_STYLES[outcome]}
      title={t(`outcome.${outcome}.title`)}
      message={t(`outcome.${outcome}.message`)}
    />
  );
}
