import {
  MAX_SPENDING_MONTH_COUNT,
  type spendingOperations,
} from "@notinha/domain/spending/operations";

import { listData } from "../core/collection";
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
  return { months: listData(snapshot.docs) };
};
