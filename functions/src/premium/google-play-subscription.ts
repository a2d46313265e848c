import type { SubscriptionState } from "@notinha/domain/premium/subscription";
import { milliseconds } from "date-fns";
import { z } from "zod";

import { requirePlanId } from "./plan-id";

const timeSchema = z.iso.datetime().transform(Date.parse);

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: timeSchema.optional(),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean().optional() })
    .optional(),
});

/** The fields in use of the Play Developer API's `SubscriptionPurchaseV2`. */
export const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: timeSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({
      obfuscatedExternalAccountId: z.guid().optional().catch(undefined),
    })
    .optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
});
type PlaySubscription = z.infer<typeof playSubscriptionSchema>;

const PENDING_STATE = "SUBSCRIPTION_STATE_PENDING";
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];
const FINAL_STATES = [
  "SUBSCRIPTION_STATE_EXPIRED",
  "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED",
];

/** A renewal is seen only by the refresh after expiry, and Premium must not lapse until then. */
const RENEWAL_MARGIN_MS = milliseconds({ hours: 1 });

export function needsAcknowledgement(subscription: PlaySubscription): boolean {
  return (
    ENTITLED_STATES.includes(subscription.subscriptionState) &&
    subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING"
  );
}

function getRefreshTime(
  subscription: PlaySubscription,
  now: number,
): number | null {
  const { subscriptionState, lineItems } = subscription;
  if (FINAL_STATES.includes(subscriptionState)) return null;
  if (subscriptionState === PENDING_STATE || needsAcknowledgement(subscription))
    return now + milliseconds({ hours: 1 });
  const tomorrow = now + milliseconds({ days: 1 });
  if (!ENTITLED_STATES.includes(subscriptionState)) return tomorrow;
  return Math.min(tomorrow, lineItems[0].expiryTime ?? tomorrow);
}

export function convertPlaySubscription(
  purchaseToken: string,
  subscription: PlaySubscription,
  now: number,
): SubscriptionState {
  const { subscriptionState, externalAccountIdentifiers } = subscription;
  const { productId, expiryTime, autoRenewingPlan } = subscription.lineItems[0];
  const isEntitled = ENTITLED_STATES.includes(subscriptionState);
  const paidUntil = isEntitled ? (expiryTime ?? null) : null;
  const willRenew = autoRenewingPlan?.autoRenewEnabled ?? false;
  return {
    platform: "googlePlay",
    purchaseKey: purchaseToken,
    replacedPurchaseKey: subscription.linkedPurchaseToken ?? null,
    accountToken:
      externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    planId: requirePlanId(productId),
    reportedAt: now,
    // A pending purchase has no start time yet.
    purchasedAt: subscription.startTime ?? 0,
    paidUntil,
    isRevoked: !isEntitled && subscriptionState !== PENDING_STATE,
    renewal: {
      willRenew,
      graceUntil: willRenew && paidUntil ? paidUntil + RENEWAL_MARGIN_MS : null,
    },
    refreshAt: getRefreshTime(subscription, now),
  };
}
