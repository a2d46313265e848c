import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { addPrice } from "@/test/support/price-factories";

import { publishStore } from "../../stores/__tests__/publish-store";
import { listStoresInCity } from "../../stores/store-cells";
import { removeUnusedStore } from "../remove-unused-store";

const backend = setUpTestBackend();

function listStores() {
  return listStoresInCity(backend.services.firestore, TEST_CITY.id);
}

test("a store without prices leaves the map", async () => {
  const { id } = await addStore(backend.services);
  await removeUnusedStore(backend.services, id);
  expect(await listStores()).toEqual([]);
});

test("a store with a price stays", async () => {
  const store = await addStore(backend.services);
  await addPrice(backend.services, {
    store,
    unitPriceCents: 499,
    product: await addProduct(backend.services),
  });
  await removeUnusedStore(backend.services, store.id);
  expect(await listStores()).toMatchObject([store]);
});

test("an imported store stays without prices", async () => {
  const store = await addStore(backend.services, { isImported: true });
  await removeUnusedStore(backend.services, store.id);
  expect(await listStores()).toMatchObject([store]);
});

test("a draft that names a removed store brings it back", async () => {
  const store = await addStore(backend.services);
  await removeUnusedStore(backend.services, store.id);
  await publishStore(backend.services, {
    type: "existing",
    storeId: store.id,
    pin: null,
  });
  expect(await listStores()).toMatchObject([store]);
});
