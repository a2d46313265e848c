import { type ErrorCode, getErrorCode } from "@notinha/domain/errors";
import type { Store } from "jotai/vanilla/store";

import type { MediaStore } from "@/services/receipts/types";

import {
  addScanAtom,
  deleteScanPhotosAtom,
  type QueuedScan,
  type ScanEntry,
  scanQueue,
} from "./scan-queue";
import type { QueueSender } from "../queue/queue-processor";
import { requiredStateDirectoryAtom } from "../storage/state-file";

export type ScanServer = {
  putImage: MediaStore["put"];
  submitReceipt: (
    receiptId: string,
    imagePaths: string[],
    extendedReceiptId?: string,
  ) => Promise<void>;
};

const FILE_ERROR_CODES: ErrorCode[] = [
  "imageCorrupt",
  "imageFileTooLarge",
  "imageFormatUnsupported",
  "imageTooManyPixels",
  "imageTooSmall",
];

/** Uploads a scan's photos and then submits it. Each finished upload is saved, so that a retry skips it. */
export function createScanSender(
  store: Store,
  server: ScanServer,
): QueueSender<QueuedScan> {
  /** Returns null for a file that the server refuses, which becomes a scan of its own so that the others proceed. */
  async function uploadPhoto(
    scan: QueuedScan,
    filePath: string,
  ): Promise<string | null> {
    const { fileStorage } = store.get(requiredStateDirectoryAtom);
    const uri = await fileStorage.getFileUri(filePath);
    try {
      return await server.putImage(uri, scan.receiptId);
    } catch (error) {
      if (
        scan.photos.length === 1 ||
        !FILE_ERROR_CODES.includes(getErrorCode(error))
      )
        throw error;
      // Each refusal removes a photo, so the count makes the id unique.
      await store.set(addScanAtom, {
        receiptId: `${scan.receiptId}-${scan.photos.length}`,
        createdAt: scan.createdAt,
        photoUris: [uri],
      });
      return null;
    }
  }

  async function sendScan(
    { sequence, payload }: ScanEntry,
    signal: AbortSignal,
  ): Promise<void> {
    const isCancelled = (): boolean =>
      signal.aborted ||
      !store
        .get(scanQueue.entriesAtom)
        .some((entry) => entry.sequence === sequence);

    let scan = payload;
    for (const { filePath } of payload.photos.filter(
      ({ imagePath }) => imagePath === null,
    )) {
      scan = recordUpload(scan, filePath, await uploadPhoto(scan, filePath));
      if (isCancelled()) return;
      store.set(scanQueue.updateEntryAtom, sequence, { payload: scan });
    }
    const imagePaths = scan.photos.flatMap(({ imagePath }) => imagePath ?? []);
    await server.submitReceipt(
      scan.receiptId,
      imagePaths,
      scan.extendedReceiptId,
    );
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

/** A null `imagePath` removes the photo. */
function recordUpload(
  scan: QueuedScan,
  filePath: string,
  imagePath: string | null,
): QueuedScan {
  const photos = scan.photos.flatMap((photo) => {
    if (photo.filePath !== filePath) return [photo];
    return imagePath === null ? [] : [{ filePath, imagePath }];
  });
  return { ...scan, photos };
}

function clearUploads(scan: QueuedScan): QueuedScan {
  const photos = scan.photos.map((photo) => ({ ...photo, imagePath: null }));
  return { ...scan, photos };
}
