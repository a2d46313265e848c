import { findTradeName } from "../trade-names";

test("a banner on another header row names the store", () => {
  expect(findTradeName("DMA DISTRIBUIDORA S/A", ["EPA SUPERMERCADOS"])).toBe(
    "EPA",
  );
});

test("another company's banner does not name the store", () => {
  expect(findTradeName("DMA DISTRIBUIDORA S/A", ["OFERTA EXTRA"])).toBeNull();
});
