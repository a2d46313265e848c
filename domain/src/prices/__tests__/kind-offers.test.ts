import {
  buildLineProduct,
  ESTIMATE_DATE,
} from "@/test/support/estimate-factories";
import { buildStore } from "@/test/support/store-factories";

import { describeProduct } from "../../products/describe-product";
import { parseKindQuery, rankKindOffers } from "../kind-offers";

function buildOffer(
  name: string,
  unitPriceCents: number,
  observedAt = ESTIMATE_DATE,
) {
  return {
    product: { ...buildLineProduct(name), ...describeProduct(name, "un") },
    bestPrice: {
      store: buildStore(),
      unitPriceCents,
      discountCents: 0,
      observedAt,
    },
  };
}

function rankNames(offers, size = null): string[] {
  return rankKindOffers(offers, size, ESTIMATE_DATE).map(
    ({ product }) => product.id,
  );
}

test.each([
  ["arroz", { kind: "Arroz", size: null }],
  ["CAFE", { kind: "Café", size: null }],
  ["arroz integral", { kind: "Arroz Integral", size: null }],
  ["arroz 5kg", { kind: "Arroz", size: { amount: 5_000, unit: "g" } }],
  ["arroz camil", null],
  ["coca cola", null],
])("the query %s asks for %j", (query, expected) => {
  expect(parseKindQuery(query)).toEqual(expected);
});

test("offers are ordered by price per kilogram", () => {
  expect(
    rankNames([buildOffer("Arroz 1 kg", 589), buildOffer("Arroz 5 kg", 2_179)]),
  ).toEqual(["Arroz 5 kg", "Arroz 1 kg"]);
});

test("a stale price comes after every current one", () => {
  expect(
    rankNames([
      buildOffer("Arroz 5 kg", 1_000, "2027-03-01"),
      buildOffer("Arroz 1 kg", 589),
    ]),
  ).toEqual(["Arroz 1 kg", "Arroz 5 kg"]);
});

test("a size in the query leaves out the other sizes", () => {
  const offers = [
    buildOffer("Arroz 1 kg", 589),
    buildOffer("Arroz 5 kg", 2_179),
  ];

  expect(rankNames(offers, { amount: 1_000, unit: "g" })).toEqual([
    "Arroz 1 kg",
  ]);
});

test("a pack of unknown size is left out", () => {
  expect(rankNames([buildOffer("Arroz", 100)])).toEqual([]);
});
