import { compareOwnReceipts } from "@notinha/domain/receipts/compare-own-receipts";
import {
  type Fingerprints,
  isSamePurchase,
  listClaimIds,
} from "@notinha/domain/receipts/fingerprints";
import type {
  ReadReceipt,
  Receipt,
  ReceiptStatus,
} from "@notinha/domain/receipts/receipt";
import { compact, union } from "es-toolkit";
import {
  type Firestore,
  Filter,
  type Transaction,
} from "firebase-admin/firestore";

import {
  getDocumentsById,
  listData,
  type PreparedWrite,
} from "../core/collection";
import {
  getFingerprintCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";

/** Bounds the query for a user who often buys an identical basket. */
const MAX_SIMILAR_RECEIPT_COUNT = 50;

export type EarlierSubmissions = {
  isDuplicate: boolean;
  /** The user's own receipt that this one repeats. */
  duplicateOfId: string | null;
  /** The user's own incomplete receipts that this one contains. */
  parts: ReadReceipt[];
  /** A deleted receipt of this purchase still counts in an earlier month. */
  isAlreadyCounted: boolean;
};

function listReceiptClaimIds({ fingerprints, claimIds }: Receipt): string[] {
  return union(claimIds, fingerprints ? listClaimIds(fingerprints) : []);
}

function createSimilarityFilter(
  { purchasedAt }: Receipt,
  variants: Fingerprints[],
): Filter {
  const hashFilters = (["accessKey", "purchase", "basket"] as const).flatMap(
    (field) =>
      compact(variants.map((variant) => variant[field])).map((hash) =>
        Filter.where(`fingerprints.${field}`, "==", hash),
      ),
  );
  const undatedFilter = Filter.and(
    Filter.where("status", "==", "ready"),
    Filter.where("purchasedAt", "==", null),
  );
  const dateFilters = purchasedAt
    ? [Filter.where("purchasedAt", "==", purchasedAt)]
    : [];
  return Filter.or(...hashFilters, ...dateFilters, undatedFilter);
}

async function listSimilarOwnReceipts(
  firestore: Firestore,
  transaction: Transaction,
  receipt: Receipt,
  variants: Fingerprints[],
  statuses: ReceiptStatus[],
): Promise<ReadReceipt[]> {
  const { docs } = await transaction.get(
    getReceiptCollection(firestore)
      .where("userId", "==", receipt.userId)
      .where(createSimilarityFilter(receipt, variants))
      .limit(MAX_SIMILAR_RECEIPT_COUNT),
  );
  const receipts = listData(docs).filter(
    ({ id, status }) => id !== receipt.id && statuses.includes(status),
  );
  const details = await getDocumentsById(
    getReceiptDetailCollection(firestore),
    receipts.map(({ id }) => id),
    transaction,
  );
  return receipts.flatMap((other) => {
    const detail = details.get(other.id);
    return detail ? [{ receipt: other, detail }] : [];
  });
}

/**
 * Compares a receipt with everyone's published receipts, and with its owner's receipts that have one of `ownStatuses`.
 * `variants` are its fingerprints as read and as corrected.
 */
export async function findEarlierSubmissions(
  firestore: Firestore,
  transaction: Transaction,
  content: ReadReceipt,
  variants: Fingerprints[],
  ownStatuses: ReceiptStatus[],
): Promise<EarlierSubmissions> {
  const ownReceipts = await listSimilarOwnReceipts(
    firestore,
    transaction,
    content.receipt,
    variants,
    ownStatuses,
  );
  const listRelated = (relation: "duplicate" | "replacement"): ReadReceipt[] =>
    ownReceipts.filter((earlier) =>
      variants.some(
        (fingerprints) =>
          compareOwnReceipts(
            { ...content, receipt: { ...content.receipt, fingerprints } },
            earlier,
          ) === relation,
      ),
    );
  const [original] = listRelated("duplicate");
  const parts = listRelated("replacement");

  const partClaimIds = parts
    .filter(({ receipt }) => receipt.status === "published")
    .flatMap(({ receipt }) => listReceiptClaimIds(receipt));
  const storedClaims = await getDocumentsById(
    getFingerprintCollection(firestore),
    variants.flatMap(listClaimIds).filter((id) => !partClaimIds.includes(id)),
    transaction,
  );
  const claims = [...storedClaims.values()].filter((claim) =>
    variants.some((variant) => isSamePurchase(claim, variant)),
  );
  return {
    isDuplicate:
      original !== undefined || claims.some(({ isWithdrawn }) => !isWithdrawn),
    duplicateOfId: original?.receipt.id ?? null,
    parts,
    isAlreadyCounted: claims.some(({ isWithdrawn }) => isWithdrawn),
  };
}

export function claimFingerprints(
  firestore: Firestore,
  transaction: Transaction,
  variants: Fingerprints[],
): void {
  for (const { basket, date, ...claim } of variants) {
    for (const claimId of listClaimIds(claim))
      transaction.set(getFingerprintCollection(firestore).doc(claimId), {
        ...claim,
        isWithdrawn: false,
      });
  }
}

/** Lets the purchase be published again. With `staysCounted`, its claims remain as withdrawn, so that it does not count again. */
export async function prepareClaimRelease(
  firestore: Firestore,
  transaction: Transaction,
  receipt: Receipt,
  staysCounted: boolean,
): Promise<PreparedWrite<null>> {
  const collection = getFingerprintCollection(firestore);
  const claims = await getDocumentsById(
    collection,
    listReceiptClaimIds(receipt),
    transaction,
  );
  return {
    result: null,
    write() {
      for (const [claimId, claim] of claims) {
        const reference = collection.doc(claimId);
        if (staysCounted)
          transaction.set(reference, { ...claim, isWithdrawn: true });
        else transaction.delete(reference);
      }
    },
  };
}
