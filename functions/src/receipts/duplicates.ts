import {
  type Fingerprints,
  isSameOwnPurchase,
  isSamePurchase,
} from "@notinha/domain/receipts/fingerprints";
import { compact } from "es-toolkit";
import {
  type Firestore,
  Filter,
  type Transaction,
} from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import { getFingerprintCollection, getReceiptCollection } from "./collections";

/** Bounds the query for a user who often buys an identical basket. */
const MAX_SIMILAR_RECEIPT_COUNT = 50;

function listClaimIds({ accessKey, purchase }: Fingerprints): string[] {
  return compact([accessKey, purchase]);
}

export async function isPublishedByAnyone(
  firestore: Firestore,
  transaction: Transaction,
  fingerprints: Fingerprints,
): Promise<boolean> {
  const claims = await getDocumentsById(
    getFingerprintCollection(firestore),
    listClaimIds(fingerprints),
    transaction,
  );
  return [...claims.values()].some((claim) =>
    isSamePurchase(claim, fingerprints),
  );
}

export async function isSubmittedByUser(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  fingerprints: Fingerprints,
): Promise<boolean> {
  const filters = (["accessKey", "purchase", "basket"] as const)
    .filter((field) => fingerprints[field] !== null)
    .map((field) =>
      Filter.where(`fingerprints.${field}`, "==", fingerprints[field]),
    );
  const similarReceipts = await transaction.get(
    getReceiptCollection(firestore)
      .where("userId", "==", userId)
      .where(Filter.or(...filters))
      .limit(MAX_SIMILAR_RECEIPT_COUNT),
  );
  return compact(
    similarReceipts.docs.map((snapshot) => snapshot.data().fingerprints),
  ).some((other) => isSameOwnPurchase(other, fingerprints));
}

export function claimFingerprints(
  firestore: Firestore,
  transaction: Transaction,
  fingerprints: Fingerprints,
): void {
  const { accessKey, purchase } = fingerprints;
  for (const claimId of listClaimIds(fingerprints)) {
    transaction.set(getFingerprintCollection(firestore).doc(claimId), {
      accessKey,
      purchase,
    });
  }
}
