import fc from "fast-check";

import { findBaseKind } from "../describe-product";
import { formatProductName } from "../product-name";

/** Products store the kind of their name, so the name must keep it. */
const findLabel = (rawText: string) =>
  findBaseKind(formatProductName(rawText))?.label ?? null;

test.each([
  ["ESCOVA ORAL B INDICATOR", "Escova Dental"],
  ["MOLHO FUGINI 300G", "Molho de Tomate"],
  ["CR COLG 90G", "Creme Dental"],
  ["SAB LIQ ARIE 2L", "Sabão Líquido"],
  ["LEITE NINHO 750G", "Leite em Pó"],
  ["LEITE NINHO 1L", "Leite"],
  ["MIST PUDIM ROYAL 50G", "Pudim"],
  ["BEB SPRITE 269ML", "Refrigerante"],
  ["FLAN ALKLIN 28X38", "Flanela"],
  ["LASANHA PETYBON 200G", "Massa para Lasanha"],
  ["LASANHA SADIA 600G", "Lasanha"],
  ["BATATA RUFFLES CEBOLA E SALSA 76G", "Batata Chips"],
  ["SAND HAV TOP 37/38", "Sandália"],
  ["POLPA NESTLE MORANGO 540G", "Iogurte"],
  ["GELATINA FINI 90G", "Bala"],
  ["PEPINO HEMMER 300G", "Pepino em Conserva"],
])("the brand in %s makes its noun %s", (rawText, label) => {
  expect(findLabel(rawText)).toBe(label);
});

test.each([
  ["UNIAO REFINADO 1KG", "Açúcar"],
  ["BATAVO GREGO 450G", "Iogurte"],
  ["DORITON NACHO 140G", "Salgadinho"],
  ["NESCAFE COLOMB 40G", "Café Solúvel"],
  ["NESCAFE DOLCE GUSTO 170G", "Café em Cápsula"],
  ["MUCILON MILHO SACHE 180G", "Cereal Infantil"],
  ["KIT KAT CHURROS", "Chocolate"],
  ["TORCIDA PAO DE ALHO 60G", "Salgadinho"],
  ["REXONA SEM PERFUME 50ML", "Desodorante"],
])("%s, without a noun, is %s", (rawText, label) => {
  expect(findLabel(rawText)).toBe(label);
});

test.each([
  ["RF.IOG.ITAMBE", "Iogurte"],
  ["PAD PAO FRANCES KG", "Pão Francês"],
  ["RF LARANJA 2L", "Refrigerante"],
  ["BOMB CHICLE TOPLINE", "Chiclete"],
  ["BEB NECTAR MORANGO 1L", "Néctar"],
  ["PEIXE SARDINHA KG", "Sardinha"],
  ["TEMP KITANO COMINHO 20G", "Cominho"],
])("with its department or class, %s is %s", (rawText, label) => {
  expect(findLabel(rawText)).toBe(label);
});

test.each([
  ["a contraction beside a brand", "RQJ VIGOR 200G", "Requeijão"],
  [
    "a contraction before the name's next word",
    "PPL HIGIENICO",
    "Papel Higiênico",
  ],
  ["a lost first letter", "OMATE KG", "Tomate"],
  ["a letter that looks alike", "BETERRAEA KG", "Beterraba"],
  ["a lost inner letter", "MANDOCA KG", "Mandioca"],
  ["a sign for a letter", "MAN!EIGA 200G", "Manteiga"],
  ["a wrong letter beside a brand", "SOCO MAGUARY 1L", "Suco"],
  ["a misread second word", "PAO FRAACES KG", "Pão Francês"],
  ["a lost space", "PAOFRANCES KG", "Pão Francês"],
  ["a lost space before GRANEL", "BANANA PRATAGRANEL", "Banana Prata"],
  ["a stray space", "QUEI JO PRATO KG", "Queijo Prato"],
])("reads %s", (_case, rawText, label) => {
  expect(findLabel(rawText)).toBe(label);
});

test.each([
  ["a contraction without a clue", "RQJ 200G"],
  ["an ambiguous abbreviation without a clue", "GEL ANTI SEP 50G"],
  ["a word with another first letter than a noun", "FAQUEIRO INOX"],
  ["a word with another last letter than a noun", "CESTA BASICA"],
  ["a diminutive that resembles a noun", "PRATINHO AZUL"],
  ["a generic noun in the wrong unit", "LEITE BOB 480G"],
  ["food for pets", "ARROZ CAES 5KG"],
  ["preserved produce", "BETERRABA CONS 300G"],
  ["produce of a brand of preserves", "ASPARGO QUERO 200G"],
  ["a potato in a snack's size", "BATATA FREETAZ 45G"],
  ["a flavour before its brand", "BACON TORCIDA 60G"],
])("%s has no kind", (_case, rawText) => {
  expect(findLabel(rawText)).toBeNull();
});

test.each([
  ["SAB BARRA FLORAL 85G", "Sabonete"],
  ["SAB BARRA NEUTRO 5X200G", "Sabão em Barra"],
])("the size of %s makes it %s", (rawText, label) => {
  expect(findLabel(rawText)).toBe(label);
});

test.each([
  ["FARINHA YOKI 500G", null],
  ["MOLHO VAL SACHE 300G", null],
  ["FARINHA INTEGRAL 1KG", "Farinha"],
])("a noun that needs a variant gives %s the kind %s", (rawText, label) => {
  expect(findLabel(rawText)).toBe(label);
});

test("an unknown brand of several words may come before the noun", () => {
  expect(findLabel("RECANTO DO VALE IOGURTE 170G")).toBe("Iogurte");
});

test("a plural is not repaired to another noun", () => {
  expect(findLabel("BALOES 50UN")).toBe("Balão");
});

test("a product line may stand between a brand and its noun", () => {
  expect(findLabel("SEARA GOURMET LINGUICA 500G")).toBe("Linguiça");
});

test("a brand that resembles a kind's second word leaves the kind as it is", () => {
  expect(findLabel("ERVILHA HORTA VIVA 170G")).toBe("Ervilha");
});

test("one wrong letter in a noun never gives another kind beside its brand", () => {
  const product = fc.constantFrom(
    ["REQUEIJAO", "VIGOR 200G"],
    ["MACARRAO", "BARILLA 500G"],
    ["DETERGENTE", "YPE 500ML"],
    ["BISCOITO", "MARILAN 350G"],
  );
  const letter = fc.constantFrom(..."ABCDEFGHIJLMNOPRSTUV");
  fc.assert(
    fc.property(
      product,
      fc.nat(),
      letter,
      ([noun, rest], offset, wrongLetter) => {
        const index = offset % noun.length;
        const misreadNoun =
          noun.slice(0, index) + wrongLetter + noun.slice(index + 1);
        expect([findLabel(`${noun} ${rest}`), null]).toContain(
          findLabel(`${misreadNoun} ${rest}`),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
