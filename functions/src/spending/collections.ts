import { idSchema } from "@notinha/domain/primitives";
import { monthlySpendingSchema } from "@notinha/domain/spending/monthly-spending";
import { z } from "zod";

import { defineCollection } from "../core/collection";

/** One document for each user and month, so that reads do not grow with the number of receipts. */
export const getMonthlySpendingCollection = defineCollection(
  "monthlySpending",
  monthlySpendingSchema.extend({
    userId: idSchema,
    /** New after every change to one of the month's receipts, also when the amounts stay the same. */
    revision: z.string().default(""),
  }),
);

/** A cache for My purchases, with the id of its `monthlySpending` document. `content` is a `PurchaseMonth`, as gzipped JSON in Base64. */
export const getPurchaseMonthCollection = defineCollection(
  "purchaseMonths",
  z.object({ userId: idSchema, content: z.string() }),
);
