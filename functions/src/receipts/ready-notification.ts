import type { Receipt } from "@notinha/domain/receipts/receipt";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { type PreparedWrite, updateDocument } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getNotificationCollection } from "../notifications/collections";
import { sendNotification } from "../notifications/send-notification";

function getNotificationId(receiptId: string): string {
  return createHashId("receiptReady", receiptId);
}

export function sendReadyNotification(
  services: FunctionServices,
  { id, userId, store, lineCount }: Receipt,
): Promise<void> {
  return sendNotification(services, {
    id: getNotificationId(id),
    userId,
    type: "receiptReady",
    targetId: id,
    storeName: store?.name ?? null,
    lineCount,
  });
}

export function deleteReadyNotification(
  firestore: Firestore,
  transaction: Transaction,
  receiptId: string,
): void {
  transaction.delete(
    getNotificationCollection(firestore).doc(getNotificationId(receiptId)),
  );
}

export async function prepareReadyNotificationRead(
  firestore: Firestore,
  transaction: Transaction,
  receiptId: string,
): Promise<PreparedWrite<null>> {
  const reference = getNotificationCollection(firestore).doc(
    getNotificationId(receiptId),
  );
  const snapshot = await transaction.get(reference);
  return {
    result: null,
    write() {
      if (snapshot.exists)
        updateDocument(transaction, snapshot, { read: true });
    },
  };
}
