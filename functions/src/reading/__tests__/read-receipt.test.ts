import { readFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { createRandomReceipt } from "@/dev/receipt-generator/random-receipt";
import {
  BLURRY_PHOTO,
  renderPaymentSlip,
  renderReceipt,
  renderReceiptSections,
  TABLE_PHOTO,
} from "@/dev/receipt-generator/render-receipt";
import { getTotalCents } from "@/dev/receipt-generator/sample-receipt";
import {
  listPrintedAmounts,
  listReadAmounts,
  READING_DATE,
  requireReading,
} from "@/test/support/reading-factories";

import { normalizeImage } from "../normalize-image";
import { readReceipt } from "../read-receipt";

const LONG_RECEIPT_TIMEOUT_MS = 180_000;
const receipt = createRandomReceipt(1, 4, READING_DATE);

async function readPhotos(...photos: Buffer[]) {
  const storedImages = await Promise.all(photos.map(normalizeImage));
  return readReceipt(
    storedImages.map(({ image }) => image),
    READING_DATE,
  );
}

it("reads every field of a photo on a table", async () => {
  expect(
    await readPhotos(await renderReceipt(receipt, TABLE_PHOTO)),
  ).toMatchObject({
    storeName: receipt.store.name,
    taxId: receipt.store.taxId,
    address: receipt.store.address,
    purchaseDate: receipt.date,
    purchaseTime: receipt.time,
    accessKey: receipt.accessKey,
    totalCents: getTotalCents(receipt),
    hasMissingSection: false,
    lines: receipt.items.map(({ description, code, qty, unitPriceCents }) => ({
      rawText: description,
      code,
      qty,
      unitPriceCents,
    })),
  });
});

it("reads a skewed, shadowed and soft photo", async () => {
  const photo = await renderReceipt(receipt, {
    layout: "taxAmount",
    font: "condensed",
    skewDegrees: -15,
    shadowOpacity: 0.6,
    blurSigma: 1.2,
  });
  expect(listReadAmounts(requireReading(await readPhotos(photo)))).toEqual(
    listPrintedAmounts(receipt),
  );
});

it("reads a receipt whose rows touch", async () => {
  const photo = await renderReceipt(receipt, {
    ...TABLE_PHOTO,
    font: "condensed",
    rowHeight: 19,
  });
  expect(listReadAmounts(requireReading(await readPhotos(photo)))).toEqual(
    listPrintedAmounts(receipt),
  );
});

it.each<[string, (photo: Buffer) => Promise<Buffer>]>([
  ["sideways", (photo) => sharp(photo).rotate(90).toBuffer()],
  ["upside down", (photo) => sharp(photo).rotate(180).toBuffer()],
  [
    "rotated by EXIF",
    (photo) =>
      sharp(photo).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
  ],
])("reads the same lines from a photo %s", async (_, transformPhoto) => {
  const photo = await transformPhoto(
    await renderReceipt(receipt, { layout: "oneRow" }),
  );
  expect(listReadAmounts(requireReading(await readPhotos(photo)))).toEqual(
    listPrintedAmounts(receipt),
  );
});

// No npm package encodes HEVC. The file is `receipt` in the oneRow layout, converted by heif-enc.
it("reads the same lines from a HEIC photo", async () => {
  const photo = await readFile(path.join(__dirname, "receipt.heic"));
  expect(listReadAmounts(requireReading(await readPhotos(photo)))).toEqual(
    listPrintedAmounts(receipt),
  );
});

it(
  "reads 120 lines in 4 photos with none lost or doubled",
  async () => {
    const longReceipt = createRandomReceipt(2, 120, READING_DATE);
    const photos = await renderReceiptSections(longReceipt, 4, {
      ...TABLE_PHOTO,
      layout: "oneRow",
    });
    expect(
      listReadAmounts(requireReading(await readPhotos(...photos))),
    ).toEqual(listPrintedAmounts(longReceipt));
  },
  LONG_RECEIPT_TIMEOUT_MS,
);

it.each<[string, string, () => Promise<Buffer>]>([
  ["a blurry photo", "unreadable", () => renderReceipt(receipt, BLURRY_PHOTO)],
  ["a payment slip", "notReceipt", () => renderPaymentSlip(receipt)],
  [
    "a summary receipt",
    "summaryOnly",
    () => renderReceipt(receipt, { isSummary: true }),
  ],
])("rejects %s as %s", async (_, failReason, renderPhoto) => {
  expect(await readPhotos(await renderPhoto())).toEqual({ failReason });
});
