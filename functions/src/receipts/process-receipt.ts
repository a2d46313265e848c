import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ReadingResult } from "@notinha/domain/reading/receipt-reading";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import * as logger from "firebase-functions/logger";

import type { FunctionServices } from "../core/services";
import { getImageFilePath } from "./media/image-paths";
import { getReadingJobCollection } from "./collections";
import {
  claimReceipt,
  failReceipt,
  releaseReceipt,
  runIfLeaseHeld,
} from "./receipt-attempts";
import { saveReading } from "./save-reading";

export type ReadReceipt = (
  images: Buffer[],
  today: LocalDate,
) => Promise<ReadingResult>;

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
  readReceipt: ReadReceipt,
): Promise<void> {
  const images = await Promise.all(
    claimed.imagePaths.map((imagePath) => loadImage(services, imagePath)),
  );
  const result = await readReceipt(
    images,
    getBrasiliaDate(services.clock.getTime()),
  );
  if ("failReason" in result) {
    await runIfLeaseHeld(services, claimed, (transaction) =>
      failReceipt(services, transaction, claimed, result.failReason),
    );
  } else {
    await saveReading(services, claimed, result);
  }
}

/** Makes one attempt at the job's receipt. An attempt that throws queues the next one. */
export async function processReadingJob(
  services: FunctionServices,
  jobId: string,
  readReceipt: ReadReceipt,
): Promise<void> {
  const jobReference = getReadingJobCollection(services.firestore).doc(jobId);
  const job = (await jobReference.get()).data();
  if (!job) return;
  const [claimed] = await Promise.all([
    claimReceipt(services, job.receiptId),
    jobReference.delete(),
  ]);
  if (!claimed) return;

  try {
    await runAttempt(services, claimed, readReceipt);
  } catch (error) {
    logger.error(`Reading attempt ${claimed.attemptCount} failed`, error);
    await releaseReceipt(services, claimed);
  }
}
