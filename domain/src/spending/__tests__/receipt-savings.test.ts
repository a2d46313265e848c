import { buildReceiptLine } from "@/test/support/review-factories";
import { buildStore } from "@/test/support/store-factories";

import { computeReceiptSavings, type CompetingPrice } from "../receipt-savings";

function createCoffeePrices(
  ...unitPrices: number[]
): Map<string, CompetingPrice[]> {
  const prices = unitPrices.map((unitPriceCents) => ({
    store: buildStore({ id: `store-${unitPriceCents}` }),
    unitPriceCents,
    observedAt: "2027-03-19",
  }));
  return new Map([["coffee", prices]]);
}

test("the saving is the quantity times the difference to the cheapest store", () => {
  const lines = [buildReceiptLine({ qty: 2, unitPriceCents: 1000 })];

  expect(
    computeReceiptSavings(lines, createCoffeePrices(950, 800, 1200)),
  ).toMatchObject({
    outcome: "cheaperNearby",
    savingsCents: 400,
    items: [{ cheapest: { store: { id: "store-800" } } }],
  });
});

test("a product repeated on the receipt is one item", () => {
  const lines = [buildReceiptLine({ id: "1" }), buildReceiptLine({ id: "2" })];

  expect(
    computeReceiptSavings(lines, createCoffeePrices(900)).items,
  ).toMatchObject([{ qty: 2, savingsCents: 200 }]);
});

test("a discount that beat the other store leaves nothing to save", () => {
  const lines = [
    buildReceiptLine({ unitPriceCents: 1000, discountCents: 300 }),
  ];

  expect(computeReceiptSavings(lines, createCoffeePrices(800))).toMatchObject({
    outcome: "nothingCheaper",
    items: [],
  });
});

test("the rounding of a weighed line is not a saving", () => {
  const lines = [
    buildReceiptLine({
      qty: 0.125,
      unit: "kg",
      unitPriceCents: 2498,
      lineTotalCents: 313,
    }),
  ];

  expect(
    computeReceiptSavings(lines, createCoffeePrices(2498)).savingsCents,
  ).toBe(0);
});

test("one comparable product of four is too little to call the purchase the cheapest", () => {
  const lines = ["coffee", "rice", "beans", "milk"].map((productId) =>
    buildReceiptLine({ productId }),
  );

  expect(computeReceiptSavings(lines, createCoffeePrices(1200))).toMatchObject({
    outcome: "tooLittleData",
    productCount: 4,
    comparedProductCount: 1,
  });
});
