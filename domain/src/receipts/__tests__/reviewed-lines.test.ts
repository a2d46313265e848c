import fc from "fast-check";

import {
  buildReadyReceipt,
  buildReceiptDetail,
  buildReceiptLine,
} from "@/test/support/review-factories";

import { reviewedLineSchema, type ReviewedLine } from "../operations";
import type { ReceiptLine } from "../receipt";
import {
  applyLineValues,
  applyReviewedLine,
  getProductPrint,
  markEditedLines,
} from "../reviewed-lines";

const CLEAR = buildReceiptLine();
const DOUBTFUL = buildReceiptLine({ confidence: 0.3 });

/** Returns the stored lines after a review in which each of `changes` applies to the first read line. */
function review(
  readLine: ReceiptLine,
  totalCents: number | null,
  ...changes: Partial<ReviewedLine>[]
): ReceiptLine[] {
  const detail = buildReceiptDetail({ lines: [readLine] });
  const lines = changes.map((change) =>
    applyReviewedLine(
      reviewedLineSchema.parse({
        ...readLine,
        shared: true,
        amountsConfirmed: true,
        ...change,
      }),
      detail,
      new Map(),
    ),
  );
  return markEditedLines(lines, {
    receipt: buildReadyReceipt({ totalCents }),
    detail,
  });
}

test("a line as printed is not edited, even when the total disagrees", () => {
  expect(review(CLEAR, 5000, {})).toMatchObject([{ edited: false }]);
});

test("a repaired doubtful amount that agrees with the total is a correction", () => {
  expect(review(DOUBTFUL, 1600, { unitPriceCents: 1600 })).toMatchObject([
    { lineTotalCents: 1600, edited: false },
  ]);
});

test.each([1000, null])(
  "a changed doubtful amount is edited when the total is %s",
  (totalCents) => {
    expect(
      review(DOUBTFUL, totalCents, { unitPriceCents: 1600 }),
    ).toMatchObject([{ edited: true }]);
  },
);

test("a changed clear amount is edited even when it adds up", () => {
  expect(review(CLEAR, 1000, { qty: 4, unitPriceCents: 250 })).toMatchObject([
    { edited: true },
  ]);
});

test("dividing a case into its pieces is a correction", () => {
  const caseLine = buildReceiptLine({
    printedUnit: "CX",
    unitPriceCents: 5988,
  });

  expect(
    review(caseLine, 5988, { qty: 12, unitPriceCents: 499 }),
  ).toMatchObject([{ edited: false }]);
});

test("an added line is edited even when it adds up", () => {
  expect(review(CLEAR, 2000, {}, { id: "added" })).toMatchObject([
    { edited: false },
    { edited: true },
  ]);
});

test("removing a clear line cannot make a repair add up", () => {
  const detail = buildReceiptDetail({
    lines: [DOUBTFUL, { ...CLEAR, id: "removed" }],
  });
  const repaired = applyLineValues(
    { ...DOUBTFUL, unitPriceCents: 2000 },
    DOUBTFUL,
  );

  const lines = markEditedLines([repaired], {
    receipt: buildReadyReceipt({ totalCents: 2000 }),
    detail,
  });

  expect(lines).toMatchObject([{ edited: true }]);
});

test("an added line cannot make a repair add up", () => {
  const lines = review(
    DOUBTFUL,
    1000,
    { unitPriceCents: 300 },
    { id: "added", unitPriceCents: 700 },
  );

  expect(lines[0]?.edited).toBe(true);
});

test.each([
  ["BALA DE GOMA 500G", "Arroz Branco 500 g", true],
  ["ARROZ BRANCO SERRA 1KG", "Arroz Branco Serra 5 kg", true],
  ["ARROZ CAMIL 5KG", "Arroz Tio João 5 kg", true],
  ["REVISTA SEMANAL", "Arroz Branco 5 kg", true],
  ["ARR BCO SERRA 5KG", "Arroz Branco Serra 5 kg", false],
  ["CAFE TORR MOIDO 500G", "Café Serra Alta 500 g", false],
])(
  "choosing for %s the product %s gives edited %s",
  (rawText, productName, edited) => {
    const readLine = buildReceiptLine({
      rawText,
      productName: rawText,
      productId: null,
    });

    expect(review(readLine, 1000, { productName })).toMatchObject([{ edited }]);
  },
);

test("a replaced line teaches the catalogue nothing", () => {
  const [line] = review(buildReceiptLine({ code: "4410" }), 1000, {
    productId: null,
    productName: "Arroz Branco 5 kg",
  });

  expect(line && getProductPrint(line)).toEqual({
    rawText: "",
    code: null,
    barcode: null,
  });
});

test("a doubtful line is not shared without confirmation", () => {
  expect(() => review(DOUBTFUL, 1000, { amountsConfirmed: false })).toThrow(
    "amountsConfirmed",
  );
});

test("an edited line of format version 1 stays edited when only its sharing changes", () => {
  expect(review(buildReceiptLine({ edited: true }), 2500, {})).toMatchObject([
    { edited: true },
  ]);
});

test("after any series of corrections, a clear line is edited exactly when its price is not the printed one", () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(300, 1000, 1600), { minLength: 1 }),
      (prices) => {
        const line = prices.reduce(
          (stored, unitPriceCents) =>
            review(stored, 1600, { unitPriceCents })[0] ?? stored,
          CLEAR,
        );

        expect(line.edited).toBe(prices.at(-1) !== CLEAR.unitPriceCents);
      },
    ),
    { seed: 14 },
  );
});
