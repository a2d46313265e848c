import {
  HEADER_ROWS,
  HEADING_ROW,
  interpretTexts,
  readTexts,
} from "@/test/support/reading-factories";

import { MAX_RECEIPT_LINE_COUNT } from "../receipt-reading";

const ITEM_ROW = "1234 ARROZ 2 UN X 4,99  9,98";
const TOTAL_ROW = "VALOR TOTAL R$  9,98";
const ACCESS_KEY = "35270111222333000181650010000123451123456798";

function readWithRows(headerRows: string[], footerRows: string[] = []) {
  return readTexts([
    ...headerRows,
    HEADING_ROW,
    ITEM_ROW,
    TOTAL_ROW,
    ...footerRows,
  ]);
}

describe("the CNPJ", () => {
  it.each([
    ["12.ABC.345/01DE-35", "12ABC34501DE35"],
    ["11.222.333/OOO1-81", "11222333000181"],
    ["11.222.33370001-81", "11222333000181"],
    ["11.222.3[83]3/0001-81", "11222333000181"],
    ["11.222.383/0001-81", null],
  ])("printed as %s is %s", (printedText, taxId) => {
    expect(readWithRows(["MERCADO SOL", `CNPJ: ${printedText}`]).taxId).toBe(
      taxId,
    );
  });

  it("is not taken for a label that its digits resemble", () => {
    expect(
      readWithRows(["MERCADO SOL", "CNPJ: 43.647.991/0001-01 INSC. ESTADUAL:"])
        .taxId,
    ).toBe("43647991000101");
  });

  it("is never the buyer's", () => {
    expect(
      readWithRows(["MERCADO SOL", "CNPJ/CPF CONSUMIDOR: 11.222.333/0001-81"])
        .taxId,
    ).toBeNull();
  });

  it("comes from the access key when the header is not in the photo", () => {
    expect(readWithRows([], [ACCESS_KEY]).taxId).toBe("11222333000181");
  });

  it("is repaired inside an access key with a doubtful digit", () => {
    const misreadKey = ACCESS_KEY.replace("11222333", "11222[83]33");
    expect(readWithRows([], [misreadKey]).taxId).toBe("11222333000181");
  });
});

describe("the access key", () => {
  it("can continue on a second row", () => {
    expect(
      readWithRows(HEADER_ROWS, [
        "3527 0111 2223 3300 0181 6500",
        "1000 0123 4511 2345 6798",
      ]).accessKey,
    ).toBe(ACCESS_KEY);
  });

  it("can follow a label", () => {
    expect(
      readWithRows(HEADER_ROWS, [`CHAVE DE ACESSO: ${ACCESS_KEY}`]).accessKey,
    ).toBe(ACCESS_KEY);
  });

  it("can contain an alphanumeric CNPJ", () => {
    expect(
      readWithRows(
        [],
        ["3527 0112 ABC3 4501 DE35 6500 1000 0123 4511 2345 6799"],
      ),
    ).toMatchObject({
      accessKey: "35270112ABC34501DE35650010000123451123456799",
      taxId: "12ABC34501DE35",
    });
  });

  it("gives its state when its check digit fails", () => {
    const reading = readWithRows([], [ACCESS_KEY.replace(/8$/, "1")]);
    expect(reading.misreadKeyStateId).toBe("35");
  });

  it("is null when its check digit fails", () => {
    expect(
      readWithRows(HEADER_ROWS, [ACCESS_KEY.replace(/8$/, "1")]).accessKey,
    ).toBeNull();
  });
});

describe("the date", () => {
  it.each([
    ["EMISSAO 08/01/2027 09:40:12", "09:40:12"],
    ["08/01/27 - 09:40", "09:40"],
    ["08/017 2027", null],
    ["NFC-E 000069331 SERIE 001 08/01/2027 09:40:12", "09:40:12"],
  ])("is read from %s", (row, purchaseTime) => {
    expect(readWithRows(HEADER_ROWS, [row])).toMatchObject({
      purchaseDate: "2027-01-08",
      purchaseTime,
    });
  });

  it.each(["VERSAO 01.04.21", "PROMOCAO VALIDA ATE 05/01/2027"])(
    "is not taken from %s",
    (row) => {
      expect(readWithRows(HEADER_ROWS, [row]).purchaseDate).toBeNull();
    },
  );

  it.each([
    ["an impossible day", "[80]8/01/2027 09:40"],
    ["a future year", "08/01/202[87] 09:40"],
  ])("with %s takes the recogniser's alternative", (_case, row) => {
    expect(readWithRows(HEADER_ROWS, [row]).purchaseDate).toBe("2027-01-08");
  });

  it("is corrected by the access key's month", () => {
    expect(
      readWithRows(HEADER_ROWS, [ACCESS_KEY, "08/07/2027 09:40"]).purchaseDate,
    ).toBe("2027-01-08");
  });
});

it.each([
  [
    "above the items",
    [
      ...HEADER_ROWS,
      "CONSUMIDOR CPF: 123.456.789-09",
      "MARIA SOUZA",
      "RUA DO LAGO, 7",
      ITEM_ROW,
      TOTAL_ROW,
    ],
  ],
  [
    "under a header without an address",
    [
      "MERCADO SOL",
      "CLIENTE: MARIA SOUZA",
      "RUA DO LAGO, 7",
      HEADING_ROW,
      ITEM_ROW,
      TOTAL_ROW,
    ],
  ],
  [
    "after items without totals",
    [
      ...HEADER_ROWS,
      HEADING_ROW,
      ITEM_ROW,
      "CONSUMIDOR CPF: 123.456.789-09",
      "MARIA SOUZA",
      "RUA DO LAGO, 7",
    ],
  ],
  [
    "in the footer",
    [
      HEADING_ROW,
      ITEM_ROW,
      TOTAL_ROW,
      "CARTAO MARIA SOUZA  9,98",
      "CPF 123.456.789-09",
      "RUA DO LAGO, 7",
    ],
  ],
])("leaves out the buyer's details %s", (_, rows) => {
  expect(JSON.stringify(readTexts(rows))).not.toMatch(/MARIA|LAGO|456/);
});

it.each([
  [
    "summaryOnly",
    [...HEADER_ROWS, "QTD. TOTAL DE ITENS  12", TOTAL_ROW, ACCESS_KEY],
  ],
  [
    "notReceipt",
    [
      "MERCADO SOL",
      "CNPJ 11.222.333/0001-81",
      "VIA DO CLIENTE",
      "COMPRA A VISTA  9,98",
      "TOTAL  9,98",
    ],
  ],
  ["unreadable", [...HEADER_ROWS, HEADING_ROW]],
  [
    "tooManyLines",
    [
      ...HEADER_ROWS,
      HEADING_ROW,
      ...Array(MAX_RECEIPT_LINE_COUNT + 1).fill(ITEM_ROW),
    ],
  ],
])("fails as %s", (failReason, rows) => {
  expect(interpretTexts(rows)).toEqual({ failReason });
});

it("does not take the hour for the year of a date whose year was not read", () => {
  const reading = readWithRows(HEADER_ROWS, [
    "DATA DE AUTORIZACAO 05/11/  13:19:42",
  ]);
  expect(reading.purchaseDate).toBeNull();
});

it.each([
  ["its tax disclosure", "TRIBUTOS TOTAIS (LEI FEDERAL 12.741/2012)"],
  ["a misread access key", `${ACCESS_KEY.slice(0, -1)}0`],
])("knows a receipt without a legible title by %s", (_, footerRow) => {
  const reading = readTexts(["ARROZ BRANCO  9,98", TOTAL_ROW, footerRow]);
  expect(reading.lines).toHaveLength(1);
});
