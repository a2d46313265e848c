import { retry } from "es-toolkit";
import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import type { ReceiptReading } from "@notinha/domain/reading/receipt-reading";
import {
  createQueuedReceipt,
  type Receipt,
} from "@notinha/domain/receipts/receipt";
import { preparePublication } from "@notinha/domain/receipts/review/publication";
import { createReviewDraft } from "@notinha/domain/receipts/review/review-draft";
import { requireData } from "@notinha/functions/core/collection";
import type { FunctionServices } from "@notinha/functions/core/services";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
  getUploadCollection,
} from "@notinha/functions/receipts/collections";
import { saveReading } from "@notinha/functions/receipts/save-reading";
import { uploadImage } from "@notinha/functions/receipts/uploads";

import { processPendingJobs } from "@/test/support/price-factories";

import { runUserOperation } from "../control/run-user-operation";
import {
  renderReceipt,
  TABLE_PHOTO,
} from "../receipt-generator/render-receipt";
import type { SampleReceipt } from "../receipt-generator/sample-receipt";
import { createSampleReading } from "../samples/purchase";

/** Stores a receipt without a reading job, so that it keeps the status in `changes`. */
export async function addReceipt(
  services: FunctionServices,
  user: User,
  changes: Partial<Receipt>,
  photographedPurchase?: SampleReceipt,
): Promise<Receipt> {
  const id = randomUUID();
  const imagePaths = photographedPurchase
    ? [
        await uploadImage(
          services,
          user.id,
          id,
          await renderReceipt(photographedPurchase, TABLE_PHOTO),
        ),
      ]
    : [];
  // Submitting a receipt deletes its upload record, which would otherwise expire with the photo.
  await getUploadCollection(services.firestore).doc(id).delete();
  const receipt = {
    ...createQueuedReceipt(id, user.id, imagePaths, services.clock.getTime()),
    ...changes,
  };
  await getReceiptCollection(services.firestore).doc(id).set(receipt);
  return receipt;
}

/** Runs everything that follows the OCR. Returns the ready receipt's id. */
export async function addReadyReceipt(
  services: FunctionServices,
  user: User,
  reading: ReceiptReading,
  photographedPurchase?: SampleReceipt,
): Promise<string> {
  const receipt = await addReceipt(
    services,
    user,
    { status: "processing" },
    photographedPurchase,
  );
  // As its job would: other tests in the same project can hold the emulator's locks for too long.
  await retry(() => saveReading(services, receipt, reading), { retries: 2 });
  return receipt.id;
}

/** Publishes the ready receipt `id` without any edit, and waits until its prices are indexed. */
export async function publishReadyReceipt(
  services: FunctionServices,
  user: User,
  id: string,
  { isShared }: { isShared: boolean },
): Promise<void> {
  const { firestore, clock } = services;
  const receipt = requireData(
    await getReceiptCollection(firestore).doc(id).get(),
  );
  const detail = requireData(
    await getReceiptDetailCollection(firestore).doc(id).get(),
  );
  const publication = preparePublication(
    createReviewDraft(receipt, detail, isShared),
    detail,
    clock.getTime(),
  );
  if ("blocker" in publication)
    throw new Error(`Publication is blocked by ${publication.blocker}`);
  await runUserOperation(services, {
    userId: user.id,
    name: "publishReceipt",
    input: publication.input,
  });
  await processPendingJobs(services);
}

export async function publishPurchase(
  services: FunctionServices,
  user: User,
  purchase: SampleReceipt,
  options: { isShared: boolean },
): Promise<void> {
  const reading = createSampleReading(purchase);
  const id = await addReadyReceipt(services, user, reading);
  await publishReadyReceipt(services, user, id, options);
}
