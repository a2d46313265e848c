import {
  PENDING_STATUSES,
  type Receipt,
  type ReceiptDetail,
  receiptDetailSchema,
  receiptSchema,
} from "@notinha/domain/receipts/receipt";
import { noop } from "es-toolkit";
import {
  collection,
  doc,
  getDoc,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { callOperation } from "./operations";
import { runRequest } from "./request";
import {
  createDocumentSubscription,
  createQuerySubscription,
  type Subscription,
} from "./subscriptions";

export type ReceiptGroup = "pending" | "published";

const GROUP_CONSTRAINTS = {
  pending: [
    where("status", "in", PENDING_STATUSES),
    orderBy("createdAt", "desc"),
  ],
  published: [
    where("status", "==", "published"),
    orderBy("purchasedAt", "desc"),
    orderBy("publishedAt", "desc"),
  ],
};

export function createReceiptListSubscription(
  { firestore }: FirebaseClient,
  userId: string,
  group: ReceiptGroup,
  maxCount: number,
): Subscription<Receipt[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "receipts"),
      where("userId", "==", userId),
      ...GROUP_CONSTRAINTS[group],
      limit(maxCount),
    ),
    receiptSchema,
  );
}

export function createReceiptSubscription(
  { firestore }: FirebaseClient,
  receiptId: string,
): Subscription<Receipt | null> {
  return createDocumentSubscription(
    doc(firestore, "receipts", receiptId),
    receiptSchema,
  );
}

export function createReceiptDetailSubscription(
  { firestore }: FirebaseClient,
  receiptId: string,
): Subscription<ReceiptDetail | null> {
  return createDocumentSubscription(
    doc(firestore, "receiptDetails", receiptId),
    receiptDetailSchema,
  );
}

/** Resolves once the open listeners have the receipt, so that its row passes from the queue to the list without a gap. */
export async function submitReceipt(
  firebase: FirebaseClient,
  receiptId: string,
  imagePaths: string[],
  extendedReceiptId?: string,
): Promise<void> {
  await callOperation(firebase, "submitReceipt", {
    receiptId,
    imagePaths,
    extendedReceiptId,
  });
  // The server has confirmed the receipt, so a failure of this read only delays the row.
  await runRequest(firebase, () =>
    getDoc(doc(firebase.firestore, "receipts", receiptId)),
  ).catch(noop);
}
