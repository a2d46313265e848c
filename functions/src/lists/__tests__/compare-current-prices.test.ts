import {
  type ComparisonItem,
  RANKING_PAGE_SIZE,
} from "@notinha/domain/lists/comparison";
import { range } from "es-toolkit";

import { TEST_CITY } from "@/test/support/backend";
import { addStore, addStoresInBulk } from "@/test/support/catalog-factories";
import {
  buildAnyBrandItem,
  buildProductItem,
  setUpComparisonBackend,
} from "@/test/support/comparison-backend";
import { TEST_AREA } from "@/test/support/price-factories";
import { buildStore } from "@/test/support/store-factories";

import { markProductMerged } from "../../products/update-product";

const backend = setUpComparisonBackend();
const area = TEST_AREA;

async function compareCurrentPrices(items: ComparisonItem[]) {
  return (await backend.compareStores(items)).current;
}

test("a free user is refused", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  backend.user = await backend.addUser();

  await expect(
    backend.compareStores([buildProductItem(rice)]),
  ).rejects.toMatchObject({
    code: "premiumRequired",
  });
});

test("a total is the quantity times the current price", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  await backend.addPrices([["first", rice, 2_390]]);

  const { ranking } = await compareCurrentPrices([buildProductItem(rice, 2)]);

  expect(ranking).toMatchObject([
    { store: { id: "first" }, totalCents: 4_780, pricedItemCount: 1 },
  ]);
});

test("a price counts through its seventh day only", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  await backend.addPrices([
    ["first", rice, 2_390, "2027-03-13"],
    ["second", rice, 1_990, "2027-03-12"],
  ]);

  const { ranking } = await compareCurrentPrices([buildProductItem(rice)]);

  expect(ranking).toMatchObject([{ store: { id: "first" } }]);
});

test("the last page has the remaining stores", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  const stores = range(RANKING_PAGE_SIZE + 1).map(() => buildStore());
  await addStoresInBulk(backend.services, stores);
  await backend.addPrices(
    stores.map(({ id }, index) => [id, rice, 2_000 + index]),
  );

  const lastPage = await backend.callOperation(backend.user, "compareStores", {
    items: [buildProductItem(rice)],
    area,
    pageIndex: 1,
  });

  expect(lastPage).toMatchObject({
    current: { ranking: [{ store: { id: stores.at(-1).id } }] },
    nextPageIndex: null,
  });
});

test("a store outside the radius is left out", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  await addStore(backend.services, { id: "far", lat: TEST_CITY.lat + 0.06 });
  await backend.addPrices([["far", rice, 1_990]]);

  expect(
    (await compareCurrentPrices([buildProductItem(rice)])).ranking,
  ).toEqual([]);
});

test("an item whose product was merged has its target's prices", async () => {
  const duplicate = await backend.addProduct("Arroz Camil 5 kg");
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  await backend.addPrices([["first", rice, 2_390]]);
  await markProductMerged(backend.services, duplicate.id, rice.id);

  const { ranking } = await compareCurrentPrices([buildProductItem(duplicate)]);

  expect(ranking).toMatchObject([{ totalCents: 2_390 }]);
});

describe("any brand", () => {
  test("the breakdown names the store's cheapest current equivalent", async () => {
    const camil = await backend.addProduct("Arroz Branco Camil 5 kg");
    const tioJoao = await backend.addProduct("Arroz Branco Tio João 5 kg");
    const urbano = await backend.addProduct("Arroz Branco Urbano 5 kg");
    await backend.addPrices([
      ["first", camil, 2_690],
      ["first", tioJoao, 2_390],
      ["first", urbano, 1_990, "2027-03-01"],
    ]);

    const { stores } = await backend.callOperation(
      backend.user,
      "getCartBreakdown",
      {
        items: [buildAnyBrandItem(camil)],
        area,
        storeIds: ["first"],
        view: "current",
      },
    );

    expect(stores[0]?.lines).toMatchObject([
      { product: { id: tioJoao.id }, totalCents: 2_390 },
    ]);
  });

  test("an amount costs the cheapest whole packs that reach it", async () => {
    const large = await backend.addProduct("Arroz Branco Camil 5 kg");
    const small = await backend.addProduct("Arroz Branco Urbano 2 kg");
    await backend.addPrices([
      ["first", large, 2_690],
      ["first", small, 800],
    ]);

    const { ranking } = await compareCurrentPrices([buildAnyBrandItem(large)]);

    expect(ranking).toMatchObject([{ totalCents: 2_400 }]);
  });

  test("the cheapest of 41 brands counts in a list of 200 kinds", async () => {
    const brands = await Promise.all(
      range(41).map(() => backend.addProduct("Arroz Branco 5 kg")),
    );
    await backend.addPrices(
      brands.map((brand, index) => ["first", brand, 2_040 - index]),
    );
    const rice = buildAnyBrandItem(brands[0]);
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
      const milk = await backend.addProduct("Leite Integral Italac 1 L");
      await backend.addPrices([
        ["first", await backend.addProduct(otherName), 399],
      ]);

      const { ranking } = await compareCurrentPrices([buildAnyBrandItem(milk)]);

      expect(ranking).toEqual([]);
    },
  );
});

test("a free user gets each item's lowest and typical price", async () => {
  const rice = await backend.addProduct("Arroz Branco Camil 5 kg");
  const coffee = await backend.addProduct("Café Pilão 500 g");
  await backend.addPrices([
    ["first", coffee, 2_000],
    ["second", coffee, 1_800],
  ]);

  const { itemPrices } = await backend.callOperation(
    await backend.addUser(),
    "getLowestPrices",
    { items: [buildProductItem(rice), buildProductItem(coffee)], area },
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
