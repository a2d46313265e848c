import type { ReviewedLine } from "../operations";
import type { ReceiptDetail, ReceiptLine } from "../receipt";
import { reconcileLines } from "../reconciliation";
import { applyReviewedLines } from "../reviewed-lines";

function createLine(overrides: Partial<ReceiptLine> = {}): ReceiptLine {
  return {
    id: "line-1",
    rawText: "CAFE 500G",
    code: null,
    barcode: null,
    qty: 1,
    unit: "un",
    unitPriceCents: 1089,
    lineTotalCents: 1089,
    discountCents: 0,
    confidence: 0.9,
    productId: null,
    productName: "Café 500 g",
    category: "coffee",
    candidates: [],
    shared: true,
    edited: false,
    ...overrides,
  };
}

function createDetail(line: ReceiptLine, adjustmentCents = 0): ReceiptDetail {
  return {
    id: "receipt",
    userId: "user",
    taxId: null,
    purchaseTime: null,
    accessKeyMonth: null,
    hasMissingSection: false,
    adjustmentCents,
    lines: [line],
  };
}

function createReviewedLine(
  overrides: Partial<ReviewedLine> = {},
): ReviewedLine {
  const { id, qty, unit, unitPriceCents, productId, productName, shared } =
    createLine();
  return {
    id,
    qty,
    unit,
    unitPriceCents,
    productId,
    productName,
    shared,
    amountsConfirmed: false,
    ...overrides,
  };
}

describe("reconcileLines", () => {
  test("subtracts line and receipt discounts", () => {
    const detail = createDetail(createLine({ discountCents: 199 }), -90);

    expect(reconcileLines([createReviewedLine()], detail, 800)).toEqual({
      linesTotalCents: 800,
      matchesTotal: true,
    });
  });

  test("accepts a register that truncated a corrected weight", () => {
    const lines = [
      createReviewedLine({ qty: 1.235, unit: "kg", unitPriceCents: 998 }),
    ];

    expect(
      reconcileLines(lines, createDetail(createLine()), 1232).matchesTotal,
    ).toBe(true);
  });

  test("never matches an unread total", () => {
    expect(
      reconcileLines([createReviewedLine()], createDetail(createLine()), null)
        .matchesTotal,
    ).toBe(false);
  });
});

describe("applyReviewedLines", () => {
  test("a new price that disagrees with the total is marked as edited", () => {
    const [line] = applyReviewedLines(
      [createReviewedLine({ unitPriceCents: 100 })],
      createDetail(createLine()),
      1089,
    );

    expect(line).toMatchObject({ lineTotalCents: 100, edited: true });
  });

  test("a correction that agrees with the total is not marked", () => {
    const [line] = applyReviewedLines(
      [createReviewedLine({ unitPriceCents: 1689 })],
      createDetail(createLine()),
      1689,
    );

    expect(line?.edited).toBe(false);
  });

  test("only the added line is marked when it breaks the total", () => {
    const lines = applyReviewedLines(
      [createReviewedLine(), createReviewedLine({ id: "added" })],
      createDetail(createLine()),
      1089,
    );

    expect(lines.map(({ edited }) => edited)).toEqual([false, true]);
  });

  test("a doubtful line is not shared without confirmation", () => {
    const detail = createDetail(createLine({ confidence: 0.3 }));

    expect(() =>
      applyReviewedLines([createReviewedLine()], detail, 1089),
    ).toThrow("amountsConfirmed");
  });
});
