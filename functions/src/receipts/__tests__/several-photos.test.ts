import { randomUUID } from "node:crypto";

import { setUpTestBackend, type TestCaller } from "@/test/support/backend";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
  createPhoto,
  getReceipt,
  runReadingJobs,
} from "@/test/support/receipt-factories";

import { getReceiptCollection } from "../collections";
import { uploadImage } from "../uploads";

const backend = setUpTestBackend();

async function submitPhotos(
  user: TestCaller,
  photoCount: number,
  extendedReceiptId?: string,
) {
  const receiptId = randomUUID();
  const imagePaths: string[] = [];
  for (let index = 0; index < photoCount; index += 1)
    imagePaths.push(
      await uploadImage(
        backend.services,
        user.id,
        receiptId,
        await createPhoto(800, 801 + index),
      ),
    );
  await backend.callOperation(user, "submitReceipt", {
    receiptId,
    imagePaths,
    extendedReceiptId,
  });
  return { receiptId, imagePaths };
}

async function listReceipts() {
  const { docs } = await getReceiptCollection(backend.services.firestore)
    .limit(10)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

test("photos of two purchases become two queued receipts", async () => {
  const { imagePaths } = await submitPhotos(await backend.addUser(), 3);

  await runReadingJobs(backend.services, async () => ({
    imageIndexesByPurchase: [[2, 0], [1]],
  }));

  const receipts = await listReceipts();
  expect(
    receipts.map((receipt) => [receipt.status, receipt.imagePaths]).toSorted(),
  ).toEqual(
    [
      ["queued", [imagePaths[2], imagePaths[0]]],
      ["queued", [imagePaths[1]]],
    ].toSorted(),
  );
});

test("discarding one of the two keeps the other's photo", async () => {
  const user = await backend.addUser();
  const { receiptId } = await submitPhotos(user, 2);
  await runReadingJobs(backend.services, async () => ({
    imageIndexesByPurchase: [[0], [1]],
  }));

  await backend.callOperation(user, "discardReceipt", { receiptId });
  await runReadingJobs(backend.services, async () => buildReading());

  expect(await listReceipts()).toMatchObject([{ status: "ready" }]);
});

test("an added photo replaces the incomplete receipt with one that has both photos", async () => {
  const user = await backend.addUser();
  const partId = await addReadReceipt(backend, user);
  const part = await getReceipt(backend.services, partId);

  const { receiptId, imagePaths } = await submitPhotos(user, 1, partId);
  await runReadingJobs(backend.services, async () => buildReading());

  expect(await listReceipts()).toMatchObject([
    {
      id: receiptId,
      status: "ready",
      imagePaths: [...part.imagePaths, ...imagePaths],
    },
  ]);
});

test("a photo added to another user's receipt leaves that receipt alone", async () => {
  const partId = await addReadReceipt(backend, await backend.addUser());

  const { receiptId, imagePaths } = await submitPhotos(
    await backend.addUser(),
    1,
    partId,
  );

  expect(await getReceipt(backend.services, partId)).toMatchObject({
    status: "ready",
  });
  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    imagePaths,
  });
});

test("a photo added to a receipt that was published meanwhile leaves it published", async () => {
  const user = await backend.addUser();
  const publishedId = await addPublishedReceipt(backend, user);

  await submitPhotos(user, 1, publishedId);

  expect(await getReceipt(backend.services, publishedId)).toMatchObject({
    status: "published",
  });
});
