import { buildLineProduct } from "@/test/support/estimate-factories";
import { buildItems } from "@/test/support/list-factories";
import { buildStore } from "@/test/support/store-factories";

import { compareEstimates } from "../compare-estimates";
import { areTotalsAlike, getComparisonItems } from "../comparison";

function buildCart([firstCents, secondCents], hasEnoughEvidence = true) {
  const product = buildLineProduct("product");
  return {
    store: buildStore(),
    distanceMeters: 1_000,
    lines: [firstCents, secondCents].map((totalCents) => ({
      product,
      totalCents,
      source: "level",
    })),
    totalCents: firstCents + secondCents,
    hasEnoughEvidence,
  };
}

test.each([
  { name: "saves R$ 10", cart: buildCart([9_000, 12_000]), expected: 19_000 },
  {
    name: "saves under 2%",
    cart: buildCart([9_700, 12_000]),
    expected: undefined,
  },
  {
    name: "has too few prices",
    cart: buildCart([9_000, 12_000], false),
    expected: undefined,
  },
])(
  "with a second store that $name, the pair's total is $expected",
  ({ cart, expected }) => {
    const items = getComparisonItems(buildItems(2));

    const { bestPair } = compareEstimates(items, [
      buildCart([10_000, 10_000]),
      cart,
    ]);

    expect(bestPair?.totalCents).toBe(expected);
  },
);

test.each([
  { name: "within each other's range", totalCents: 24_700, expected: true },
  { name: "within only one's range", totalCents: 25_300, expected: false },
])("totals $name: alike is $expected", ({ totalCents, expected }) => {
  const buildRange = (cents: number) => ({
    totalCents: cents,
    minTotalCents: cents - 1_000,
    maxTotalCents: cents + 1_700,
  });

  expect(areTotalsAlike(buildRange(24_100), buildRange(totalCents))).toBe(
    expected,
  );
});
