import type { receiptOperations } from "@notinha/domain/receipts/operations";
import { milliseconds } from "date-fns";

import { requireData, requireOwnData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { prepareObservationMove } from "../prices/update-observations";
import { prepareStore } from "../stores/prepare-store";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { getPrivateStore } from "./private-store";
import { requireStatus } from "./require-status";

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
  const reference = getReceiptCollection(firestore).doc(receiptId);

  await firestore.runTransaction(async (transaction) => {
    const receipt = requireOwnData(await transaction.get(reference), user.id);
    requireStatus(receipt, ["published"]);
    if (receipt.sharedLineCount === 0) {
      transaction.update(reference, {
        store: await getPrivateStore(firestore, transaction, choice),
      });
      return;
    }
    const { taxId } = requireData(
      await transaction.get(
        getReceiptDetailCollection(firestore).doc(receiptId),
      ),
    );
    const store = await prepareStore(services, transaction, {
      choice,
      taxId,
      receiptId,
      userId: user.id,
    });
    const move = await prepareObservationMove(
      services,
      transaction,
      receiptId,
      store.result.id,
    );
    store.write();
    move.write();
    transaction.update(reference, { store: store.result });
  });
  return {};
};
