import { randomUUID } from "node:crypto";

import type { ReadReceipt } from "@notinha/domain/receipts/receipt";
import {
  changeMonthlySpending,
  getPurchaseMonth,
} from "@notinha/domain/spending/monthly-spending";
import { uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { getDocumentsById, type PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import {
  getMonthlySpendingCollection,
  getPurchaseMonthCollection,
} from "./collections";

/** Published receipts of one user, with shared and private lines alike. A corrected receipt is in both lists. */
export type SpendingChange = {
  userId: string;
  /** As they were stored. */
  removed: ReadReceipt[];
  /** As they will be stored. */
  added: ReadReceipt[];
};

/** Call it once in each transaction that publishes, changes or deletes a receipt. */
export async function prepareSpendingChange(
  { firestore }: FunctionServices,
  transaction: Transaction,
  { userId, removed, added }: SpendingChange,
): Promise<PreparedWrite<null>> {
  const collection = getMonthlySpendingCollection(firestore);
  const getDocumentId = (month: string): string => `${userId}_${month}`;
  const months = uniq([...removed, ...added].map(getPurchaseMonth));
  const storedMonths = await getDocumentsById(
    collection,
    months.map(getDocumentId),
    transaction,
  );
  return {
    result: null,
    write() {
      for (const month of months) {
        const reference = collection.doc(getDocumentId(month));
        transaction.delete(
          getPurchaseMonthCollection(firestore).doc(reference.id),
        );
        const spending = changeMonthlySpending(
          storedMonths.get(reference.id) ?? {
            month,
            receiptCount: 0,
            categoryCents: {},
          },
          removed,
          added,
        );
        if (spending.receiptCount > 0)
          transaction.set(reference, {
            ...spending,
            userId,
            revision: randomUUID(),
          });
        else transaction.delete(reference);
      }
    },
  };
}
