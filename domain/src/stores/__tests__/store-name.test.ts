import fc from "fast-check";

import { storeNameSchema } from "../store";
import { areStoreNamesAlike, formatStoreName } from "../store-name";

test.each([
  ["SUPERM. SAO JOAO LTDA - ME", "Supermercado São João"],
  ["BOM PRECO COM. DE ALIMENTOS S/A", "Bom Preço"],
  ["IRMAOS TEIXEIRA E CIA LTDA LJ 12", "Irmãos Teixeira"],
  ["COMERCIAL TRES RIOS EIRELI", "Comercial Três Rios"],
  ["SUPERMERCADOS JK CON. DE AL INENTOS", "Supermercados JK"],
  ["MERCFARIA DO SOL (FILIA1 2", "Mercearia do Sol"],
  ["F E MACIEL ME", "F E Maciel"],
  ["JW DISTRIBUIDORA DE BEBIDAS LTDA", "JW Distribuidora de Bebidas"],
  ["BOM VIZINHO SA - 1327", "Bom Vizinho"],
  ["LOJA*0031", null],
  ["A AV SETE DE SETEMBRO7", null],
  ["SUPERMERCADOS JK S.A.", "Supermercados JK"],
])("%s reads as %s", (printedName, expectedName) => {
  expect(formatStoreName(printedName)).toBe(expectedName);
});

test.each([
  ["its one banner", "SENDAS DISTRIBUIDORA S/A", "Assaí Atacadista"],
  [
    "its one banner despite a misread letter",
    "SEMDAS DISTRIBUIDORA S.A",
    "Assaí Atacadista",
  ],
  [
    "the printed banner",
    "COMPANHIA BRASILEIRA DE DISTRIBUICAO - MINI EXTRA",
    "Mini Extra",
  ],
  [
    "its legal name when the banner is unknown",
    "CENCOSUD BRASIL COMERCIAL S.A.",
    "Cencosud Brasil",
  ],
])("a large chain is named by %s", (_case, printedName, expectedName) => {
  expect(formatStoreName(printedName)).toBe(expectedName);
});

test("a store that shares one word with a chain keeps its name", () => {
  expect(formatStoreName("MERCEARIA SENDAS LTDA")).toBe("Mercearia Sendas");
});

test("a chain's trade name is alike its shortened legal name", () => {
  expect(areStoreNamesAlike("Sendas", "Assaí Atacadista")).toBe(true);
});

test("two banners of one chain are not alike", () => {
  expect(areStoreNamesAlike("Bretas", "Prezunic")).toBe(false);
});

test("any text gives a valid name or none", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 200 }), (text) => {
      expect(
        storeNameSchema.nullable().safeParse(formatStoreName(text)).success,
      ).toBe(true);
    }),
    { seed: 1 },
  );
});

test("the type of store and a misread letter do not change a name", () => {
  expect(
    areStoreNamesAlike("SUPERMERCADO PRIMAVERA LTDA", "Mercado Prinavera"),
  ).toBe(true);
});

test("sharing only the type of store is not enough", () => {
  expect(areStoreNamesAlike("Supermercado Sol", "Supermercado Lua")).toBe(
    false,
  );
});
