import type { z } from "zod";

import { accountOperations } from "./accounts/operations";
import { alertOperations } from "./alerts/operations";
import { comparisonOperations } from "./lists/comparison-operations";
import { listOperations } from "./lists/operations";
import { mapOperations } from "./map/operations";
import { moderationOperations } from "./moderation/operations";
import { notificationOperations } from "./notifications/operations";
import { premiumOperations } from "./premium/operations";
import { priceOperations } from "./prices/operations";
import { privacyOperations } from "./privacy/operations";
import { purchaseOperations } from "./purchases/operations";
import { receiptOperations } from "./receipts/operations";
import { spendingOperations } from "./spending/operations";
import { storeOperations } from "./stores/operations";

/** The contract of every operation that `dispatchOperation` serves. */
export const operations = {
  ...accountOperations,
  ...alertOperations,
  ...comparisonOperations,
  ...listOperations,
  ...mapOperations,
  ...moderationOperations,
  ...notificationOperations,
  ...premiumOperations,
  ...priceOperations,
  ...privacyOperations,
  ...purchaseOperations,
  ...receiptOperations,
  ...spendingOperations,
  ...storeOperations,
};

export type OperationName = keyof typeof operations;
export type OperationInput<Name extends OperationName> = z.input<
  (typeof operations)[Name]["input"]
>;
export type OperationOutput<Name extends OperationName> = z.output<
  (typeof operations)[Name]["output"]
>;
