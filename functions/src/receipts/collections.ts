import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { sharedFingerprintsSchema } from "@notinha/domain/receipts/fingerprints";
import {
  receiptDetailSchema,
  receiptSchema,
} from "@notinha/domain/receipts/receipt";
import { withMigrations } from "@notinha/domain/stored-format";
import { z } from "zod";

import { defineCollection } from "../core/collection";
import { jobStateSchema } from "../core/jobs";

export const getReceiptCollection = defineCollection("receipts", receiptSchema);

export const getReceiptDetailCollection = defineCollection(
  "receiptDetails",
  receiptDetailSchema,
);

/** The fingerprints of published receipts, under each of their hashes, with no link to a user. */
export const getFingerprintCollection = defineCollection(
  "receiptFingerprints",
  sharedFingerprintsSchema.extend({
    /** The receipt was deleted after its month ended. It can be published again, but does not count again. */
    isWithdrawn: z.boolean().default(false),
  }),
);

/** The images uploaded for a receipt that is not submitted yet, by receipt id. */
export const getUploadCollection = defineCollection(
  "receiptUploads",
  z.object({
    userId: idSchema,
    receiptId: idSchema,
    expiresAt: timestampSchema,
    imagePaths: z.array(z.string()),
  }),
);

/** Creating one starts `processReceipt`. A trigger on receipts would start that large function on every write. */
export const getReadingJobCollection = defineCollection(
  "readingJobs",
  withMigrations(
    jobStateSchema.extend({
      task: z.object({ userId: idSchema, receiptId: idSchema }),
    }),
    [
      ({ userId, receiptId, expiresAt }) => ({
        task: { userId, receiptId },
        status: "ready",
        attemptCount: 0,
        retryAt: expiresAt,
      }),
    ],
  ),
);
