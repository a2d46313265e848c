import type { FailReason, Receipt } from "@notinha/domain/receipts/receipt";
import type { Transaction } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { getReceiptCollection } from "./collections";

export function failReceipt(
  { firestore }: FunctionServices,
  transaction: Transaction,
  receipt: Receipt,
  failReason: FailReason,
): void {
  transaction.set(getReceiptCollection(firestore).doc(receipt.id), {
    ...receipt,
    status: "failed",
    failReason,
    fingerprints: null,
  });
}

/** Marks a receipt that awaits reading as processing. Returns it in any status, or null when it was deleted. */
export function startReadingAttempt(
  { firestore }: FunctionServices,
  receiptId: string,
  attemptCount: number,
): Promise<Receipt | null> {
  const reference = getReceiptCollection(firestore).doc(receiptId);
  return firestore.runTransaction(async (transaction) => {
    const receipt = (await transaction.get(reference)).data() ?? null;
    if (receipt?.status !== "queued" && receipt?.status !== "processing")
      return receipt;
    const started: Receipt = { ...receipt, status: "processing", attemptCount };
    transaction.set(reference, started);
    return started;
  });
}

/** Runs `writeResult` unless the receipt was discarded, deleted or taken over since `leased` was read. */
export function runIfLeaseHeld<Result>(
  { firestore }: FunctionServices,
  leased: Receipt,
  writeResult: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result | null> {
  return firestore.runTransaction(async (transaction) => {
    const current = (
      await transaction.get(getReceiptCollection(firestore).doc(leased.id))
    ).data();
    const isHeld =
      current?.status === "processing" &&
      current.attemptCount === leased.attemptCount;
    return isHeld ? writeResult(transaction) : null;
  });
}
