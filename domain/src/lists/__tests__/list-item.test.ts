import {
  buildFreeTextItem,
  buildItem,
  buildProductSubject,
} from "@/test/support/list-factories";

import { MAX_QUANTITY } from "../../primitives";
import { createAddedItem, getAnyBrandItemId, getItemId } from "../list-item";

const RICE = buildProductSubject("rice");

test("adding an item again raises its quantity", () => {
  const items = [buildItem("rice", { qty: 0.1 })];

  expect(createAddedItem(items, RICE, 0.2).qty).toBe(0.3);
});

test("adding an item that was already bought starts it again", () => {
  const items = [buildItem("rice", { qty: 4, checked: true })];

  expect(createAddedItem(items, RICE, 1)).toMatchObject({
    qty: 1,
    checked: false,
  });
});

test("a raised quantity stops at the maximum", () => {
  const items = [buildItem("rice", { qty: MAX_QUANTITY })];

  expect(createAddedItem(items, RICE, 1).qty).toBe(MAX_QUANTITY);
});

test("free text is one item regardless of case and accents", () => {
  expect(getItemId(buildFreeTextItem("Pão francês").subject)).toBe(
    getItemId(buildFreeTextItem("pao FRANCES").subject),
  );
});

test("different emojis are different items", () => {
  expect(getItemId(buildFreeTextItem("🍌").subject)).not.toBe(
    getItemId(buildFreeTextItem("🍎").subject),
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
