import { range } from "es-toolkit";

import { MIN_MATCH_CONFIDENCE } from "../product";
import { matchText } from "../match-text";
import { MIN_REFERENCE_PRODUCT_COUNT } from "../term-statistics";
import { createIndex } from "./create-index";

const INDEX = createIndex([
  "Leite Condensado Piracanjuba 395 g",
  "Leite Integral Piracanjuba 1 L",
  "Leite Desnatado Piracanjuba 1 L",
  "Leite Integral Italac 1 L",
  "Refrigerante Coca-Cola 2 L",
  "Refrigerante Coca-Cola Zero 2 L",
  "Refrigerante Coca-Cola Lata 350 ml",
  "Arroz Branco Campo Sereno 5 kg",
  "Energético Red Bull 250 ml",
  "Coentro",
]);

function getAutomaticMatch(rawText: string, index = INDEX): string | null {
  const [match] = matchText(index, rawText, "un");
  return match && match.confidence >= MIN_MATCH_CONFIDENCE
    ? match.product.id
    : null;
}

test.each([
  [
    "abbreviations",
    "LTE COND PIRACANJUBA 395G",
    "Leite Condensado Piracanjuba 395 g",
  ],
  [
    "a truncated brand",
    "LEITE UHT DESN PIRAC 1L",
    "Leite Desnatado Piracanjuba 1 L",
  ],
  ["misread letters", "LE1TE 1NTEGRAL ITALAC 1L", "Leite Integral Italac 1 L"],
  ["another unit", "COCA COLA PET 2000ML", "Refrigerante Coca-Cola 2 L"],
  [
    "a synonym",
    "REFRIG COCA COLA S/ACUCAR 2LT",
    "Refrigerante Coca-Cola Zero 2 L",
  ],
  ["LT as a can", "COCA COLA LT 350ML", "Refrigerante Coca-Cola Lata 350 ml"],
  [
    "an implied variant",
    "ARROZ CAMPO SERENO T1 5KG",
    "Arroz Branco Campo Sereno 5 kg",
  ],
  ["other spacing", "REDBULL 250ML", "Energético Red Bull 250 ml"],
  ["a one-word name", "COENTRO UN", "Coentro"],
])("matches through %s", (_case, rawText, expectedName) => {
  expect(getAutomaticMatch(rawText)).toBe(expectedName);
});

test.each([
  ["size", "CAFE PILAO 250G", "Café Pilão 500 g"],
  ["pack", "CERV SKOL 12X350ML", "Cerveja Skol 350 ml"],
  ["number of pieces", "SAB DOVE 90G C/6", "Sabonete Dove 90 g"],
  ["count", "CHA HORTELA LEAO C/10", "Chá de Hortelã Leão 15 g (15 un)"],
  ["unprinted size", "REFRIG COCA COLA", "Refrigerante Coca-Cola 2 L"],
  ["size than by the piece", "BUBBALOO MORANGO 300G", "Bubbaloo Morango"],
  ["noun", "FESTANCA", "Paçoca Festanca"],
  ["flavour", "IOG BATAVO COCO 170G", "Iogurte Batavo Morango 170 g"],
  [
    "ingredient",
    "TEMPERO ARISCO S/PIMENTA 300G",
    "Tempero Arisco com Pimenta 300 g",
  ],
  ["diet", "COCA COLA 2L", "Coca-Cola Zero 2 L"],
  ["kind", "CR LEITE ITALAC 200G", "Leite Condensado Italac 200 g"],
  ["variety", "BANANA PRATA", "Banana Nanica"],
  ["known brand", "LEITE INT ITALAC 1L", "Leite Integral Piracanjuba 1 L"],
  ["unknown brand", "ARROZ SAFIRA 5KG", "Arroz Pileco 5 kg"],
  ["omitted brand", "FERM QUIMICO 100G", "Fermento Químico Royal 100 g"],
  ["case size", "MIOJO NISSIN 85G CX/50", "Miojo Nissin 85 g"],
  [
    "kind after a product line",
    "SH DOVE BABY 200ML",
    "Dove Baby Condicionador 200 ml",
  ],
  [
    "usual variant",
    "LEITE COND SEMIDESN ITALAC 395G",
    "Leite Condensado Integral Italac 395 g",
  ],
  ["product line", "SAB LUX LIRIO 85G", "Sabonete Lux Orquídea 85 g"],
  ["stage", "APTAMIL 2 800G", "Aptamil 1 800 g"],
])("another %s is ranked but never matched", (_case, rawText, name) => {
  const matches = matchText(createIndex([name]), rawText, "un");
  expect(matches).toHaveLength(1);
  expect(matches[0].confidence).toBeLessThan(MIN_MATCH_CONFIDENCE);
});

test.each([
  ["a foreign word", "ENERG BALY MANGA 473ML", "Energético Baly Mango 473 ml"],
  [
    "the kind's usual variant",
    "AGUA COCO DUCOCO 1L",
    "Água de Coco Integral Ducoco 1 L",
  ],
  ["the brand's flavour", "REFRIG SPRITE 2L", "Refrigerante Limão Sprite 2 L"],
  [
    "the pieces in a pack",
    "CALDO MAGGI CARNE 57G",
    "Caldo de Carne Maggi 57 g (6 un)",
  ],
  [
    "a flavour that was read as the kind",
    "BEB LACTEA LACTOBEM MORANGO 120G",
    "Lactobem Morango 120 g",
  ],
  [
    "a maker beside an equal count",
    "NEVRALGON 20 COMP LABORSUL",
    "Nevralgon 20 Comprimidos",
  ],
])("a name that differs only in %s is matched", (_case, rawText, name) => {
  expect(getAutomaticMatch(rawText, createIndex([name]))).toBe(name);
});

test("a name without a brand ranks first when its barcode is from the brand's manufacturer", () => {
  const index = createIndex(
    [
      "Geleia de Uva Caseira 230 g",
      "Geleia de Uva Especial 230 g",
      "Goiabada Fugini 300 g",
    ],
    "un",
    ["7896111100011", "7896222200013", "7896222200020"],
  );
  const [match] = matchText(index, "GELEIA UVA FUGINI 230G", "un");
  expect(match.product.id).toBe("Geleia de Uva Especial 230 g");
});

test("a price per piece never matches a product sold by weight", () => {
  expect(matchText(createIndex(["Abacaxi"], "kg"), "ABACAXI", "un")).toEqual(
    [],
  );
});

test("a line without words has no candidates", () => {
  expect(matchText(INDEX, "***", "un")).toEqual([]);
});

test("two products that the line names equally well are left to the user", () => {
  const index = createIndex(["Refresco Tang 25 g", "Tang Refresco 25 g"]);
  expect(getAutomaticMatch("REFRESCO TANG 25G", index)).toBeNull();
});

describe("an omitted word", () => {
  const BARCODE = "7896111100011";
  const CEREAL = "Cereal Matinal Superbom Skarchitos 240 g";
  const UNRELATED_NAMES = range(MIN_REFERENCE_PRODUCT_COUNT).map(
    (count) => `Vela ${count} un`,
  );
  const createLargeIndex = (name, barcodes = [BARCODE]) =>
    createIndex([name, ...UNRELATED_NAMES], "un", barcodes);

  test("is matched when the rest of the line singles out a product of a large catalogue", () => {
    expect(
      getAutomaticMatch("CEREAL MAT SKARCHITOS 240G", createLargeIndex(CEREAL)),
    ).toBe(CEREAL);
  });

  test("is not matched in a small catalogue", () => {
    const index = createIndex([CEREAL], "un", [BARCODE]);
    expect(getAutomaticMatch("CEREAL MAT SKARCHITOS 240G", index)).toBeNull();
  });

  test("is not matched to a product without a barcode", () => {
    const index = createLargeIndex(CEREAL, []);
    expect(getAutomaticMatch("CEREAL MAT SKARCHITOS 240G", index)).toBeNull();
  });

  test.each([
    ["ARROZ CAMIL 1KG", "Arroz Integral Camil 1 kg"],
    ["ARROZ CAMIL INTEGRAL 1KG", "Arroz Camil 1 kg"],
    ["AGUA MIN CRYSTAL 500ML", "Água Mineral Crystal com Gás 500 ml"],
    ["COCA COLA 2L", "Coca-Cola Zero 2 L"],
    ["COCA COLA CAFE 220ML", "Coca-Cola 220 ml"],
    ["FEIJAO PRETO 1KG", "Feijão Preto Kicaldo 1 kg"],
    ["NAN SUPREME 1 800G", "Nan Comfor 1 800 g"],
    ["REFRIG COCA COLA", "Refrigerante Coca-Cola 2 L"],
    ["SH DOVE BABY 200ML", "Dove Baby Condicionador 200 ml"],
  ])("never makes %s the product %s", (rawText, name) => {
    expect(getAutomaticMatch(rawText, createLargeIndex(name))).toBeNull();
  });
});
