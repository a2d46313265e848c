import { getBrasiliaMonth } from "@notinha/domain/calendar";
import {
  createRewardEntitlement,
  REWARD_RECEIPT_GOAL,
} from "@notinha/domain/premium/reward";
import type { Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import {
  getEntitlementCollection,
  getRewardProgressCollection,
} from "./collections";

/**
 * Adds `countChange` to this month's count, and grants or revokes next month's reward when it crosses the goal.
 * The caller rejects duplicates and replays in the same `transaction`.
 */
export async function prepareRewardProgress(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  userId: string,
  countChange: number,
): Promise<PreparedWrite<{ rewardEarned: boolean }>> {
  const period = getBrasiliaMonth(clock.getTime());
  const reference = getRewardProgressCollection(firestore).doc(
    `${period}_${userId}`,
  );
  const previousCount =
    (await transaction.get(reference)).data()?.receiptCount ?? 0;
  const receiptCount = previousCount + countChange;
  const wasGoalMet = previousCount >= REWARD_RECEIPT_GOAL;
  const isGoalMet = receiptCount >= REWARD_RECEIPT_GOAL;

  return {
    result: { rewardEarned: isGoalMet && !wasGoalMet },
    write() {
      if (receiptCount > 0)
        transaction.set(reference, { userId, period, receiptCount });
      else transaction.delete(reference);
      if (isGoalMet === wasGoalMet) return;
      const reward = createRewardEntitlement(userId, period);
      const rewardReference = getEntitlementCollection(firestore).doc(
        reward.id,
      );
      if (isGoalMet) transaction.set(rewardReference, reward);
      else transaction.delete(rewardReference);
    },
  };
}
