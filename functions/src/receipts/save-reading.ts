import type { User } from "@notinha/domain/accounts/user";
import { getAccessKeyMonth } from "@notinha/domain/fiscal/access-key";
import type { ReceiptReading } from "@notinha/domain/reading/receipt-reading";
import {
  createFingerprints,
  type Fingerprints,
} from "@notinha/domain/receipts/fingerprints";
import { correctPrintedUnit } from "@notinha/domain/receipts/printed-units";
import {
  getPrivateReason,
  inheritPrivateLines,
} from "@notinha/domain/receipts/private-reason";
import {
  type ReadReceipt,
  type Receipt,
  type ReceiptDetail,
  receiptLineSchema,
} from "@notinha/domain/receipts/receipt";
import { partition, zipWith } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { createHashId } from "../core/hash";
import { findUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { matchProducts } from "../products/match-products";
import { matchStore } from "../stores/match-store";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { markDiscarded } from "./discard-receipt";
import { findEarlierSubmissions } from "./duplicates";
import { sendReadyNotification } from "./ready-notification";
import { failReceipt, runIfLeaseHeld } from "./receipt-attempts";

async function createDetail(
  services: FunctionServices,
  user: User,
  receiptId: string,
  reading: ReceiptReading,
): Promise<Omit<ReceiptDetail, "printedStore">> {
  const { taxId, accessKey, businessType } = reading;
  const readLines = reading.lines.map(correctPrintedUnit);
  const matches = await matchProducts(services, {
    userId: user.id,
    taxId,
    lines: readLines,
  });
  const lines = zipWith(readLines, matches, (readLine, match, index) => {
    const line = receiptLineSchema.parse({
      ...readLine,
      ...match,
      id: createHashId(receiptId, index),
      shared: false,
      edited: false,
    });
    const privateReason = getPrivateReason(line, businessType);
    return {
      ...line,
      privateReason,
      shared: user.defaultShare && !privateReason,
    };
  });
  return {
    id: receiptId,
    userId: user.id,
    taxId,
    purchaseTime: reading.purchaseTime,
    accessKeyMonth: accessKey && getAccessKeyMonth(accessKey),
    adjustmentCents: reading.adjustmentCents,
    hasMissingSection: reading.hasMissingSection,
    businessType,
    replacesPart: false,
    isRedated: false,
    lines,
  };
}

/** Returns false for a duplicate. */
async function saveUnlessDuplicate(
  services: FunctionServices,
  transaction: Transaction,
  { receipt, detail }: ReadReceipt,
  fingerprints: Fingerprints,
): Promise<boolean> {
  const { firestore } = services;
  const { isDuplicate, duplicateOfId, parts, isAlreadyCounted } =
    await findEarlierSubmissions(
      firestore,
      transaction,
      { receipt, detail },
      [fingerprints],
      ["ready", "published"],
    );
  if (isDuplicate) {
    failReceipt(
      services,
      transaction,
      { ...receipt, duplicateOfId },
      "duplicate",
    );
    return false;
  }

  // A published part stays until the whole is published.
  const [publishedParts, pendingParts] = partition(
    parts,
    (part) => part.receipt.status === "published",
  );
  for (const part of pendingParts)
    markDiscarded(services, transaction, part.receipt);
  transaction.set(getReceiptCollection(firestore).doc(receipt.id), {
    ...receipt,
    status: "ready",
    fingerprints,
    isAlreadyCounted,
  });
  transaction.set(getReceiptDetailCollection(firestore).doc(receipt.id), {
    ...detail,
    replacesPart: publishedParts.length > 0,
    lines: inheritPrivateLines(
      detail.lines,
      publishedParts.flatMap((part) => part.detail.lines),
    ),
  });
  return true;
}

/** Matches the store and the products, and leaves the receipt ready, or failed as a duplicate. Nothing public is written. */
export async function saveReading(
  services: FunctionServices,
  claimed: Receipt,
  reading: ReceiptReading,
): Promise<void> {
  const { firestore } = services;
  const user = await findUser(firestore, claimed.userId);
  if (!user) return;

  const [{ store, printedStore }, lineDetail] = await Promise.all([
    matchStore(services, reading, user),
    createDetail(services, user, claimed.id, reading),
  ]);
  const detail = { ...lineDetail, printedStore };
  const fingerprints = createFingerprints(reading, createHashId);
  const receipt: Receipt = {
    ...claimed,
    store,
    purchasedAt: reading.purchaseDate,
    totalCents: reading.totalCents,
    lineCount: detail.lines.length,
    duplicateOfId: null,
  };

  const isReady = await runIfLeaseHeld(services, claimed, (transaction) =>
    saveUnlessDuplicate(
      services,
      transaction,
      { receipt, detail },
      fingerprints,
    ),
  );
  if (isReady) await sendReadyNotification(services, receipt);
}
