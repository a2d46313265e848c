import { getKindByLabel } from "@notinha/domain/products/vocabulary/lexicon";

import { findPicture, PICTURES_BY_KIND } from "../find-picture";

test("every picture belongs to a kind of the vocabulary", () => {
  expect(
    [...PICTURES_BY_KIND.keys()].filter((label) => !getKindByLabel(label)),
  ).toEqual([]);
});

test.each([
  ["Cebola Roxa", "Cebola"],
  ["Banana Prata", "Banana"],
  ["Queijo Mussarela Fatiado 150 g", "Queijo"],
  ["Suco de Laranja 1 L", "Suco"],
  ["Pão Francês", "Pão Francês"],
])("%s has the picture of %s", (name, kind) => {
  expect(findPicture(name)).toBe(PICTURES_BY_KIND.get(kind));
});

test("a kind without a picture does not borrow one from a word of its name", () => {
  expect(findPicture("Creme de Cebola 68 g")).toBeNull();
});
