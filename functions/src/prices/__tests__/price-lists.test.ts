import type { StoreCursor } from "@notinha/domain/prices/operations";
import { range } from "es-toolkit";

import { importPrices } from "@/dev/seed/import-prices";
import { TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { TEST_AREA as area } from "@/test/support/price-factories";

const backend = setUpPriceBackend();

function addNamedProduct(canonicalName: string): ReturnType<typeof addProduct> {
  return addProduct(backend.services, { canonicalName });
}

describe("searchProducts", () => {
  test("ranks a current price first, then a stale one, then none", async () => {
    const [unpriced, stale, current] = await Promise.all([
      addNamedProduct("Feijão Preto"),
      addNamedProduct("Feijão Preto Kicaldo 1 kg"),
      addNamedProduct("Feijão Preto Caldo Bom Tipo Especial 1 kg"),
    ]);
    await backend.addPrice(799, { product: stale, ageInDays: 10 });
    await backend.addPrice(899, { product: current });

    const { results } = await backend.callOperation(
      backend.user,
      "searchProducts",
      { query: "fejao preto", area },
    );

    expect(results.map(({ product }) => product.id)).toEqual([
      current.id,
      stale.id,
      unpriced.id,
    ]);
  });

  test("shows the cheapest current price with its store", async () => {
    await backend.addPrice(2399);
    await backend.addPrice(2599, { store: await addStore(backend.services) });
    await backend.addPrice(1999, {
      store: await addStore(backend.services),
      ageInDays: 10,
    });

    const { results } = await backend.callOperation(
      backend.user,
      "searchProducts",
      { query: "arroz", area },
    );

    expect(results).toMatchObject([
      { bestPrice: { unitPriceCents: 2399, store: backend.store } },
    ]);
  });

  test("finds the only priced product behind 40 better matches", async () => {
    await Promise.all(
      range(40).map((index) => addNamedProduct(`Leite ${index}`)),
    );
    const product = await addNamedProduct(
      "Leite Integral Longa Vida Serra Azul Caixa 1 L",
    );
    await backend.addPrice(499, { product });

    const { results } = await backend.callOperation(
      backend.user,
      "searchProducts",
      { query: "leite", area },
    );

    expect(results[0]?.product.id).toBe(product.id);
  });
});

describe("listStorePrices", () => {
  function listPrices(query: string, cursor: StoreCursor | null = null) {
    return backend.callOperation(backend.user, "listStorePrices", {
      storeId: backend.store.id,
      query,
      cursor,
    });
  }

  test("pages through every product once, newest first", async () => {
    const products = await Promise.all(
      range(35).map((index) => addNamedProduct(`Produto ${index}`)),
    );
    const getDate = (index: number) => (index < 3 ? "2027-03-01" : TEST_DATE);
    await importPrices(
      backend.services,
      products.map(({ id }, index) => ({
        productId: id,
        storeId: backend.store.id,
        unitPriceCents: 100,
        observedAt: getDate(index),
      })),
    );

    const firstPage = await listPrices("");
    const lastPage = await listPrices("", firstPage.nextCursor);

    const items = [...firstPage.items, ...lastPage.items];
    expect(items.map(({ product }) => product.id).sort()).toEqual(
      products.map(({ id }) => id).sort(),
    );
    expect(items.map(({ observedAt }) => observedAt)).toEqual(
      range(35).map(getDate).reverse(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  test("searches only the store's own prices", async () => {
    await backend.addPrice(2399);
    await backend.addPrice(899, {
      product: await addNamedProduct("Feijão Preto 1 kg"),
    });
    await backend.addPrice(599, {
      product: await addNamedProduct("Arroz Integral 1 kg"),
      store: await addStore(backend.services),
    });

    const { items } = await listPrices("arroz");

    expect(items).toMatchObject([
      { product: backend.product, unitPriceCents: 2399 },
    ]);
  });
});

describe("listPriceDrops", () => {
  async function listDrops() {
    return (
      await backend.callOperation(backend.user, "listPriceDrops", { area })
    ).drops;
  }

  test.each([
    ["to", false, true],
    ["from", true, false],
  ])(
    "a fall %s an edited price is no drop",
    async (_name, isFirstEdited, isSecondEdited) => {
      await backend.addPrice(549, { ageInDays: 1, edited: isFirstEdited });
      await backend.addPrice(499, { edited: isSecondEdited });

      expect(await listDrops()).toEqual([]);
    },
  );

  test("keeps a drop after a second receipt repeats the lower price", async () => {
    await backend.addPrice(2599, { ageInDays: 5 });
    await backend.addPrice(2199, { ageInDays: 1 });
    await backend.addPrice(2199);

    expect(await listDrops()).toMatchObject([
      { price: { unitPriceCents: 2199 }, previousUnitPriceCents: 2599 },
    ]);
  });

  test.each([
    { name: "a rise", previousCents: 1999, previousAge: 5, latestAge: 0 },
    {
      name: "a drop that is no longer current",
      previousCents: 2599,
      previousAge: 12,
      latestAge: 8,
    },
    {
      name: "a drop from a price over 30 days older",
      previousCents: 2599,
      previousAge: 31,
      latestAge: 0,
    },
  ])("leaves out $name", async ({ previousCents, previousAge, latestAge }) => {
    await backend.addPrice(previousCents, { ageInDays: previousAge });
    await backend.addPrice(2199, { ageInDays: latestAge });

    expect(await listDrops()).toEqual([]);
  });
});
