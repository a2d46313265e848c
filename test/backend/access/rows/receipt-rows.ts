import { randomUUID } from "node:crypto";

import { uploadImage } from "@notinha/functions/receipts/uploads";

import {
  addQueuedReceipt,
  createReview,
  getSmallestPhoto,
} from "@/test/support/receipt-factories";

import type { AccessFixture } from "../access-fixture";
import {
  ANY_USER,
  createEmptyInput,
  createOutcomes,
  type OperationRows,
  OWNER,
} from "./row";

async function createSubmission({ backend, user }: AccessFixture) {
  const receiptId = randomUUID();
  return {
    receiptId,
    imagePaths: [
      await uploadImage(
        backend.services,
        user.id,
        receiptId,
        await getSmallestPhoto(),
      ),
    ],
  };
}

export const RECEIPT_ROWS = {
  submitReceipt: [
    createOutcomes("imageMissing", { owner: "ok" }),
    createSubmission,
  ],
  retryReceipt: [
    OWNER,
    ({ queuedReceiptId }) => ({ receiptId: queuedReceiptId }),
  ],
  discardReceipt: [
    ANY_USER,
    async ({ backend, user }) => ({
      receiptId: await addQueuedReceipt(backend, user),
    }),
  ],
  publishReceipt: [
    OWNER,
    ({ backend, readyReceiptId }) =>
      createReview(backend.services, readyReceiptId),
  ],
  changeReceiptStore: [
    OWNER,
    ({ publishedReceiptId, store }) => ({
      receiptId: publishedReceiptId,
      store: { type: "existing", storeId: store.id, pin: null },
    }),
  ],
  getReceiptSavings: [
    OWNER,
    ({ publishedReceiptId }) => ({
      receiptId: publishedReceiptId,
      radiusKm: 5,
    }),
  ],
  getSpending: [ANY_USER, createEmptyInput],
} satisfies OperationRows;
