import { AppError } from "@notinha/domain/errors";
import { onlineManager } from "@tanstack/react-query";
import type { Store } from "jotai/vanilla/store";

import {
  createMemoryFileStorage,
  createStateStore,
  type MemoryFileStorage,
} from "@/test/support/memory-file-storage";

import { startQueueProcessor } from "../../queue/queue-processor";
import { addScanAtom, removeScanAtom, scanQueue } from "../scan-queue";
import { createScanSender, type ScanServer } from "../scan-sender";

let fileStorage: MemoryFileStorage;
let store: Store;
let server: jest.Mocked<ScanServer>;
let stopProcessor: () => void;

/** Creates a new store and processor over the same files. */
function launchApp(): void {
  store = createStateStore(fileStorage);
  stopProcessor = startQueueProcessor(
    store,
    scanQueue,
    createScanSender(store, server),
  );
}

function addScan(
  receiptId: string,
  photoUris = ["camera://top"],
): Promise<void> {
  return store.set(addScanAtom, { receiptId, createdAt: 0, photoUris });
}

async function reconnectAndSend(): Promise<void> {
  onlineManager.setOnline(true);
  await jest.runAllTimersAsync();
}

function listSubmissions() {
  return server.submitReceipt.mock.calls.map((call) => call.slice(0, 2));
}

function listSubmittedIds(): string[] {
  return server.submitReceipt.mock.calls.map(([receiptId]) => receiptId);
}

function listPhotoFiles(receiptId: string): string[] {
  return fileStorage.listFileNames(`users/test/scan-photos/${receiptId}`);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(false);
  fileStorage = createMemoryFileStorage();
  let uploadCount = 0;
  server = {
    putImage: jest.fn(async (_uri, _receiptId) => `image-${++uploadCount}`),
    submitReceipt: jest.fn(),
  };
  launchApp();
});

afterEach(() => {
  stopProcessor();
  jest.useRealTimers();
});

test("scans taken offline upload in order on reconnection", async () => {
  await addScan("first", ["camera://top", "camera://bottom"]);
  await addScan("second");

  await reconnectAndSend();

  expect(listSubmissions()).toEqual([
    ["first", ["image-1", "image-2"]],
    ["second", ["image-3"]],
  ]);
});

test("queued scans upload after a restart without a tap", async () => {
  await addScan("first");
  stopProcessor();
  launchApp();

  await reconnectAndSend();

  expect(listSubmittedIds()).toEqual(["first"]);
});

test("a finished upload is not repeated after a later one fails", async () => {
  await addScan("long", ["camera://top", "camera://bottom"]);
  server.putImage
    .mockResolvedValueOnce("top")
    .mockRejectedValueOnce(new AppError("timeout", "Stalled"));

  await reconnectAndSend();

  expect(listSubmissions()).toEqual([["long", ["top", "image-1"]]]);
});

test("a lost response is retried with the same receipt id and images", async () => {
  await addScan("first");
  server.submitReceipt.mockRejectedValueOnce(
    new AppError("timeout", "No response"),
  );

  await reconnectAndSend();

  expect(listSubmissions()).toEqual([
    ["first", ["image-1"]],
    ["first", ["image-1"]],
  ]);
});

test("the local copy is kept while the server has not confirmed", async () => {
  await addScan("first");
  server.submitReceipt.mockReturnValueOnce(new Promise(() => {}));

  await reconnectAndSend();

  expect(listPhotoFiles("first")).toEqual(["0.jpg"]);
});

test("the local copy is deleted once the server confirms", async () => {
  await addScan("first");

  await reconnectAndSend();

  expect(listPhotoFiles("first")).toEqual([]);
});

test("a rejected scan keeps its reason and does not block the next", async () => {
  await addScan("rejected");
  await addScan("accepted");
  server.putImage.mockRejectedValueOnce(
    new AppError("imageCorrupt", "Undecodable"),
  );

  await reconnectAndSend();

  expect(listSubmittedIds()).toEqual(["accepted"]);
  expect(store.get(scanQueue.entriesAtom)).toMatchObject([
    { payload: { receiptId: "rejected" }, rejectionCode: "imageCorrupt" },
  ]);
});

test("a file that the server refuses gets its own row, and the others are submitted", async () => {
  await addScan("week", ["camera://damaged", "camera://sound"]);
  const refusal = new AppError("imageCorrupt", "Undecodable");
  server.putImage
    .mockRejectedValueOnce(refusal)
    .mockResolvedValueOnce("sound")
    .mockRejectedValueOnce(refusal);

  await reconnectAndSend();

  expect(listSubmissions()).toEqual([["week", ["sound"]]]);
  expect(store.get(scanQueue.entriesAtom)).toMatchObject([
    { rejectionCode: "imageCorrupt" },
  ]);
});

test("uploads that expired on the server are sent again", async () => {
  await addScan("first");
  server.submitReceipt.mockRejectedValueOnce(
    new AppError("imageMissing", "Expired"),
  );

  await reconnectAndSend();

  expect(listSubmissions().at(-1)).toEqual(["first", ["image-2"]]);
});

test("a scan that is discarded during its upload is not submitted", async () => {
  await addScan("first");
  server.putImage.mockImplementationOnce(async () => {
    store
      .get(scanQueue.entriesAtom)
      .forEach((entry) => store.set(removeScanAtom, entry));
    return "image";
  });

  await reconnectAndSend();

  expect(listSubmittedIds()).toEqual([]);
});

test("a full disk queues nothing and leaves no photo behind", async () => {
  jest
    .spyOn(fileStorage, "copyFile")
    .mockImplementationOnce(async (uri, path) => {
      fileStorage.writeText(path, uri);
      fileStorage.isFull = true;
    });

  await expect(addScan("first")).rejects.toMatchObject({
    code: "deviceStorageFailed",
  });

  expect(store.get(scanQueue.entriesAtom)).toEqual([]);
  expect(listPhotoFiles("first")).toEqual([]);
});
