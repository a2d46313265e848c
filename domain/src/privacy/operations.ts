import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { idSchema } from "../primitives";
import { receiptDetailSchema, receiptSchema } from "../receipts/receipt";

/** Each section becomes `{section}.json` in the archive. */
export const exportSectionSchema = z.enum([
  "profile",
  "credentials",
  "lists",
  "priceObservations",
  "priceFlags",
  "productConfirmations",
  "productNameProposals",
  "storePinVotes",
  "storeNameProposals",
  "monthlySpending",
  "alerts",
  "notifications",
  "entitlements",
  "rewardProgress",
]);
export type ExportSection = z.infer<typeof exportSectionSchema>;

/** Null asks for the first page, and as `nextCursor` marks the last one. */
const cursorSchema = idSchema.nullable();

export const privacyOperations = {
  exportSection: {
    access: "user",
    input: z.object({ section: exportSectionSchema, cursor: cursorSchema }),
    output: z.object({
      records: z.array(z.unknown()),
      nextCursor: cursorSchema,
    }),
  },
  exportReceipts: {
    access: "user",
    input: z.object({ cursor: cursorSchema }),
    output: z.object({
      receipts: z.array(
        receiptSchema.extend({
          detail: receiptDetailSchema.nullable(),
          csvRows: z.string(),
        }),
      ),
      csvHeader: z.string(),
      totalReceiptCount: z.int(),
      nextCursor: cursorSchema,
    }),
  },
  // "identity", so that a request replayed after the profile is gone still succeeds.
  deleteAccount: {
    access: "identity",
    input: emptySchema,
    output: emptySchema,
  },
} satisfies OperationContracts;
