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

const STORES = [
  { id: "cheap", name: "Bom Preço", chainId: "chain" },
  { id: "branch", name: "Bom Preço", chainId: "chain" },
  { id: "other", name: "Mercado Sol", chainId: null },
];

test("with many prices, the levels have the ratio of the prices", () => {
  const levels = fitStoreLevels(
    buildProducts(500, { cheap: 900, other: 1_000 }),
    STORES,
  );

  const logRatio = levels.get("cheap").logRatio - levels.get("other").logRatio;
  expect(Math.exp(logRatio)).toBeCloseTo(0.9, 1);
});

test("one cheap price moves a level only a little", () => {
  const levels = fitStoreLevels(
    buildProducts(1, { cheap: 500, other: 1_000 }),
    STORES,
  );

  expect(levels.get("cheap").logRatio).toBeGreaterThan(-0.06);
});

test("expensive products that no other store has do not raise a level", () => {
  const levels = fitStoreLevels(
    [
      ...buildProducts(20, { cheap: 1_000, other: 1_000 }),
      ...buildProducts(20, { other: 9_000 }),
    ],
    STORES,
  );

  expect(levels.get("other")).toMatchObject({ logRatio: 0, priceCount: 20 });
});

test("a branch without prices has its chain's level", () => {
  const levels = fitStoreLevels(
    buildProducts(100, { cheap: 800, other: 1_000 }),
    STORES,
  );

  expect(levels.get("branch").priceCount).toBe(0);
  expect(levels.get("branch").logRatio).toBeLessThan(-0.08);
});

function fitNamedStore(name: string, products: ProductSamples[]): number {
  const levels = fitStoreLevels(products, [
    ...STORES,
    { id: "named", name, chainId: null },
  ]);
  return levels.get("named").logRatio - levels.get("other").logRatio;
}

test.each(["Atacadão do Vale", "SOL ATACADISTA", "Atacarejo Sol", "Assaí"])(
  "with one price, the cash-and-carry %s is taken to be cheaper",
  (name) => {
    const products = buildProducts(1, { named: 1_000, other: 1_000 });

    expect(fitNamedStore(name, products)).toBeLessThan(-0.05);
  },
);

test("many prices outweigh the name of a cash-and-carry", () => {
  const products = buildProducts(500, { named: 1_100, other: 1_000 });

  const logRatio = fitNamedStore("Sol Atacadista", products);

  expect(Math.exp(logRatio)).toBeCloseTo(1.1, 1);
});

test("a chain's supermarket does not inherit the format of its cash-and-carry", () => {
  const levels = fitStoreLevels(
    buildProducts(200, { wholesale: 920, other: 1_000 }),
    [...STORES, { id: "wholesale", name: "Bom Atacado", chainId: "chain" }],
  );

  expect(levels.get("branch").logRatio).toBeCloseTo(0, 1);
});
