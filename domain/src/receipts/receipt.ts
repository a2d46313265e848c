import { z } from "zod";

import {
  centsSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  monthSchema,
  timestampSchema,
} from "../primitives";
import {
  MAX_PRODUCT_NAME_LENGTH,
  productMatchSchema,
} from "../products/product";
import { businessTypeSchema } from "../reading/business-type";
import {
  lineReadingSchema,
  readingFailReasonSchema,
} from "../reading/receipt-reading";
import { type Migration, withMigrations } from "../stored-format";
import { printedStoreSchema, storeMatchSchema } from "../stores/store";
import { cleanText } from "../text";
import { fingerprintsSchema } from "./fingerprints";
import { privateReasonSchema } from "./private-reason";

/** Also the limit of one scan, which can hold a week's receipts. */
export const MAX_RECEIPT_IMAGE_COUNT = 12;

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
  /** Of the values as read. Set for ready and published receipts. */
  fingerprints: fingerprintsSchema.nullable(),
  /** The hashes that publication claimed, as read and as corrected. */
  claimIds: z.array(z.string()).default([]),
  /** For a duplicate of one of the owner's own receipts: that receipt. */
  duplicateOfId: idSchema.nullable().default(null),
  /** The purchase counted toward the reward in an earlier month, under a receipt that was deleted or replaced. */
  isAlreadyCounted: z.boolean().default(false),
});
export type Receipt = z.infer<typeof receiptSchema>;

const lineFieldsSchema = z.object({
  id: idSchema,
  ...lineReadingSchema.shape,
  ...productMatchSchema.shape,
  shared: z.boolean(),
  /** The line's amounts or product are neither as printed nor a correction. */
  edited: z.boolean(),
});

const originalLineSchema = lineFieldsSchema.pick({
  qty: true,
  unit: true,
  unitPriceCents: true,
  lineTotalCents: true,
  productId: true,
  edited: true,
});
export const ORIGINAL_LINE_FIELDS = originalLineSchema.keyof().options;

export const receiptLineSchema = lineFieldsSchema.extend({
  /** The values before the user's first review, which later corrections are judged against. Null until then. */
  original: originalLineSchema.nullable().default(null),
  /** Why the line started private, which spares the phone the classification. Absent for an earlier release's reading. */
  privateReason: privateReasonSchema.nullable().optional(),
  isAdded: z.boolean().default(false),
  /** The user chose or typed the product. */
  isRenamed: z.boolean().default(false),
  /** The print contradicts the user's product. */
  isReplaced: z.boolean().default(false),
});
export type ReceiptLine = z.infer<typeof receiptLineSchema>;

const namedLinesSchema = z.array(
  z.looseObject({ productName: z.string(), rawText: z.string() }),
);

/** Version 1 accepted a product name without a visible character. */
const nameInvisibleProducts: Migration = (detail) => ({
  ...detail,
  lines: namedLinesSchema.parse(detail.lines).map((line) => ({
    ...line,
    productName:
      cleanText(line.productName) ||
      cleanText(line.rawText).slice(0, MAX_PRODUCT_NAME_LENGTH) ||
      "?",
  })),
});

/** `receiptDetails/{id}`: exists for ready and published receipts. */
export const receiptDetailSchema = withMigrations(
  z.object({
    id: idSchema,
    userId: idSchema,
    taxId: z.string().nullable(),
    /** What the header says of the store. Null for a receipt that was read before headers were kept. */
    printedStore: printedStoreSchema.nullable().default(null),
    purchaseTime: localTimeSchema.nullable(),
    /** The month inside the access key, which the purchase date must be in. */
    accessKeyMonth: monthSchema.nullable(),
    adjustmentCents: z.int(),
    hasMissingSection: z.boolean(),
    /** Null for a receipt that was read before the reader reported it. */
    businessType: businessTypeSchema.nullable().default(null),
    /** Publishing it replaces a part of the same receipt that the owner published before. */
    replacesPart: z.boolean().default(false),
    /** The user changed a purchase date that was read and possible. */
    isRedated: z.boolean().default(false),
    lines: z.array(receiptLineSchema),
  }),
  [nameInvisibleProducts],
);
export type ReceiptDetail = z.infer<typeof receiptDetailSchema>;

/** A ready or published receipt with its lines. */
export type ReadReceipt = { receipt: Receipt; detail: ReceiptDetail };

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
    claimIds: [],
    duplicateOfId: null,
    isAlreadyCounted: false,
  };
}
