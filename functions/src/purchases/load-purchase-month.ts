import { gunzipSync, gzipSync } from "node:zlib";

import { getLastDateOfMonth } from "@notinha/domain/calendar";
import { derivePurchaseMonth } from "@notinha/domain/purchases/derive-purchase-month";
import {
  type PurchaseMonth,
  purchaseMonthSchema,
} from "@notinha/domain/purchases/purchase-month";
import type { Firestore } from "firebase-admin/firestore";

import { findData, getDocumentsById, listData } from "../core/collection";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "../receipts/collections";
import {
  getMonthlySpendingCollection,
  getPurchaseMonthCollection,
} from "../spending/collections";

const MAX_MONTH_RECEIPT_COUNT = 1000;
/** Below Firestore's 1 MiB. It holds about 30,000 lines; a larger month is derived on each request. */
const MAX_CONTENT_LENGTH = 1_000_000;

type MonthKey = { userId: string; month: string; revision: string };

async function readPurchaseMonth(
  firestore: Firestore,
  key: MonthKey,
): Promise<PurchaseMonth> {
  const { docs } = await getReceiptCollection(firestore)
    .where("userId", "==", key.userId)
    .where("status", "==", "published")
    .where("purchasedAt", ">=", `${key.month}-01`)
    .where("purchasedAt", "<=", getLastDateOfMonth(key.month))
    .orderBy("purchasedAt", "desc")
    .limit(MAX_MONTH_RECEIPT_COUNT)
    .get();
  const details = await getDocumentsById(
    getReceiptDetailCollection(firestore),
    docs.map(({ id }) => id),
  );
  return derivePurchaseMonth(
    key,
    listData(docs).flatMap((receipt) => {
      const detail = details.get(receipt.id);
      return detail ? { receipt, detail } : [];
    }),
  );
}

/** Returns the month from its cache, which every change to its receipts deletes, or else derives it. */
export async function loadPurchaseMonth(
  firestore: Firestore,
  key: MonthKey,
): Promise<PurchaseMonth> {
  const { userId, month, revision } = key;
  const reference = getPurchaseMonthCollection(firestore).doc(
    `${userId}_${month}`,
  );
  const cached = findData(await reference.get());
  if (cached)
    return purchaseMonthSchema.parse(
      JSON.parse(gunzipSync(Buffer.from(cached.content, "base64")).toString()),
    );

  const purchaseMonth = await readPurchaseMonth(firestore, key);
  const content = gzipSync(JSON.stringify(purchaseMonth)).toString("base64");
  if (content.length <= MAX_CONTENT_LENGTH)
    await firestore.runTransaction(async (transaction) => {
      // A receipt or the account can have been deleted meanwhile, and its lines must not be written back.
      const spending = await transaction.get(
        getMonthlySpendingCollection(firestore).doc(reference.id),
      );
      if (spending.data()?.revision === revision)
        transaction.set(reference, { userId, content });
    });
  return purchaseMonth;
}
