import { range } from "es-toolkit";

import { importPrices } from "@/dev/seed/import-prices";
import { TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { TEST_AREA } from "@/test/support/price-factories";

import { loadAreaStores } from "../area-prices";
import {
  listPopularKinds,
  readFittedLevels,
  readStoreLevels,
} from "../cell-summaries";
import { refreshCellSummaries } from "../refresh-cell-summaries";

const backend = setUpPriceBackend();

async function readLevels(read = readStoreLevels) {
  const { services } = backend;
  return read(services.firestore, await loadAreaStores(services, TEST_AREA));
}

/** Gives `productCount` products a price of 9.00 at the backend's store and 11.00 at another. */
async function addSharedProducts(productCount: number) {
  const otherStore = await addStore(backend.services);
  const products = await Promise.all(
    range(productCount).map(() => addProduct(backend.services)),
  );
  await importPrices(
    backend.services,
    products.flatMap(({ id }) => [
      {
        productId: id,
        storeId: backend.store.id,
        unitPriceCents: 900,
        observedAt: TEST_DATE,
      },
      {
        productId: id,
        storeId: otherStore.id,
        unitPriceCents: 1100,
        observedAt: TEST_DATE,
      },
    ]),
  );
}

test("a cheaper store has a level below typical, overall and in the category", async () => {
  await addSharedProducts(20);

  const level = (await readLevels()).get(backend.store.id);

  expect(level.priceCount).toBe(20);
  expect(level.level).toBeLessThan(0.95);
  expect(level.categories.grains.level).toBeLessThan(0.95);
});

test("a store with few prices shows no level", async () => {
  await addSharedProducts(3);

  expect((await readLevels()).size).toBe(0);
});

test("prices that have aged out leave no level", async () => {
  await addSharedProducts(20);
  backend.setTime("2027-06-01T12:00:00Z");

  await refreshCellSummaries(backend.services);

  expect((await readLevels()).size).toBe(0);
});

test.each([
  { name: "a published price counts", edited: false, storeCount: 2 },
  { name: "an edited price does not count", edited: true, storeCount: 0 },
])("after maintenance, $name", async ({ edited, storeCount }) => {
  await backend.addPrice(2399);
  await backend.addPrice(2199, {
    store: await addStore(backend.services),
    edited,
  });

  await refreshCellSummaries(backend.services);

  expect((await readLevels(readFittedLevels)).size).toBe(storeCount);
});

test("popular kinds count the prices of all their brands", async () => {
  await addSharedProducts(3);

  expect(await listPopularKinds(backend.services, TEST_AREA)).toMatchObject([
    { kind: "Arroz Branco", size: { amount: 5000 }, priceCount: 6 },
  ]);
});
