import {
  type LearnedMatch,
  removeConfirmation,
} from "@notinha/domain/products/learned-match";
import type { LineReading } from "@notinha/domain/reading/receipt-reading";
import { getEditSimilarity } from "@notinha/domain/search/word-similarity";
import { getChainId } from "@notinha/domain/stores/tax-id";
import { normalizeText } from "@notinha/domain/text";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { deleteMatchingDocuments } from "../core/delete-documents";
import { drainQuery } from "../core/drain-query";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getLearnedMatchCollection } from "./collections";
import { queryProposals } from "./name-proposals";

/** A misread or reused code belongs to another product, which shows in the description beside it. */
const MIN_CODE_DESCRIPTION_SIMILARITY = 0.7;

export type PrintedLine = Pick<
  LineReading,
  "rawText" | "code" | "barcode" | "unit"
>;

type MatchKey = { id: string; type: "barcode" | "code" | "description" };

export function getBarcodeKeyId(barcode: string): string {
  return createHashId("barcode", barcode);
}

/**
 * Returns the keys of a line's learned matches, most specific first. A barcode is the line's only key, because truncation
 * gives several barcodes one description. A code means something only in its own chain.
 */
export function listMatchKeys(
  { rawText, code, barcode, unit }: PrintedLine,
  taxId: string | null,
): MatchKey[] {
  if (barcode) return [{ type: "barcode", id: getBarcodeKeyId(barcode) }];
  const chainId = getChainId(taxId);
  const description = normalizeText(rawText);
  const keys: MatchKey[] = [];
  if (chainId && code)
    keys.push({
      type: "code",
      id: createHashId("code", chainId, code.replace(/^0+/, ""), unit),
    });
  if (description)
    keys.push({
      type: "description",
      id: createHashId("description", chainId, description, unit),
    });
  return keys;
}

export function appliesToLine(
  match: LearnedMatch,
  key: MatchKey,
  { rawText }: PrintedLine,
): boolean {
  return (
    key.type !== "code" ||
    getEditSimilarity(match.description, normalizeText(rawText)) >=
      MIN_CODE_DESCRIPTION_SIMILARITY
  );
}

/** Deletes a match that leads to no product, because its description may be all that is left of a private line. */
export function saveLearnedMatch(
  transaction: Transaction,
  reference: DocumentReference<LearnedMatch>,
  match: LearnedMatch,
): void {
  if (match.productId === null && match.confirmations.length === 0)
    transaction.delete(reference);
  else transaction.set(reference, match);
}

/** Removes the user's own confirmations and typed names. Products and the matches that apply to everyone link to no user. */
export async function anonymizeUserProducts(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await drainQuery(
    getLearnedMatchCollection(firestore).where(
      "userIds",
      "array-contains",
      userId,
    ),
    (transaction, snapshot) =>
      saveLearnedMatch(
        transaction,
        snapshot.ref,
        removeConfirmation(snapshot.data(), userId),
      ),
  );
  await deleteMatchingDocuments(queryProposals(firestore, "userId", userId));
}
