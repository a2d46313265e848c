import { buildKindSubject } from "@/test/support/list-factories";

import type { PackSize } from "../../products/product";
import { getPurchaseQuantity } from "../item-amount";

const LOOSE = { size: null, unit: "kg" } as const;

function buildPack(amount: number, unit: PackSize["unit"]) {
  return { size: { amount, unit }, unit: "un" } as const;
}

test.each([
  [1_000, 5],
  [2_000, 3],
  [5_000, 1],
  [10_000, 1],
])("5 kg of rice in packs of %d g takes %d", (packGrams, expected) => {
  const rice = buildKindSubject("Arroz Branco", buildPack(5_000, "g"));

  expect(getPurchaseQuantity(rice, 1, buildPack(packGrams, "g"))).toBe(
    expected,
  );
});

test("a pack that is a tenth short reaches the amount", () => {
  const oil = buildKindSubject("Óleo de Soja", buildPack(1_000, "ml"));

  expect(getPurchaseQuantity(oil, 2, buildPack(900, "ml"))).toBe(2);
});

test("the allowed shortfall never saves a whole pack", () => {
  const milk = buildKindSubject("Leite Integral", buildPack(1_000, "ml"));

  expect(getPurchaseQuantity(milk, 12, buildPack(1_000, "ml"))).toBe(12);
});

test("ten rolls weigh half a kilogram", () => {
  expect(getPurchaseQuantity(buildKindSubject("Pão Francês"), 10, LOOSE)).toBe(
    0.5,
  );
});

test("loose goods are bought in the exact weight", () => {
  const cheese = buildKindSubject("Queijo Mussarela", LOOSE);

  expect(getPurchaseQuantity(cheese, 0.3, LOOSE)).toBe(0.3);
});

test("eleven eggs take two packs of ten", () => {
  expect(
    getPurchaseQuantity(buildKindSubject("Ovo"), 11, buildPack(10, "un")),
  ).toBe(2);
});

test("a count without a size takes that many packs of any size", () => {
  expect(
    getPurchaseQuantity(buildKindSubject("Shampoo"), 2, buildPack(325, "ml")),
  ).toBe(2);
});

test("a pack of unknown size cannot serve a weight", () => {
  const coffee = buildKindSubject("Café", buildPack(500, "g"));

  expect(getPurchaseQuantity(coffee, 1, { size: null, unit: "un" })).toBeNull();
});
