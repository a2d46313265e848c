import { z } from "zod";

import type { OperationContracts } from "../operation";
import { monthSchema } from "../primitives";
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
} satisfies OperationContracts;
