import { z } from "zod";

import {
  centsSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  monthSchema,
  timestampSchema,
} from "../primitives";
import { productMatchSchema } from "../products/product";
import {
  lineReadingSchema,
  readingFailReasonSchema,
} from "../reading/receipt-reading";
import { storeMatchSchema } from "../stores/store";
import { fingerprintsSchema } from "./fingerprints";

export const MAX_RECEIPT_IMAGE_COUNT = 6;

const receiptStatusSchema = z.enum([
  "queued",
  "processing",
  "ready",
  "published",
  "failed",
  "discarded",
]);
export type ReceiptStatus = z.infer<typeof receiptStatusSchema>;

export const PENDING_STATUSES: ReceiptStatus[] = [
  "queued",
  "processing",
  "ready",
  "failed",
];

export const failReasonSchema = z.enum([
  ...readingFailReasonSchema.options,
  "duplicate",
  "processingError",
]);
export type FailReason = z.infer<typeof failReasonSchema>;

/** `receipts/{id}`: what a row of My receipts shows. The lines are in `receiptDetails/{id}`. */
export const receiptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  status: receiptStatusSchema,
  failReason: failReasonSchema.nullable(),
  imagePaths: z.array(z.string()).max(MAX_RECEIPT_IMAGE_COUNT),
  /** Null until the store is read or chosen. */
  store: storeMatchSchema.nullable(),
  purchasedAt: localDateSchema.nullable(),
  totalCents: centsSchema.nullable(),
  lineCount: z.int(),
  sharedLineCount: z.int(),
  createdAt: timestampSchema,
  publishedAt: timestampSchema.nullable(),
  /** When the price index had the published prices. The phone refreshes on it. */
  indexedAt: timestampSchema.nullable().default(null),
  attemptCount: z.int(),
  /** Set only by version 1, for unfinished work. Maintenance replaces it with a job. */
  leaseExpiresAt: timestampSchema.nullable(),
  /** Set for ready and published receipts. */
  fingerprints: fingerprintsSchema.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptLineSchema = z.object({
  id: idSchema,
  ...lineReadingSchema.shape,
  ...productMatchSchema.shape,
  shared: z.boolean(),
  /** Added or repriced by the user without reconciling with the total as read. */
  edited: z.boolean(),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

/** `receiptDetails/{id}`: exists for ready and published receipts. */
export const receiptDetailSchema = z.object({
  id: idSchema,
  userId: idSchema,
  taxId: z.string().nullable(),
  purchaseTime: localTimeSchema.nullable(),
  /** The month inside the access key, which the purchase date must be in. */
  accessKeyMonth: monthSchema.nullable(),
  adjustmentCents: z.int(),
  hasMissingSection: z.boolean(),
  lines: z.array(receiptLineSchema),
});
export type ReceiptDetail = z.infer<typeof receiptDetailSchema>;

export function createQueuedReceipt(
  id: string,
  userId: string,
  imagePaths: string[],
  now: number,
): Receipt {
  return {
    id,
    userId,
    status: "queued",
    failReason: null,
    imagePaths,
    store: null,
    purchasedAt: null,
    totalCents: null,
    lineCount: 0,
    sharedLineCount: 0,
    createdAt: now,
    publishedAt: null,
    indexedAt: null,
    attemptCount: 0,
    leaseExpiresAt: null,
    fingerprints: null,
  };
}
