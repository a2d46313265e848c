import { HEADING_ROW, readTexts } from "@/test/support/reading-factories";

function readBusinessType({
  name = "SILVA E PRADO LTDA",
  address = "RUA DAS ACACIAS, 120, CENTRO, CAMPINAS - SP",
  descriptions = ["ARTIGO 12"],
  footer = "VOLTE SEMPRE",
  taxId = "11.222.333/0001-81",
}) {
  return readTexts([
    name,
    `CNPJ: ${taxId}`,
    address,
    "DOCUMENTO AUXILIAR DA NOTA FISCAL DE CONSUMIDOR ELETRONICA",
    HEADING_ROW,
    ...descriptions.map((text) => `4021 ${text} 1 UN X 5,00 5,00`),
    `VALOR TOTAL R$ ${5 * descriptions.length},00`,
    footer,
  ]).businessType;
}

test.each([
  ["MINIMERCADO PRADO LTDA", "grocery"],
  ["PANIFICADORA PRADO LTDA", "grocery"],
  ["DROGARIA PRADO LTDA", "pharmacy"],
  ["PRADOFARMA LTDA", "pharmacy"],
  ["LANCHONETE PRADO LTDA", "foodService"],
  ["PETISCARIA DO PRADO", "foodService"],
  ["ARCOS DOURADOS COMERCIO DE ALIMENTOS", "foodService"],
  ["AUTO POSTO PRADO LTDA", "fuel"],
  ["PRADO CALCADOS LTDA", "other"],
])("classifies the issuer %s by its trade", (name, expected) => {
  expect(readBusinessType({ name })).toBe(expected);
});

test.each([
  [["ARROZ BRANCO 5KG", "FEIJAO PRETO 1KG"], "grocery"],
  [["SERTRALINA 50MG", "SABONETE 85G"], "pharmacy"],
  [["BUFFET LIVRE", "REFRIGERANTE LATA"], "foodService"],
  [["SUCO DE UVA", "REFRIGERANTE M"], "foodService"],
  [["GASOLINA COMUM"], "fuel"],
  [["CABO HDMI", "SUPORTE ARTICULADO"], "other"],
])(
  "classifies an issuer without a trade by the lines %j",
  (descriptions, expected) => {
    expect(readBusinessType({ descriptions })).toBe(expected);
  },
);

test("a pharmacy that sold only groceries is a pharmacy", () => {
  expect(
    readBusinessType({
      name: "FARMACIA PRADO LTDA",
      descriptions: ["LEITE EM PO 400G"],
    }),
  ).toBe("pharmacy");
});

test("a table number shows that drinks were served", () => {
  expect(
    readBusinessType({ descriptions: ["CERVEJA 600ML"], footer: "MESA 12" }),
  ).toBe("foodService");
});

test("a trade in the street's name is ignored", () => {
  expect(
    readBusinessType({ address: "RUA DO MERCADO, 120, CENTRO, CAMPINAS - SP" }),
  ).toBe("other");
});

test.each([
  ["ARTIGO 12", "grocery"],
  ["GASOLINA COMUM", "fuel"],
])("a large grocer's CNPJ with the line %s is %s", (description, expected) => {
  expect(
    readBusinessType({
      taxId: "45.543.915/0001-81",
      descriptions: [description],
    }),
  ).toBe(expected);
});
