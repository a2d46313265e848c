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

/** Counts one published receipt. The caller rejects duplicates and replays in the same `transaction`. */
export async function prepareRewardProgress(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  userId: string,
): Promise<PreparedWrite<{ rewardEarned: boolean }>> {
  const period = getBrasiliaMonth(clock.getTime());
  const reference = getRewardProgressCollection(firestore).doc(
    `${period}_${userId}`,
  );
  const progress = (await transaction.get(reference)).data();
  const receiptCount = (progress?.receiptCount ?? 0) + 1;
  const rewardEarned = receiptCount === REWARD_RECEIPT_GOAL;

  return {
    result: { rewardEarned },
    write() {
      transaction.set(reference, { userId, period, receiptCount });
      if (!rewardEarned) return;
      const reward = createRewardEntitlement(userId, period);
      transaction.set(
        getEntitlementCollection(firestore).doc(reward.id),
        reward,
      );
    },
  };
}
