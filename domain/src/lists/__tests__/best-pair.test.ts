import { sortBy, sum } from "es-toolkit";
import fc from "fast-check";

import { findBestPair, type LineTotals } from "../best-pair";

type Score = { missingCount: number; totalCents: number };

function scoreStores(stores: LineTotals[], indexes: number[]): Score {
  const cheapestTotals = (stores[0] ?? []).map((_total, itemIndex) =>
    Math.min(...indexes.map((index) => stores[index]?.[itemIndex] ?? Infinity)),
  );
  const pricedTotals = cheapestTotals.filter(Number.isFinite);
  return {
    missingCount: cheapestTotals.length - pricedTotals.length,
    totalCents: sum(pricedTotals),
  };
}

function findBestScore(stores: LineTotals[], choices: number[][]): Score {
  const scores = choices.map((indexes) => scoreStores(stores, indexes));
  return sortBy(scores, ["missingCount", "totalCents"])[0] as Score;
}

function createStoresArbitrary(
  maxTotalCents: number,
): fc.Arbitrary<LineTotals[]> {
  return fc
    .record({
      itemCount: fc.integer({ min: 1, max: 70 }),
      missingOneIn: fc.constantFrom(2, 3, 10, 1_000),
    })
    .chain(({ itemCount, missingOneIn }) =>
      fc.array(
        fc.array(
          fc.option(fc.integer({ min: 0, max: maxTotalCents }), {
            freq: missingOneIn,
          }),
          { minLength: itemCount, maxLength: itemCount },
        ),
        { minLength: 1, maxLength: 20, size: "max" },
      ),
    );
}

test.each([3, 5_000, 100_000_000_000])(
  "the result equals brute force for line totals up to %d",
  (maxTotalCents) => {
    fc.assert(
      fc.property(createStoresArbitrary(maxTotalCents), (stores) => {
        const indexes = [...stores.keys()];
        const singles = indexes.map((index) => [index]);
        const pairs = indexes.flatMap((a) => indexes.map((b) => [a, b]));

        const pair = findBestPair(stores);

        expect(findBestScore(stores, pair ? [pair] : singles)).toEqual(
          findBestScore(stores, pairs),
        );
      }),
      { seed: 8, numRuns: 150 },
    );
  },
);

test("coverage counts before the total", () => {
  const stores = [
    [100, 100, null],
    [90, 110, null],
    [null, null, 9_000],
  ];

  expect(findBestPair(stores)).toEqual([0, 2]);
});

test("there is no pair when one store is cheapest for every item", () => {
  expect(
    findBestPair([
      [100, 100],
      [100, 200],
    ]),
  ).toBeNull();
});

test("of two stores with the same prices the first is chosen", () => {
  const stores = [
    [100, 300],
    [100, 300],
    [300, 100],
  ];

  expect(findBestPair(stores)).toEqual([0, 2]);
});

test("there is no pair without stores", () => {
  expect(findBestPair([])).toBeNull();
});
