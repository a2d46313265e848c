import { range } from "es-toolkit";
import fc from "fast-check";

import {
  buildLevel,
  buildOption,
  ESTIMATE_DATE,
} from "@/test/support/estimate-factories";

import { estimateCarts } from "../estimate-carts";
import type { ItemOption } from "../item-estimator";

const TYPICAL_LEVELS = { a: buildLevel(1), b: buildLevel(1), c: buildLevel(1) };

function estimate(
  optionsByItem: ItemOption[][],
  levels = TYPICAL_LEVELS,
  chainIds = {},
) {
  return estimateCarts({
    optionsByItem,
    stores: ["a", "b", "c"].map((id) => ({
      id,
      name: id,
      chainId: chainIds[id] ?? null,
    })),
    levels: new Map(Object.entries(levels)),
    today: ESTIMATE_DATE,
  });
}

function getLine(carts: ReturnType<typeof estimate>, storeId: string) {
  return carts.find(({ store }) => store.id === storeId).lines[0];
}

describe("a line", () => {
  test("has a current price unchanged", () => {
    const carts = estimate([
      [
        buildOption("rice", [
          ["a", 2_000, 7],
          ["b", 3_000],
        ]),
      ],
    ]);

    expect(getLine(carts, "a")).toMatchObject({
      totalCents: 2_000,
      source: "current",
    });
  });

  test("moves an older price toward the typical one", () => {
    const carts = estimate([
      [
        buildOption("rice", [
          ["a", 2_000, 40],
          ["b", 3_000],
        ]),
      ],
    ]);

    const { totalCents, source } = getLine(carts, "a");
    expect(source).toBe("older");
    expect(totalCents).toBeGreaterThan(2_100);
    expect(totalCents).toBeLessThan(2_500);
  });

  test("follows the chain's other store", () => {
    const rice = buildOption("rice", [
      ["a", 2_000],
      ["b", 3_000],
    ]);

    const carts = estimate([[rice]], TYPICAL_LEVELS, {
      a: "chain",
      c: "chain",
    });

    expect(getLine(carts, "c").source).toBe("chain");
    expect(getLine(carts, "c").totalCents).toBeLessThan(2_300);
  });

  test("follows the store's level", () => {
    const levels = { ...TYPICAL_LEVELS, c: buildLevel(0.8) };

    const carts = estimate([[buildOption("rice", [["a", 2_000]])]], levels);

    expect(
      getLine(carts, "c").totalCents / getLine(carts, "b").totalCents,
    ).toBeCloseTo(0.8);
  });
});

describe("a kind", () => {
  const cheapRice = buildOption("cheap", [["a", 2_000]]);

  test("costs no more where only a premium brand was seen than where none was", () => {
    const carts = estimate([
      [cheapRice, buildOption("premium", [["b", 4_000]])],
    ]);

    expect(getLine(carts, "b").totalCents).toBe(getLine(carts, "c").totalCents);
  });

  test("costs a store's own price for a brand of the same class", () => {
    const carts = estimate([
      [cheapRice, buildOption("similar", [["b", 2_150]])],
    ]);

    expect(getLine(carts, "b")).toMatchObject({
      totalCents: 2_150,
      source: "current",
    });
  });

  test("costs the premium price where many brands were seen and no cheap one", () => {
    const premiumBrands = range(5).map((index) =>
      buildOption(`premium-${index}`, [["b", 4_000]]),
    );

    const carts = estimate([[cheapRice, ...premiumBrands]]);

    expect(getLine(carts, "b").totalCents).toBe(4_000);
  });
});

describe("evidence", () => {
  test("a store with few prices ranks last, however cheap it looks", () => {
    const levels = { a: buildLevel(1), b: buildLevel(0.7, 2) };

    const carts = estimate([[buildOption("rice", [["a", 2_000]])]], levels);

    expect(carts).toMatchObject([
      { store: { id: "a" }, hasEnoughEvidence: true },
      { store: { id: "b" }, hasEnoughEvidence: false },
    ]);
  });

  test("no store is recommended when most items have no price", () => {
    const [cart] = estimate([[buildOption("rice", [["a", 2_000]])], [], []]);

    expect(cart.hasEnoughEvidence).toBe(false);
  });

  test("prices older than 60 days give no estimate", () => {
    expect(estimate([[buildOption("rice", [["a", 2_000, 61]])]])).toEqual([]);
  });

  test("an item without any price is left out of the total", () => {
    const [cart] = estimate([[buildOption("rice", [["a", 2_000]])], []]);

    expect(cart).toMatchObject({ totalCents: 2_000, lines: [{}, null] });
  });

  test("the range allows for an item without any price", () => {
    const [cart] = estimate([[buildOption("rice", [["a", 2_000]])], []]);

    expect(cart.maxTotalCents).toBeGreaterThan(4_000);
  });
});

test("every total is a positive whole amount within its range", () => {
  const rows = fc.uniqueArray(
    fc.tuple(
      fc.constantFrom("a", "b", "c"),
      fc.integer({ min: 6, max: 10_000_000 }),
      fc.nat(60),
    ),
    { minLength: 1, selector: ([storeId]) => storeId },
  );
  const items = fc.array(fc.array(rows, { minLength: 1 }), { minLength: 1 });

  const property = fc.property(items, (rowsByItem) => {
    const options = rowsByItem.map((products) =>
      products.map((prices, index) => buildOption(`product-${index}`, prices)),
    );
    for (const cart of estimate(options, {}, { a: "chain", b: "chain" })) {
      expect(Number.isInteger(cart.totalCents)).toBe(true);
      expect(cart.minTotalCents).toBeGreaterThan(0);
      expect(cart.minTotalCents).toBeLessThanOrEqual(cart.totalCents);
      expect(cart.maxTotalCents).toBeGreaterThanOrEqual(cart.totalCents);
    }
  });

  fc.assert(property, { seed: 15, numRuns: 50 });
});
