import type { receiptOperations } from "@notinha/domain/receipts/operations";
import {
  PENDING_STATUSES,
  type Receipt,
} from "@notinha/domain/receipts/receipt";

import { updateDocument } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { LEASE_DURATION_MS } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import { getReceiptDirectory } from "./media/image-paths";
import {
  getReadingJobCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { addReceiptJob } from "./reading-jobs";
import { deleteReadyNotification } from "./ready-notification";
import { requireStatus } from "./require-status";

/** The receipt is deleted last, so that maintenance can finish after a failure. */
export async function deleteDiscardedReceipt(
  { firestore, mediaStorage }: FunctionServices,
  { id, userId }: Pick<Receipt, "id" | "userId">,
): Promise<void> {
  await mediaStorage.deleteDirectory(getReceiptDirectory(userId, id));
  await getReceiptCollection(firestore).doc(id).delete();
}

export const discardReceipt: OperationHandler<
  typeof receiptOperations.discardReceipt
> = async (services, user, { receiptId }) => {
  const { firestore } = services;
  const reference = getReceiptCollection(firestore).doc(receiptId);
  const jobId = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const receipt = snapshot.data();
    if (receipt?.userId !== user.id) return null;
    requireStatus(receipt, [...PENDING_STATUSES, "discarded"]);
    updateDocument(transaction, snapshot, {
      status: "discarded",
      fingerprints: null,
    });
    transaction.delete(getReceiptDetailCollection(firestore).doc(receiptId));
    deleteReadyNotification(firestore, transaction, receiptId);
    // Delayed, so that it runs only if this request fails before its end.
    return addReceiptJob(services, transaction, receipt, LEASE_DURATION_MS);
  });
  if (!jobId) return {};
  await deleteDiscardedReceipt(services, { id: receiptId, userId: user.id });
  await getReadingJobCollection(firestore).doc(jobId).delete();
  return {};
};
