import { getErrorCode } from "@notinha/domain/errors";
import type { Store } from "jotai/vanilla/store";

import type { MediaStore } from "@/services/receipts/types";

import {
  deleteScanPhotosAtom,
  type QueuedScan,
  type ScanEntry,
  scanQueue,
} from "./scan-queue";
import type { QueueSender } from "../queue/queue-processor";
import { requiredStateDirectoryAtom } from "../storage/state-file";

export type ScanServer = {
  putImage: MediaStore["put"];
  submitReceipt: (receiptId: string, imagePaths: string[]) => Promise<void>;
};

/** Uploads a scan's photos and then submits it. Each finished upload is saved, so that a retry skips it. */
export function createScanSender(
  store: Store,
  server: ScanServer,
): QueueSender<QueuedScan> {
  async function sendScan(
    { sequence, payload }: ScanEntry,
    signal: AbortSignal,
  ): Promise<void> {
    const { fileStorage } = store.get(requiredStateDirectoryAtom);
    const isCancelled = (): boolean =>
      signal.aborted ||
      !store
        .get(scanQueue.entriesAtom)
        .some((entry) => entry.sequence === sequence);

    const imagePaths: string[] = [];
    for (const { filePath, imagePath } of payload.photos) {
      imagePaths.push(
        imagePath ??
          (await server.putImage(
            await fileStorage.getFileUri(filePath),
            payload.receiptId,
          )),
      );
      if (isCancelled()) return;
      store.set(scanQueue.updateEntryAtom, sequence, {
        payload: recordUploads(payload, imagePaths),
      });
    }
    await server.submitReceipt(payload.receiptId, imagePaths);
  }

  return {
    async sendEntry(entry, signal) {
      try {
        await sendScan(entry, signal);
      } catch (error) {
        // The server deletes uploads that no receipt claims within a week.
        if (getErrorCode(error) !== "imageMissing" || signal.aborted)
          throw error;
        await sendScan(
          { ...entry, payload: clearUploads(entry.payload) },
          signal,
        );
      }
    },
    onEntrySent: ({ payload }) =>
      store.set(deleteScanPhotosAtom, payload.receiptId),
  };
}

function recordUploads(scan: QueuedScan, imagePaths: string[]): QueuedScan {
  const photos = scan.photos.map((photo, index) => ({
    ...photo,
    imagePath: imagePaths[index] ?? photo.imagePath,
  }));
  return { ...scan, photos };
}

function clearUploads(scan: QueuedScan): QueuedScan {
  const photos = scan.photos.map((photo) => ({ ...photo, imagePath: null }));
  return { ...scan, photos };
}
