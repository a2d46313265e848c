import type { receiptOperations } from "@notinha/domain/receipts/operations";

import { createExpiryTask } from "../core/expiry";
import type { Feature } from "../core/feature";
import { changeReceiptStore } from "./change-receipt-store";
import { getReadingJobCollection } from "./collections";
import { discardReceipt } from "./discard-receipt";
import { publishReceipt } from "./publish-receipt";
import { recoverExpiredLeases } from "./receipt-attempts";
import { retryReceipt, submitReceipt } from "./submit-receipt";
import { deleteExpiredUploads } from "./uploads";

export const receiptFeature: Feature<typeof receiptOperations> = {
  handlers: {
    submitReceipt,
    retryReceipt,
    discardReceipt,
    publishReceipt,
    changeReceiptStore,
  },
  maintenanceTasks: [
    recoverExpiredLeases,
    deleteExpiredUploads,
    createExpiryTask(getReadingJobCollection),
  ],
};
