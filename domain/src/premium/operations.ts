import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { billingPlatformSchema } from "./plans";

export const PREMIUM_ERROR_CODES = [
  "purchaseInvalid",
  "purchaseOfAnotherUser",
  "purchaseRefused",
  "purchaseUnconfirmed",
  "storeUnavailable",
] as const;

/** A signed App Store transaction, with its three certificates, is about 6 KB. */
const MAX_PURCHASE_TOKEN_LENGTH = 16_000;

const subscriptionStatusSchema = z.enum(["active", "pending", "expired"]);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const premiumOperations = {
  /** Returns the UUID that the app store records with a purchase, and that binds it to the caller. */
  getBillingAccountToken: {
    access: "user",
    input: emptySchema,
    output: z.object({ accountToken: z.uuid() }),
  },
  verifyPurchase: {
    access: "user",
    input: z.object({
      platform: billingPlatformSchema,
      token: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
    }),
    output: z.object({ status: subscriptionStatusSchema }),
  },
} satisfies OperationContracts;
