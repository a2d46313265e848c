import type { receiptOperations } from "@notinha/domain/receipts/operations";
import { milliseconds } from "date-fns";
import { isEqual } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import {
  preparePublishedReceipt,
  requirePublishedReceipt,
} from "./published-receipt";

/** Each change can create a public store, so one receipt must not allow any number of them. */
const STORE_CHANGE_LIMIT: RateLimit = {
  name: "receiptStoreChanges",
  maxRequestCount: 20,
  windowMs: milliseconds({ days: 1 }),
};

export const changeReceiptStore: OperationHandler<
  typeof receiptOperations.changeReceiptStore
> = async (services, user, { receiptId, store: choice }) => {
  const { firestore } = services;
  await consumeRateLimit(services, STORE_CHANGE_LIMIT, user.id);
  return firestore.runTransaction(async (transaction) => {
    const content = await requirePublishedReceipt(
      firestore,
      transaction,
      receiptId,
      user.id,
    );
    const change = await preparePublishedReceipt(services, transaction, {
      content,
      choice,
      linkedLineIds: [],
      predecessors: [content],
    });
    change.write();
    const { receipt, storeOutcomes } = change.result;
    return {
      ...storeOutcomes,
      isChanged: !isEqual(receipt.store, content.receipt.store),
    };
  });
};
