import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import type {
  ReadingResult,
  SeveralPurchases,
} from "@notinha/domain/reading/receipt-reading";
import type { Receipt } from "@notinha/domain/receipts/receipt";

import { runJob } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import { getReadingJobCollection } from "./collections";
import { deleteDiscardedReceipt } from "./discard-receipt";
import { getImageFilePath } from "./media/image-paths";
import { sendReadyNotification } from "./ready-notification";
import {
  failReceipt,
  runIfLeaseHeld,
  startReadingAttempt,
} from "./receipt-attempts";
import { saveReading } from "./save-reading";
import { splitReceipt } from "./split-receipt";

const MAX_ATTEMPT_COUNT = 3;

export type ReceiptReader = (
  images: Buffer[],
  today: LocalDate,
) => Promise<ReadingResult | SeveralPurchases>;

async function loadImage(
  { mediaStorage }: FunctionServices,
  imagePath: string,
): Promise<Buffer> {
  const image = await mediaStorage.read(getImageFilePath(imagePath, "full"));
  if (!image)
    throw new Error(
      "The media storage has no file for one of the receipt's imagePaths",
    );
  return image;
}

async function runAttempt(
  services: FunctionServices,
  claimed: Receipt,
  readReceipt: ReceiptReader,
): Promise<void> {
  if (claimed.attemptCount > MAX_ATTEMPT_COUNT) {
    await runIfLeaseHeld(services, claimed, (transaction) =>
      failReceipt(
        services,
        transaction,
        { ...claimed, attemptCount: MAX_ATTEMPT_COUNT },
        "processingError",
      ),
    );
    return;
  }
  const images = await Promise.all(
    claimed.imagePaths.map((imagePath) => loadImage(services, imagePath)),
  );
  const result = await readReceipt(
    images,
    getBrasiliaDate(services.clock.getTime()),
  );
  if ("imageIndexesByPurchase" in result) {
    await splitReceipt(services, claimed, result.imageIndexesByPurchase);
  } else if ("failReason" in result) {
    await runIfLeaseHeld(services, claimed, (transaction) =>
      failReceipt(services, transaction, claimed, result.failReason),
    );
  } else {
    await saveReading(services, claimed, result);
  }
}

/** Reads the job's receipt, or finishes the step that an earlier attempt or request left undone. */
export function processReadingJob(
  services: FunctionServices,
  jobId: string,
  readReceipt: ReceiptReader,
): Promise<void> {
  return runJob(
    services,
    getReadingJobCollection,
    jobId,
    async ({ receiptId }, attemptCount) => {
      const receipt = await startReadingAttempt(
        services,
        receiptId,
        attemptCount,
      );
      switch (receipt?.status) {
        case "processing":
          return runAttempt(services, receipt, readReceipt);
        case "ready":
          return sendReadyNotification(services, receipt);
        case "discarded":
          return deleteDiscardedReceipt(services, receipt);
      }
    },
  );
}
