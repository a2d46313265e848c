import {
  createFingerprints,
  type Fingerprints,
} from "@notinha/domain/receipts/fingerprints";
import type {
  ReadReceipt,
  ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import { reconcileLines } from "@notinha/domain/receipts/reconciliation";
import { compact, uniq } from "es-toolkit";

import { createHashId } from "../core/hash";

/**
 * Returns the fingerprints of a reviewed receipt: one set for the tax id as read, and one for that of the chosen store.
 * The sum of the lines stands in for an unread total.
 */
export function listCorrectedFingerprints(
  { receipt, detail }: ReadReceipt,
  readLines: ReceiptLine[],
  storeTaxId: string | null,
): Fingerprints[] {
  const taxIds = uniq(compact([detail.taxId, storeTaxId]));
  const values = {
    accessKey: null,
    storeName: receipt.store?.name ?? null,
    totalCents:
      receipt.totalCents ??
      reconcileLines(detail.lines, detail, null).linesTotalCents,
    purchaseDate: receipt.purchasedAt,
    purchaseTime: detail.purchaseTime,
    lines: readLines,
  };
  return (taxIds.length > 0 ? taxIds : [null]).map((taxId) => ({
    ...createFingerprints({ ...values, taxId }, createHashId),
    accessKey: receipt.fingerprints?.accessKey ?? null,
  }));
}
