import { z } from "zod";

import { radiusKmSchema } from "../geography/area";
import type { OperationContracts } from "../operation";
import { idSchema, monthSchema } from "../primitives";
import { receiptSavingsSchema } from "../spending/receipt-savings";
import { purchaseMonthSchema } from "./purchase-month";

export const MAX_PURCHASE_MONTH_COUNT = 120;

export const purchaseOperations = {
  /** Brings the phone's copy up to date. */
  syncPurchases: {
    access: "user",
    dependsOn: ["spending"],
    input: z.object({
      knownMonths: z
        .array(purchaseMonthSchema.pick({ month: true, revision: true }))
        .max(MAX_PURCHASE_MONTH_COUNT),
    }),
    output: z.object({
      /** Every month that has a purchase. */
      months: z.array(monthSchema),
      /** Those of `months` that `knownMonths` lacks or has in another revision. */
      changedMonths: z.array(purchaseMonthSchema),
    }),
  },
  getReceiptSavings: {
    access: "user",
    dependsOn: ["prices", "spending"],
    input: z.object({ receiptId: idSchema, radiusKm: radiusKmSchema }),
    output: receiptSavingsSchema,
  },
} satisfies OperationContracts;
