import fc from "fast-check";

import { formatReceipt } from "@/dev/receipt-generator/format-receipt";
import { LAYOUT_NAMES } from "@/dev/receipt-generator/item-layouts";
import { createRandomReceipt } from "@/dev/receipt-generator/random-receipt";
import {
  buildRows,
  listPrintedAmounts,
  listReadAmounts,
  READING_DATE,
  requireReading,
  splitRows,
} from "@/test/support/reading-factories";

import { interpretPhotos } from "../interpret-photos";

function readPhotos(photos: string[][]) {
  return requireReading(
    interpretPhotos(photos.map(buildRows), null, READING_DATE).result,
  );
}

const receipt = createRandomReceipt(7, 30, READING_DATE);
const rows = formatReceipt(receipt, { layout: "oneRow" });

it("neither loses nor doubles a line, for any layout, photo count and overlap", () => {
  fc.assert(
    fc.property(
      fc.nat(100_000),
      fc.constantFrom(...LAYOUT_NAMES),
      fc.integer({ min: 2, max: 6 }),
      fc.nat(12),
      (seed, layout, photoCount, overlapRowCount) => {
        const longReceipt = createRandomReceipt(seed, 40, READING_DATE);
        const reading = readPhotos(
          splitRows(
            formatReceipt(longReceipt, { layout }),
            photoCount,
            overlapRowCount,
          ),
        );
        expect(listReadAmounts(reading)).toEqual(
          listPrintedAmounts(longReceipt),
        );
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

it("keeps identical items that fill the whole overlap", () => {
  const repeatedReceipt = {
    ...receipt,
    items: Array(12).fill({ ...receipt.items[0], discountCents: 0 }),
  };
  const repeatedRows = formatReceipt(repeatedReceipt, { layout: "oneRow" });
  expect(
    readPhotos([repeatedRows.slice(0, 15), repeatedRows.slice(12)]).lines,
  ).toHaveLength(12);
});

it("ignores the rows that a photo's edge cuts", () => {
  const reading = readPhotos([
    [...rows.slice(0, 22), rows[22].slice(0, 20)],
    [rows[16].slice(-15), ...rows.slice(17)],
  ]);
  expect(listReadAmounts(reading)).toEqual(listPrintedAmounts(receipt));
});

it("reads the same photo twice as one", () => {
  expect(listReadAmounts(readPhotos([rows, rows]))).toEqual(
    listPrintedAmounts(receipt),
  );
});

it("reports no missing section when the photos cover the receipt", () => {
  expect(readPhotos(splitRows(rows, 3, 4)).hasMissingSection).toBe(false);
});

it("reports a missing section between two photos", () => {
  expect(
    readPhotos([rows.slice(0, 15), rows.slice(20)]).hasMissingSection,
  ).toBe(true);
});

it("reports a missing section when the totals are in no photo", () => {
  expect(readPhotos([rows.slice(0, 20)]).hasMissingSection).toBe(true);
});
