import { AppError } from "@notinha/domain/errors";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { atom, type Getter } from "jotai";
import { z } from "zod";

import { createOfflineQueue, type QueueEntry } from "../queue/offline-queue";
import { requiredStateDirectoryAtom } from "../storage/state-file";

const queuedScanSchema = z.object({
  receiptId: idSchema,
  createdAt: timestampSchema,
  /** In reading order. `imagePath` is set once the photo is uploaded. */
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

type NewScan = { receiptId: string; createdAt: number; photoUris: string[] };

/** Copies the photos out of the cache, which the system may empty, before it queues the scan. */
export const addScanAtom = atom(
  null,
  async (get, set, { receiptId, createdAt, photoUris }: NewScan) => {
    const { fileStorage } = get(requiredStateDirectoryAtom);
    const photos: QueuedScan["photos"] = [];
    try {
      for (const [index, uri] of photoUris.entries()) {
        const filePath = `${getPhotoDirectory(get, receiptId)}/${index}.jpg`;
        await fileStorage.copyFile(uri, filePath);
        photos.push({ filePath, imagePath: null });
      }
      set(scanQueue.addEntryAtom, { receiptId, createdAt, photos });
    } catch (cause) {
      set(deleteScanPhotosAtom, receiptId);
      throw new AppError(
        "deviceStorageFailed",
        `Could not store the photos of receipt ${receiptId}`,
        { cause },
      );
    }
  },
);

export const removeScanAtom = atom(null, (_get, set, entry: ScanEntry) => {
  set(scanQueue.removeEntryAtom, entry.sequence);
  set(deleteScanPhotosAtom, entry.payload.receiptId);
});
