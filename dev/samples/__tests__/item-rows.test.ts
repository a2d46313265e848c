import { formatItemRows, parseItemRows } from "../item-rows";
import { DEFAULT_RECEIPT_SAMPLE } from "../receipt-samples";

test("a sample's rows are read back as the same items", () => {
  const { items } = DEFAULT_RECEIPT_SAMPLE;

  expect(parseItemRows(formatItemRows(items))).toEqual(items);
});

test("an unknown product with a fractional quantity is sold by weight", () => {
  expect(parseItemRows("Pinhão; 1,25; 12,90")).toMatchObject([
    { description: "PINHÃO", qty: 1.25, unit: "KG", unitPriceCents: 1290 },
  ]);
});

test("the error names the row that lacks a price", () => {
  expect(() => parseItemRows("Sal; 1; 2,49\nAlho; 1")).toThrow("Row 2");
});
