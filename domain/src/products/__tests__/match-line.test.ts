import { findLooseGoods } from "../loose-goods";
import { matchLineText } from "../match-line";
import { createIndex } from "./create-index";

function matchLine(rawText: string, names: string[]) {
  const line = { rawText, barcode: null, unit: "un", importedName: null };
  return matchLineText(createIndex(names), line);
}

function listCandidates(rawText: string, names: string[]) {
  return matchLine(rawText, names).candidates;
}

test("a line is the product of its own name, beside others that are spelled alike", () => {
  const names = ["Moedas de Chocolate", "Moeda Chocolate", "Moedas Chocolate"];

  expect(matchLine("MOEDA CHOCOLATE", names).productId).toBe("Moeda Chocolate");
});

test.each([
  ["brand", "ARR CAHIL LF T1 5KG", "Arroz Branco Campo Sereno 5 kg"],
  ["unknown brand", "ARROZ SAFIRA 5KG", "Arroz Pileco 5 kg"],
  ["size", "CAFE PILAO 250G", "Café Pilão 500 g"],
  ["pack", "CERV SKOL 12X350ML", "Cerveja Skol 350 ml"],
  ["kind", "ALHO 200G", "Repolho 200 g"],
  [
    "kind of one brand",
    "CR LEITE ITALAC 200G",
    "Leite Condensado Italac 200 g",
  ],
  ["flavour", "IOG BATAVO COCO 170G", "Iogurte Batavo Morango 170 g"],
  ["unknown flavour", "REFRIG KUAT GENGIBIRRA 2L", "Refrigerante Kuat Uva 2 L"],
  ["unknown noun", "XILINDRO AMERICANO", "Café Americano"],
])("a product of another %s is no candidate", (_case, rawText, name) => {
  expect(listCandidates(rawText, [name])).toEqual([]);
});

test("a line without a brand is offered each brand, and none is likely", () => {
  expect(
    listCandidates("ARROZ 5KG", ["Arroz Camil 5 kg", "Arroz Urbano 5 kg"]),
  ).toMatchObject([{ isLikely: false }, { isLikely: false }]);
});

test("the only product of a kind is not likely when the line names no brand", () => {
  expect(
    listCandidates("CAFE TORR MOIDO 500G", [
      "Café Torrado e Moído Bule Forte 500 g",
    ]),
  ).toMatchObject([{ isLikely: false }]);
});

test("the one product that completes a truncated line is likely", () => {
  expect(
    listCandidates("IOG BATAVO MORANGO", [
      "Iogurte Batavo Morango 170 g",
      "Iogurte Batavo Coco 170 g",
      "Arroz Camil 5 kg",
    ]),
  ).toMatchObject([{ id: "Iogurte Batavo Morango 170 g", isLikely: true }]);
});

describe("loose goods", () => {
  const findName = (rawText: string, unit = "kg", barcode = null) =>
    findLooseGoods({ rawText, unit, barcode })?.name ?? null;

  test.each([
    ["TOMATE LONGA VIDA GRANEL", "Tomate"],
    ["BATATA MONALI LAV kg", "Batata"],
    ["BANANA CATURRA kg", "Banana Nanica"],
    ["PIMENTAO VERM KG", "Pimentão Vermelho"],
    ["ACEM BOV PRECOCE KG", "Acém"],
    ["COSTELA SUINA KG", "Costela Suína"],
    ["COXA S/COXA FGO CONG KG", "Coxa e Sobrecoxa"],
    ["PAO FRANC F PROP", "Pão Francês"],
  ])("%s is %s", (rawText, expectedName) => {
    expect(findName(rawText)).toBe(expectedName);
  });

  test.each([
    ["a pack", "MACA GALA 1KG", "un", null],
    ["a branded cut", "PICANHA FRIBOI KG", "kg", null],
    ["an unknown cut", "CARNE BANANINHO KG", "kg", null],
    ["a cut of a cut", "BIFE ALCATRA KG", "kg", null],
    ["a grower's tray", "UVA GRAND VALLE", "un", "7891234567895"],
    ["packaged goods", "PRESUNTO KG", "kg", null],
  ])("%s is not loose", (_case, rawText, unit, barcode) => {
    expect(findName(rawText, unit, barcode)).toBeNull();
  });
});
