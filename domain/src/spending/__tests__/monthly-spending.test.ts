import fc from "fast-check";

import { productCategorySchema } from "../../products/product";
import {
  type SpendingLine,
  splitReceiptByCategory,
  sumCategories,
} from "../monthly-spending";

const LINES: SpendingLine[] = [
  { category: "meat", lineTotalCents: 3500, discountCents: 500 },
  { category: "produce", lineTotalCents: 600, discountCents: 0 },
  { category: "produce", lineTotalCents: 400, discountCents: 0 },
];

test("lines count in their category after their discounts", () => {
  expect(splitReceiptByCategory(LINES, 4000)).toEqual({
    meat: 3000,
    produce: 1000,
  });
});

test("the lines alone count when the total was not read", () => {
  expect(splitReceiptByCategory(LINES, null)).toEqual({
    meat: 3000,
    produce: 1000,
  });
});

test("a section that no photo shows counts as other", () => {
  expect(splitReceiptByCategory(LINES, 5200)).toEqual({
    meat: 3000,
    produce: 1000,
    other: 1200,
  });
});

test("a discount on the whole receipt is shared in proportion", () => {
  expect(splitReceiptByCategory(LINES, 3600)).toEqual({
    meat: 2700,
    produce: 900,
  });
});

test("the categories always add up to the total", () => {
  const line = fc.record({
    category: fc.constantFrom(...productCategorySchema.options),
    lineTotalCents: fc.nat(20_000),
    discountCents: fc.nat(500),
  });
  fc.assert(
    fc.property(fc.array(line), fc.nat(100_000), (lines, totalCents) => {
      expect(sumCategories(splitReceiptByCategory(lines, totalCents))).toBe(
        totalCents,
      );
    }),
    { seed: 1 },
  );
});
