import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { idSchema, localDateSchema } from "../primitives";
import { MAX_RECEIPT_LINE_COUNT } from "../reading/receipt-reading";
import {
  storeChoiceSchema,
  storeOutcomesSchema,
  storeSummarySchema,
} from "../stores/store";
import { MAX_RECEIPT_IMAGE_COUNT, receiptLineSchema } from "./receipt";

export const RECEIPT_ERROR_CODES = [
  "imageFormatUnsupported",
  "imageTooSmall",
  "imageFileTooLarge",
  "imageTooManyPixels",
  "imageCorrupt",
  "imageMissing",
  "uploadLimitReached",
  "receiptStatusConflict",
  "duplicateReceipt",
  "purchaseDateInFuture",
  "purchaseDateOutsideKeyMonth",
] as const;

/** A line as the user left it in Review. An `id` that the receipt lacks adds a line. */
export const reviewedLineSchema = receiptLineSchema
  .pick({
    id: true,
    qty: true,
    unit: true,
    unitPriceCents: true,
    productId: true,
    productName: true,
    shared: true,
  })
  .extend({
    /** True when the user checked or typed the amounts. Required to share a line with doubtful amounts. */
    amountsConfirmed: z.boolean(),
  });
export type ReviewedLine = z.infer<typeof reviewedLineSchema>;

const receiptIdSchema = z.object({ receiptId: idSchema });

export const receiptOperations = {
  submitReceipt: {
    access: "user",
    input: receiptIdSchema.extend({
      imagePaths: z
        .array(z.string().max(500))
        .min(1)
        .max(MAX_RECEIPT_IMAGE_COUNT),
      /** An incomplete receipt whose photos the new one takes over. */
      extendedReceiptId: idSchema.nullish(),
    }),
    output: emptySchema,
  },
  retryReceipt: { access: "user", input: receiptIdSchema, output: emptySchema },
  discardReceipt: {
    access: "user",
    input: receiptIdSchema,
    output: emptySchema,
  },
  publishReceipt: {
    access: "user",
    changes: ["products", "spending", "stores"],
    input: receiptIdSchema.extend({
      store: storeChoiceSchema,
      purchasedAt: localDateSchema,
      lines: z
        .array(reviewedLineSchema)
        .min(1)
        .max(MAX_RECEIPT_LINE_COUNT)
        .refine(
          (lines) => new Set(lines.map(({ id }) => id)).size === lines.length,
          "Line ids must be unique",
        ),
    }),
    output: z.object({
      /** Null when no line was shared and the store is not public yet. */
      store: storeSummarySchema.nullable(),
      storeOutcomes: storeOutcomesSchema,
      sharedLineCount: z.int(),
      /** True when this receipt completed the monthly goal. */
      rewardEarned: z.boolean(),
    }),
  },
  /** Corrects a line of a published receipt, or starts or stops sharing it. */
  updateReceiptLine: {
    access: "user",
    changes: ["products", "spending", "stores"],
    input: receiptIdSchema.extend({ line: reviewedLineSchema }),
    output: emptySchema,
  },
  /** Deletes a published receipt with its prices and its spending. */
  deleteReceipt: {
    access: "user",
    changes: ["spending"],
    input: receiptIdSchema,
    output: emptySchema,
  },
  changeReceiptStore: {
    access: "user",
    changes: ["prices", "spending", "stores"],
    input: receiptIdSchema.extend({ store: storeChoiceSchema }),
    output: storeOutcomesSchema.extend({ isChanged: z.boolean() }),
  },
} satisfies OperationContracts;
