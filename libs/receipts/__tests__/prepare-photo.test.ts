import { MAX_IMAGE_BYTES } from "@notinha/domain/receipts/image-checks";
import sharp from "sharp";

import { createRandomReceipt } from "@/dev/receipt-generator/random-receipt";
import {
  BLURRY_PHOTO,
  renderReceipt,
  TABLE_PHOTO,
} from "@/dev/receipt-generator/render-receipt";
import {
  addMemoryFile,
  memoryImageProcessor,
  readMemoryFile,
} from "@/test/support/memory-image-processor";

import {
  prepareCameraPhoto,
  type PreparedPhoto,
  prepareGalleryPhoto,
  prepareGalleryPhotos,
} from "../prepare-photo";

const receipt = createRandomReceipt(1, 8, "2027-03-20");
let clearPhoto: Buffer;

beforeAll(async () => {
  clearPhoto = await renderReceipt(receipt, TABLE_PHOTO);
});

function pickPhoto(content: Buffer): Promise<PreparedPhoto> {
  return prepareGalleryPhoto(memoryImageProcessor, addMemoryFile(content));
}

function padToOversize(content: Buffer): Buffer {
  return Buffer.concat([content, Buffer.alloc(MAX_IMAGE_BYTES)]);
}

test("a clear photo is not blurry", async () => {
  expect(await pickPhoto(clearPhoto)).toMatchObject({ isBlurry: false });
});

test("faded print is not mistaken for blur", async () => {
  const fadedPhoto = await sharp(clearPhoto).linear(0.25, 170).toBuffer();

  expect(await pickPhoto(fadedPhoto)).toMatchObject({ isBlurry: false });
});

test("an unfocused photo is accepted and marked as blurry", async () => {
  const photo = await renderReceipt(receipt, BLURRY_PHOTO);

  expect(await pickPhoto(photo)).toMatchObject({ isBlurry: true });
});

test("camera shake in one direction is marked as blurry", async () => {
  const kernel = Array.from({ length: 21 }, () => [0, 1, 0]).flat();
  const shakenPhoto = await sharp(clearPhoto)
    .convolve({ width: 3, height: 21, kernel })
    .toBuffer();

  expect(await pickPhoto(shakenPhoto)).toMatchObject({ isBlurry: true });
});

test("a 12 MP photo is downscaled to 4 MP", async () => {
  const largePhoto = await sharp(clearPhoto).resize(3000, 4000).toBuffer();

  const { uri } = await pickPhoto(largePhoto);

  expect(await sharp(readMemoryFile(uri)).metadata()).toMatchObject({
    width: 1732,
    height: 2309,
  });
});

test.each([
  ["imageFormatUnsupported", () => sharp(clearPhoto).png().toBuffer()],
  ["imageTooSmall", () => sharp(clearPhoto).resize(799).toBuffer()],
  ["imageFileTooLarge", async () => padToOversize(clearPhoto)],
  ["imageCorrupt", async () => clearPhoto.subarray(0, 2000)],
])("a gallery file is refused with %s", async (code, createFile) => {
  await expect(pickPhoto(await createFile())).rejects.toMatchObject({ code });
});

test("a refused gallery file does not drop the others", async () => {
  const uris = [Buffer.from("not an image"), clearPhoto].map(addMemoryFile);

  expect(await prepareGalleryPhotos(memoryImageProcessor, uris)).toMatchObject({
    photos: [{ isBlurry: false }],
    errors: [{ code: "imageFormatUnsupported" }],
  });
});

test("an oversized file from the camera is downscaled instead of refused", async () => {
  const originalUri = addMemoryFile(padToOversize(clearPhoto));

  const { uri } = await prepareCameraPhoto(memoryImageProcessor, originalUri);

  expect(readMemoryFile(uri).length).toBeLessThan(MAX_IMAGE_BYTES);
});
