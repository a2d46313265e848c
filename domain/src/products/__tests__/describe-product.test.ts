import fc from "fast-check";

import { describeProduct, splitKind } from "../describe-product";
import { parseDescription } from "../parse-description";
import { productSummarySchema } from "../product";
import { formatProductName } from "../product-name";
import { KIND_NAMES } from "../vocabulary/lexicon";

const describePrinted = (rawText: string) =>
  describeProduct(formatProductName(rawText), "un");

test.each([
  ["is truncated", "LEITE INT PIRACANJ 1L", "Piracanjuba"],
  ["is misread", "PAO VISCONTTI 400G", "Visconti"],
  ["begins one brand of its kind", "IOG ITAM 170G", "Itambé"],
  ["begins a brand of another kind", "ARROZ PIRACANJ 1KG", null],
  ["also begins an ordinary word", "IOG FRUT 170G", null],
  ["has three letters", "LEITE PIR 1L", null],
])("a word that %s, in %s, gives the brand %s", (_case, rawText, brand) => {
  expect(describePrinted(rawText).brand).toBe(brand);
});

test("any text gives a valid product", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom(
      "LTE",
      "C/",
      "12X",
      "0",
      "350",
      "ML",
      "KG",
      "DE",
      "constructor",
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
      const canonicalName = formatProductName(fragments.join(" "));
      const product = {
        id: "id",
        canonicalName,
        barcode: null,
        unit: "un",
        imageUrl: null,
        ...describeProduct(canonicalName, "un"),
      };
      expect(productSummarySchema.safeParse(product).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe("sizes", () => {
  test.each([
    ["SUCO 2L", 2000, "ml"],
    ["SUCO 2000ML", 2000, "ml"],
    ["AGUA 1,5LT", 1500, "ml"],
    ["CERV LT 350ML", 350, "ml"],
    ["CERV 12X350ML", 4200, "ml"],
    ["CERV 12X350ML C/12", 4200, "ml"],
    ["CAFE 5OOG", 500, "g"],
    ["FILE 1.200G", 1200, "g"],
    ["SUCO 1,350ML", 1350, "ml"],
    ["ARROZ T 1 5KG", 5000, "g"],
    ["PAO 200G C/4", 200, "g"],
    ["MIOJO 85G CX/50", 4250, "g"],
    ["OVOS DZ", 12, "un"],
    ["OVOS BCO C30", 30, "un"],
    ["PAPEL HIG NEVE L12 P11", 12, "un"],
    ["CHOC BIS 37 5G", 37.5, "g"],
    ["COCA COLA PET 600", 600, "ml"],
    ["VINAGRE CASTELO 750M", 750, "ml"],
    ["CHEETOS 38GX56", 38, "g"],
    ["CALDO MAGGI 57G (10X57G)", 57, "g"],
    ["WAFER 480 g (16 x 30 g)", 480, "g"],
    ["VEJA LV500 PG450ML", 500, "ml"],
    ["OMO LV1K PG800G", 1000, "g"],
    ["BEB LACTEA 250ML 15G PROT", 250, "ml"],
    ["RUFFLES 100G+10G", 100, "g"],
    ["NAN 2 LT 400G", 400, "g"],
    ["CERV SKOL L12 P10 LT 350ML", 350, "ml"],
    ["LEITE 1L A2 GARRAFA", 1000, "ml"],
    ["REFRESCO TANG 25G FAZ 1L", 25, "g"],
    ["PAPEL HIG 4R 30M", 4, "un"],
    ["SACO LIXO 50L", 50_000, "ml"],
  ])("%s holds %d %s", (rawText, amount, unit) => {
    expect(describePrinted(rawText).size).toEqual({ amount, unit });
  });

  test.each(["ACUCAR UNIAO REFINADO 18G", "SABONETE LUX 3,9G", "ARROZ 500KG"])(
    "%s has an absurd size, which is dropped",
    (rawText) => {
      expect(describeProduct(rawText, "un").size).toBeNull();
    },
  );

  test.each([
    "IOG BATAVO 125",
    "PAO INTEGRAL 100%",
    "YAKULT 80GX6",
    "FILTRO DE PAPEL 103",
  ])("the number in %s is not surely a size", (rawText) => {
    expect(describePrinted(rawText).size).toBeNull();
  });

  test("a product sold by weight has no pack size", () => {
    expect(describeProduct("Queijo Mussarela 4 kg", "kg").size).toBeNull();
  });
});

describe("kinds", () => {
  test.each([
    ["LEITE INT ITALAC 1L", "Leite Integral", "dairy"],
    [
      "LEITE ITALAC ZERO LACTOSE INT 1L",
      "Leite Integral Zero Lactose",
      "dairy",
    ],
    ["LEITE COND ITALAC 395G", "Leite Condensado", "dairy"],
    ["LEITE COCO SOCOCO 200ML", "Leite de Coco", "pantry"],
    ["CR LEITE ITALAC 200G", "Creme de Leite", "dairy"],
    ["DOCE DE LEITE ITAMBE 400G", "Doce de Leite", "sweets"],
    ["ARROZ TIO JOAO T1 5KG", "Arroz Branco", "grains"],
    ["ARR BCO CAMIL 5KG", "Arroz Branco", "grains"],
    ["ARROZ INT CAMIL 1KG", "Arroz Integral", "grains"],
    ["CAFE TORRADO VALE DO SOL 500G", "Café", "coffee"],
    ["ARROZ SERRA AZUL 5KG", "Arroz Branco", "grains"],
    ["FEIJAO SERRA PRETO 1KG", "Feijão Preto", "grains"],
    ["ACUCAR CRISTAL DOCE BRISA 5KG", "Açúcar Cristal", "pantry"],
    ["MUCILON ARROZ 400G", "Cereal Infantil Arroz", "baby"],
    ["MACA VERDE", "Maçã Verde", "produce"],
    ["S.LARANJA 1LT", "Suco Laranja", "beverages"],
    ["L FER YAKULT", "Leite Fermentado", "dairy"],
    ["B CER RITTER 22G", "Barra de Cereal", "snacks"],
    ["ARROZ A GREGA KG", "Arroz à Grega", "bakery"],
    ["CEBOLA BRANCA GRANEL", "Cebola", "produce"],
    ["CEBOLA ROXA KG", "Cebola Roxa", "produce"],
    ["ALCATRA BOV RESF KG", "Alcatra", "meat"],
    ["CARNE BOV ACEM KG", "Acém", "meat"],
    ["CORACAO DE GALINHA KG", "Coração de Frango", "meat"],
    ["REF FRUTADO UVA 25G", "Refresco em Pó Uva", "beverages"],
    ["AZEIT EXT VIRG 500ML", "Azeite Extra Virgem", "pantry"],
    ["CX BOMBOM GAROTO 250G", "Bombom", "sweets"],
    ["SAB LIQ OMO 3L", "Sabão Líquido", "cleaning"],
    ["LAVA ROUPAS OMO 1,6KG", "Sabão em Pó", "cleaning"],
    ["NESCAU 370G", "Achocolatado em Pó", "coffee"],
    ["COCA COLA 2L", "Refrigerante Cola", "beverages"],
    ["FANTA LARANJA 2L", "Refrigerante Laranja", "beverages"],
    ["GUARANA ANTARCTICA 2L", "Refrigerante Guaraná", "beverages"],
  ])("%s is %s", (rawText, kind, category) => {
    expect(describePrinted(rawText)).toMatchObject({ kind, category });
  });

  test.each([
    "LEITE DE BUFALA 1L",
    "MEDALHAO QUEIJO 300G",
    "MINUANO LIMAO 500ML",
    "DIPIRONA 500MG",
    "LARANJA 1LT",
    "LEITE APTAMIL 2 800G",
    "PORTA SABONETE",
    "FRANGO A PARMEGIANA KG",
    "BISCOITO DOG CHOW",
    "UVA ROYAL",
    "MORANGO ITAMBE 320G",
    "CHURROS MOCA 210G",
    "CORACAO DE ALCACHOFRA",
    "CORACAO DE PALMEIRA",
    "COXA DE PERU KG",
  ])("%s can replace no other product", (rawText) => {
    expect(describePrinted(rawText).kind).toBeNull();
  });
});

test.each([
  ["Leite Integral Zero Lactose", "Leite", ["Integral", "Zero Lactose"]],
  ["Leite Condensado", "Leite Condensado", []],
  ["Cebola Branca", "Cebola", []],
])("the stored kind %s is %s with %j", (kind, label, variants) => {
  expect(splitKind(kind)).toMatchObject({ baseKind: { label }, variants });
});

test("every kind of the vocabulary is read from its own label", () => {
  const misreadKinds = KIND_NAMES.filter(
    ({ kind }) => parseDescription(kind.label).kind !== kind,
  );

  expect(misreadKinds).toEqual([]);
});
