import { buildFreeTextItem, buildItem } from "@/test/support/list-factories";

import { MAX_QUANTITY } from "../../primitives";
import {
  getAnyBrandItemId,
  getItemId,
  mergeAllItems,
  mergeItems,
} from "../list-item";

test("adding an item again raises its quantity", () => {
  const items = [buildItem("rice", { qty: 0.1 })];

  expect(mergeItems(items, buildItem("rice", { qty: 0.2 })).qty).toBe(0.3);
});

test("adding an item that was already bought starts it again", () => {
  const items = [buildItem("rice", { qty: 4, checked: true })];

  expect(mergeItems(items, buildItem("rice"))).toMatchObject({
    qty: 1,
    checked: false,
  });
});

test("a raised quantity stops at the maximum", () => {
  const items = [buildItem("rice", { qty: MAX_QUANTITY })];

  expect(mergeItems(items, buildItem("rice")).qty).toBe(MAX_QUANTITY);
});

test("adding an item again keeps both notes", () => {
  const items = [buildItem("rice", { note: "integral" })];

  expect(mergeItems(items, buildItem("rice", { note: "barato" })).note).toBe(
    "integral, barato",
  );
});

test("an item that a paste repeats becomes one row", () => {
  const addedItems = [buildItem("rice"), buildItem("rice", { qty: 2 })];

  expect(mergeAllItems([buildItem("rice")], addedItems)).toMatchObject([
    { qty: 4 },
  ]);
});

test("free text is one item regardless of case", () => {
  expect(getItemId(buildFreeTextItem("Pão francês").subject)).toBe(
    getItemId(buildFreeTextItem("pão FRANCÊS").subject),
  );
});

test.each([
  ["maçã", "maca"],
  ["pão 🍞", "pão 🥖"],
  ["🍌", "🍎"],
])("the free texts %s and %s are different items", (first, second) => {
  expect(getItemId(buildFreeTextItem(first).subject)).not.toBe(
    getItemId(buildFreeTextItem(second).subject),
  );
});

test("two sizes of one kind are different items", () => {
  const getRiceId = (amount: number) =>
    getAnyBrandItemId({
      kind: "Arroz Branco",
      size: { amount, unit: "g" },
      unit: "un",
    });

  expect(getRiceId(1_000)).not.toBe(getRiceId(5_000));
});
