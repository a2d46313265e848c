import { z } from "zod";

import { idSchema, monthSchema, timestampSchema } from "../primitives";

export const entitlementSchema = z.object({
  id: idSchema,
  userId: idSchema,
  source: z.enum(["subscription", "receiptReward"]),
  activeFrom: timestampSchema,
  activeUntil: timestampSchema,
  period: monthSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPremium(entitlements: Entitlement[], now: number): boolean {
  return entitlements.some(
    ({ activeFrom, activeUntil }) => activeFrom <= now && now < activeUntil,
  );
}
