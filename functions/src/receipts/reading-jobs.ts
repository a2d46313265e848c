import type { Receipt } from "@notinha/domain/receipts/receipt";
import type { Transaction } from "firebase-admin/firestore";

import { drainQuery } from "../core/drain-query";
import { addJob } from "../core/jobs";
import type { FunctionServices } from "../core/services";
import { getReadingJobCollection, getReceiptCollection } from "./collections";

/** Returns the id of a job that does whatever the receipt's status leaves to do. */
export function addReceiptJob(
  services: FunctionServices,
  transaction: Transaction,
  { id, userId }: Pick<Receipt, "id" | "userId">,
  delayMs?: number,
): string {
  return addJob(
    services,
    transaction,
    getReadingJobCollection,
    { userId, receiptId: id },
    delayMs,
  );
}

/** Stores `receipt` as queued, with the job that starts its reading. */
export function enqueueReceipt(
  services: FunctionServices,
  transaction: Transaction,
  receipt: Receipt,
): void {
  transaction.set(getReceiptCollection(services.firestore).doc(receipt.id), {
    ...receipt,
    status: "queued",
    failReason: null,
  });
  addReceiptJob(services, transaction, receipt);
}

/** Version 1 recorded unfinished work as a lease on the receipt. This turns each expired one into a job. */
export function migrateReceiptLeases(
  services: FunctionServices,
): Promise<void> {
  return drainQuery(
    getReceiptCollection(services.firestore).where(
      "leaseExpiresAt",
      "<=",
      services.clock.getTime(),
    ),
    (transaction, snapshot) => {
      transaction.set(snapshot.ref, {
        ...snapshot.data(),
        leaseExpiresAt: null,
      });
      addReceiptJob(services, transaction, snapshot.data());
    },
  );
}
