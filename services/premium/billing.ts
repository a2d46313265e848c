import { AppError, isTransientError } from "@notinha/domain/errors";
import type { SubscriptionStatus } from "@notinha/domain/premium/operations";
import { findPlanId, PLAN_PRODUCT_IDS } from "@notinha/domain/premium/plans";
import { noop } from "es-toolkit";

import { callOperation } from "@/api/operations";
import type {
  StoreBilling,
  StorePurchase,
} from "@/modules/store-billing/store-billing";

import type { Billing } from "./types";
import type { FirebaseClient } from "../core/types";

const STATUS_PRECEDENCE: SubscriptionStatus[] = [
  "active",
  "pending",
  "expired",
];

function throwStoreUnavailable(cause: unknown): never {
  throw new AppError("storeUnavailable", `The app store failed: ${cause}`, {
    cause,
  });
}

/** The user has paid by now, so a network failure must not read as a failed purchase. */
function throwVerificationError(cause: unknown): never {
  if (!isTransientError(cause)) throw cause;
  throw new AppError("purchaseUnconfirmed", `verifyPurchase failed: ${cause}`, {
    cause,
  });
}

export function createBilling(
  firebase: FirebaseClient,
  store: StoreBilling,
): Billing {
  /** The store delivers an unfinished purchase again, so it is finished only after the server has it. */
  async function verifyPurchase({
    platform,
    token,
    transactionId,
  }: StorePurchase): Promise<SubscriptionStatus> {
    const { status } = await callOperation(firebase, "verifyPurchase", {
      platform,
      token,
    });
    await store.finishPurchase(transactionId);
    return status;
  }

  return {
    async getPlans() {
      const products = await store
        .getProducts(Object.values(PLAN_PRODUCT_IDS))
        .catch(throwStoreUnavailable);
      const plans = products.flatMap(({ productId, price, currencyCode }) => {
        const id = findPlanId(productId);
        return id
          ? [{ id, priceCents: Math.round(price * 100), currencyCode }]
          : [];
      });
      if (plans.length === 0) throwStoreUnavailable("it returned no product");
      return plans.sort(
        (first, second) => second.priceCents - first.priceCents,
      );
    },

    async purchase(planId) {
      const { accountToken } = await callOperation(
        firebase,
        "getBillingAccountToken",
        {},
      );
      const result = await store
        .purchaseProduct(PLAN_PRODUCT_IDS[planId], accountToken)
        .catch(throwStoreUnavailable);
      if (result.status === "purchased")
        return verifyPurchase(result.purchase).catch(throwVerificationError);
      if (result.status === "refused")
        throw new AppError(
          "purchaseRefused",
          `The app store refused planId ${planId}`,
        );
      return result.status;
    },

    async restore() {
      await store.syncPurchases().catch(throwStoreUnavailable);
      const purchases = await store.getPurchases().catch(throwStoreUnavailable);
      const statuses = await Promise.all(purchases.map(verifyPurchase));
      return (
        STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? "none"
      );
    },

    onEntitlementChange(listener) {
      // Failures are ignored, because the next launch or reconnection repeats these calls.
      function verifyInBackground(purchase: StorePurchase): void {
        verifyPurchase(purchase).then(() => listener(), noop);
      }
      store
        .getPurchases()
        .then((purchases) => purchases.forEach(verifyInBackground), noop);
      const subscription = store.addListener(
        "onPurchaseUpdate",
        verifyInBackground,
      );
      return () => subscription.remove();
    },
  };
}
