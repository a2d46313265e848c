import { getMonth } from "@notinha/domain/calendar";

import { createRewardProgressSubscription } from "@/api/premium";
import { useServices } from "@/services/services-context";

import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useToday } from "../core/use-today";
import { useUser } from "../accounts/use-user";

/** The number of receipts that the user has published in the current Brasília month. */
export function useRewardProgress(): RemoteData<number> & { month: string } {
  const { firebase } = useServices();
  const { id: userId } = useUser();
  const month = getMonth(useToday());
  const progress = useSubscription(
    "rewardProgress",
    [userId, month],
    createRewardProgressSubscription(firebase, userId, month),
  );
  return {
    ...progress,
    month,
    data: progress.data && (progress.data[0]?.receiptCount ?? 0),
  };
}
