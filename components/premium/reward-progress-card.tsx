import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRewardLabels } from "@/hooks/premium/use-reward-labels";
import { useRewardProgress } from "@/hooks/premium/use-reward-progress";
import { TILE_SIZES } from "@/libs/theme/tokens";

import { RetryRow } from "./retry-row";
import { RewardRing } from "./reward-ring";
import { RowGroup } from "../ui/card";
import { Row } from "../ui/row";
import { Skeleton } from "../ui/skeleton";

/** The title of `goal` is the remaining count. The title of `offer`, for the Paywall, is the published count. */
type RewardProgressProps = { variant?: "goal" | "offer" };

export function RewardProgressRow({
  variant = "goal",
}: RewardProgressProps): ReactNode {
  const { t } = useTranslation("premium");
  const { data: receiptCount, month, error, refetch } = useRewardProgress();
  const labels = useRewardLabels(month);
  const ringSize = variant === "offer" ? "xl" : "lg";

  if (receiptCount === undefined) {
    if (error)
      return <RetryRow title={t("reward.unknown")} onRetry={refetch} />;
    return (
      <Row
        leading={
          <Skeleton
            width={TILE_SIZES[ringSize]}
            height={TILE_SIZES[ringSize]}
            radius="full"
          />
        }
        title={<Skeleton width="50%" />}
      >
        <Skeleton width="85%" />
      </Row>
    );
  }

  const values = { ...labels, receiptCount, count: labels.goal - receiptCount };
  function getTexts(): { title: string; subtitle: string } {
    if (values.count <= 0)
      return {
        title: t("reward.earned"),
        subtitle: t("reward.earnedDetail", values),
      };
    if (variant === "offer")
      return {
        title: t("reward.progress", values),
        subtitle: t("reward.deadlineDetail", values),
      };
    return {
      title:
        receiptCount === 0 ? t("reward.start") : t("reward.remaining", values),
      subtitle: t("reward.goalDetail", values),
    };
  }
  return (
    <Row
      leading={<RewardRing receiptCount={receiptCount} size={ringSize} />}
      {...getTexts()}
    />
  );
}

export function RewardProgressCard(props: RewardProgressProps): ReactNode {
  return (
    <RowGroup>
      <RewardProgressRow {...props} />
    </RowGroup>
  );
}
