import type { SubscriptionStatus } from "@notinha/domain/premium/operations";
import type { Plan, PlanId } from "@notinha/domain/premium/plans";

export type PurchaseOutcome = SubscriptionStatus | "cancelled";
export type RestoreOutcome = SubscriptionStatus | "none";

/** Buys through the phone's app store. The server verifies each purchase and writes the entitlement. */
export type Billing = {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseOutcome>;
  restore: () => Promise<RestoreOutcome>;
  /** Verifies the store's current purchases and every later update, and calls `listener` after each. */
  onEntitlementChange: (listener: () => void) => () => void;
};

export type PremiumServices = { billing: Billing };
