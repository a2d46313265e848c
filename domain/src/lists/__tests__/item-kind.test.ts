import { getKindFamily, isKindIncluded } from "../item-kind";

test.each([
  ["Detergente", "Detergente Neutro"],
  ["Banana", "Banana Prata"],
  ["Leite Integral", "Leite Integral"],
])("%s includes %s, in one family", (itemKind, productKind) => {
  expect(isKindIncluded(itemKind, productKind)).toBe(true);
  expect(getKindFamily(productKind)).toBe(getKindFamily(itemKind));
});

test.each([
  ["Leite", "Leite Condensado"],
  ["Leite Integral", "Leite Desnatado"],
  ["Banana Prata", "Banana Nanica"],
  ["Tomate", "Tomate Pelado"],
  ["Costela", "Costela Suína"],
  ["Carne Moída", "Carne Moída Frango"],
  ["Leite", "Leite Amêndoa"],
  ["Refrigerante Cola", "Refrigerante Cola Zero"],
])("%s does not include %s", (itemKind, productKind) => {
  expect(isKindIncluded(itemKind, productKind)).toBe(false);
});
