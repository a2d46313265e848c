import { searchProductKinds } from "../search-kinds";
import { searchProductNames } from "../search-names";
import { createIndex } from "./create-index";

const INDEX = createIndex([
  "Doce de Leite Itambé 400 g",
  "Leite Integral Italac 1 L",
  "Leite Integral Tirol 1 L",
  "Leite Condensado Moça 395 g",
  "Feijão Preto Camil 1 kg",
  "Açúcar Refinado União 1 kg",
  "Açúcar Cristal Caravelas 5 kg",
  "Arroz Tio João 5 kg",
  "Arroz Branco Camil 1 kg",
  "Coca-Cola 2 L",
  "Coca-Cola Lata 350 ml",
  "Pão Francês",
  "Mandioca",
]);

const searchNames = (query: string) =>
  searchProductNames(INDEX, query, 10).map(
    ({ canonicalName }) => canonicalName,
  );

describe("products", () => {
  test.each([
    ["fei", "Feijão Preto Camil 1 kg"],
    ["fejao", "Feijão Preto Camil 1 kg"],
    ["uniao acucar", "Açúcar Refinado União 1 kg"],
    ["pães", "Pão Francês"],
    ["coca 2000ml", "Coca-Cola 2 L"],
    ["refri lata", "Coca-Cola Lata 350 ml"],
    ["arroz 5", "Arroz Tio João 5 kg"],
    ["aipim", "Mandioca"],
  ])("%s finds only %s", (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  test("a name that begins with the word ranks above one that contains it", () => {
    expect(searchNames("leite").at(-1)).toBe("Doce de Leite Itambé 400 g");
  });

  test.each([
    ["tomate", "Tomate", ["Extrato de Tomate 340 g", "Tomate Pelado 400 g"]],
    ["café", "Café Torrado e Moído Serra Alta 500 g", ["Café Solúvel 50 g"]],
    ["frango", "Sobrecoxa", ["Caldo de Frango 57 g"]],
    ["carne", "Alcatra", ["Macarrão Instantâneo Carne 85 g"]],
  ])("%s ranks %s first", (query, expectedName, otherNames) => {
    const index = createIndex([...otherNames, expectedName]);

    expect(searchProductNames(index, query, 10)[0].id).toBe(expectedName);
  });

  test("a known word is not taken for a typing error", () => {
    const index = createIndex(["Coxa de Frango"]);

    expect(searchProductNames(index, "coca cola", 10)).toEqual([]);
  });

  test.each(["", "?!", "xyzzy"])("%j finds nothing", (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe("kinds", () => {
  test("the kind with most brands comes first, and kinds stay apart", () => {
    expect(
      searchProductKinds(INDEX, "leite", 5).map(({ kind }) => kind),
    ).toEqual(["Leite Integral", "Leite Condensado", "Doce de Leite"]);
  });

  test("a size narrows the suggestions", () => {
    expect(searchProductKinds(INDEX, "arroz 5kg", 5)).toEqual([
      {
        kind: "Arroz Branco",
        size: { amount: 5000, unit: "g" },
        unit: "un",
        category: "grains",
      },
    ]);
  });
});
