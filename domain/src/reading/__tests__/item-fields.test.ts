import { listReadAmounts, readBody } from "@/test/support/reading-factories";

import { MIN_READING_CONFIDENCE } from "../receipt-reading";

it.each([
  ["the description and the weight", "421 TOMATE0,586 KG 6,99 4,10"],
  ["the code and the description", "421TOMATE 0,586 KG 6,99 4,10"],
])("separates %s where no space was read between them", (_, row) => {
  expect(readBody([row, "TOTAL  4,10"]).lines).toMatchObject([
    { code: "421", rawText: "TOMATE", qty: 0.586, unitPriceCents: 699 },
  ]);
});

it.each([
  ["a quantity that touches the description", "421 ARROZ2 UN 4,99 9,98"],
  ["a quantity before the description", "421 2 UN ARROZ 4,99 9,98"],
  ["the price before the quantity", "421 ARROZ 4,99 2,000 UN 9,98"],
  ["a price with ten decimals", "421 ARROZ 2 UN X 4,9900000000 9,98"],
  ["a total with four decimals", "421 ARROZ 2,0000 UN 4,9900 9,9800"],
  ["leading zeros", "421 ARROZ 0002 UN X 0004,99 000009,98"],
  ["a pack size after the unit", "421 ARROZ 2 UN0001 4,99 9,98"],
  ["a U that was read as 0", "421 ARROZ 20N X 4,99 9,98"],
  ["noise beside the times sign", "421 ARROZ 2UN.X.4,99 9,98"],
  ["misread labels", "421 ARROZ QTDE.: 2 UN: UN V1. UNIT.: 4,99  9,98"],
  ["a hyphen after the code", "421-ARROZ 2 UN 4,99 9,98"],
])("reads an item with %s", (_, row) => {
  expect(readBody([row, "TOTAL  9,98"]).lines).toMatchObject([
    { code: "421", rawText: "ARROZ", qty: 2, unitPriceCents: 499 },
  ]);
});

it("finds the barcode after a misread item number", () => {
  const reading = readBody([
    "C07 07891234567895 ARROZ 1 UN 9,98 9,98",
    "TOTAL  9,98",
  ]);
  expect(reading.lines).toMatchObject([
    { rawText: "ARROZ", barcode: "7891234567895" },
  ]);
});

it.each(["LEITE INT 1L", "ARROZ BRANCO 1KG"])(
  "keeps the size of %s when no quantity is printed",
  (rawText) => {
    const reading = readBody([`421 ${rawText}  5,49`, "TOTAL  5,49"]);
    expect(reading.lines).toMatchObject([{ rawText }]);
  },
);

it.each([
  "PRECO ATACADO A PARTIR DE 3 UN 4,79",
  "OFERTA CLUBE PRECO NORMAL 5,99",
  "PESO BRUTO 0,596 TARA 0,010",
  "VL.TRIB.: 1,23",
  "IBS 0,01 CBS 0,09",
])("does not take the note %s for an item", (noteRow) => {
  const reading = readBody([
    "001 7891234567895 ARROZ 2 UN X 4,99  9,98",
    noteRow,
    "002 421 TOMATE 0,586 KG X 6,99  4,10",
    "TOTAL  14,08",
  ]);
  expect(listReadAmounts(reading)).toEqual([
    [2, 499, 998, 0],
    [0.586, 699, 410, 0],
  ]);
});

it("keeps an item without a code that the total includes", () => {
  const reading = readBody([
    "001 7891234567895 ARROZ 2 UN X 4,99  9,98",
    "SACOLA  0,25",
    "TOTAL  10,23",
  ]);
  expect(reading.lines).toMatchObject([
    { rawText: "ARROZ" },
    { rawText: "SACOLA" },
  ]);
});

it("marks a line with only a total when other single units have a quantity and a price", () => {
  const reading = readBody([
    "001 7891234567895 ARROZ",
    "1 UN X 4,99  4,99",
    "002 421 OLEO SOJA",
    "99,60",
    "TOTAL  104,59",
  ]);
  expect(reading.lines.at(-1)?.confidence).toBeLessThan(MIN_READING_CONFIDENCE);
});

it("marks single amounts that give one barcode two prices", () => {
  const reading = readBody([
    "7891234567895 SACO LIXO 1UN  12,30",
    "7891234567895 SACO LIXO 1UN  13,50",
    "TOTAL  25,80",
  ]);
  expect(
    Math.max(...reading.lines.map((line) => line.confidence)),
  ).toBeLessThan(MIN_READING_CONFIDENCE);
});

it.each(["00]", "V02", "47"])(
  "finds a short code after the item number %s",
  (itemNumber) => {
    const reading = readBody([
      `${itemNumber}  5512340 COUVE 1 UN X 3,50  3,50`,
      "TOTAL  3,50",
    ]);
    expect(reading.lines).toMatchObject([
      { code: "5512340", rawText: "COUVE" },
    ]);
  },
);

it.each([
  ["X& BROA DE MILHO", "BROA DE MILHO"],
  ["X SALADA", "X SALADA"],
])("reads the description %s as %s", (printedText, rawText) => {
  const reading = readBody([
    `421 ${printedText} 1 UN X 9,00  9,00`,
    "TOTAL  9,00",
  ]);
  expect(reading.lines).toMatchObject([{ rawText }]);
});

it("ignores a tax estimate that wraps above the totals", () => {
  const reading = readBody([
    "421 ARROZ 2 UN X 4,99  9,98",
    "TRIBUTOS APROXIMADOS CONFORME A LEI",
    "FEDERAL 12.741/12 R$ 1,80",
  ]);
  expect(reading.lines).toMatchObject([{ rawText: "ARROZ" }]);
});

test("a digit after the unit is neither a quantity nor a part of the description", () => {
  const { lines } = readBody([
    "MILHO PIPOCA (CODIGO: AR001998)  VL. TOTAL",
    "QTDE.:1  UN: PCT9  VL. UNIT.: 2,99  2,99",
  ]);
  expect(lines).toMatchObject([{ rawText: "MILHO PIPOCA", qty: 1 }]);
});

test("a code's suffix that is read as a letter is not a part of the description", () => {
  const { lines } = readBody(["5550123 O ARROZ 2 UN X 4,99  9,98"]);
  expect(lines).toMatchObject([{ rawText: "ARROZ" }]);
});

test.each([
  ["QTDE.: 0,2  UN: UN  VL. UNIT.: 24  4,80", 0.2, 2_400],
  ["QTDE.:0,148  UN: KG  VL. UNIT.: 28  4,14", 0.148, 2_800],
  ["QTDE.:1,5 UN: KG VL. UNIT.: 120 180,00", 1.5, 12_000],
])("the whole number in %s is the price", (row, qty, unitPriceCents) => {
  const { lines } = readBody(["QUEIJO KG (CODIGO: 81)  VL. TOTAL", row]);
  expect(lines).toMatchObject([{ qty, unitPriceCents }]);
});
