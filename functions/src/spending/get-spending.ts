import {
  MAX_SPENDING_MONTH_COUNT,
  type spendingOperations,
} from "@notinha/domain/spending/operations";

import type { OperationHandler } from "../core/feature";
import { getMonthlySpendingCollection } from "./collections";

export const getSpending: OperationHandler<
  typeof spendingOperations.getSpending
> = async ({ firestore }, user) => {
  const snapshot = await getMonthlySpendingCollection(firestore)
    .where("userId", "==", user.id)
    .orderBy("month", "desc")
    .limit(MAX_SPENDING_MONTH_COUNT)
    .get();
  return { months: snapshot.docs.map((document) => document.data()) };
};
