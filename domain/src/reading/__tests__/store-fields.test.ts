import {
  HEADER_ROWS,
  HEADING_ROW,
  readTexts,
} from "@/test/support/reading-factories";

const CNPJ_ROW = "CNPJ: 11.222.333/0001-81";
const ADDRESS_ROW = "RUA DAS ACACIAS, 120, CENTRO, CAMPINAS - SP";

function readWithRows(headerRows: string[]) {
  return readTexts([
    ...headerRows,
    HEADING_ROW,
    "1234 ARROZ 2 UN X 4,99  9,98",
    "VALOR TOTAL R$  9,98",
  ]);
}

describe("the store", () => {
  it("has its name, CNPJ and address", () => {
    expect(readWithRows(HEADER_ROWS)).toMatchObject({
      storeName: "SUPERMERCADO BOA COMPRA LTDA",
      taxId: "11222333000181",
      address: "RUA DAS ACACIAS, 120, CENTRO, CAMPINAS - SP",
    });
  });

  it("is named by the banner that its chain prints above the legal name", () => {
    const reading = readWithRows([
      "BRETAS",
      "CENCOSUD BRASIL COMERCIAL S.A.",
      ...HEADER_ROWS.slice(1),
    ]);
    expect(reading.storeName).toBe("Bretas");
  });

  it("can be named after its CNPJ", () => {
    expect(
      readWithRows([
        "CNPJ: 11.222.333/0001-81 COMERCIAL SILVA LTDA",
        "AV. BRASIL, 10",
      ]).storeName,
    ).toBe("COMERCIAL SILVA LTDA");
  });

  it("has an address over two rows, without the phone number", () => {
    const reading = readWithRows([
      "MERCADO SOL",
      "AV. BRASIL, 10 - CENTRO",
      "MARINGA - PR FONE: (44) 3000-0000",
      "CNPJ 11222333000181",
    ]);
    expect(reading.address).toBe("AV. BRASIL, 10 - CENTRO, MARINGA - PR");
  });

  it.each([
    [
      ["CENTRO, MARINGA - PR", "AV. BRASIL, 10"],
      "AV. BRASIL, 10, CENTRO, MARINGA - PR",
    ],
    [["CLS 405 BLOCO B", "BRASILIA - DF"], "CLS 405 BLOCO B, BRASILIA - DF"],
    [["SHIN QI 2 LOTE A", "BRASILIA - DF"], "SHIN QI 2 LOTE A, BRASILIA - DF"],
    [["AV. BRASIL, 10, MARINGA", "IR19012345678"], "AV. BRASIL, 10, MARINGA"],
  ])("with the rows %j has the address %s", (rows, address) => {
    expect(readWithRows(["MERCADO SOL", ...rows])).toMatchObject({
      storeName: "MERCADO SOL",
      address,
    });
  });

  it("does not take a misread checkout number for its address", () => {
    expect(readWithRows(["MERCADO SOL", "VENDA POV 012"]).address).toBeNull();
  });

  it("has its common words respelled", () => {
    expect(
      readWithRows([
        "SUPERNERCAD0S SOL LIDA",
        "AU. BRASIL, 10, UILA RICA - MG",
      ]),
    ).toMatchObject({
      storeName: "SUPERMERCADOS SOL LTDA",
      address: "AV. BRASIL, 10, VILA RICA - MG",
    });
  });
});

describe("the store's name", () => {
  it.each([
    ["above", ["BOM VIZINHO", "SILVA E PRADO LTDA"]],
    ["below", ["SILVA E PRADO LTDA", "BOM VIZINHO"]],
  ])("is the sign's name %s the legal name", (_position, rows) => {
    expect(readWithRows([...rows, ADDRESS_ROW]).storeName).toBe("BOM VIZINHO");
  });

  it.each([
    ["a slogan", "AQUI VOCE ECONOMIZA"],
    ["the software's name", "LINX"],
    ["the branch's street", "LOJA ACACIAS"],
    ["a doubtful logo", "[BE][OD]M VI[ZS]INHO"],
  ])("is not %s", (_case, row) => {
    expect(
      readWithRows([row, "SILVA E PRADO LTDA", ADDRESS_ROW]).storeName,
    ).toBe("SILVA E PRADO LTDA");
  });

  it("is the legal name when only that one names a grocer", () => {
    expect(
      readWithRows(["TODO DIA", "MERCADO PRADO LTDA", ADDRESS_ROW]).storeName,
    ).toBe("MERCADO PRADO LTDA");
  });

  it.each([
    [[`${CNPJ_ROW} SOL`, "NASCENTE LTDA"], "SOL NASCENTE LTDA"],
    [["PRADO COMERCIO DE", "DOCES LTDA"], "PRADO COMERCIO DE DOCES LTDA"],
    [["COMPRE BEM", "SUPERMERCADOS EIRELI"], "COMPRE BEM SUPERMERCADOS EIRELI"],
    [["SUPERMERCADO", "SOL NASCENTE"], "SUPERMERCADO SOL NASCENTE"],
  ])("joins the rows %j", (rows, expected) => {
    expect(readWithRows([...rows, ADDRESS_ROW]).storeName).toBe(expected);
  });

  it.each([
    ["a mark in the margin", ["M  PRADO LTDA"]],
    ["misread asterisks", ["K** X PRADO LTDA"]],
    [
      "a label whose number wraps",
      [`${CNPJ_ROW} INSC. ESTADUAL:`, "9024667704", "PRADO LTDA"],
    ],
  ])("leaves out %s", (_case, rows) => {
    expect(readWithRows([...rows, ADDRESS_ROW]).storeName).toBe("PRADO LTDA");
  });

  it("can resemble column headings", () => {
    expect(
      readWithRows(["FABIO LOPES DOS SANTOS", CNPJ_ROW, ADDRESS_ROW]),
    ).toMatchObject({
      storeName: "FABIO LOPES DOS SANTOS",
      address: ADDRESS_ROW,
    });
  });

  it("is not an item that the photo begins with", () => {
    expect(readWithRows(["PAO FRANCES KG"]).storeName).toBeNull();
  });
});

test.each([
  [
    "a label",
    ["END.:RODOUIA ANTONIO ALUES, KM 12"],
    "RODOVIA ANTONIO ALVES, KM 12",
  ],
  [
    "a phone number before the city",
    ["RUA UM, 9", "FONE: 11 3000-0000 SANTOS-SP"],
    "RUA UM, 9, SANTOS-SP",
  ],
  [
    "the CNPJ before the city",
    ["RUA UM, 9", CNPJ_ROW, "11010-000 SANTOS SP 3000-0000"],
    "RUA UM, 9, 11010-000 SANTOS SP",
  ],
  [
    "a postal code on its own row",
    ["RUA UM, 9", "CENTRO - SAO PAULO", "04747-030"],
    "RUA UM, 9, CENTRO - SAO PAULO, 04747-030",
  ],
  [
    "a break inside a word",
    ["RUA UM, 9 - CENTRO, PORTO ALEG", "RE, RS"],
    "RUA UM, 9 - CENTRO, PORTO ALEGRE, RS",
  ],
  [
    "a break inside a neighbourhood",
    ["RUA UM, 9 JARDIM", "EUROPA SANTOS-SP"],
    "RUA UM, 9 JARDIM EUROPA SANTOS-SP",
  ],
  [
    "a break inside the street",
    ["AV. BENEDITO SANTOS", "LIMA, 1055, SANTOS-SP"],
    "AV. BENEDITO SANTOS LIMA, 1055, SANTOS-SP",
  ],
  [
    "a break before the house number",
    ["RUA UM,", "949", "SANTOS, SP"],
    "RUA UM, 949, SANTOS, SP",
  ],
  ["no house number", ["RUA UM, S/N"], "RUA UM, S/N"],
])("reads an address with %s", (_case, rows, expected) => {
  expect(readWithRows(["MERCADO SOL", ...rows]).address).toBe(expected);
});

test("a doubtful letter takes the alternative that spells a likely word", () => {
  expect(
    readWithRows(["MERCADO RIBE[LI]RO", "RUA MIGUE[IL] TEIXEIRA, 9"]),
  ).toMatchObject({
    storeName: "MERCADO RIBEIRO",
    address: "RUA MIGUEL TEIXEIRA, 9",
  });
});

test("a doubtful digit of a house number is not respelled", () => {
  expect(readWithRows(["MERCADO SOL", "RUA UM, [8B][0O]"]).address).toBe(
    "RUA UM, 80",
  );
});

test("an unusual name is not respelled into another unknown word", () => {
  expect(readWithRows(["MERCADO [UV]EHARA", ADDRESS_ROW]).storeName).toBe(
    "MERCADO UEHARA",
  );
});
