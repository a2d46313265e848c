import type { Receipt } from "@notinha/domain/receipts/receipt";
import { milliseconds } from "date-fns";
import type { Transaction } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { getReadingJobCollection, getReceiptCollection } from "./collections";

export const PROCESSING_TIMEOUT_SECONDS = 180;

/** Longer than the function's timeout, so an expired lease means that its worker has stopped. */
export const LEASE_DURATION_MS = milliseconds({
  seconds: PROCESSING_TIMEOUT_SECONDS + 30,
});

/** Stores `receipt` as queued, with the job that starts its reading. */
export function enqueueReceipt(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  receipt: Receipt,
): void {
  const leaseExpiresAt = clock.getTime() + LEASE_DURATION_MS;
  transaction.set(getReceiptCollection(firestore).doc(receipt.id), {
    ...receipt,
    status: "queued",
    failReason: null,
    leaseExpiresAt,
  });
  transaction.create(getReadingJobCollection(firestore).doc(), {
    userId: receipt.userId,
    receiptId: receipt.id,
    expiresAt: leaseExpiresAt,
  });
}
