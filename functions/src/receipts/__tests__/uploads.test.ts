import assert from "node:assert";
import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import { delay } from "es-toolkit";
import sharp from "sharp";

import { setUpTestBackend } from "@/test/support/backend";
import {
  addReadReceipt,
  createPhoto,
  getReceipt,
  getSmallestPhoto,
} from "@/test/support/receipt-factories";

import { getImageFilePath } from "../media/image-paths";
import { normalizeImage } from "../../reading/normalize-image";
import { getReadingJobCollection } from "../collections";
import { deleteExpiredUploads, uploadImage } from "../uploads";

jest.mock("../../reading/normalize-image", () => ({
  normalizeImage: jest.fn(
    jest.requireActual("../../reading/normalize-image").normalizeImage,
  ),
}));

const backend = setUpTestBackend();
const receiptId = randomUUID();
let user: User;

beforeEach(async () => {
  user = await backend.addUser();
});

function readImage(imagePath: string) {
  return backend.services.mediaStorage.read(
    getImageFilePath(imagePath, "full"),
  );
}

test.each([
  ["an empty file", "imageFormatUnsupported", async () => Buffer.alloc(0)],
  [
    "a PNG file",
    "imageFormatUnsupported",
    async () =>
      sharp(await getSmallestPhoto())
        .png()
        .toBuffer(),
  ],
  ["a side of 799 px", "imageTooSmall", () => createPhoto(799, 2000)],
  [
    "a file over 10 MB",
    "imageFileTooLarge",
    async () =>
      Buffer.concat([await getSmallestPhoto(), Buffer.alloc(10 * 1024 * 1024)]),
  ],
  ["56 megapixels", "imageTooManyPixels", () => createPhoto(8000, 7000)],
  [
    "a truncated JPEG file",
    "imageCorrupt",
    async () => (await getSmallestPhoto()).subarray(0, 600),
  ],
])("%s is refused as %s", async (_description, code, createContent) => {
  await expect(
    uploadImage(backend.services, user.id, receiptId, await createContent()),
  ).rejects.toMatchObject({ code });
});

test("concurrent uploads are decoded one at a time", async () => {
  const photo = await getSmallestPhoto();
  const users = [user, await backend.addUser()];
  const events: string[] = [];
  async function recordDecoding() {
    events.push("start");
    await delay(500);
    events.push("end");
    return { image: photo, thumbnail: photo };
  }
  jest
    .mocked(normalizeImage)
    .mockImplementationOnce(recordDecoding)
    .mockImplementationOnce(recordDecoding);

  await Promise.all(
    users.map(({ id }) =>
      uploadImage(backend.services, id, randomUUID(), photo),
    ),
  );

  expect(events).toEqual(["start", "end", "start", "end"]);
});

test("the stored image has no metadata", async () => {
  const photo = await sharp(await getSmallestPhoto())
    .withExif({ IFD3: { GPSLatitudeRef: "S", GPSLatitude: "25/1 25/1 0/1" } })
    .toBuffer();

  const imagePath = await uploadImage(
    backend.services,
    user.id,
    receiptId,
    photo,
  );

  const image = await readImage(imagePath);
  assert(image);
  expect((await sharp(image).metadata()).exif).toBeUndefined();
});

test("an upload and a submission replayed after lost responses start one reading", async () => {
  for (let round = 0; round < 2; round++) {
    const imagePath = await uploadImage(
      backend.services,
      user.id,
      receiptId,
      await getSmallestPhoto(),
    );
    await backend.callOperation(user, "submitReceipt", {
      receiptId,
      imagePaths: [imagePath],
    });
  }

  expect(
    await getReadingJobCollection(backend.services.firestore).listDocuments(),
  ).toHaveLength(1);
});

test("another user's image cannot be submitted", async () => {
  const imagePath = await uploadImage(
    backend.services,
    user.id,
    receiptId,
    await getSmallestPhoto(),
  );

  const result = backend.callOperation(
    await backend.addUser(),
    "submitReceipt",
    { receiptId, imagePaths: [imagePath] },
  );

  await expect(result).rejects.toMatchObject({ code: "imageMissing" });
});

test("an image that is never submitted is deleted after seven days", async () => {
  const imagePath = await uploadImage(
    backend.services,
    user.id,
    receiptId,
    await getSmallestPhoto(),
  );
  backend.setTime("2027-03-27T12:00:00-03:00");

  await deleteExpiredUploads(backend.services);

  expect(await readImage(imagePath)).toBeNull();
});

test("discarding a receipt deletes its image", async () => {
  const id = await addReadReceipt(backend, user);
  const imagePath = (await getReceipt(backend.services, id))?.imagePaths[0];
  assert(imagePath);

  await backend.callOperation(user, "discardReceipt", { receiptId: id });

  expect(await readImage(imagePath)).toBeNull();
});
