import type { premiumOperations } from "@notinha/domain/premium/operations";

import type { Feature } from "../core/feature";
import { createAppStoreRouter } from "./app-store-router";
import { getBillingAccountToken } from "./billing-account";
import { refreshPlaySubscriptions } from "./sync-play-subscription";
import { verifyPurchase } from "./verify-purchase";

export const premiumFeature: Feature<typeof premiumOperations> = {
  handlers: { getBillingAccountToken, verifyPurchase },
  maintenanceTasks: [refreshPlaySubscriptions],
  createWebRouter: createAppStoreRouter,
};
