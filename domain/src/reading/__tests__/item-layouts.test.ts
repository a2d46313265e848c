import {
  HEADER_ROWS,
  readBody,
  readTexts,
} from "@/test/support/reading-factories";

/** Each prints 2 × 4,99 of rice and 0,586 kg × 6,99 of tomatoes. */
const ITEM_ROWS = {
  "quantity joined to the unit and the sign": [
    "001 7891234567895 ARROZ BRANCO 1KG",
    "2UNX4,99  9,98",
    "002 421 TOMATE",
    "0,586KGX6,99  4,10",
  ],
  "no unit": [
    "7891234567895 ARROZ BRANCO 1KG",
    "2X4,99  9,98",
    "421 TOMATE",
    "0,586X6,99  4,10",
  ],
  "unit before the quantity": [
    "1 7891234567895 ARROZ BRANCO 1KG  UN 2,000  4,99  9,98",
    "2 421 TOMATE  KG0.586  6,99  4,10",
  ],
  "sign before the unit": [
    "001 7891234567895 ARROZ BRANCO 1KG",
    "2 X UN 4,99  9,98",
    "002 421 TOMATE",
    "0,586 X KG 6,99  4,10",
  ],
  "units with a trailing digit": [
    "7891234567895 ARROZ BRANCO 1KG",
    "2 UND9 X 4,99  9,98",
    "00000421 TOMATE",
    "0,586 KG9 X 6,99  4,10",
  ],
  "code on the amounts row": [
    "ARROZ BRANCO 1KG",
    "7891234567895  2 UN X 4,99  9,98",
    "TOMATE",
    "421  0,586 KG X 6,99  4,10",
  ],
  "numbered, with the code on the amounts row": [
    "001 ARROZ BRANCO 1KG",
    "7891234567895  2 UN 4,99  9,98",
    "002 TOMATE",
    "421  0,586 KG 6,99  4,10",
  ],
  "code on a row of its own": [
    "001 7891234567895",
    "ARROZ BRANCO 1KG  2 UN 4,99  9,98",
    "002 421",
    "TOMATE  0,586 KG 6,99  4,10",
  ],
  "description after the amounts": [
    "001 7891234567895  2 UN X 4,99  9,98",
    "ARROZ BRANCO 1KG",
    "002 421  0,586 KG X 6,99  4,10",
    "TOMATE",
  ],
  "total on the description row": [
    "7891234567895 ARROZ BRANCO 1KG  9,98",
    "2 UN X 4,99",
    "421 TOMATE  4,10",
    "0,586 KG X 6,99",
  ],
  "total on a third row": [
    "7891234567895 ARROZ BRANCO 1KG",
    "2 UN X 4,99",
    "9,98",
    "421 TOMATE",
    "0,586 KG X 6,99",
    "4,10",
  ],
  "quantity above the description": [
    "2 X 4,99",
    "7891234567895 ARROZ BRANCO 1KG  9,98",
    "0,586 X 6,99",
    "421 TOMATE  4,10",
  ],
  "quantity on the description row": [
    "001 7891234567895 ARROZ BRANCO 1KG  2 UN",
    "X 4,99  9,98",
    "002 421 TOMATE  0,586 KG",
    "X 6,99  4,10",
  ],
  "currency signs": [
    "7891234567895 ARROZ BRANCO 1KG",
    "2 UN X R$ 4,99 = R$ 9,98",
    "421 TOMATE",
    "0,586 KG X R$6,99 = R$4,10",
  ],
  "prices with more decimals": [
    "7891234567895 ARROZ BRANCO 1KG  2,0000 UN 4,9900  9,98",
    "421 TOMATE  0,5860 KG 6,990  4,10",
  ],
  "a discount column of zeros": [
    "7891234567895 ARROZ BRANCO 1KG  2 UN 4,99 0,00  9,98",
    "421 TOMATE  0,586 KG 6,99 0,00  4,10",
  ],
  "column separators": [
    "001|7891234567895|ARROZ BRANCO 1KG|2|UN|4,99|9,98",
    "002|421|TOMATE|0,586|KG|6,99|4,10",
  ],
  "hyphens between fields": [
    "001 - 7891234567895 - ARROZ BRANCO 1KG",
    "2 UN * 4,99  9,98",
    "002 - 421 - TOMATE",
    "0,586 KG * 6,99  4,10",
  ],
  "tax classification prefixes": [
    "001 7891234567895 #17.063.00#1905.32.00#ARROZ",
    "BRANCO 1KG",
    "2 UN X 4,99 F1 T  9,98)",
    "002 421 *& TOMATE",
    "0,586 KG X 6,99 I1 A  4,10G",
  ],
  labels: [
    "ARROZ BRANCO 1KG",
    "COD: 7891234567895  QTD: 2 UN  UNIT: 4,99  TOTAL: 9,98",
    "TOMATE",
    "COD: 421  QTD: 0,586 KG  UNIT: 6,99  TOTAL: 4,10",
  ],
  "price per unit of sale": [
    "7891234567895 ARROZ BRANCO 1KG",
    "2 UN X 4,99/UN  9,98",
    "421 TOMATE",
    "0,586 KG X 6,99 R$/KG  4,10",
  ],
};

describe.each(Object.entries(ITEM_ROWS))("items with %s", (_, itemRows) => {
  it("gives their codes, descriptions and amounts", () => {
    expect(
      readBody([...itemRows, "VALOR TOTAL R$  14,08"]).lines,
    ).toMatchObject([
      {
        rawText: "ARROZ BRANCO 1KG",
        barcode: "7891234567895",
        qty: 2,
        unit: "un",
        unitPriceCents: 499,
        lineTotalCents: 998,
      },
      {
        rawText: "TOMATE",
        barcode: null,
        qty: 0.586,
        unit: "kg",
        unitPriceCents: 699,
        lineTotalCents: 410,
      },
    ]);
  });
});

it("reads a quantity that is printed before the description", () => {
  const reading = readBody([
    "2 ARROZ BRANCO  4,99  9,98",
    "3 LEITE  5,00  15,00",
    "TOTAL  24,98",
  ]);
  expect(reading.lines).toMatchObject([
    { rawText: "ARROZ BRANCO", code: null, qty: 2, unitPriceCents: 499 },
    { rawText: "LEITE", code: null, qty: 3, unitPriceCents: 500 },
  ]);
});

it.each([
  "COPO DESCARTAVEL 40UN",
  "AGUA MINERAL 1X500ML",
  "REFRIG COLA 1,25L",
  "OVOS BRANCOS C/12",
])("does not take the size in %s for a quantity", (description) => {
  const reading = readBody([
    `7891234567895 ${description}  12,00`,
    "TOTAL  12,00",
  ]);
  expect(reading.lines).toMatchObject([
    { rawText: description, qty: 1, unitPriceCents: 1200 },
  ]);
});

it.each([
  ["3LT X 4,00  12,00", "un"],
  ["LT10.474 X 5,99  62,74", "l"],
  ["0,650 UN X 10,00  6,50", "kg"],
])("reads the unit of %s as %s", (amountsRow, unit) => {
  expect(readBody(["1234 PRODUTO", amountsRow]).lines).toMatchObject([
    { unit },
  ]);
});

it.each(["CANELA DO CEILAO", "SACO LIXO ECONOMICO", "HOME SPRAY", "TOTAL 12"])(
  "does not take the product %s for a label",
  (description) => {
    const reading = readBody([
      "LEITE",
      "1 UN X 5,00  5,00",
      description,
      "2 UN X 4,99  9,98",
      "VALOR A PAGAR  14,98",
    ]);
    expect(reading.lines.map((line) => line.rawText)).toEqual([
      "LEITE",
      description,
    ]);
  },
);

it.each([
  ["C0CA-C0LA 350ML", "COCA-COLA 350ML"],
  ["MANTE1GA 500G C/S", "MANTEIGA 500G C/S"],
  ["ARROZ T1 5K9", "ARROZ T1 5KG"],
])("respells the description %s as %s", (printedText, rawText) => {
  expect(
    readBody([`1234 ${printedText}`, "1 UN X 5,00  5,00"]).lines,
  ).toMatchObject([{ rawText }]);
});

it("reads a unit price with one decimal", () => {
  expect(
    readBody([
      "ARROZ (CODIGO: 12)  VL. TOTAL",
      "QTDE.:2 UN: UN VL. UNIT.: 4,5  9,00",
    ]).lines,
  ).toMatchObject([{ rawText: "ARROZ", qty: 2, unitPriceCents: 450 }]);
});

it("does not join a truncated size to the quantity after it", () => {
  expect(
    readBody(["7891234567895 SUCO 6X2 12 CX X 3,00  36,00"]).lines,
  ).toMatchObject([{ qty: 12, unitPriceCents: 300 }]);
});

it("keeps extra codes on rows of their own with their item", () => {
  const reading = readBody([
    "001 7891234567895 ARROZ",
    "(5550123)",
    "(00055501230017)",
    "2,000 PC X  4,99  9,98",
    "TOTAL  9,98",
  ]);
  expect(reading.lines).toMatchObject([
    { rawText: "ARROZ", barcode: "7891234567895", qty: 2, unitPriceCents: 499 },
  ]);
});

it("starts an item at a code with a dotted suffix", () => {
  const reading = readBody([
    "1 5550123.0 ARROZ",
    "2 5550456.0 LEITE",
    "1 UN X 5,00  5,00",
    "TOTAL  9,99",
  ]);
  expect(reading.lines.map((line) => line.rawText)).toEqual(["ARROZ", "LEITE"]);
});

it.each(["ARROZ BRANCO T1", "CR DENTAL TOTAL 12 90G"])(
  "keeps the end of the description %s",
  (rawText) => {
    expect(
      readBody([`1234 ${rawText}`, "1 UN X 5,00  5,00"]).lines,
    ).toMatchObject([{ rawText }]);
  },
);

it("keeps a size that wraps onto the row of the amounts", () => {
  expect(
    readBody(["001 1234 LEITE EM PO", "400G 2 UN X 4,99  9,98"]).lines,
  ).toMatchObject([{ rawText: "LEITE EM PO 400G" }]);
});

it("reads an amount before a symbol that was read as a percent sign", () => {
  expect(
    readBody(["1234 ARROZ 1UN F1  3,79%", "TOTAL  3,79"]).lines,
  ).toMatchObject([{ lineTotalCents: 379 }]);
});

it("reads a total that shares its row with the item count", () => {
  expect(
    readBody(["1234 ARROZ 2 UN X 4,99  9,98", "ITENS: 1  TOTAL: 9,98"]),
  ).toMatchObject({ totalCents: 998, lines: [{ qty: 2 }] });
});

it("finds the items of a receipt without column headings", () => {
  const reading = readTexts([
    ...HEADER_ROWS,
    "1234 ARROZ",
    "2 UN X 4,99  9,98",
    "TOTAL  9,98",
  ]);
  expect(reading.lines).toMatchObject([{ rawText: "ARROZ", qty: 2 }]);
});

it("ignores an item that the footer repeats", () => {
  const reading = readBody([
    "1234 ARROZ 2 UN X 4,99  9,98",
    "TOTAL  9,98",
    "DINHEIRO  10,00",
    "TROCO  0,02",
    "OFERTAS DO CLUBE",
    "1234 ARROZ 2 UN X 4,99  9,98",
  ]);
  expect(reading.lines).toHaveLength(1);
});

it("does not give the amounts of an item without a description to the next item", () => {
  const reading = readBody([
    "2 UN X 4,99  9,98",
    "17 TOMATE",
    "0,586 KG X 6,99  4,10",
    "TOTAL  14,08",
  ]);
  expect(reading.lines).toMatchObject([
    { rawText: "", lineTotalCents: 998 },
    { rawText: "TOMATE", lineTotalCents: 410 },
  ]);
});
