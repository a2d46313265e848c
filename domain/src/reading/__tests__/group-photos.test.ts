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

import { groupPhotos } from "../group-photos";
import { interpretPhotos } from "../interpret-photos";

function groupTexts(photos: string[][]) {
  return groupPhotos(
    photos.map((texts) => ({ rows: buildRows(texts), qrFields: null })),
    READING_DATE,
  );
}

function listOrders(photos: string[][]): number[][] {
  return groupTexts(photos).map((group) => group.orderedIndexes);
}

function readPurchases(photos: string[][]): number[][][] {
  return listOrders(photos).map((indexes) => {
    const photoRows = indexes.map((index) => buildRows(photos[index]));
    return listReadAmounts(
      requireReading(interpretPhotos(photoRows, null, READING_DATE).result),
    );
  });
}

function formatRows(seed: number, changes = {}): string[] {
  return formatReceipt(
    { ...createRandomReceipt(seed, 30, READING_DATE), ...changes },
    { layout: "oneRow" },
  );
}

const { store, date } = createRandomReceipt(7, 30, READING_DATE);
const rows = formatRows(7);

test("shuffled photos of two long receipts give each receipt's lines", () => {
  fc.assert(
    fc.property(
      fc.nat(100_000),
      fc.constantFrom(...LAYOUT_NAMES),
      fc.integer({ min: 2, max: 5 }),
      fc.integer({ min: 4, max: 10 }),
      fc.gen(),
      (seed, layout, photoCount, overlapRowCount, generate) => {
        const receipts = [seed, seed + 1].map((receiptSeed) =>
          createRandomReceipt(receiptSeed, 40, READING_DATE),
        );
        const photos = receipts.flatMap((receipt) =>
          splitRows(
            formatReceipt(receipt, { layout }),
            photoCount,
            overlapRowCount,
          ),
        );
        const shuffledPhotos = generate(fc.shuffledSubarray<string[]>, photos, {
          minLength: photos.length,
        });

        expect(readPurchases(shuffledPhotos).toSorted()).toEqual(
          receipts.map(listPrintedAmounts).toSorted(),
        );
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

test("photos without an overlap are joined when their lines add up", () => {
  const keylessRows = formatRows(7, { accessKey: null });

  expect(
    listOrders([
      keylessRows.slice(28),
      keylessRows.slice(0, 16),
      keylessRows.slice(16, 28),
    ]),
  ).toEqual([[1, 2, 0]]);
});

test("a top and a bottom with a gap are joined by the CNPJ in the key", () => {
  expect(listOrders([rows.slice(25), rows.slice(0, 15)])).toEqual([[1, 0]]);
});

test("the top of one receipt and the bottom of another stay apart", () => {
  expect(
    listOrders([
      rows.slice(0, 20),
      formatRows(8, { accessKey: null }).slice(20),
    ]),
  ).toEqual([[0], [1]]);
});

test("a bottom joins neither of two tops from its store without a matching sum", () => {
  const otherTop = formatRows(8, { store, date }).slice(0, 15);

  expect(listOrders([otherTop, rows.slice(0, 15), rows.slice(25)])).toEqual([
    [0],
    [1],
    [2],
  ]);
});

test("the same basket bought at another time is another purchase", () => {
  const photos = ["09:10:00", "18:45:00"].map((time) =>
    formatRows(7, { time, accessKey: null }),
  );

  expect(listOrders(photos)).toEqual([[0], [1]]);
});

test("the same photo twice is one purchase", () => {
  expect(groupTexts([rows, rows])).toHaveLength(1);
});

test("a close-up of the middle of another photo is redundant", () => {
  expect(groupTexts([rows.slice(14, 24), rows])).toEqual([
    { orderedIndexes: [1], redundantIndexes: [0] },
  ]);
});

test("a photo without text joins no purchase", () => {
  expect(listOrders([rows, []])).toEqual([[0], [1]]);
});
