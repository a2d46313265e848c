import type { StoreSummary } from "@notinha/domain/stores/store";

import { TEST_CITY, TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { TEST_AREA as area } from "@/test/support/price-factories";

import { getAreaPricesOnDate } from "../area-prices";

const backend = setUpPriceBackend();

/** About 11 km from the centre of the area, whose radius is 5 km. */
function addDistantStore(): Promise<StoreSummary> {
  return addStore(backend.services, { lat: TEST_CITY.lat + 0.1 });
}

function addNamedProduct(canonicalName: string): ReturnType<typeof addProduct> {
  return addProduct(backend.services, { canonicalName });
}

describe("getProductPrices", () => {
  test("lists current prices by amount, then stale ones", async () => {
    await backend.addPrice(549);
    await backend.addPrice(399, {
      store: await addStore(backend.services),
      ageInDays: 8,
    });
    await backend.addPrice(499, {
      store: await addStore(backend.services),
      ageInDays: 7,
    });

    expect(await backend.listShownPrices()).toEqual([499, 549, 399]);
  });

  test("leaves out stores beyond the radius", async () => {
    await backend.addPrice(499, { store: await addDistantStore() });

    expect(await backend.listShownPrices()).toEqual([]);
  });

  test("gives a price's amount, discount, date and store, and nothing about its source", async () => {
    await backend.addPrice(1089, {
      discountCents: 199,
      observedTime: "18:42:07",
    });

    const response = await backend.callOperation(
      backend.user,
      "getProductPrices",
      { productId: backend.product.id, area },
    );

    expect(response).toEqual({
      product: backend.product,
      prices: [
        {
          storeId: backend.store.id,
          unitPriceCents: 1089,
          discountCents: 199,
          observedAt: TEST_DATE,
        },
      ],
      stores: [backend.store],
    });
  });

  test("fails with notFound for an unknown product", async () => {
    await expect(
      backend.callOperation(backend.user, "getProductPrices", {
        productId: "unknown",
        area,
      }),
    ).rejects.toMatchObject({ code: "notFound" });
  });
});

describe("getPriceHistory", () => {
  test("gives the median across the stores within the radius", async () => {
    await backend.addPrice(400);
    await backend.addPrice(500, { store: await addStore(backend.services) });
    await backend.addPrice(900, { store: await addStore(backend.services) });
    await backend.addPrice(1000, { store: await addDistantStore() });

    expect(await backend.getHistory()).toEqual([
      { date: TEST_DATE, medianCents: 500, storeCount: 3 },
    ]);
  });

  test("has a point only for the days of the period that have a price", async () => {
    for (const ageInDays of [30, 29, 2])
      await backend.addPrice(500, { ageInDays });

    expect((await backend.getHistory()).map(({ date }) => date)).toEqual([
      "2027-02-19",
      "2027-03-18",
    ]);
  });
});

test("listCheaperEquivalents compares other sizes of the same kind by the kilogram", async () => {
  const [smallPack, largePack, otherKind] = await Promise.all([
    addNamedProduct("Arroz Branco Tio João 1 kg"),
    addNamedProduct("Arroz Branco Prato Fino 10 kg"),
    addNamedProduct("Feijão Preto Camil 5 kg"),
  ]);
  await backend.addPrice(2500);
  await backend.addPrice(600, { product: smallPack });
  await backend.addPrice(4500, { product: largePack });
  await backend.addPrice(1000, { product: otherKind });

  const { equivalents } = await backend.callOperation(
    backend.user,
    "listCheaperEquivalents",
    { productId: backend.product.id, area },
  );

  expect(equivalents.map(({ product }) => product.id)).toEqual([largePack.id]);
});

test("getAreaPricesOnDate gives the price that was current on that date", async () => {
  await backend.addPrice(300, {
    store: await addStore(backend.services),
    ageInDays: 26,
  });
  await backend.addPrice(400, { ageInDays: 22 });
  await backend.addPrice(500, { ageInDays: 20 });
  await backend.addPrice(600);

  const prices = await getAreaPricesOnDate(
    backend.services,
    [backend.product.id],
    area,
    "2027-03-02",
  );

  expect(prices.get(backend.product.id)).toMatchObject([
    { store: backend.store, unitPriceCents: 500, observedAt: "2027-02-28" },
  ]);
});
