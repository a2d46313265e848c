import type { premiumOperations } from "@notinha/domain/premium/operations";

import { createExpiryTask } from "../core/expiry";
import type { Feature } from "../core/feature";
import { createAppStoreRouter } from "./app-store-router";
import { getBillingAccountToken } from "./billing-account";
import { getRefundCollection } from "./collections";
import { refreshPlaySubscriptions } from "./sync-play-subscription";
import { verifyPurchase } from "./verify-purchase";

export const premiumFeature: Feature<typeof premiumOperations> = {
  handlers: { getBillingAccountToken, verifyPurchase },
  maintenanceTasks: [
    refreshPlaySubscriptions,
    createExpiryTask(getRefundCollection),
  ],
  createWebRouter: createAppStoreRouter,
};
