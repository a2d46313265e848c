import type { operations } from "@notinha/domain/operations";

import { accountFeature } from "./accounts/feature";
import { alertFeature } from "./alerts/feature";
import type { Feature, OperationHandlers } from "./core/feature";
import { comparisonFeature } from "./lists/comparison-feature";
import { listFeature } from "./lists/feature";
import { mapFeature } from "./map/feature";
import { moderationFeature } from "./moderation/feature";
import { notificationFeature } from "./notifications/feature";
import { premiumFeature } from "./premium/feature";
import { priceFeature } from "./prices/feature";
import { privacyFeature } from "./privacy/feature";
import { productFeature } from "./products/feature";
import { purchaseFeature } from "./purchases/feature";
import { receiptFeature } from "./receipts/feature";
import { spendingFeature } from "./spending/feature";
import { storeFeature } from "./stores/feature";

export const features: Omit<Feature<never>, "handlers">[] = [
  accountFeature,
  alertFeature,
  comparisonFeature,
  listFeature,
  mapFeature,
  moderationFeature,
  notificationFeature,
  premiumFeature,
  priceFeature,
  privacyFeature,
  productFeature,
  purchaseFeature,
  receiptFeature,
  spendingFeature,
  storeFeature,
];

export const operationHandlers: OperationHandlers<typeof operations> = {
  ...accountFeature.handlers,
  ...alertFeature.handlers,
  ...comparisonFeature.handlers,
  ...listFeature.handlers,
  ...mapFeature.handlers,
  ...moderationFeature.handlers,
  ...notificationFeature.handlers,
  ...premiumFeature.handlers,
  ...priceFeature.handlers,
  ...privacyFeature.handlers,
  ...purchaseFeature.handlers,
  ...receiptFeature.handlers,
  ...spendingFeature.handlers,
  ...storeFeature.handlers,
};
