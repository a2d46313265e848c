import {
  MAX_PURCHASE_MONTH_COUNT,
  type purchaseOperations,
} from "@notinha/domain/purchases/operations";
import type { PurchaseMonth } from "@notinha/domain/purchases/purchase-month";
import type { Firestore } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { getMonthlySpendingCollection } from "../spending/collections";
import { loadPurchaseMonth, type MonthKey } from "./load-purchase-month";

async function listMonthKeys(
  firestore: Firestore,
  userId: string,
  monthCount: number,
): Promise<MonthKey[]> {
  const { docs } = await getMonthlySpendingCollection(firestore)
    .where("userId", "==", userId)
    .orderBy("month", "desc")
    .limit(monthCount)
    .get();
  return listData(docs);
}

/** Returns the user's latest `monthCount` months that have a purchase, in two reads a month. */
export async function listLatestPurchases(
  firestore: Firestore,
  userId: string,
  monthCount: number,
): Promise<PurchaseMonth[]> {
  const keys = await listMonthKeys(firestore, userId, monthCount);
  return Promise.all(keys.map((key) => loadPurchaseMonth(firestore, key)));
}

export const syncPurchases: OperationHandler<
  typeof purchaseOperations.syncPurchases
> = async ({ firestore }, user, { knownMonths }) => {
  const keys = await listMonthKeys(
    firestore,
    user.id,
    MAX_PURCHASE_MONTH_COUNT,
  );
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
