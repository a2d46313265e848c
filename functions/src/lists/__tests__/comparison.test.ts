import type { User } from "@notinha/domain/accounts/user";
import type {
  Comparison,
  ComparisonItem,
} from "@notinha/domain/lists/comparison";
import {
  type AnyBrandSubject,
  createProductSubject,
  getItemId,
} from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";

import { importPrices } from "@/dev/seed/import-prices";
import { setUpTestBackend, TEST_CITY, TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { grantPremium } from "@/test/support/premium-factories";
import { TEST_AREA } from "@/test/support/price-factories";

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

    const { ranking } = await compareStores([createItem(rice, 2)]);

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

    const { ranking } = await compareStores([createItem(rice)]);

    expect(ranking).toMatchObject([{ store: { id: "first" } }]);
  });

  test("a store outside the radius is left out", async () => {
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    await addStore(backend.services, { id: "far", lat: TEST_CITY.lat + 0.06 });
    await addPrices([["far", rice, 1_990]]);

    expect((await compareStores([createItem(rice)])).ranking).toEqual([]);
  });

  test("an item whose product was merged has its target's prices", async () => {
    const duplicate = await addNamedProduct("Arroz Camil 5 kg");
    const rice = await addNamedProduct("Arroz Branco Camil 5 kg");
    await addPrices([["first", rice, 2_390]]);
    await markProductMerged(backend.services, duplicate.id, rice.id);

    const { ranking } = await compareStores([createItem(duplicate)]);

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
    });

    expect(stores[0]?.lines).toMatchObject([
      { productName: "Arroz Branco Tio João 5 kg", totalCents: 2_390 },
    ]);
  });

  test.each([
    "Leite Condensado Moça 1 L",
    "Leite de Coco Sococo 1 L",
    "Leite Integral Italac 500 ml",
  ])("%s does not stand in for 1 L of milk", async (otherName) => {
    const milk = await addNamedProduct("Leite Integral Italac 1 L");
    await addPrices([["first", await addNamedProduct(otherName), 399]]);

    const { ranking } = await compareStores([createAnyBrandItem(milk)]);

    expect(ranking).toEqual([]);
  });
});

test("a free user gets each item's lowest current price", async () => {
  const rice = createItem(await addNamedProduct("Arroz Branco Camil 5 kg"));
  const coffee = await addNamedProduct("Café Pilão 500 g");
  await addPrices([
    ["first", coffee, 1_949],
    ["second", coffee, 1_789],
  ]);

  const { offersByItemId } = await backend.callOperation(
    await backend.addUser(),
    "getLowestPrices",
    { subjects: [rice.subject, createProductSubject(coffee)], area },
  );

  expect(offersByItemId).toMatchObject({
    [getItemId(rice.subject)]: null,
    [`product:${coffee.id}`]: { unitPriceCents: 1_789 },
  });
});
