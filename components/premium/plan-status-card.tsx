import { getBrasiliaDate } from "@notinha/domain/calendar";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePremium } from "@/hooks/premium/use-premium";
import { useFormat } from "@/hooks/ui/use-format";
import { TILE_SIZES } from "@/libs/theme/tokens";

import { PremiumEmblem } from "./premium-emblem";
import { RetryRow } from "./retry-row";
import { RewardProgressRow } from "./reward-progress-card";
import { RowGroup } from "../ui/card";
import { Row } from "../ui/row";
import { Skeleton } from "../ui/skeleton";

export function PlanStatusRow({
  onPress,
}: {
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation("premium");
  const { formatDate } = useFormat();
  const { entitlement, entitlements } = usePremium();

  if (entitlements.data === undefined) {
    if (entitlements.error)
      return (
        <RetryRow title={t("status.unknown")} onRetry={entitlements.refetch} />
      );
    return (
      <Row
        leading={
          <Skeleton
            width={TILE_SIZES.lg}
            height={TILE_SIZES.lg}
            radius="full"
          />
        }
        title={<Skeleton width="50%" />}
      />
    );
  }

  function getTexts(): { title: string; subtitle: string } {
    if (!entitlement)
      return { title: t("status.free"), subtitle: t("status.freeDetail") };
    const { subscription, activeUntil } = entitlement;
    // `activeUntil` is exclusive: a reward for April ends at 00:00 on 1 May.
    const date = formatDate(getBrasiliaDate(activeUntil - 1), "full");
    return {
      title: t(`status.${subscription?.planId ?? "reward"}`),
      subtitle: t(
        subscription?.willRenew ? "status.renewsOn" : "status.activeUntil",
        { date },
      ),
    };
  }
  return (
    <Row
      leading={<PremiumEmblem size="lg" isActive={entitlement !== null} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
      {...getTexts()}
    />
  );
}

/** The user's plan, which opens the Paywall, and this month's reward progress. */
export function PlanStatusCard(): ReactNode {
  const router = useRouter();
  return (
    <RowGroup>
      <PlanStatusRow onPress={() => router.push("/paywall")} />
      <RewardProgressRow />
    </RowGroup>
  );
}
