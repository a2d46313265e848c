import { createReceiptItems, type PurchasedLine } from "../receipt-items";

function buildLine(overrides: Partial<PurchasedLine>): PurchasedLine {
  return {
    productId: "tomato",
    productName: "Tomate Italiano",
    category: "produce",
    unit: "kg",
    qty: 1,
    ...overrides,
  };
}

test("a product on two lines becomes one item with both quantities", () => {
  const items = createReceiptItems([
    buildLine({ qty: 0.586 }),
    buildLine({ qty: 0.125 }),
  ]);

  expect(items).toMatchObject([{ qty: 0.711, checked: false }]);
});

test("a line without a product becomes free text", () => {
  const items = createReceiptItems([buildLine({ productId: null })]);

  expect(items).toMatchObject([
    { subject: { type: "freeText", freeText: "Tomate Italiano" } },
  ]);
});
