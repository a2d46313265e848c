import { formatStoreLabel, listBranchNames } from "../branch-label";

const name = "Mercadão do Piá";

test.each([
  ["Rua Luiz França, 2210 - Cajuru", "Mercadão do Piá (Cajuru)"],
  ["Rua Luiz França, 2210", "Mercadão do Piá (Rua Luiz França)"],
  ["", "Mercadão do Piá"],
])("a store at %j is labelled %s", (address, expected) => {
  expect(formatStoreLabel({ name, address })).toBe(expected);
});

test("two branches in one neighbourhood are labelled by their streets", () => {
  const stores = [
    { name, address: "Rua Luiz França, 2210 - Cajuru" },
    { name, address: "Rua Natal, 15 - Cajuru" },
  ];
  expect(stores.map((store) => formatStoreLabel(store, stores))).toEqual([
    "Mercadão do Piá (Rua Luiz França)",
    "Mercadão do Piá (Rua Natal)",
  ]);
});

test("a name that contains the street does not repeat it", () => {
  expect(
    formatStoreLabel({
      name: "Mercado na Rua Natal",
      address: "Rua Natal, 15",
    }),
  ).toBe("Mercado na Rua Natal");
});

test("in a long list only branches that share a neighbourhood get their streets", () => {
  const addresses = [
    "Rua Um, 1 - Cajuru",
    "Rua Dois, 2 - Cajuru",
    "Rua Três, 3 - Batel",
  ];
  expect(
    listBranchNames(addresses.map((address) => ({ name, address }))),
  ).toEqual(["Rua Um", "Rua Dois", "Batel"]);
});
