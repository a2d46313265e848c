import { z } from "zod";

export const planIdSchema = z.enum(["monthly", "annual"]);
export type PlanId = z.infer<typeof planIdSchema>;

export const billingPlatformSchema = z.enum(["appStore", "googlePlay"]);
export type BillingPlatform = z.infer<typeof billingPlatformSchema>;

/** The subscription products, which have the same ids in App Store Connect and in the Play Console. */
export const PLAN_PRODUCT_IDS: Record<PlanId, string> = {
  monthly: "premium_monthly",
  annual: "premium_annual",
};

export function findPlanId(productId: string): PlanId | null {
  return (
    planIdSchema.options.find(
      (planId) => PLAN_PRODUCT_IDS[planId] === productId,
    ) ?? null
  );
}
