import type { User } from "@notinha/domain/accounts/user";
import {
  type Comparison,
  type ComparisonItem,
  RANKING_PAGE_SIZE,
} from "@notinha/domain/lists/comparison";
import {
  type AnyBrandSubject,
  createProductSubject,
} from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";
import { range } from "es-toolkit";

import { importPrices } from "@/dev/seed/import-prices";
import { setUpTestBackend, TEST_CITY, TEST_DATE } from "@/test/support/backend";
import {
  addProduct,
  addStore,
  addStoresInBulk,
  buildProduct,
} from "@/test/support/catalog-factories";
import { grantPremium } from "@/test/support/premium-factories";
import { addPrice, TEST_AREA } from "@/test/support/price-factories";
import { buildStore } from "@/test/support/store-factories";

import { markProductMerged } from "../../products/update-product";

const backend = setUpTestBackend();
const area = TEST_AREA;

type PriceRow = [
  storeId: string,
  product: ProductSummary,
  unitPriceCents: number,
  observedAt?: string,
];

let user: User;

beforeEach(async () => {
  user = await backend.addUser();
  await grantPremium(backend.services, user.id);
  await addStore(backend.services, { id: "first" });
  await addStore(backend.services, { id: "second" });
});

function addNamedProduct(canonicalName: string): Promise<ProductSummary> {
  return addProduct(backend.services, { canonicalName });
}

function addPrices(rows: PriceRow[]): Promise<void> {
  return importPrices(
    backend.services,
    rows.map(([storeId, product, unitPriceCents, observedAt = TEST_DATE]) => ({
      storeId,
      productId: product.id,
      unitPriceCents,
      observedAt,
    })),
  );
}

function createItem(product: ProductSummary, qty = 1): ComparisonItem {
  return { subject: createProductSubject(product), qty };
}

function createAnyBrandItem(product: ProductSummary): ComparisonItem {
  const { kind, size, unit, category } = product;
  const subject = { type: "anyBrand", kind, size, unit, category };
  return { subject: subject as AnyBrandSubject, qty: 1 };
}

function compareStores(items: ComparisonItem[]): Promise<Comparison> {
  return backend.callOperation(user, "compareStores", {
    items,
    area,
    pageIndex: 0,
  });
}

async function compareCurrentPrices(items: ComparisonItem[]) {
  return (await compareStores(items)).current;
}

describe("compareStores", () => {
  test("a free user is refused", async () => {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    user = await backend.addUser();

    await expect(compareStores([createItem(rice)])).rejects.toMatchObject({
      code: "premiumRequired",
    });
  });

  test("a total is the quantity times the current price", async () => {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    await addPrices([["first", rice, 2_390]]);

    const { ranking } = await compareCurrentPrices([createItem(rice, 2)]);

    expect(ranking).toMatchObject([
      { store: { id: "first" }, totalCents: 4_780, pricedItemCount: 1 },
    ]);
  });

  test("a price counts through its seventh day only", async () => {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    await addPrices([
      ["first", rice, 2_390, "2027-03-13"],
      ["second", rice, 1_990, "2027-03-12"],
    ]);

    const { ranking } = await compareCurrentPrices([createItem(rice)]);

    expect(ranking).toMatchObject([{ store: { id: "first" } }]);
  });

  test("the last page has the remaining stores", async () => {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    const stores = range(RANKING_PAGE_SIZE + 1).map(() => buildStore());
    await addStoresInBulk(backend.services, stores);
    await addPrices(stores.map(({ id }, index) => [id, rice, 2_000 + index]));

    const lastPage = await backend.callOperation(user, "compareStores", {
      items: [createItem(rice)],
      area,
      pageIndex: 1,
    });

    expect(lastPage).toMatchObject({
      current: { ranking: [{ store: { id: stores.at(-1).id } }] },
      nextPageIndex: null,
    });
  });

  test("a store outside the radius is left out", async () => {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    await addStore(backend.services, { id: "far", lat: TEST_CITY.lat + 0.06 });
    await addPrices([["far", rice, 1_990]]);

    expect((await compareCurrentPrices([createItem(rice)])).ranking).toEqual(
      [],
    );
  });

  test("an item whose product was merged has its target's prices", async () => {
    const duplicate = await addNamedProduct("Arroz Camil 5 kg");
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    await addPrices([["first", rice, 2_390]]);
    await markProductMerged(backend.services, duplicate.id, rice.id);

    const { ranking } = await compareCurrentPrices([createItem(duplicate)]);

    expect(ranking).toMatchObject([{ totalCents: 2_390 }]);
  });
});

describe("any brand", () => {
  test("the breakdown names the store's cheapest current equivalent", async () => {
    const camil = await addNamedProduct("Arroz Branco Camil 5 kg");
    const tioJoao = await addNamedProduct("Arroz Branco Tio João 5 kg");
    const urbano = await addNamedProduct("Arroz Branco Urbano 5 kg");
    await addPrices([
      ["first", camil, 2_690],
      ["first", tioJoao, 2_390],
      ["first", urbano, 1_990, "2027-03-01"],
    ]);

    const { stores } = await backend.callOperation(user, "getCartBreakdown", {
      items: [createAnyBrandItem(camil)],
      area,
      storeIds: ["first"],
      view: "current",
    });

    expect(stores[0]?.lines).toMatchObject([
      { product: { id: tioJoao.id }, totalCents: 2_390 },
    ]);
  });

  test("an amount costs the cheapest whole packs that reach it", async () => {
    const large = await addNamedProduct("Arroz Branco Camil 5 kg");
    const small = await addNamedProduct("Arroz Branco Urbano 2 kg");
    await addPrices([
      ["first", large, 2_690],
      ["first", small, 800],
    ]);

    const { ranking } = await compareCurrentPrices([createAnyBrandItem(large)]);

    expect(ranking).toMatchObject([{ totalCents: 2_400 }]);
  });

  test("the cheapest of 41 brands counts in a list of 200 kinds", async () => {
    const brands = await Promise.all(
      range(41).map(() => addNamedProduct("Arroz Branco 5 kg")),
    );
    await addPrices(
      brands.map((brand, index) => ["first", brand, 2_040 - index]),
    );
    const rice = createAnyBrandItem(brands[0]);
    const others = range(199).map((index) => ({
      ...rice,
      subject: { ...rice.subject, kind: `Tipo ${index}` },
    }));

    const { ranking } = await compareCurrentPrices([rice, ...others]);

    expect(ranking).toMatchObject([{ totalCents: 2_000 }]);
  });

  test.each(["Leite Condensado Moça 1 L", "Leite de Coco Sococo 1 L"])(
    "%s does not stand in for 1 L of milk",
    async (otherName) => {
      const milk = await addNamedProduct("Leite Integral Italac 1 L");
      await addPrices([["first", await addNamedProduct(otherName), 399]]);

      const { ranking } = await compareCurrentPrices([
        createAnyBrandItem(milk),
      ]);

      expect(ranking).toEqual([]);
    },
  );
});

describe("the estimate", () => {
  async function addSparsePrices() {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    const coffee = await addNamedProduct("Café Pilão 500 g");
    await addPrices([
      ["first", rice, 2_000, "2027-03-01"],
      ["second", rice, 2_600],
      ["second", coffee, 2_000],
    ]);
    return [createAnyBrandItem(rice), createItem(coffee)];
  }

  test("gives each store a total for the whole list", async () => {
    const { estimate } = await compareStores(await addSparsePrices());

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

  test("has a breakdown with the same total and each price's source", async () => {
    const items = await addSparsePrices();
    const { estimate } = await compareStores(items);

    const { stores } = await backend.callOperation(user, "getCartBreakdown", {
      items,
      area,
      storeIds: ["first"],
      view: "estimate",
    });

    expect(stores).toMatchObject([
      {
        totalCents: estimate.ranking[0].totalCents,
        lines: [{ source: "older" }, { source: "level" }],
      },
    ]);
  });

  test("uses no edited price", async () => {
    const product = await addNamedProduct("Arroz Branco Camil 5 kg");
    const store = await addStore(backend.services);
    await addPrice(backend.services, {
      product,
      store,
      unitPriceCents: 2_390,
      edited: true,
    });

    const { estimate } = await compareStores([createItem(product)]);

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
      items: [createAnyBrandItem(rice)],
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
        user,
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
        user,
        "compareStores",
        input,
      );

      expect(comparison.isFromOwnPrices).toBe(false);
    });
  });

  test("gives a free user a rounded saving and no store", async () => {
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

  test("previews no saving in an area without prices", async () => {
    const items = [createAnyBrandItem(buildProduct())];

    const preview = await backend.callOperation(user, "previewComparison", {
      items,
      area,
    });

    expect(preview).toEqual({
      storeCount: 0,
      pricedItemCount: 0,
      savingCents: null,
    });
  });

  test("is free at one chosen store", async () => {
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

  test("covers a chosen store outside the radius", async () => {
    const items = await addSparsePrices();

    const cart = await backend.callOperation(user, "getStoreCart", {
      items,
      area: { ...area, lat: area.lat + 1, cityId: null },
      storeId: "second",
    });

    expect(cart.totalCents).toBe(4_600);
  });
});

test("a free user gets each item's lowest and typical price", async () => {
  const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
  const coffee = await addNamedProduct("Café Pilão 500 g");
  await addPrices([
    ["first", coffee, 2_000],
    ["second", coffee, 1_800],
  ]);

  const { itemPrices } = await backend.callOperation(
    await backend.addUser(),
    "getLowestPrices",
    { items: [createItem(rice), createItem(coffee)], area },
  );

  expect(itemPrices).toMatchObject([
    { lowestOffer: null, estimate: null },
    {
      lowestOffer: { unitPriceCents: 1_800 },
      estimate: {
        typicalCents: 1_897,
        measurePrice: { cents: 3_794, unit: "kg" },
      },
    },
  ]);
});
