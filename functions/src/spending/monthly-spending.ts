import { getMonth } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import {
  addCategoryAmounts,
  listCategoryAmounts,
  type SpendingLine,
  splitReceiptByCategory,
} from "@notinha/domain/spending/monthly-spending";
import type { Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getMonthlySpendingCollection } from "./collections";

export type Purchase = {
  userId: string;
  purchasedAt: LocalDate;
  totalCents: number | null;
  /** Shared and private lines alike. */
  lines: SpendingLine[];
};

/** Adds a receipt to its month. Call it in the transaction that publishes the receipt, so that it counts once. */
export async function prepareMonthlySpending(
  { firestore }: FunctionServices,
  transaction: Transaction,
  { userId, purchasedAt, totalCents, lines }: Purchase,
): Promise<PreparedWrite<null>> {
  const month = getMonth(purchasedAt);
  const reference = getMonthlySpendingCollection(firestore).doc(
    `${userId}_${month}`,
  );
  const stored = (await transaction.get(reference)).data();
  const spending = {
    userId,
    month,
    receiptCount: (stored?.receiptCount ?? 0) + 1,
    categoryCents: addCategoryAmounts(
      stored?.categoryCents ?? {},
      listCategoryAmounts(splitReceiptByCategory(lines, totalCents)),
    ),
  };
  return {
    result: null,
    write: () => transaction.set(reference, spending),
  };
}
