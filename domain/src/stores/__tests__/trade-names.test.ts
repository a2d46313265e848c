import { findTradeName } from "../trade-names";

test("a banner on another header row names the store", () => {
  expect(findTradeName("DMA DISTRIBUIDORA S/A", ["EPA SUPERMERCADOS"])).toBe(
    "EPA",
  );
});

test("another company's banner does not name the store", () => {
  expect(findTradeName("DMA DISTRIBUIDORA S/A", ["OFERTA EXTRA"])).toBeNull();
});

test.each([
  "MENDES DISTRIBUIDORA LTDA",
  "JORDAO AUTO SERVICO LTDA",
  "A ANGELINI PADARIA",
])("%s is not the chain whose legal name it resembles", (legalName) => {
  expect(findTradeName(legalName)).toBeNull();
});
