import { range } from "es-toolkit";

import { fitStoreLevels, type ProductSamples } from "../fit-store-levels";

function buildProducts(
  productCount: number,
  centsByStoreId: Record<string, number>,
): ProductSamples[] {
  const prices = Object.entries(centsByStoreId).map(
    ([storeId, unitPriceCents]) => ({ storeId, unitPriceCents }),
  );
  return range(productCount).map(() => ({ category: "pantry", prices }));
}

const CHAIN_IDS = new Map([
  ["cheap", "chain"],
  ["branch", "chain"],
  ["other", null],
]);

test("with many prices, the levels have the ratio of the prices", () => {
  const levels = fitStoreLevels(
    buildProducts(500, { cheap: 900, other: 1_000 }),
    CHAIN_IDS,
  );

  const logRatio = levels.get("cheap").logRatio - levels.get("other").logRatio;
  expect(Math.exp(logRatio)).toBeCloseTo(0.9, 1);
});

test("one cheap price moves a level only a little", () => {
  const levels = fitStoreLevels(
    buildProducts(1, { cheap: 500, other: 1_000 }),
    CHAIN_IDS,
  );

  expect(levels.get("cheap").logRatio).toBeGreaterThan(-0.06);
});

test("expensive products that no other store has do not raise a level", () => {
  const levels = fitStoreLevels(
    [
      ...buildProducts(20, { cheap: 1_000, other: 1_000 }),
      ...buildProducts(20, { other: 9_000 }),
    ],
    CHAIN_IDS,
  );

  expect(levels.get("other")).toMatchObject({ logRatio: 0, priceCount: 20 });
});

test("a branch without prices has its chain's level", () => {
  const levels = fitStoreLevels(
    buildProducts(100, { cheap: 800, other: 1_000 }),
    CHAIN_IDS,
  );

  expect(levels.get("branch").priceCount).toBe(0);
  expect(levels.get("branch").logRatio).toBeLessThan(-0.08);
});
