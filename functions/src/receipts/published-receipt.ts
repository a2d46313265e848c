import type { ReviewedLine } from "@notinha/domain/receipts/operations";
import type {
  ReadReceipt,
  Receipt,
  ReceiptDetail,
  ReceiptLine,
} from "@notinha/domain/receipts/receipt";
import {
  applyReviewedLine,
  isProductChanged,
} from "@notinha/domain/receipts/reviewed-lines";
import type { StoreChoice, StoreOutcomes } from "@notinha/domain/stores/store";
import { compact } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import {
  type PreparedWrite,
  requireData,
  requireOwnData,
} from "../core/collection";
import { requireUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { resolveProducts } from "../products/get-products";
import { prepareSpendingChange } from "../spending/spending-change";
import {
  getReceiptCollection,
  getReceiptDetailCollection,
} from "./collections";
import { prepareSharing } from "./prepare-sharing";
import { requireStatus } from "./require-status";

type ReceiptVersion = {
  content: ReadReceipt;
  choice: StoreChoice;
  /** The lines whose product is found or created now. The other lines keep theirs. */
  linkedLineIds: string[];
  /** The published receipts that this one succeeds in the user's spending: its own earlier version, or its parts. */
  predecessors: ReadReceipt[];
};

export async function requireDetail(
  firestore: Firestore,
  transaction: Transaction,
  { id }: Receipt,
): Promise<ReceiptDetail> {
  return requireData(
    await transaction.get(getReceiptDetailCollection(firestore).doc(id)),
  );
}

export async function requirePublishedReceipt(
  firestore: Firestore,
  transaction: Transaction,
  receiptId: string,
  userId: string,
): Promise<ReadReceipt> {
  const receipt = requireOwnData(
    await transaction.get(getReceiptCollection(firestore).doc(receiptId)),
    userId,
  );
  requireStatus(receipt, ["published"]);
  return {
    receipt,
    detail: await requireDetail(firestore, transaction, receipt),
  };
}

/** Returns the lines to store for `reviewedLines`, judged against the products that the user chose. */
export async function resolveReviewedLines(
  firestore: Firestore,
  transaction: Transaction,
  reviewedLines: ReviewedLine[],
  detail: ReceiptDetail,
): Promise<ReceiptLine[]> {
  const changedLines = reviewedLines.filter((line) =>
    isProductChanged(
      line,
      detail.lines.find(({ id }) => id === line.id),
    ),
  );
  const chosenProducts = await resolveProducts(
    firestore,
    compact(changedLines.map(({ productId }) => productId)),
    transaction,
  );
  return reviewedLines.map((line) =>
    applyReviewedLine(line, detail, chosenProducts),
  );
}

/** Stores a version of a published receipt, and makes its prices and the user's spending agree with it. */
export async function preparePublishedReceipt(
  services: FunctionServices,
  transaction: Transaction,
  { content, choice, linkedLineIds, predecessors }: ReceiptVersion,
): Promise<PreparedWrite<{ receipt: Receipt; storeOutcomes: StoreOutcomes }>> {
  const { firestore } = services;
  const sharing = await prepareSharing(
    services,
    transaction,
    content,
    choice,
    linkedLineIds,
  );
  const { store, storeOutcomes, lines } = sharing.result;
  const detail = { ...content.detail, lines };
  const receipt: Receipt = {
    ...content.receipt,
    store,
    lineCount: lines.length,
    sharedLineCount: lines.filter(({ shared }) => shared).length,
  };
  const spending = await prepareSpendingChange(services, transaction, {
    userId: receipt.userId,
    removed: predecessors,
    added: [{ receipt, detail }],
  });
  await requireUser(firestore, receipt.userId, transaction);

  return {
    result: { receipt, storeOutcomes },
    write() {
      transaction.set(getReceiptCollection(firestore).doc(receipt.id), receipt);
      transaction.set(
        getReceiptDetailCollection(firestore).doc(receipt.id),
        detail,
      );
      sharing.write();
      spending.write();
    },
  };
}
