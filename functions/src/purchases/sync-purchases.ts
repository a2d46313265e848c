import {
  MAX_PURCHASE_MONTH_COUNT,
  type purchaseOperations,
} from "@notinha/domain/purchases/operations";

import { listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { getMonthlySpendingCollection } from "../spending/collections";
import { loadPurchaseMonth } from "./load-purchase-month";

export const syncPurchases: OperationHandler<
  typeof purchaseOperations.syncPurchases
> = async ({ firestore }, user, { knownMonths }) => {
  const { docs } = await getMonthlySpendingCollection(firestore)
    .where("userId", "==", user.id)
    .orderBy("month", "desc")
    .limit(MAX_PURCHASE_MONTH_COUNT)
    .get();
  const keys = listData(docs);
  const knownRevisions = new Map(
    knownMonths.map(({ month, revision }) => [month, revision]),
  );
  return {
    months: keys.map(({ month }) => month),
    changedMonths: await Promise.all(
      keys
        .filter(({ month, revision }) => knownRevisions.get(month) !== revision)
        .map((key) => loadPurchaseMonth(firestore, key)),
    ),
  };
};
