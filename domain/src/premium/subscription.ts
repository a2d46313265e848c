import { z } from "zod";

import {
  getBrasiliaDate,
  getBrasiliaDayStart,
  getBrasiliaMonth,
} from "../calendar";
import { timestampSchema } from "../primitives";
import type { Entitlement } from "./entitlement";
import type { SubscriptionStatus } from "./operations";
import { billingPlatformSchema, planIdSchema } from "./plans";

/** What an app store said about a subscription at `reportedAt`. */
export const subscriptionStateSchema = z.object({
  platform: billingPlatformSchema,
  /** Apple's original transaction id or Google's purchase token. Renewals keep it. */
  purchaseKey: z.string(),
  /** The `purchaseKey` of the subscription that this one replaces. */
  replacedPurchaseKey: z.string().nullable(),
  accountToken: z.string().nullable(),
  planId: planIdSchema,
  reportedAt: timestampSchema,
  purchasedAt: timestampSchema,
  /** Null while the first payment is pending. */
  paidUntil: timestampSchema.nullable(),
  isRevoked: z.boolean(),
  /** Null in a transaction from an iPhone, which says nothing about renewal. */
  renewal: z
    .object({ willRenew: z.boolean(), graceUntil: timestampSchema.nullable() })
    .nullable(),
  /** When to read the subscription again. Null when the store reports changes itself, or none can follow. */
  refreshAt: timestampSchema.nullable(),
});
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

/** Reports arrive late, repeated and out of order: the latest purchase wins, then its latest report. */
export function mergeSubscriptionStates(
  stored: SubscriptionState,
  reported: SubscriptionState,
): SubscriptionState {
  if (reported.purchasedAt !== stored.purchasedAt)
    return reported.purchasedAt > stored.purchasedAt ? reported : stored;
  const [earlier, later] =
    reported.reportedAt < stored.reportedAt
      ? [reported, stored]
      : [stored, reported];
  return { ...later, renewal: later.renewal ?? earlier.renewal };
}

function getActiveUntil(state: SubscriptionState): number | null {
  if (state.isRevoked || state.paidUntil === null) return null;
  return Math.max(state.paidUntil, state.renewal?.graceUntil ?? 0);
}

export function getSubscriptionStatus(
  state: SubscriptionState,
  now: number,
): SubscriptionStatus {
  if (state.paidUntil === null && !state.isRevoked) return "pending";
  return (getActiveUntil(state) ?? 0) > now ? "active" : "expired";
}

/** Returns null for a subscription that is pending or was revoked. */
export function createSubscriptionEntitlement(
  id: string,
  userId: string,
  state: SubscriptionState,
): Entitlement | null {
  const activeUntil = getActiveUntil(state);
  if (activeUntil === null) return null;
  // Apple reports a renewal before its period begins, and a phone's clock can be behind the store's.
  const activeFrom = getBrasiliaDayStart(
    getBrasiliaDate(Math.min(state.purchasedAt, state.reportedAt)),
  );
  return {
    id,
    userId,
    source: "subscription",
    activeFrom,
    activeUntil,
    period: getBrasiliaMonth(activeFrom),
    subscription: {
      platform: state.platform,
      planId: state.planId,
      willRenew: state.renewal?.willRenew ?? true,
    },
  };
}
