import fc from "fast-check";

import { addLocalDays } from "../../calendar";
import { getDailyMedians, getInitialDayCount } from "../history";
import { getMeasurePrice } from "../measure-price";
import {
  findCheapestPrice,
  getSavingCents,
  isCurrentPrice,
  type Price,
} from "../price";
import { getPriceLevel } from "../price-level";

const TODAY = "2027-03-20";

function buildPrice(unitPriceCents: number, ageInDays = 0): Price {
  return {
    unitPriceCents,
    discountCents: 0,
    observedAt: addLocalDays(TODAY, -ageInDays),
  };
}

test.each([
  [7, true],
  [8, false],
])("a price that is %i days old is current: %s", (ageInDays, expected) => {
  expect(isCurrentPrice(buildPrice(499, ageInDays), TODAY)).toBe(expected);
});

test("the cheapest price is the lowest current one", () => {
  const prices = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 5000 }), fc.nat(15)),
  );
  const property = fc.property(prices, (pairs) => {
    const currentAmounts = pairs
      .filter(([, ageInDays]) => ageInDays <= 7)
      .map(([cents]) => cents);

    const cheapest = findCheapestPrice(
      pairs.map(([cents, ageInDays]) => buildPrice(cents, ageInDays)),
      TODAY,
    );

    expect(cheapest?.unitPriceCents ?? Infinity).toBe(
      Math.min(...currentAmounts),
    );
  });
  fc.assert(property, { seed: 1 });
});

test("a discount does not change which price is cheapest", () => {
  const discounted = { ...buildPrice(549), discountCents: 200 };

  expect(findCheapestPrice([discounted, buildPrice(499)], TODAY)).toEqual(
    buildPrice(499),
  );
});

test("the saving is measured against current prices only", () => {
  expect(
    getSavingCents(
      buildPrice(400),
      [buildPrice(400), buildPrice(600), buildPrice(2000, 10)],
      TODAY,
    ),
  ).toBe(100);
});

test.each([
  [1000, 0, "cheapest"],
  [1100, 0, "low"],
  [1250, 0, "medium"],
  [1251, 0, "high"],
  [900, 8, "stale"],
])(
  "against 10.00, %i centavos seen %i days ago is %s",
  (cents, ageInDays, expected) => {
    expect(
      getPriceLevel(buildPrice(cents, ageInDays), buildPrice(1000), TODAY),
    ).toBe(expected);
  },
);

test.each([
  [
    "500 g",
    { unit: "un", size: { amount: 500, unit: "g" } },
    1789,
    { cents: 3578, unit: "kg" },
  ],
  [
    "12 × 350 ml",
    { unit: "un", size: { amount: 4200, unit: "ml" } },
    4200,
    { cents: 1000, unit: "l" },
  ],
  [
    "12 pieces",
    { unit: "un", size: { amount: 12, unit: "un" } },
    1080,
    { cents: 90, unit: "un" },
  ],
  [
    "a product sold by weight",
    { unit: "kg", size: null },
    2498,
    { cents: 2498, unit: "kg" },
  ],
  ["a pack of unknown size", { unit: "un", size: null }, 499, null],
] as const)(
  "the price per measure of %s",
  (_name, product, cents, expected) => {
    expect(getMeasurePrice(product, cents)).toEqual(expected);
  },
);

test("the median of two stores is their mean in whole centavos", () => {
  expect(getDailyMedians([buildPrice(499), buildPrice(550)])).toEqual([
    { date: TODAY, medianCents: 525, storeCount: 2 },
  ]);
});

test.each([
  [29, 30],
  [30, 90],
  [90, 365],
  [365, 30],
])(
  "the history of a price that is %i days old opens on %i days",
  (ageInDays, expectedDayCount) => {
    expect(getInitialDayCount([buildPrice(499, ageInDays)], TODAY)).toBe(
      expectedDayCount,
    );
  },
);
