import { range } from "es-toolkit";
import fc from "fast-check";

import { buildStore } from "@/test/support/store-factories";

import { addLocalDays } from "../../calendar";
import { listDueItems } from "../due-items";
import { measureInflation } from "../personal-inflation";
import { listReceiptPriceChanges } from "../price-changes";
import { createPurchaseHistory } from "../purchase-history";
import { listStoreSpending } from "../store-spending";

const TODAY = "2027-03-20";

/** One receipt with one line, `age` days ago. */
function buildPurchase(
  age,
  unitPriceCents,
  { qty = 1, store = null, ...product } = {},
) {
  const date = addLocalDays(TODAY, -age);
  return {
    month: date.slice(0, 7),
    revision: "",
    products: [
      {
        id: null,
        canonicalName: "Café 500 g",
        barcode: null,
        unit: "un",
        category: "coffee",
        size: null,
        kind: null,
        ...product,
      },
    ],
    receipts: [
      {
        id: `receipt-${age}`,
        date,
        time: null,
        store,
        totalCents: unitPriceCents,
        sharedLineCount: 0,
        lines: [{ productIndex: 0, qty, unitPriceCents }],
      },
    ],
  };
}

const listProducts = (purchases) => createPurchaseHistory(purchases).products;

/** `productCount` products, each bought at the `[age, price]` pairs. */
function buildBasket(productCount, pairs, prefix = "item") {
  return range(productCount).flatMap((index) =>
    pairs.map(([age, cents]) =>
      buildPurchase(age, cents, {
        id: `${prefix}-${index}`,
        canonicalName: `${prefix} ${index}`,
      }),
    ),
  );
}

describe("a product's history", () => {
  test.each([
    ["its name", { canonicalName: "CAFE 500 G" }, { id: "coffee" }],
    [
      "its barcode",
      { barcode: "789", canonicalName: "Caf" },
      { barcode: "789" },
    ],
    ["its id", { id: "coffee", canonicalName: "Caf" }, { id: "coffee" }],
  ])("joins two purchases by %s", (_key, earlier, later) => {
    expect(
      listProducts([
        buildPurchase(9, 799, earlier),
        buildPurchase(1, 995, later),
      ]),
    ).toHaveLength(1);
  });

  test.each([
    ["barcodes", { barcode: "789" }, { barcode: "790" }],
    ["units", { unit: "kg" }, { unit: "un" }],
  ])("keeps one name with two %s apart", (_key, earlier, later) => {
    expect(
      listProducts([
        buildPurchase(9, 799, earlier),
        buildPurchase(1, 995, later),
      ]),
    ).toHaveLength(2);
  });
});

test("a receipt's change is against the purchase before it, not the latest", () => {
  const products = listProducts([
    buildPurchase(20, 799),
    buildPurchase(10, 995),
    buildPurchase(1, 500),
  ]);

  expect(listReceiptPriceChanges(products, "receipt-10")).toMatchObject([
    { previous: { unitPriceCents: 799 }, purchase: { unitPriceCents: 995 } },
  ]);
});

describe("inflation", () => {
  test.each([
    [
      "seven products",
      buildBasket(7, [
        [60, 1000],
        [0, 1100],
      ]),
    ],
    [
      "three weeks",
      buildBasket(10, [
        [21, 1000],
        [0, 1100],
      ]),
    ],
  ])("is not shown for %s", (_basis, basket) => {
    expect(measureInflation(listProducts(basket), TODAY)).toBeNull();
  });

  test("is weighted by spending", () => {
    const basket = [
      ...buildBasket(
        4,
        [
          [60, 9000],
          [0, 9900],
        ],
        "meat",
      ),
      ...buildBasket(
        4,
        [
          [60, 1000],
          [0, 1000],
        ],
        "salt",
      ),
    ];

    expect(measureInflation(listProducts(basket), TODAY).rate).toBeCloseTo(
      1.1 ** 0.9 - 1,
      5,
    );
  });

  test("is zero when every price ends where it began", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 89 }),
        fc.integer({ min: 500, max: 2000 }),
        (age, cents) => {
          const basket = [
            ...buildBasket(4, [
              [90, 1000],
              [age, cents],
              [0, 1000],
            ]),
            ...buildBasket(
              4,
              [
                [90, 300],
                [0, 300],
              ],
              "salt",
            ),
          ];

          expect(
            measureInflation(listProducts(basket), TODAY).rate,
          ).toBeCloseTo(0, 9);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});

test.each([
  [[48, 34, 13], 0],
  [[41, 27, 13], 1],
  [[27, 13], 0],
  [[88, 74, 60], 0],
])("purchases %j days ago make %i item due", (ages, expectedCount) => {
  const products = listProducts(ages.map((age) => buildPurchase(age, 799)));

  expect(listDueItems(products, TODAY)).toHaveLength(expectedCount);
});

test("brands of one kind share a rhythm", () => {
  const products = listProducts(
    [42, 28, 14].map((age) =>
      buildPurchase(age, 799, { canonicalName: `Marca ${age}`, kind: "Café" }),
    ),
  );

  expect(listDueItems(products, TODAY)).toMatchObject([
    { intervalDayCount: 14, subject: { type: "anyBrand", kind: "Café" } },
  ]);
});

test("a store's receipts from before it was public count with it", () => {
  const store = buildStore();
  const months = [
    buildPurchase(9, 700, { store: { ...store, id: null } }),
    buildPurchase(1, 300, { store }),
  ];

  expect(listStoreSpending(months, TODAY)).toMatchObject([
    { store, receiptCount: 2, totalCents: 1000 },
  ]);
});
