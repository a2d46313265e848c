import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { deleteReadyNotification } from "./ready-notification";

/**
 * Returns the photos of the receipt that a new submission extends, and deletes that receipt. One
 * that was published or discarded meanwhile stays as it is, and the new photos are read alone.
 */
export async function prepareExtension(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  receiptId: string,
): Promise<PreparedWrite<string[]> | null> {
  const reference = getReceiptCollection(firestore).doc(receiptId);
  const receipt = (await transaction.get(reference)).data();
  if (
    receipt?.userId !== userId ||
    !["ready", "failed"].includes(receipt.status)
  )
    return null;
  return {
    result: receipt.imagePaths,
    write() {
      transaction.delete(reference);
      transaction.delete(getReceiptDetailCollection(firestore).doc(receiptId));
      deleteReadyNotification(firestore, transaction, receiptId);
    },
  };
}
