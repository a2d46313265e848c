import { useStore } from "jotai";
import { useMemo } from "react";

import { submitReceipt } from "@/api/receipts";
import { scanQueue } from "@/libs/receipts/scan-queue";
import { createScanSender } from "@/libs/receipts/scan-sender";
import { useServices } from "@/services/services-context";

import { useReceiptList } from "./use-receipt-list";
import { useDeleteReviewDraft } from "./use-review-draft";
import { useQueueProcessor } from "../core/use-queue-processor";

/** Uploads queued scans and keeps the pending receipts loaded, for as long as the user is signed in. */
export function useReceiptSync(): void {
  const { firebase, mediaStore } = useServices();
  const store = useStore();
  const deleteReviewDraft = useDeleteReviewDraft();
  const sender = useMemo(
    () =>
      createScanSender(store, {
        putImage: mediaStore.put,
        async submitReceipt(receiptId, imagePaths, extendedReceiptId) {
          await submitReceipt(
            firebase,
            receiptId,
            imagePaths,
            extendedReceiptId,
          );
          if (extendedReceiptId) deleteReviewDraft(extendedReceiptId);
        },
      }),
    [store, firebase, mediaStore, deleteReviewDraft],
  );
  useQueueProcessor(scanQueue, sender);
  useReceiptList("pending");
}
