import type { receiptOperations } from "@notinha/domain/receipts/operations";
import {
  PENDING_STATUSES,
  type Receipt,
} from "@notinha/domain/receipts/receipt";
import type { Transaction } from "firebase-admin/firestore";

import type { OperationHandler } from "../core/feature";
import { LEASE_DURATION_MS } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import {
  getReadingJobCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { addReceiptJob } from "./reading-jobs";
import { deleteReadyNotification } from "./ready-notification";
import { requireStatus } from "./require-status";

/** The receipt is deleted last, so that its job can finish after a failure. */
export async function deleteDiscardedReceipt(
  { firestore, mediaStorage }: FunctionServices,
  { id, imagePaths }: Receipt,
): Promise<void> {
  for (const imagePath of imagePaths)
    await mediaStorage.deleteDirectory(imagePath);
  await getReceiptCollection(firestore).doc(id).delete();
}

/** Returns the id of the job that deletes the receipt and its photos after `delayMs`. */
export function markDiscarded(
  services: FunctionServices,
  transaction: Transaction,
  receipt: Receipt,
  delayMs?: number,
): string {
  const { firestore } = services;
  transaction.set(getReceiptCollection(firestore).doc(receipt.id), {
    ...receipt,
    status: "discarded",
    fingerprints: null,
  });
  transaction.delete(getReceiptDetailCollection(firestore).doc(receipt.id));
  deleteReadyNotification(firestore, transaction, receipt.id);
  return addReceiptJob(services, transaction, receipt, delayMs);
}

export const discardReceipt: OperationHandler<
  typeof receiptOperations.discardReceipt
> = async (services, user, { receiptId }) => {
  const { firestore } = services;
  const reference = getReceiptCollection(firestore).doc(receiptId);
  const discard = await firestore.runTransaction(async (transaction) => {
    const receipt = (await transaction.get(reference)).data();
    if (receipt?.userId !== user.id) return null;
    requireStatus(receipt, [...PENDING_STATUSES, "discarded"]);
    // Delayed, so that the job runs only if this request fails before its end.
    const jobId = markDiscarded(
      services,
      transaction,
      receipt,
      LEASE_DURATION_MS,
    );
    return { receipt, jobId };
  });
  if (!discard) return {};
  await deleteDiscardedReceipt(services, discard.receipt);
  await getReadingJobCollection(firestore).doc(discard.jobId).delete();
  return {};
};
