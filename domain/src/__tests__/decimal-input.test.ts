import fc from "fast-check";

import { parsePriceInput, parseQuantityInput } from "../decimal-input";

test.each([
  ["1,5", 1.5],
  ["1.5", 1.5],
  [" 2 ", 2],
  [",25", 0.25],
  ["0,125", 0.125],
  ["1.235", 1.235],
])("the quantity %j is %d", (text, expected) => {
  expect(parseQuantityInput(text)).toBe(expected);
});

test.each(["", "0", "-1", "abc", "1,2,3", "1e3", "10001"])(
  "the quantity %j is refused",
  (text) => {
    expect(parseQuantityInput(text)).toBeNull();
  },
);

test.each([
  ["R$ 4,99", 499],
  ["5", 500],
  ["1.234,50", 123450],
  ["1,234.50", 123450],
])("the price %j is %d centavos", (text, expected) => {
  expect(parsePriceInput(text)).toBe(expected);
});

test("the ambiguous price 1.234 is refused", () => {
  expect(parsePriceInput("1.234")).toBeNull();
});

test("any price reads back exactly with either decimal separator", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10_000_000 }),
      fc.constantFrom(",", "."),
      (cents, separator) => {
        expect(
          parsePriceInput((cents / 100).toFixed(2).replace(".", separator)),
        ).toBe(cents);
      },
    ),
    { seed: 1 },
  );
});
