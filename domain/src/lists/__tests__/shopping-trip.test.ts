import { buildProduct } from "@/test/support/catalog-factories";
import { buildList } from "@/test/support/list-factories";

import { findBoughtItems } from "../bought-items";
import type { BreakdownLine } from "../comparison";
import {
  getDistinctWords,
  priceTripItems,
  sumTripItems,
} from "../shopping-trip";
import { createTypedItems } from "../typed-items";
import { NO_HABITS } from "../usual-purchase";

const DAY_MS = 86_400_000;
const RICE_RECEIPT = [
  {
    productId: "rice",
    productName: "Arroz Branco Camil 1 kg",
    unit: "un" as const,
  },
];

function buildTypedList(text: string) {
  return buildList(createTypedItems(text, NO_HABITS));
}

function buildRiceLine(overrides: Partial<BreakdownLine> = {}): BreakdownLine {
  return {
    itemId: "anyBrand:arroz branco:5000g",
    product: buildProduct({ canonicalName: "Arroz Branco Camil 1 kg" }),
    quantity: 5,
    unitPriceCents: 600,
    totalCents: 3_000,
    source: "current",
    lastPrice: null,
    ...overrides,
  };
}

function sumList(text: string, lines: BreakdownLine[]) {
  const { items } = buildTypedList(text);
  return sumTripItems(items, priceTripItems(items, lines, "2027-03-20"));
}

test("a quantity that changed after the prices arrived is priced in whole packs", () => {
  expect(sumList("2 arroz", [buildRiceLine()])).toEqual({
    totalCents: 6_000,
    isExact: true,
    unpricedCount: 0,
  });
});

test("a total with an estimated price is not exact", () => {
  expect(sumList("arroz", [buildRiceLine({ source: "level" })]).isExact).toBe(
    false,
  );
});

test("a saved price that is no longer current is not exact", () => {
  const lastPrice = { unitPriceCents: 600, observedAt: "2027-03-01" };

  expect(sumList("arroz", [buildRiceLine({ lastPrice })]).isExact).toBe(false);
});

test("a total counts the items that it leaves out", () => {
  expect(sumList("arroz\nfeijão", [buildRiceLine()])).toMatchObject({
    isExact: false,
    unpricedCount: 1,
  });
});

test.each([
  [
    "Arroz Branco Campo Sereno 5 kg",
    "Arroz Branco · 5\u00a0kg",
    "Campo Sereno",
  ],
  [
    "Arroz Branco Campo Sereno 1 kg",
    "Arroz Branco · 5\u00a0kg",
    "Campo Sereno 1 kg",
  ],
  ["Tomate", "Tomate · 1\u00a0kg", ""],
])(
  "%s for the item %s is picked as “%s”",
  (productName, itemName, expected) => {
    expect(getDistinctWords(productName, itemName)).toBe(expected);
  },
);

test("a receipt bought the items on it and those that were just checked", () => {
  const list = buildTypedList("arroz\nfeijão\n[x] pilha");

  expect(findBoughtItems([list], RICE_RECEIPT, 0)?.items).toMatchObject([
    { typedText: "arroz" },
    { typedText: "pilha" },
  ]);
});

test("an item that was checked on an earlier day is not from this receipt", () => {
  const list = buildTypedList("feijão\n[x] pilha");

  expect(findBoughtItems([list], RICE_RECEIPT, 2 * DAY_MS)).toBeNull();
});
