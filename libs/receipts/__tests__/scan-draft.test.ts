import {
  createMemoryFileStorage,
  createStateStore,
} from "@/test/support/memory-file-storage";

import {
  addDraftPhotoAtom,
  discardScanDraftAtom,
  scanDraftAtom,
  sendScanDraftAtom,
  startScanDraftAtom,
} from "../scan-draft";
import { scanQueue } from "../scan-queue";

async function createDraft() {
  const fileStorage = createMemoryFileStorage();
  const store = createStateStore(fileStorage);
  store.set(startScanDraftAtom, "receipt-1");
  await store.set(addDraftPhotoAtom, "camera://top", "top");
  await store.set(addDraftPhotoAtom, "camera://bottom", "bottom");
  const readPhotos = (filePaths: string[] = []) =>
    filePaths.map(fileStorage.readText);
  return { fileStorage, store, readPhotos };
}

test("unsent photos are there after a restart", async () => {
  const { fileStorage, readPhotos } = await createDraft();

  const draft = createStateStore(fileStorage).get(scanDraftAtom);

  expect(readPhotos(draft?.filePaths)).toEqual([
    "camera://top",
    "camera://bottom",
  ]);
});

test("sending twice queues one scan", async () => {
  const { store } = await createDraft();

  store.set(sendScanDraftAtom, 0);
  store.set(sendScanDraftAtom, 0);

  expect(store.get(scanQueue.entriesAtom)).toHaveLength(1);
});

test("a full disk keeps the photos unsent", async () => {
  const { fileStorage, store } = await createDraft();
  fileStorage.isFull = true;

  expect(() => store.set(sendScanDraftAtom, 0)).toThrow();

  expect(store.get(scanDraftAtom)?.filePaths).toHaveLength(2);
});

test("discarding deletes the photos", async () => {
  const { store, readPhotos } = await createDraft();
  const filePaths = store.get(scanDraftAtom)?.filePaths;

  store.set(discardScanDraftAtom);

  expect(readPhotos(filePaths)).toEqual([null, null]);
});
