import { filterByQuery } from "../filter-by-query";

const NAMES = [
  "Pão Francês",
  "Limão Taiti",
  "Mercado São João",
  "Mercado São Joaquim",
];
const filterNames = (query: string) =>
  filterByQuery(NAMES, query, (name) => name);

test.each([
  ["a prefix", "fran", "Pão Francês"],
  ["a plural", "paes", "Pão Francês"],
  ["a plural in -ões", "limões", "Limão Taiti"],
  ["swapped letters", "tatii", "Limão Taiti"],
  ["words in another order", "frances pao", "Pão Francês"],
])("finds a name by %s", (_case, query, expectedName) => {
  expect(filterNames(query)).toEqual([expectedName]);
});

test("an exact word ranks above a similar one", () => {
  expect(
    filterByQuery(["Joaquim", "Joana", "Joa"], "joa", (name) => name)[0],
  ).toBe("Joa");
});

test("every word of the query is required", () => {
  expect(filterNames("mercado limao")).toEqual([]);
});

test("an empty query keeps all items in order", () => {
  expect(filterNames(" ")).toEqual(NAMES);
});
