import type { receiptOperations } from "@notinha/domain/receipts/operations";

import type { Feature } from "../core/feature";
import { createResumeTask } from "../core/jobs";
import { changeReceiptStore } from "./change-receipt-store";
import { getReadingJobCollection } from "./collections";
import { discardReceipt } from "./discard-receipt";
import { publishReceipt } from "./publish-receipt";
import { migrateReceiptLeases } from "./reading-jobs";
import { retryReceipt, submitReceipt } from "./submit-receipt";
import { updateReceiptLine } from "./update-receipt-line";
import { deleteExpiredUploads } from "./uploads";
import { deleteReceipt } from "./withdraw-receipt";

export const receiptFeature: Feature<typeof receiptOperations> = {
  handlers: {
    submitReceipt,
    retryReceipt,
    discardReceipt,
    publishReceipt,
    updateReceiptLine,
    deleteReceipt,
    changeReceiptStore,
  },
  maintenanceTasks: [
    migrateReceiptLeases,
    deleteExpiredUploads,
    createResumeTask(getReadingJobCollection),
  ],
};
