import { AppError } from "@notinha/domain/errors";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { atom, type Getter } from "jotai";
import { z } from "zod";

import { createOfflineQueue, type QueueEntry } from "../queue/offline-queue";
import { requiredStateDirectoryAtom } from "../storage/state-file";

const queuedScanSchema = z.object({
  receiptId: idSchema,
  createdAt: timestampSchema,
  /** An incomplete receipt that these photos continue. */
  extendedReceiptId: idSchema.optional(),
  /** Of one purchase or of several, in any order. `imagePath` is set once the photo is uploaded. */
  photos: z
    .array(z.object({ filePath: z.string(), imagePath: z.string().nullable() }))
    .min(1),
});
export type QueuedScan = z.infer<typeof queuedScanSchema>;
export type ScanEntry = QueueEntry<QueuedScan>;

export const scanQueue = createOfflineQueue("scan-queue", queuedScanSchema);

function getPhotoDirectory(get: Getter, receiptId: string): string {
  return `${get(requiredStateDirectoryAtom).path}/scan-photos/${receiptId}`;
}

export const deleteScanPhotosAtom = atom(
  null,
  (get, _set, receiptId: string) => {
    const { fileStorage } = get(requiredStateDirectoryAtom);
    fileStorage.delete(getPhotoDirectory(get, receiptId));
  },
);

/** Copies a photo out of the cache, which the system may empty, and returns its path. */
export const storeScanPhotoAtom = atom(
  null,
  async (get, _set, uri: string, receiptId: string, photoId: string) => {
    const { fileStorage } = get(requiredStateDirectoryAtom);
    const filePath = `${getPhotoDirectory(get, receiptId)}/${photoId}.jpg`;
    try {
      await fileStorage.copyFile(uri, filePath);
    } catch (cause) {
      throw new AppError(
        "deviceStorageFailed",
        `Could not store a photo of receipt ${receiptId}`,
        { cause },
      );
    }
    return filePath;
  },
);

type ScanFields = Omit<QueuedScan, "photos">;

export const enqueueScanAtom = atom(
  null,
  (_get, set, fields: ScanFields, filePaths: string[]) => {
    const photos = filePaths.map((filePath) => ({ filePath, imagePath: null }));
    set(scanQueue.addEntryAtom, { ...fields, photos });
  },
);

/** Stores the temporary files at `photoUris` and queues them. A failure leaves nothing behind. */
export const addScanAtom = atom(
  null,
  async (
    _get,
    set,
    { photoUris, ...fields }: ScanFields & { photoUris: string[] },
  ) => {
    const filePaths: string[] = [];
    try {
      for (const [index, uri] of photoUris.entries())
        filePaths.push(
          await set(storeScanPhotoAtom, uri, fields.receiptId, String(index)),
        );
      set(enqueueScanAtom, fields, filePaths);
    } catch (error) {
      set(deleteScanPhotosAtom, fields.receiptId);
      throw error;
    }
  },
);

export const removeScanAtom = atom(null, (_get, set, entry: ScanEntry) => {
  set(scanQueue.removeEntryAtom, entry.sequence);
  set(deleteScanPhotosAtom, entry.payload.receiptId);
});
