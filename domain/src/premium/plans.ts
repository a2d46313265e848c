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

/** A plan at the price of the user's app store, which need not be in reais. */
export type Plan = { id: PlanId; priceCents: number; currencyCode: string };

const MONTHS_PER_YEAR = 12;

export function getMonthlyPriceCents({ id, priceCents }: Plan): number {
  return Math.round(
    id === "annual" ? priceCents / MONTHS_PER_YEAR : priceCents,
  );
}

/** Returns the whole percent that `plan` saves against paying monthly, or 0. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ id }) => id === "monthly");
  if (!monthly) return 0;
  const saving = 1 - getMonthlyPriceCents(plan) / monthly.priceCents;
  return Math.max(0, Math.round(saving * 100));
}
