import fc from "fast-check";

import { storeNameSchema } from "../store";
import { areStoreNamesAlike, formatStoreName } from "../store-name";

test.each([
  ["SUPERM. SAO JOAO LTDA - ME", "Supermercado São João"],
  ["BOM PRECO COM. DE ALIMENTOS S/A", "Bom Preço"],
  ["IRMAOS TEIXEIRA E CIA LTDA LJ 12", "Irmãos Teixeira"],
  ["COMERCIAL TRES RIOS EIRELI", "Comercial Três Rios"],
  ["SUPERNERCADOS JK CON. DE AL INENTOS", "Supermercados JK"],
  ["SUPERMERCADOS JK S.A.", "Supermercados JK"],
])("%s reads as %s", (printedName, expectedName) => {
  expect(formatStoreName(printedName)).toBe(expectedName);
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

test("the sort of shop and a misread letter do not change a name", () => {
  expect(
    areStoreNamesAlike("SUPERMERCADO PRIMAVERA LTDA", "Mercado Prinavera"),
  ).toBe(true);
});

test("sharing only the sort of shop is not enough", () => {
  expect(areStoreNamesAlike("Supermercado Sol", "Supermercado Lua")).toBe(
    false,
  );
});
