import {
  buildRows,
  interpretTexts,
  listReadAmounts,
  READING_DATE,
  readTexts,
} from "@/test/support/reading-factories";

import { interpretPhotos } from "../interpret-photos";

const ACCESS_KEY = "35270111222333000181650010000123451123456798";
const KEY_ROW = ACCESS_KEY.replace(/.{4}/g, "$& ");

describe("a photo of the end of a receipt", () => {
  test("with the printed key lacks the items", () => {
    expect(
      interpretTexts([
        "Consulte pela Chave de Acesso em",
        KEY_ROW,
        "NFC-e 12345 Serie 1",
      ]),
    ).toEqual({ failReason: "itemsMissing" });
  });

  test("with only the QR code lacks the items", () => {
    const qrFields = {
      accessKey: ACCESS_KEY,
      purchaseDate: null,
      purchaseTime: null,
      totalCents: null,
    };

    expect(interpretPhotos([], qrFields, READING_DATE).result).toEqual({
      failReason: "itemsMissing",
    });
  });

  test("with the totals lacks the items, and is no summary receipt", () => {
    const rows = buildRows([
      "VALOR TOTAL R$  12,00",
      "DINHEIRO  12,00",
      KEY_ROW,
      "NFC-e 12345 Serie 1",
    ]);

    expect(interpretPhotos([rows], null, READING_DATE).result).toEqual({
      failReason: "itemsMissing",
    });
  });
});

describe.each([
  [
    "wide",
    [
      "ARROZ BRANCO SERRA 5KG (Código: 4021 )  Vl. Total",
      "Qtde.:2  UN: UN  Vl. Unit.:  24,9  49,80",
      "TOMATE ITALIANO (Código: 77 )  Vl. Total",
      "Qtde.:0,586  UN: KG  Vl. Unit.:  6,99  4,10",
    ],
  ],
  [
    "narrow",
    [
      "ARROZ BRANCO SERRA 5KG (Código:  Vl. Total",
      "4021 )  49,80",
      "Qtde.:2  UN: UN  Vl. Unit.:  24,9",
      "TOMATE ITALIANO  Vl. Total",
      "(Código: 77 )  4,10",
      "Qtde.:0,586  UN: KG  Vl. Unit.:  6,99",
    ],
  ],
])("a %s screenshot of the tax portal", (_width, itemRows) => {
  const readScreenshot = () =>
    readTexts([
      "10:42  4G 87%",
      "nfce.fazenda.sp.gov.br",
      "Nova Consulta  Visualizar em Abas",
      "Imprimir Danfe NFC-e",
      "DOCUMENTO AUXILIAR DA NOTA FISCAL DE CONSUMIDOR ELETRÔNICA",
      "SILVA E PRADO",
      "CNPJ: 11.222.333/0001-81",
      "RUA DAS ACACIAS , 120 , , CENTRO , CAMPINAS , SP",
      "Filtar ítens...",
      ...itemRows,
      "Qtd. total de itens:  2",
      "Valor a pagar R$:  53,90",
    ]);

  test("gives the amounts", () => {
    expect(listReadAmounts(readScreenshot())).toEqual([
      [2, 2490, 4980, 0],
      [0.586, 699, 410, 0],
    ]);
  });

  test("gives descriptions without labels", () => {
    expect(readScreenshot().lines.map((line) => line.rawText)).toEqual([
      "ARROZ BRANCO SERRA 5KG",
      "TOMATE ITALIANO",
    ]);
  });

  test("takes no button for the store", () => {
    expect(readScreenshot()).toMatchObject({
      storeName: "SILVA E PRADO",
      address: "RUA DAS ACACIAS, 120, CENTRO, CAMPINAS, SP",
    });
  });
});
