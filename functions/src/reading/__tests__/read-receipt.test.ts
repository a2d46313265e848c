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

import { readPhotos } from "./read-photos";

const receipt = createRandomReceipt(1, 4, READING_DATE);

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
  ["at 45°", (photo) => sharp(photo).rotate(45).toBuffer()],
  ["in dark mode", (photo) => sharp(photo).negate().toBuffer()],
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

it("reads 120 lines in 4 photos with none lost or doubled", async () => {
  const longReceipt = createRandomReceipt(2, 120, READING_DATE);
  const photos = await renderReceiptSections(longReceipt, 4, {
    ...TABLE_PHOTO,
    layout: "oneRow",
  });
  expect(listReadAmounts(requireReading(await readPhotos(...photos)))).toEqual(
    listPrintedAmounts(longReceipt),
  );
});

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

it("refuses an 800 × 30,000 image of text", async () => {
  const strip = await sharp(
    await renderReceipt(createRandomReceipt(3, 25, READING_DATE)),
  )
    .extract({ left: 50, top: 400, width: 800, height: 1000 })
    .toBuffer();
  const photo = await sharp(strip)
    .extend({ bottom: 29_000, extendWith: "repeat" })
    .toBuffer();

  expect(await readPhotos(photo)).toEqual({ failReason: "tooManyLines" });
});

it("says that the items are missing from a photo of the QR code and the key", async () => {
  const wholePhoto = sharp(await renderReceipt(receipt));
  const { width, height } = await wholePhoto.metadata();
  const photo = await wholePhoto
    .extract({ left: 0, top: height - 400, width, height: 400 })
    .toBuffer();

  expect(await readPhotos(photo)).toEqual({ failReason: "itemsMissing" });
});

it("separates the photos of two purchases", async () => {
  const photos = await Promise.all(
    [receipt, createRandomReceipt(4, 2, READING_DATE)].map((sample) =>
      renderReceipt(sample),
    ),
  );

  expect(await readPhotos(...photos)).toEqual({
    imageIndexesByPurchase: [[0], [1]],
  });
});

it.each([90, 180])(
  "gives a line the region that shows it in a photo rotated by %i°",
  async (degrees) => {
    const photo = await sharp(
      await renderReceipt(receipt, { layout: "oneRow" }),
    )
      .rotate(degrees)
      .toBuffer();
    const { width, height } = await sharp(photo).metadata();
    const { lines } = requireReading(await readPhotos(photo));
    const { region } = lines[1];

    const cover = {
      width: Math.round(region.width * width),
      height: Math.round(region.height * height),
      channels: 3,
      background: "white",
    };
    const coveredPhoto = await sharp(photo)
      .composite([
        {
          input: { create: cover },
          left: Math.round(region.left * width),
          top: Math.round(region.top * height),
        },
      ])
      .toBuffer();

    expect(
      requireReading(await readPhotos(coveredPhoto)).lines.map(
        (line) => line.rawText,
      ),
    ).toEqual(lines.toSpliced(1, 1).map((line) => line.rawText));
  },
);
