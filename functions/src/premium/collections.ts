import { entitlementSchema } from "@notinha/domain/premium/entitlement";
import { rewardProgressSchema } from "@notinha/domain/premium/reward";
import { subscriptionStateSchema } from "@notinha/domain/premium/subscription";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { z } from "zod";

import { defineCollection } from "../core/collection";

export const getEntitlementCollection = defineCollection(
  "entitlements",
  entitlementSchema,
);

export const getRewardProgressCollection = defineCollection(
  "rewardProgress",
  rewardProgressSchema,
);

/** Server only, because `state.purchaseKey` is a credential. A document has the id of its entitlement. */
export const getSubscriptionCollection = defineCollection(
  "subscriptions",
  z.object({ userId: idSchema, state: subscriptionStateSchema }),
);

/** Server only. A document's id is the account token. */
export const getBillingAccountCollection = defineCollection(
  "billingAccounts",
  z.object({ userId: idSchema }),
);

/** A refunded App Store transaction, under its hash and without a link to a user, until its period ends. */
export const getRefundCollection = defineCollection(
  "refunds",
  z.object({ reportedAt: timestampSchema, expiresAt: timestampSchema }),
);
