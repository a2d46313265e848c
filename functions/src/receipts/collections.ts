import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { fingerprintClaimSchema } from "@notinha/domain/receipts/fingerprints";
import {
  receiptDetailSchema,
  receiptSchema,
} from "@notinha/domain/receipts/receipt";
import { z } from "zod";

import { defineCollection } from "../core/collection";

const temporaryRecordSchema = z.object({
  userId: idSchema,
  receiptId: idSchema,
  expiresAt: timestampSchema,
});

export const getReceiptCollection = defineCollection("receipts", receiptSchema);

export const getReceiptDetailCollection = defineCollection(
  "receiptDetails",
  receiptDetailSchema,
);

/** The fingerprints of published receipts, under each of their hashes, with no link to a user. */
export const getFingerprintCollection = defineCollection(
  "receiptFingerprints",
  fingerprintClaimSchema,
);

/** The images uploaded for a receipt that is not submitted yet, by receipt id. */
export const getUploadCollection = defineCollection(
  "receiptUploads",
  temporaryRecordSchema.extend({ imagePaths: z.array(z.string()) }),
);

/** Creating one starts `processReceipt`. A trigger on receipts would start that large function on every write. */
export const getReadingJobCollection = defineCollection(
  "readingJobs",
  temporaryRecordSchema,
);
