import assert from "node:assert";

import { AppError } from "@notinha/domain/errors";
import { exportSectionSchema } from "@notinha/domain/privacy/operations";
import { createQueuedReceipt } from "@notinha/domain/receipts/receipt";
import { getImageFilePath } from "@notinha/functions/receipts/media/image-paths";
import { getReceiptCollection } from "@notinha/functions/receipts/collections";
import { strFromU8, unzipSync } from "fflate";

import {
  type ExportSource,
  writeExportArchive,
} from "@/libs/privacy/write-export-archive";

import { addActiveAccount } from "../support/active-account";
import {
  setUpTestBackend,
  TEST_TIME,
  type TestCaller,
} from "../support/backend";
import {
  addPublishedReceipt,
  buildReading,
} from "../support/receipt-factories";

const backend = setUpTestBackend();

function createSource(user: TestCaller): ExportSource {
  return {
    fetchSection: (input) =>
      backend.callOperation(user, "exportSection", input),
    fetchReceipts: (input) =>
      backend.callOperation(user, "exportReceipts", input),
    async fetchImage(imagePath) {
      const image = await backend.services.mediaStorage.read(
        getImageFilePath(imagePath, "full"),
      );
      assert(image);
      return image;
    },
  };
}

async function exportFiles(
  source: ExportSource,
): Promise<Record<string, string>> {
  const chunks: Uint8Array[] = [];
  await writeExportArchive({
    source,
    appendBytes: (bytes) => chunks.push(bytes),
    onProgress() {},
    signal: new AbortController().signal,
  });
  return Object.fromEntries(
    Object.entries(unzipSync(Buffer.concat(chunks))).map(([path, bytes]) => [
      path,
      strFromU8(bytes),
    ]),
  );
}

test("every section has the records of an account that used every feature", async () => {
  const { user } = await addActiveAccount(backend);

  const files = await exportFiles(createSource(user));

  expect(
    exportSectionSchema.options.filter(
      (section) => files[`${section}.json`] === "[]",
    ),
  ).toEqual([]);
});

test("the archive names no other user", async () => {
  const { user, editor } = await addActiveAccount(backend);

  const files = await exportFiles(createSource(user));

  expect(
    Object.keys(files).filter((path) => files[path]?.includes(editor.id)),
  ).toEqual([]);
});

test("a receipt has its data, its photo and its CSV rows", async () => {
  const user = await backend.addUser();
  const directory = `receipts/2027-03-20_${await addPublishedReceipt(backend, user)}`;

  const files = await exportFiles(createSource(user));

  expect(
    JSON.parse(files[`${directory}/receipt.json`] ?? "").detail.lines,
  ).toHaveLength(2);
  expect(files[`${directory}/photo-1.webp`]).toMatch(/^RIFF/);
  expect(files["receipt-lines.csv"]?.trim().split("\r\n")).toHaveLength(3);
});

test("1,000 receipts are each exported once", async () => {
  const user = await backend.addUser();
  const batch = backend.services.firestore.batch();
  for (let index = 0; index < 1000; index++) {
    const receipt = createQueuedReceipt(
      `receipt-${index}`,
      user.id,
      [`${user.id}/receipt-${index}/photo`],
      TEST_TIME,
    );
    batch.set(
      getReceiptCollection(backend.services.firestore).doc(receipt.id),
      receipt,
    );
  }
  await batch.commit();

  const files = await exportFiles({
    ...createSource(user),
    fetchImage: async () => new Uint8Array(100),
  });

  expect(
    Object.keys(files).filter((path) => path.endsWith("photo-1.webp")),
  ).toHaveLength(1000);
});

test("a dropped request does not end the export", async () => {
  const source = createSource(await backend.addUser());
  const fetchReceipts = jest
    .fn(source.fetchReceipts)
    .mockRejectedValueOnce(new AppError("timeout", "No response"));

  expect(await exportFiles({ ...source, fetchReceipts })).toHaveProperty([
    "receipt-lines.csv",
  ]);
});

test("a photo that is missing on the server is named in the archive", async () => {
  const user = await backend.addUser();
  const receiptId = await addPublishedReceipt(backend, user);
  await backend.services.mediaStorage.deleteDirectory(user.id);

  const files = await exportFiles(createSource(user));

  expect(JSON.parse(files["missing-photos.json"])).toEqual([
    `receipts/2027-03-20_${receiptId}/photo-1.webp`,
  ]);
});

test("CSV rows are in purchase order", async () => {
  const user = await backend.addUser();
  for (const day of ["19", "02", "11"])
    await addPublishedReceipt(
      backend,
      user,
      buildReading({ purchaseDate: `2027-03-${day}` }),
    );

  const files = await exportFiles(createSource(user));

  expect(files["receipt-lines.csv"].match(/^\d\d/gm).join()).toBe(
    "02,02,11,11,19,19",
  );
});

test("the archive has no push token", async () => {
  const user = await backend.addUser({
    pushToken: "secret-token",
    pushPlatform: "ios",
  });

  const files = await exportFiles(createSource(user));

  expect(files["profile.json"]).not.toContain("secret-token");
});
