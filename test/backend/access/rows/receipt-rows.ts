import { randomInt, randomUUID } from "node:crypto";

import { uploadImage } from "@notinha/functions/receipts/uploads";

import { createAccessKey } from "@/dev/receipt-generator/identifiers";
import {
  addPublishedReceipt,
  addQueuedReceipt,
  buildReading,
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
  updateReceiptLine: [
    OWNER,
    async ({ backend, publishedReceiptId }) => {
      const { lines } = await createReview(
        backend.services,
        publishedReceiptId,
      );
      return { receiptId: publishedReceiptId, line: lines[0] };
    },
  ],
  deleteReceipt: [
    ANY_USER,
    async ({ backend, user }) => ({
      receiptId: await addPublishedReceipt(
        backend,
        user,
        buildReading({
          purchaseDate: "2027-03-01",
          accessKey: createAccessKey(
            "11222333000181",
            "2027-03-01",
            randomInt(1e8),
          ),
        }),
      ),
    }),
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
  syncPurchases: [ANY_USER, () => ({ knownMonths: [] })],
  getSpending: [ANY_USER, createEmptyInput],
} satisfies OperationRows;
