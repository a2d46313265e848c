import { z } from "zod";

import {
  centsSchema,
  localDateSchema,
  localTimeSchema,
  priceCentsSchema,
  quantitySchema,
} from "../primitives";
import { saleUnitSchema } from "../products/product";
import { businessTypeSchema } from "./business-type";
import { photoRegionSchema } from "./photo-region";

export const MAX_RECEIPT_LINE_COUNT = 400;
export const MAX_LINE_TEXT_LENGTH = 120;

/** A reading below this confidence is marked for the user to check. */
export const MIN_READING_CONFIDENCE = 0.6;

export const lineReadingSchema = z.object({
  /** The printed description, without codes or amounts. */
  rawText: z.string().max(MAX_LINE_TEXT_LENGTH),
  /** The printed code, which may be internal to the chain. */
  code: z.string().nullable(),
  /** A global GTIN only. */
  barcode: z.string().nullable(),
  qty: quantitySchema,
  unit: saleUnitSchema,
  /** The unit column as printed, such as `CX`. */
  printedUnit: z.string().nullable().default(null),
  unitPriceCents: priceCentsSchema,
  lineTotalCents: centsSchema,
  discountCents: centsSchema,
  confidence: z.number().min(0).max(1),
  /** Where the line is printed. */
  region: photoRegionSchema.nullable().default(null),
});
export type LineReading = z.infer<typeof lineReadingSchema>;

export const receiptReadingSchema = z.object({
  storeName: z.string().nullable(),
  businessType: businessTypeSchema,
  taxId: z.string().nullable(),
  /** The issuer's address as printed, including neighbourhood, city and state. */
  address: z.string().nullable(),
  purchaseDate: localDateSchema.nullable(),
  purchaseTime: localTimeSchema.nullable(),
  /** The amount payable. */
  totalCents: centsSchema.nullable(),
  /** Surcharges minus discounts that are printed on the whole receipt and on no line. */
  adjustmentCents: z.int(),
  accessKey: z.string().nullable(),
  /** The state code that begins an access key whose other digits were misread. No check digit confirms it. */
  misreadKeyStateId: z.string().optional(),
  /** True when the total, its absence or the item numbers show that part of the receipt is in no photo. */
  hasMissingSection: z.boolean(),
  lines: z.array(lineReadingSchema).max(MAX_RECEIPT_LINE_COUNT),
});
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;

export const readingFailReasonSchema = z.enum([
  "unreadable",
  "notReceipt",
  "summaryOnly",
  "itemsMissing",
  "tooManyLines",
]);
export type ReadingFailReason = z.infer<typeof readingFailReasonSchema>;

export type ReadingResult = ReceiptReading | { failReason: ReadingFailReason };

/** The photos show several purchases, each of which must be read on its own. */
export type SeveralPurchases = { imageIndexesByPurchase: number[][] };
