import { findPlanId, PLAN_PRODUCT_IDS } from "@notinha/domain/premium/plans";
import type { SubscriptionState } from "@notinha/domain/premium/subscription";
import { addMonths } from "date-fns";

import { createDevAtom, devStore } from "@/dev/dev-store";
import type {
  StoreBilling,
  StorePurchase,
} from "@/modules/store-billing/store-billing";
import type { CoreServices } from "@/services/core/types";

export const STORE_BEHAVIORS = [
  "succeeds",
  "pending",
  "cancelled",
  "refused",
  "unavailable",
] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

/** What the simulated store does with the next request. */
export const storeBehaviorAtom = createDevAtom<StoreBehavior>(
  "storeBehavior",
  "succeeds",
);

/** The simulated store account's subscription. Like a real one, it outlives the app's session. */
export const storeSubscriptionAtom = createDevAtom<SubscriptionState | null>(
  "storeSubscription",
  null,
);

const PRODUCTS = [
  { productId: PLAN_PRODUCT_IDS.monthly, price: 9.9, currencyCode: "BRL" },
  { productId: PLAN_PRODUCT_IDS.annual, price: 79.9, currencyCode: "BRL" },
];

function getPeriodEnd(
  { planId }: Pick<SubscriptionState, "planId">,
  start: number,
): number {
  return addMonths(start, planId === "annual" ? 12 : 1).getTime();
}

const STORE_EVENTS = {
  completePayment: (state, now) => ({ paidUntil: getPeriodEnd(state, now) }),
  cancelRenewal: () => ({ renewal: { willRenew: false, graceUntil: null } }),
  lapse: (_state, now) => ({ paidUntil: now - 1 }),
  refund: () => ({ isRevoked: true }),
} satisfies Record<
  string,
  (state: SubscriptionState, now: number) => Partial<SubscriptionState>
>;
export type StoreEvent = keyof typeof STORE_EVENTS;

/** Changes the subscription in the simulated store, which reports it to the app as a purchase update. */
export function simulateStoreEvent(event: StoreEvent, now: number): void {
  const state = devStore.get(storeSubscriptionAtom);
  if (!state) throw new Error("The simulated store has no subscription");
  devStore.set(storeSubscriptionAtom, {
    ...state,
    ...STORE_EVENTS[event](state, now),
    reportedAt: now,
  });
}

/** The token is unsigned JSON, which only the verifier in dev/functions/premium.ts accepts. */
function createPurchase(state: SubscriptionState): StorePurchase {
  return {
    platform: state.platform,
    token: JSON.stringify(state),
    transactionId: state.purchaseKey,
  };
}

function requireAvailableStore(): void {
  if (devStore.get(storeBehaviorAtom) === "unavailable")
    throw new Error("The simulated store is unavailable");
}

/** Stands in for the native module, so that `Billing` and the server operation run as in production. */
export function createStoreBillingFake(
  clock: CoreServices["clock"],
): StoreBilling {
  return {
    async getProducts(productIds) {
      requireAvailableStore();
      return PRODUCTS.filter(({ productId }) => productIds.includes(productId));
    },

    async purchaseProduct(productId, accountToken) {
      requireAvailableStore();
      const behavior = devStore.get(storeBehaviorAtom);
      const planId = findPlanId(productId);
      if (behavior === "cancelled") return { status: "cancelled" };
      if (behavior === "refused" || !planId) return { status: "refused" };
      const now = clock.getTime();
      const state: SubscriptionState = {
        platform: "appStore",
        purchaseKey: accountToken,
        replacedPurchaseKey: null,
        accountToken,
        planId,
        reportedAt: now,
        purchasedAt: now,
        paidUntil:
          behavior === "pending" ? null : getPeriodEnd({ planId }, now),
        isRevoked: false,
        renewal: { willRenew: true, graceUntil: null },
        refreshAt: null,
      };
      devStore.set(storeSubscriptionAtom, state);
      return { status: "purchased", purchase: createPurchase(state) };
    },

    async getPurchases() {
      const state = devStore.get(storeSubscriptionAtom);
      return state ? [createPurchase(state)] : [];
    },

    syncPurchases: async () => requireAvailableStore(),
    finishPurchase: async () => {},

    addListener(_eventName, listener) {
      const remove = devStore.sub(storeSubscriptionAtom, () => {
        const state = devStore.get(storeSubscriptionAtom);
        const isUpdate =
          state !== null && state.reportedAt !== state.purchasedAt;
        if (isUpdate) listener(createPurchase(state));
      });
      return { remove };
    },
  };
}
