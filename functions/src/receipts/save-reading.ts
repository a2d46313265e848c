import type { User } from "@notinha/domain/accounts/user";
import { getAccessKeyMonth } from "@notinha/domain/fiscal/access-key";
import type { ReceiptReading } from "@notinha/domain/reading/receipt-reading";
import { createFingerprints } from "@notinha/domain/receipts/fingerprints";
import type { Receipt, ReceiptDetail } from "@notinha/domain/receipts/receipt";
import { zipWith } from "es-toolkit";

import { createHashId } from "../core/hash";
import { findUser } from "../core/require-user";
import type { FunctionServices } from "../core/services";
import { matchProducts } from "../products/match-products";
import { matchStore } from "../stores/match-store";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { isPublishedByAnyone, isSubmittedByUser } from "./duplicates";
import { sendReadyNotification } from "./ready-notification";
import { failReceipt, runIfLeaseHeld } from "./receipt-attempts";

async function createDetail(
  services: FunctionServices,
  user: User,
  receiptId: string,
  reading: ReceiptReading,
): Promise<ReceiptDetail> {
  const {
    taxId,
    purchaseTime,
    accessKey,
    adjustmentCents,
    hasMissingSection,
    lines,
  } = reading;
  const matches = await matchProducts(services, {
    userId: user.id,
    taxId,
    lines,
  });
  return {
    id: receiptId,
    userId: user.id,
    taxId,
    purchaseTime,
    accessKeyMonth: accessKey && getAccessKeyMonth(accessKey),
    adjustmentCents,
    hasMissingSection,
    lines: zipWith(lines, matches, (line, match, index) => ({
      ...line,
      ...match,
      id: createHashId(receiptId, index),
      shared: user.defaultShare,
      edited: false,
    })),
  };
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

  const [store, detail] = await Promise.all([
    matchStore(services, reading, user.homeCity?.id ?? null),
    createDetail(services, user, claimed.id, reading),
  ]);
  const fingerprints = createFingerprints(reading, createHashId);
  const receipt: Receipt = {
    ...claimed,
    store,
    purchasedAt: reading.purchaseDate,
    totalCents: reading.totalCents,
    lineCount: detail.lines.length,
  };

  const isReady = await runIfLeaseHeld(
    services,
    claimed,
    async (transaction) => {
      const isDuplicate =
        (await isPublishedByAnyone(firestore, transaction, fingerprints)) ||
        (await isSubmittedByUser(
          firestore,
          transaction,
          user.id,
          fingerprints,
        ));
      if (isDuplicate) {
        failReceipt(services, transaction, receipt, "duplicate");
        return false;
      }
      transaction.set(getReceiptCollection(firestore).doc(receipt.id), {
        ...receipt,
        status: "ready",
        fingerprints,
      });
      transaction.set(
        getReceiptDetailCollection(firestore).doc(receipt.id),
        detail,
      );
      return true;
    },
  );

  if (isReady) await sendReadyNotification(services, receipt);
}
