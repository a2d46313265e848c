import { readBody } from "@/test/support/reading-factories";

import { MIN_READING_CONFIDENCE } from "../receipt-reading";

it("keeps three decimals of a weight, and the price per kilogram", () => {
  expect(
    readBody(["46 ALHO 0,125 KG X 24,98  3,12", "TOTAL  3,12"]).lines,
  ).toMatchObject([
    { qty: 0.125, unit: "kg", unitPriceCents: 2498, lineTotalCents: 312 },
  ]);
});

it.each(["1,96", "1,95"])(
  "trusts the rounded or truncated total %s",
  (lineTotal) => {
    const [line] = readBody([
      `46 PIMENTAO 0,220 KG X 8,90  ${lineTotal}`,
    ]).lines;
    expect(line.confidence).toBeGreaterThanOrEqual(MIN_READING_CONFIDENCE);
  },
);

it("repairs a misread weight from the price and the total", () => {
  expect(
    readBody(["421 TOMATE 9,586 KG X 6,99  4,10", "TOTAL  4,10"]).lines,
  ).toMatchObject([{ qty: 0.586, unitPriceCents: 699, lineTotalCents: 410 }]);
});

it("restores lost decimal separators", () => {
  expect(
    readBody(["421 TOMATE 0 586KGX6 99 T07  410G", "TOTAL  4,10"]).lines,
  ).toMatchObject([{ qty: 0.586, unitPriceCents: 699, lineTotalCents: 410 }]);
});

it("uses the receipt's total to choose between a price and a line total that differ", () => {
  const reading = readBody([
    "1234 ARROZ 1 UN X 4,93  4,99",
    "5678 LEITE 1 UN X 5,00  5,00",
    "TOTAL  9,93",
  ]);
  expect(reading.lines[0]).toMatchObject({
    unitPriceCents: 493,
    lineTotalCents: 493,
  });
});

it("uses the receipt's total to repair the doubtful digit of a line with one amount", () => {
  const reading = readBody([
    "1234 ARROZ 1UN  12,90",
    "5678 LEITE 1UN  12,[39]0",
    "TOTAL  25,80",
  ]);
  expect(reading.lines.map((line) => line.unitPriceCents)).toEqual([
    1290, 1290,
  ]);
});

it("marks both lines when either could explain the difference from the total", () => {
  const reading = readBody([
    "1234 ARROZ 1UN  12,30",
    "5678 LEITE 1UN  15,30",
    "TOTAL  28,20",
  ]);
  expect(
    reading.lines.filter((line) => line.confidence >= MIN_READING_CONFIDENCE),
  ).toEqual([]);
});

it("derives a line total that was not read", () => {
  expect(
    readBody(["1234 ARROZ", "3 UN X 4,99", "TOTAL  14,97"]).lines,
  ).toMatchObject([{ qty: 3, lineTotalCents: 1497 }]);
});

it("keeps an item whose amounts were not read, marked and priced from the total", () => {
  const reading = readBody([
    "001 1234 ARROZ",
    "002 5678 LEITE",
    "1 UN X 5,00  5,00",
    "TOTAL  9,99",
  ]);
  expect(reading.lines[0]).toMatchObject({
    rawText: "ARROZ",
    lineTotalCents: 499,
  });
  expect(reading.lines[0].confidence).toBeLessThan(MIN_READING_CONFIDENCE);
});

it("prices an item from the total when only a fragment of its amount was read", () => {
  const reading = readBody([
    "001 1234 ARROZ 1UN  000",
    "002 5678 LEITE 1 UN X 5,00  5,00",
    "TOTAL  9,75",
  ]);
  expect(reading.lines.map((line) => line.lineTotalCents)).toEqual([475, 500]);
});

it("marks a single amount when another item took whatever the total left", () => {
  const reading = readBody([
    "001 1234 ARROZ",
    "002 5678 LEITE 1UN  5,00",
    "TOTAL  9,99",
  ]);
  expect(reading.lines[1].confidence).toBeLessThan(MIN_READING_CONFIDENCE);
});

it("corrects a misread total from the lines", () => {
  expect(
    readBody([
      "1234 ARROZ 2 UN X 4,99  9,98",
      "SUBTOTAL  9,98",
      "TOTAL  9,[38]8",
    ]).totalCents,
  ).toBe(998);
});

it("marks a line that does not multiply when no total can decide", () => {
  expect(
    readBody(["1234 ARROZ 1 UN X 4,93  4,99"]).lines[0].confidence,
  ).toBeLessThan(MIN_READING_CONFIDENCE);
});

it.each([
  ["a valid GTIN", "07891234567895", "7891234567895"],
  ["a GTIN with an extra space", "789123456 7895", "7891234567895"],
  ["a GTIN with one doubtful digit", "78912[83]4567895", "7891234567895"],
  ["a GTIN with a misread prefix", "7B91234567895", "7891234567895"],
  ["a GTIN with an error that no doubt locates", "7891284567895", null],
  ["a scale code", "2005500000008", null],
  ["a store code", "0000000001168", null],
])("reads the barcode of %s", (_, code, barcode) => {
  expect(readBody([`${code} ARROZ 1 UN X 4,99  4,99`]).lines).toMatchObject([
    { rawText: "ARROZ", barcode },
  ]);
});

it("does not take a code that touches an amount for the total", () => {
  const reading = readBody([
    "1234 ARROZ 1 UN X 4,99  4,99",
    "TOTAL R$ 352701112223330001814,99",
  ]);
  expect(reading.totalCents).toBeNull();
});

it("takes the unread amount of an only item from the total", () => {
  expect(
    readBody(["1 78905016 LEITE 1UN F1  468G", "TOTAL  4,68"]).lines,
  ).toMatchObject([{ lineTotalCents: 468 }]);
});

test("a total with an illegible label is taken when the payment repeats it", () => {
  const reading = readBody([
    "1234 ARROZ 2 UN X 4,99  9,98",
    "QTD. TOTAL DE ITENS  2",
    "VALAR TOTEL R$  15,98",
    "CARTAO DE CREDITO  15,98",
  ]);
  expect(reading.totalCents).toBe(1598);
});
