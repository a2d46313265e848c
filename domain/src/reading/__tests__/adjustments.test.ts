import { readBody } from "@/test/support/reading-factories";

const SOAP_ROWS = ["001 1234 SABAO PO", "1 UN X 10,89  10,89"];
const MILK_ROWS = ["002 5678 LEITE", "2 UN X 5,00  10,00"];

it.each([
  [["DESCONTO  -1,99"]],
  [["VALOR DO DESCONTO NO ITEM:  1,99-"]],
  [["DESCONTO NO ITEM 1 - 1,99"]],
  [["DESC. 18,27%  1,99"]],
  [["DESCONTO  -1,99  8,90"]],
  [["DESCONTO  1,99  8,90"]],
  [["DESCONTO  -1,99", "VALOR LIQUIDO  8,90"]],
  [["CLUBE DE VANTAGENS  -1,99"]],
  [["CLIENTE FIEL  -1,99"]],
  [["DESCTO. 1,99"]],
  [["DSC: 1,99  LIQ: 8,90"]],
  [["DE 10,89 POR 8,90 DESCONTO 1,99"]],
  [["1234 DESCONTO  -1,99"]],
  [
    [
      "DE: 10,89 POR: 8,90",
      "DESCONTO SOBRE ITEM  (1,99)",
      "VOCE ECONOMIZOU R$ 1,99",
    ],
  ],
])("attaches the discount rows %j to their item", (discountRows) => {
  const reading = readBody([
    ...SOAP_ROWS,
    ...discountRows,
    ...MILK_ROWS,
    "VALOR A PAGAR  18,90",
  ]);
  expect(reading.lines).toMatchObject([
    {
      rawText: "SABAO PO",
      unitPriceCents: 1089,
      lineTotalCents: 1089,
      discountCents: 199,
    },
    { rawText: "LEITE", discountCents: 0 },
  ]);
});

it("attaches a discount to the earlier item that it names", () => {
  const reading = readBody([
    ...SOAP_ROWS,
    ...MILK_ROWS,
    "DESCONTO ITEM 001  -1,99",
    "TOTAL  18,90",
  ]);
  expect(reading.lines.map((line) => line.discountCents)).toEqual([199, 0]);
});

it("attaches a discount that starts with an item's number to that item", () => {
  const reading = readBody([
    ...SOAP_ROWS,
    ...MILK_ROWS,
    "001 DESCONTO SABAO PO  -1,99",
    "TOTAL  18,90",
  ]);
  expect(reading.lines.map((line) => line.discountCents)).toEqual([199, 0]);
});

it("reads a labelled discount between the price and the total", () => {
  const reading = readBody([
    "1234 LEITE",
    "2 UN X 5,00 DESCONTO 1,00  9,00",
    "TOTAL  9,00",
  ]);
  expect(reading.lines).toMatchObject([
    { qty: 2, unitPriceCents: 500, lineTotalCents: 1000, discountCents: 100 },
  ]);
});

it("reads a discount column, and keeps the line total gross", () => {
  const reading = readBody([
    "1234 LEITE  2 UN 5,00  1,00  9,00",
    "TOTAL  9,00",
  ]);
  expect(reading.lines).toMatchObject([
    { qty: 2, unitPriceCents: 500, lineTotalCents: 1000, discountCents: 100 },
  ]);
});

it("does not count the items' discounts again when the totals repeat them", () => {
  const reading = readBody([
    ...SOAP_ROWS,
    "DESCONTO -1,99",
    ...MILK_ROWS,
    "VALOR TOTAL  20,89",
    "DESCONTOS  1,99",
    "VALOR A PAGAR  18,90",
  ]);
  expect(reading).toMatchObject({ totalCents: 1890, adjustmentCents: 0 });
});

it.each([
  [["SUBTOTAL  10,00", "DESCONTO  -1,50", "TOTAL  8,50"], 850, -150],
  [["VALOR TOTAL  10,00", "VALOR DESCONTOS  1,50", "CARTAO  8,50"], 850, -150],
  [
    ["VALOR TOTAL  10,00", "ACRESCIMO  2,00", "VALOR A PAGAR  12,00"],
    1200,
    200,
  ],
  [["TOTAL  10,00", "DINHEIRO  50,00", "TROCO  40,00"], 1000, 0],
  [
    [
      "QTD. TOTAL DE ITENS  1",
      "VALOR TOTAL R$  10,00",
      "TRIBUTOS TOTAIS  1,80",
    ],
    1000,
    0,
  ],
  [["QTD. TOTAL DE ITENS 1  VALOR TOTAL R$ 10,00"], 1000, 0],
  [["VALOR TOTAL R$", "10,00"], 1000, 0],
])("reads the totals %j", (totalRows, totalCents, adjustmentCents) => {
  expect(readBody([...MILK_ROWS, ...totalRows])).toMatchObject({
    totalCents,
    adjustmentCents,
  });
});

it("continues after a running subtotal", () => {
  const reading = readBody([
    ...SOAP_ROWS,
    "SUBTOTAL  10,89",
    ...MILK_ROWS,
    "TOTAL  20,89",
  ]);
  expect(reading.lines).toHaveLength(2);
});

it.each([
  [[...SOAP_ROWS, "ITEM CANCELADO", ...MILK_ROWS]],
  [[...SOAP_ROWS, ...MILK_ROWS, "CANCELAMENTO DE ITEM: 001  -10,89"]],
  [[...SOAP_ROWS, ...MILK_ROWS, "ESTORNO  -10,89"]],
  [["001 1234 SABAO PO (CANCELADO)", "1 UN X 10,89  10,89", ...MILK_ROWS]],
  [[...SOAP_ROWS, ...MILK_ROWS, "003 1234 SABAO PO", "1 UN X 10,89  -10,89"]],
])("leaves out the cancelled item of %j", (itemRows) => {
  expect(readBody([...itemRows, "TOTAL  10,00"])).toMatchObject({
    lines: [{ rawText: "LEITE" }],
    hasMissingSection: false,
  });
});
