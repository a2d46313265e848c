import { selectResultCandidates } from "../query-kind";

const TOMATO = { kind: "Tomate" };
const TOMATO_SAUCE = { kind: "Molho de Tomate" };
const PRODUCTS = [TOMATO, TOMATO_SAUCE, TOMATO];

describe("selectResultCandidates", () => {
  test("omits related products when the query's kind fills the results", () => {
    expect(selectResultCandidates("tomate", PRODUCTS, 2)).toEqual([
      TOMATO,
      TOMATO,
    ]);
  });

  test("keeps related products when the query's kind has too few", () => {
    expect(selectResultCandidates("tomate", PRODUCTS, 3)).toEqual(PRODUCTS);
  });

  test("keeps every product when the query names a brand", () => {
    expect(selectResultCandidates("quero", PRODUCTS, 2)).toEqual(PRODUCTS);
  });
});
