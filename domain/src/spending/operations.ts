import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { monthlySpendingSchema } from "./monthly-spending";

export const MAX_SPENDING_MONTH_COUNT = 24;

export const spendingOperations = {
  getSpending: {
    access: "user",
    dependsOn: ["spending"],
    input: emptySchema,
    /** The latest months that have a published receipt, newest first. */
    output: z.object({ months: z.array(monthlySpendingSchema) }),
  },
} satisfies OperationContracts;
