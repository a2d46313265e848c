import { z } from "zod";

import { getBrasiliaDayStart, shiftMonth } from "../calendar";
import { idSchema, monthSchema } from "../primitives";
import type { Entitlement } from "./entitlement";

export const REWARD_RECEIPT_GOAL = 15;

/** The receipts that a user published in one Brasília month. */
export const rewardProgressSchema = z.object({
  userId: idSchema,
  period: monthSchema,
  receiptCount: z.int().positive(),
});
export type RewardProgress = z.infer<typeof rewardProgressSchema>;

/** Returns the entitlement for the whole month after `earnedMonth`. */
export function createRewardEntitlement(
  userId: string,
  earnedMonth: string,
): Entitlement {
  const period = shiftMonth(earnedMonth, 1);
  return {
    id: `reward_${period}_${userId}`,
    userId,
    source: "receiptReward",
    activeFrom: getBrasiliaDayStart(`${period}-01`),
    activeUntil: getBrasiliaDayStart(`${shiftMonth(period, 1)}-01`),
    period,
    subscription: null,
  };
}
