import { TEST_DATE } from "@/test/support/backend";
import { addStore, buildProduct } from "@/test/support/catalog-factories";
import {
  buildAnyBrandItem,
  buildProductItem,
  setUpComparisonBackend,
} from "@/test/support/comparison-backend";
import { addPrice, TEST_AREA } from "@/test/support/price-factories";
import { buildStore } from "@/test/support/store-factories";

const backend = setUpComparisonBackend();
const area = TEST_AREA;

function getBreakdown(items, storeIds: string[]) {
  const input = { items, area, storeIds, view: "estimate" } as const;
  return backend.callOperation(backend.user, "getCartBreakdown", input);
}

async function addSparsePrices() {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  const coffee = await backend.addProduct("Café Pilão 500 g");
  await backend.addPrices([
    ["first", rice, 2_000, "2027-03-01"],
    ["second", rice, 2_600],
    ["second", coffee, 2_000],
  ]);
  return [buildAnyBrandItem(rice), buildProductItem(coffee)];
}

test("the estimate gives each store a total for the whole list", async () => {
  const { estimate } = await backend.compareStores(await addSparsePrices());

  expect(estimate.ranking).toMatchObject([
    {
      store: { id: "first" },
      priceCounts: { current: 0, older: 1, estimated: 1 },
    },
    {
      store: { id: "second" },
      totalCents: 4_600,
      priceCounts: { current: 2 },
    },
  ]);
});

test("the breakdown has the ranking's total and each price's source", async () => {
  const items = await addSparsePrices();
  const { estimate } = await backend.compareStores(items);

  const { stores } = await getBreakdown(items, ["first"]);

  expect(stores).toMatchObject([
    {
      totalCents: estimate.ranking[0].totalCents,
      lines: [{ source: "older" }, { source: "level" }],
    },
  ]);
});

test("a store's breakdown has the ranking's range", async () => {
  const items = [
    ...(await addSparsePrices()),
    buildProductItem(buildProduct()),
  ];
  const { estimate } = await backend.compareStores(items);

  const { range } = await getBreakdown(items, ["first"]);

  expect(
    estimate.ranking.find(({ store }) => store.id === "first"),
  ).toMatchObject(range);
});

test("an estimated pair splits the list, and its range includes its total", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  const coffee = await backend.addProduct("Café Pilão 500 g");
  await backend.addPrices([
    ["first", rice, 2_000, "2027-03-10"],
    ["first", coffee, 2_800],
    ["second", rice, 2_800],
    ["second", coffee, 2_000, "2027-03-10"],
  ]);
  const items = [buildProductItem(rice), buildProductItem(coffee)];
  const { bestPair } = (await backend.compareStores(items)).estimate;

  const { stores, range } = await getBreakdown(items, ["first", "second"]);

  expect(stores).toMatchObject([
    { lines: [{ product: { id: rice.id } }] },
    { lines: [{ product: { id: coffee.id } }] },
  ]);
  expect(range.totalCents).toBe(bestPair.totalCents);
  expect(range.minTotalCents).toBeLessThan(range.totalCents);
  expect(range.maxTotalCents).toBeGreaterThan(range.totalCents);
});

test("the estimate uses no edited price", async () => {
  const product = await backend.addProduct("Arroz Branco Camil 5 kg");
  const store = await addStore(backend.services);
  await addPrice(backend.services, {
    product,
    store,
    unitPriceCents: 2_390,
    edited: true,
  });

  const { estimate } = await backend.compareStores([buildProductItem(product)]);

  expect(estimate.ranking).toEqual([]);
});

describe("with the user's own prices", () => {
  const rice = buildProduct();
  const buildOwnPrice = (name: string, unitPriceCents: number) => ({
    store: { ...buildStore({ name }), id: null },
    unitPriceCents,
    observedAt: TEST_DATE,
  });
  const input = {
    items: [buildAnyBrandItem(rice)],
    ownPrices: [
      [
        {
          product: { ...rice, id: null },
          prices: [
            buildOwnPrice("Caro", 2_900),
            buildOwnPrice("Barato", 2_100),
          ],
        },
      ],
    ],
    area,
    pageIndex: 0,
  };

  test("ranks private stores when nothing is shared nearby", async () => {
    const comparison = await backend.callOperation(
      backend.user,
      "compareStores",
      input,
    );

    expect(comparison).toMatchObject({
      isFromOwnPrices: true,
      current: { ranking: [] },
      estimate: {
        ranking: [
          { store: { name: "Barato" }, totalCents: 2_100 },
          { store: { name: "Caro" } },
        ],
      },
    });
  });

  test("prefers shared prices that cover as many items", async () => {
    await addSparsePrices();

    const comparison = await backend.callOperation(
      backend.user,
      "compareStores",
      input,
    );

    expect(comparison.isFromOwnPrices).toBe(false);
  });
});

test("the preview has a rounded saving and no store", async () => {
  const items = await addSparsePrices();

  const preview = await backend.callOperation(
    await backend.addUser(),
    "previewComparison",
    {
      items: items.map((item) => ({ ...item, qty: 10 })),
      area,
    },
  );

  expect(preview).toEqual({
    storeCount: 2,
    pricedItemCount: 2,
    savingCents: expect.any(Number),
  });
  expect(preview.savingCents).toBeGreaterThan(0);
  expect(preview.savingCents % 500).toBe(0);
});

test("the preview has no saving in an area without prices", async () => {
  const items = [buildAnyBrandItem(buildProduct())];

  const preview = await backend.callOperation(
    backend.user,
    "previewComparison",
    {
      items,
      area,
    },
  );

  expect(preview).toEqual({
    storeCount: 0,
    pricedItemCount: 0,
    savingCents: null,
  });
});

test("the estimate is free at one chosen store", async () => {
  const items = await addSparsePrices();

  const cart = await backend.callOperation(
    await backend.addUser(),
    "getStoreCart",
    {
      items,
      area,
      storeId: "second",
    },
  );

  expect(cart).toMatchObject({
    totalCents: 4_600,
    lines: [{ product: { brand: "Camil" } }, { totalCents: 2_000 }],
  });
});

test("the estimate covers a chosen store outside the radius", async () => {
  const items = await addSparsePrices();

  const cart = await backend.callOperation(backend.user, "getStoreCart", {
    items,
    area: { ...area, lat: area.lat + 1, cityId: null },
    storeId: "second",
  });

  expect(cart.totalCents).toBe(4_600);
});
