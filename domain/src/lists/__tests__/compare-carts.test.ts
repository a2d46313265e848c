import { buildLineProduct } from "@/test/support/estimate-factories";
import {
  buildFreeTextItem,
  buildItem,
  buildItems,
} from "@/test/support/list-factories";
import { buildStore } from "@/test/support/store-factories";

import { multiplyPrice } from "../../primitives";
import { compareCarts, splitCart, type StoreLines } from "../compare-carts";
import { type CurrentComparison, getComparisonItems } from "../comparison";

function buildStoreOffers(
  id: string,
  prices: (number | null)[],
  distanceMeters = 1_000,
): StoreLines {
  return {
    store: buildStore({ id }),
    distanceMeters,
    lines: prices.map((unitPriceCents, index) =>
      unitPriceCents === null
        ? null
        : {
            product: buildLineProduct(`product-${index}`),
            quantity: 1,
            unitPriceCents,
            totalCents: unitPriceCents,
            source: "current",
            lastPrice: { unitPriceCents, observedAt: "2027-03-20" },
          },
    ),
  };
}

function compareOffers(stores: StoreLines[]): CurrentComparison {
  return compareCarts(stores, stores[0]?.lines.length ?? 0);
}

function getStoreIds({ ranking }: CurrentComparison): string[] {
  return ranking.map(({ store }) => store.id);
}

describe("ranking", () => {
  test("full coverage ranks above a lower partial total", () => {
    const { ranking } = compareOffers([
      buildStoreOffers("partial", [1_000, 1_000, null]),
      buildStoreOffers("full", [1_000, 1_000, 1_000]),
    ]);

    expect(ranking).toMatchObject([
      { store: { id: "full" }, pricedItemCount: 3, totalCents: 3_000 },
      { store: { id: "partial" }, pricedItemCount: 2, totalCents: 2_000 },
    ]);
  });

  test("partial stores are ordered by coverage, then by total", () => {
    const comparison = compareOffers([
      buildStoreOffers("one-item", [100, null, null]),
      buildStoreOffers("two-expensive", [900, 900, null]),
      buildStoreOffers("two-cheap", [500, 500, null]),
    ]);

    expect(getStoreIds(comparison)).toEqual([
      "two-cheap",
      "two-expensive",
      "one-item",
    ]);
  });

  test("the nearer store wins a tie", () => {
    const comparison = compareOffers([
      buildStoreOffers("far", [100], 3_000),
      buildStoreOffers("near", [100], 500),
    ]);

    expect(getStoreIds(comparison)).toEqual(["near", "far"]);
  });

  test("a store without prices is left out", () => {
    expect(compareOffers([buildStoreOffers("empty", [null])]).ranking).toEqual(
      [],
    );
  });
});

describe("totals", () => {
  test.each([
    [0.125, 2_498, 312],
    [0.145, 100, 15],
    [3, 499, 1_497],
  ])("%d at %d centavos costs %d", (qty, unitPriceCents, expected) => {
    expect(multiplyPrice(qty, unitPriceCents)).toBe(expected);
  });

  test("free-text items are excluded", () => {
    const items = [buildItem("rice"), buildFreeTextItem("cheiro-verde")];

    expect(getComparisonItems(items)).toMatchObject([
      { subject: { productId: "rice" } },
    ]);
  });

  test("the saving compares only stores that have the whole list", () => {
    const { savingCents } = compareOffers([
      buildStoreOffers("cheap", [100, 100]),
      buildStoreOffers("expensive", [150, 200]),
      buildStoreOffers("partial", [9_000, null]),
    ]);

    expect(savingCents).toBe(150);
  });

  test("one full-coverage store has no saving", () => {
    expect(
      compareOffers([buildStoreOffers("only", [100])]).savingCents,
    ).toBeNull();
  });
});

describe("two stores", () => {
  test("a pair that costs less is offered", () => {
    const { bestPair } = compareOffers([
      buildStoreOffers("first", [100, 300]),
      buildStoreOffers("second", [400, 200]),
    ]);

    expect(bestPair).toMatchObject({ totalCents: 300, pricedItemCount: 2 });
  });

  test("a pair that completes the list is offered", () => {
    const { bestPair } = compareOffers([
      buildStoreOffers("first", [100, null]),
      buildStoreOffers("second", [null, 200]),
    ]);

    expect(bestPair).toMatchObject({ totalCents: 300, pricedItemCount: 2 });
  });

  test("a partial pair that only costs less is not offered", () => {
    const { bestPair } = compareOffers([
      buildStoreOffers("first", [100, 300, null]),
      buildStoreOffers("second", [400, 200, null]),
    ]);

    expect(bestPair).toBeNull();
  });

  test("each item goes to the cheaper store, and a tie to the first", () => {
    const stores = [
      buildStoreOffers("first", [100, 300, 500]),
      buildStoreOffers("second", [400, 200, 500]),
    ];

    const breakdowns = splitCart(getComparisonItems(buildItems(3)), stores);

    expect(
      breakdowns.map(({ lines }) => lines.map(({ product }) => product.id)),
    ).toEqual([["product-0", "product-2"], ["product-1"]]);
  });
});
