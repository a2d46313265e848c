import type { FailReason, Receipt } from "@notinha/domain/receipts/receipt";
import type { Transaction } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { getReceiptCollection } from "./collections";
import { deleteDiscardedReceipt } from "./discard-receipt";
import { enqueueReceipt, LEASE_DURATION_MS } from "./reading-jobs";

const MAX_ATTEMPT_COUNT = 3;
const RECOVERY_PAGE_SIZE = 100;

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
    leaseExpiresAt: null,
    fingerprints: null,
  });
}

/** Returns the receipt as claimed, or null when it is not queued: a repeated trigger claims nothing. */
export function claimReceipt(
  { firestore, clock }: FunctionServices,
  receiptId: string,
): Promise<Receipt | null> {
  const reference = getReceiptCollection(firestore).doc(receiptId);
  return firestore.runTransaction(async (transaction) => {
    const receipt = (await transaction.get(reference)).data();
    if (receipt?.status !== "queued") return null;
    const claimed: Receipt = {
      ...receipt,
      status: "processing",
      attemptCount: receipt.attemptCount + 1,
      leaseExpiresAt: clock.getTime() + LEASE_DURATION_MS,
    };
    transaction.set(reference, claimed);
    return claimed;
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
      current?.status === leased.status &&
      current.attemptCount === leased.attemptCount &&
      current.leaseExpiresAt === leased.leaseExpiresAt;
    return isHeld ? writeResult(transaction) : null;
  });
}

/** Queues the receipt again, or fails it after its last attempt. */
export async function releaseReceipt(
  services: FunctionServices,
  leased: Receipt,
): Promise<void> {
  await runIfLeaseHeld(services, leased, (transaction) => {
    if (leased.attemptCount < MAX_ATTEMPT_COUNT)
      enqueueReceipt(services, transaction, leased);
    else failReceipt(services, transaction, leased, "processingError");
  });
}

/** Resumes the receipts whose trigger was lost, whose worker was killed or whose discard was interrupted. */
export async function recoverExpiredLeases(
  services: FunctionServices,
): Promise<void> {
  const expired = await getReceiptCollection(services.firestore)
    .where("leaseExpiresAt", "<=", services.clock.getTime())
    .limit(RECOVERY_PAGE_SIZE)
    .get();
  for (const snapshot of expired.docs) {
    const receipt = snapshot.data();
    if (receipt.status === "discarded")
      await deleteDiscardedReceipt(services, receipt);
    else await releaseReceipt(services, receipt);
  }
}
