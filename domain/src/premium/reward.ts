import { addMonths, lightFormat, parseISO } from "date-fns";
import { z } from "zod";

import {
  addLocalDays,
  getBrasiliaDate,
  getBrasiliaDayStart,
  getMonth,
} from "../calendar";
import { idSchema, type LocalDate, monthSchema } from "../primitives";
import type { Entitlement } from "./entitlement";

export const REWARD_RECEIPT_GOAL = 15;

/** The receipts that a user published in one Brasília month. */
export const rewardProgressSchema = z.object({
  userId: idSchema,
  period: monthSchema,
  receiptCount: z.int().positive(),
});
export type RewardProgress = z.infer<typeof rewardProgressSchema>;

export function getBrasiliaMonth(timestamp: number): string {
  return getMonth(getBrasiliaDate(timestamp));
}

export function getNextMonth(month: string): string {
  return lightFormat(addMonths(parseISO(month), 1), "yyyy-MM");
}

/** Returns the entitlement for the whole month after `earnedMonth`. */
export function createRewardEntitlement(
  userId: string,
  earnedMonth: string,
): Entitlement {
  const period = getNextMonth(earnedMonth);
  return {
    id: `reward_${period}_${userId}`,
    userId,
    source: "receiptReward",
    activeFrom: getBrasiliaDayStart(`${period}-01`),
    activeUntil: getBrasiliaDayStart(`${getNextMonth(period)}-01`),
    period,
    subscription: null,
  };
}

export function getLastDate(month: string): LocalDate {
  return addLocalDays(`${getNextMonth(month)}-01`, -1);
}
