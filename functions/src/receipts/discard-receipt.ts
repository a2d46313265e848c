import type { receiptOperations } from "@notinha/domain/receipts/operations";
import {
  PENDING_STATUSES,
  type Receipt,
} from "@notinha/domain/receipts/receipt";

import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getReceiptDirectory } from "./media/image-paths";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { LEASE_DURATION_MS } from "./reading-jobs";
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
  const { firestore, clock } = services;
  const reference = getReceiptCollection(firestore).doc(receiptId);
  const discardedReceipt = await firestore.runTransaction(
    async (transaction) => {
      const receipt = (await transaction.get(reference)).data();
      if (receipt?.userId !== user.id) return null;
      requireStatus(receipt, [...PENDING_STATUSES, "discarded"]);
      transaction.update(reference, {
        status: "discarded",
        fingerprints: null,
        leaseExpiresAt: clock.getTime() + LEASE_DURATION_MS,
      });
      transaction.delete(getReceiptDetailCollection(firestore).doc(receiptId));
      deleteReadyNotification(firestore, transaction, receiptId);
      return receipt;
    },
  );
  if (discardedReceipt)
    await deleteDiscardedReceipt(services, discardedReceipt);
  return {};
};
