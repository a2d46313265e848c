import { AppError } from "@notinha/domain/errors";
import type { receiptOperations } from "@notinha/domain/receipts/operations";
import type { Receipt, ReceiptLine } from "@notinha/domain/receipts/receipt";
import { createStoreChoice } from "@notinha/domain/receipts/review/publication";
import { markEditedLines } from "@notinha/domain/receipts/reviewed-lines";
import type { StoreChoice } from "@notinha/domain/stores/store";
import { milliseconds } from "date-fns";

import type { OperationHandler } from "../core/feature";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import {
  preparePublishedReceipt,
  requirePublishedReceipt,
  resolveReviewedLines,
} from "./published-receipt";

/** Each update can create a public product. */
const LINE_UPDATE_LIMIT: RateLimit = {
  name: "receiptLineUpdates",
  maxRequestCount: 400,
  windowMs: milliseconds({ days: 1 }),
};

function getCurrentStoreChoice({ id, store }: Receipt): StoreChoice {
  if (!store) throw new Error(`The published receipt ${id} has no store`);
  // A store that is not public yet keeps its pin only on the receipt.
  const hasPin = store.id === null && store.locationPrecision === "exact";
  return createStoreChoice({
    store,
    pin: hasPin ? { lat: store.lat, lng: store.lng } : null,
  });
}

/** A product that the line itself created may be removed with its last price, so a line that turns private lets go of it. */
function releaseCreatedProduct(
  line: ReceiptLine,
  storedLine: ReceiptLine,
): ReceiptLine {
  const isReleased =
    storedLine.shared &&
    !line.shared &&
    line.productId === storedLine.productId &&
    !storedLine.original?.productId;
  return isReleased ? { ...line, productId: null } : line;
}

export const updateReceiptLine: OperationHandler<
  typeof receiptOperations.updateReceiptLine
> = async (services, user, { receiptId, line: reviewedLine }) => {
  const { firestore } = services;
  await consumeRateLimit(services, LINE_UPDATE_LIMIT, user.id);
  await firestore.runTransaction(async (transaction) => {
    const stored = await requirePublishedReceipt(
      firestore,
      transaction,
      receiptId,
      user.id,
    );
    const { receipt, detail } = stored;
    const storedLine = detail.lines.find(({ id }) => id === reviewedLine.id);
    const [line] = await resolveReviewedLines(
      firestore,
      transaction,
      [reviewedLine],
      detail,
    );
    if (!storedLine || !line)
      throw new AppError("notFound", `No line has id ${reviewedLine.id}`);

    const lines = markEditedLines(
      detail.lines.map((other) =>
        other === storedLine ? releaseCreatedProduct(line, storedLine) : other,
      ),
      stored,
    );
    const update = await preparePublishedReceipt(services, transaction, {
      content: { receipt, detail: { ...detail, lines } },
      choice: getCurrentStoreChoice(receipt),
      linkedLineIds: [line.id],
      predecessors: [stored],
    });
    update.write();
  });
  return {};
};
