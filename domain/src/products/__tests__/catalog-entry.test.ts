import { catalogRowSchema, formatCatalogName } from "../catalog-entry";

function parseGtin(gtin: string) {
  return catalogRowSchema.safeParse({ gtin, name: "Arroz" });
}

test.each([
  ["7891000100103,00", "7891000100103"],
  ["7.891.000.100.103", "7891000100103"],
  ["'7891000100103", "7891000100103"],
  ['="7891000100103"', "7891000100103"],
  ["7,891000100103E+12", "7891000100103"],
  ["7.89100010010300e+012", "7891000100103"],
  ["70847022206", "0070847022206"],
])("the cell %s is the GTIN %s", (cell, expected) => {
  expect(parseGtin(cell).data?.gtin).toBe(expected);
});

test("a rounded GTIN is refused even when its digits pass the check", () => {
  expect(parseGtin("7,891E+12").error?.message).toContain("rounded");
});

test("the brand and the quantity are optional", () => {
  expect(parseGtin("7891000100103").data).toMatchObject({
    brand: "",
    quantity: "",
  });
});

test.each([
  ["Feijão preto", "Campo Sereno, Grãos SA", "Feijão Preto Campo Sereno 1 kg"],
  ["Feijão preto Camil", "Grãos SA", "Feijão Preto Camil 1 kg"],
])("%s of the brand %s is named %s", (name, brand, expected) => {
  expect(formatCatalogName({ name, brand, quantity: "1000g" })).toBe(expected);
});

test.each([
  ["Cerveja Skol", "473", "Cerveja Skol 473 ml"],
  ["Iogurte Vigor", "170", "Iogurte Vigor"],
  ["Yakult", "6 x 80 g", "Yakult 6 × 80 g"],
  ["Iogurte YoPRO 15g", "250g", "Iogurte YoPRO 15g 250 g"],
])("%s with the quantity %s is named %s", (name, quantity, expected) => {
  expect(formatCatalogName({ name, brand: "", quantity })).toBe(expected);
});
