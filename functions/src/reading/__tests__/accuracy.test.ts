import { isEqual, range } from "es-toolkit";
import sharp from "sharp";

import { createRandomReceipt } from "@/dev/receipt-generator/random-receipt";
import {
  renderReceipt,
  TABLE_PHOTO,
} from "@/dev/receipt-generator/render-receipt";
import { getLineTotalCents } from "@/dev/receipt-generator/sample-receipt";
import { READING_DATE, requireReading } from "@/test/support/reading-factories";

import { readPhotos } from "./read-photos";

const FONTS = ["regular", "condensed", "light", "bold"];
const LINE_COUNT = 12;

/** Returns the share of items whose description and amounts are all read exactly. */
async function measureAccuracy(options, widthPx) {
  let correctCount = 0;
  for (const index of range(FONTS.length)) {
    const receipt = createRandomReceipt(100 + index, LINE_COUNT, READING_DATE);
    const photo = await renderReceipt(receipt, {
      ...TABLE_PHOTO,
      ...options,
      font: FONTS[index],
    });
    const { lines } = requireReading(
      await readPhotos(await sharp(photo).resize(widthPx).toBuffer()),
    );
    correctCount += receipt.items.filter((item) =>
      lines.some((line) =>
        isEqual(
          [line.rawText, line.qty, line.unitPriceCents, line.lineTotalCents],
          [
            item.description,
            item.qty,
            item.unitPriceCents,
            getLineTotalCents(item),
          ],
        ),
      ),
    ).length;
  }
  return correctCount / (FONTS.length * LINE_COUNT);
}

it.each([
  ["sharp photos", 0.97, {}, 1000],
  [
    "blurred photos in a shadow",
    0.9,
    { blurSigma: 1.8, shadowOpacity: 0.6 },
    1000,
  ],
  ["photos with 6 pixels a character", 0.9, {}, 500],
  ["rows that touch", 0.9, { rowHeight: 19 }, 1000],
])(
  "reads %s with an accuracy of at least %d",
  async (_, minAccuracy, options, widthPx) => {
    expect(await measureAccuracy(options, widthPx)).toBeGreaterThanOrEqual(
      minAccuracy,
    );
  },
);
