import { z } from "zod";

import { radiusKmSchema } from "../geography/area";
import { emptySchema, type OperationContracts } from "../operation";
import { idSchema } from "../primitives";
import { monthlySpendingSchema } from "./monthly-spending";
import { receiptSavingsSchema } from "./receipt-savings";

export const MAX_SPENDING_MONTH_COUNT = 24;

export const spendingOperations = {
  getSpending: {
    access: "user",
    dependsOn: ["spending"],
    input: emptySchema,
    /** The latest months that have a published receipt, newest first. */
    output: z.object({ months: z.array(monthlySpendingSchema) }),
  },
  getReceiptSavings: {
    access: "user",
    dependsOn: ["prices", "spending"],
    input: z.object({ receiptId: idSchema, radiusKm: radiusKmSchema }),
    output: receiptSavingsSchema,
  },
} satisfies OperationContracts;
