import { z } from "zod";

import { idSchema, monthSchema, timestampSchema } from "../primitives";
import { billingPlatformSchema, planIdSchema } from "./plans";

export const entitlementSchema = z.object({
  id: idSchema,
  userId: idSchema,
  source: z.enum(["subscription", "receiptReward"]),
  activeFrom: timestampSchema,
  activeUntil: timestampSchema,
  /** The Brasília month of `activeFrom`. */
  period: monthSchema,
  /** Null for a reward. */
  subscription: z
    .object({
      platform: billingPlatformSchema,
      planId: planIdSchema,
      willRenew: z.boolean(),
    })
    .nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function findActiveEntitlement(
  entitlements: Entitlement[],
  now: number,
): Entitlement | null {
  return (
    entitlements.find(
      ({ activeFrom, activeUntil }) => activeFrom <= now && now < activeUntil,
    ) ?? null
  );
}

export function isPremium(entitlements: Entitlement[], now: number): boolean {
  return findActiveEntitlement(entitlements, now) !== null;
}
