import { range } from "es-toolkit";

import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";
import { addStore, addStoresInBulk } from "@/test/support/catalog-factories";
import { buildStore } from "@/test/support/store-factories";

import { listStoresInArea, STORES_PER_PAGE } from "../store-cells";

const backend = setUpTestBackend();

const AREA = {
  lat: TEST_CITY.lat,
  lng: TEST_CITY.lng,
  radiusKm: 5,
  cityId: TEST_CITY.id,
};

test("a store known only by its city is shown to everyone in that city", async () => {
  const store = await addStore(backend.services, { locationPrecision: "city" });
  expect(
    await listStoresInArea(backend.services, {
      ...AREA,
      lat: TEST_CITY.lat - 0.3,
      radiusKm: 1,
    }),
  ).toMatchObject([store]);
});

test("a search tells branches apart by their street", async () => {
  await addStore(backend.services, { address: "Rua das Flores, 100" });
  const branch = await addStore(backend.services, {
    address: "Avenida Iguaçu, 20",
  });
  const user = await backend.addUser();
  expect(
    await backend.callOperation(user, "searchStores", {
      query: "bom dia iguacu",
      area: AREA,
    }),
  ).toEqual({ stores: [branch] });
});

test("a new store's pin starts on its street", async () => {
  const { lat, lng } = await addStore(backend.services, {
    lat: TEST_CITY.lat + 0.02,
  });
  const input = {
    name: "Padaria Nova",
    address: "Rua das Flores, 140",
    cityId: TEST_CITY.id,
  };
  expect(
    await backend.callOperation(await backend.addUser(), "geocodeStore", input),
  ).toEqual({ lat, lng, locationPrecision: "street" });
});

test("a full page of the longest names and addresses overflows into another", async () => {
  const stores = range(STORES_PER_PAGE).map(() =>
    buildStore({ name: "€".repeat(80), address: "€".repeat(200) }),
  );
  await addStoresInBulk(backend.services, stores);
  await addStore(backend.services);
  expect(await listStoresInArea(backend.services, AREA)).toHaveLength(
    STORES_PER_PAGE + 1,
  );
});

test("a cell gives each store its chain", async () => {
  await addStore(backend.services, { taxId: "11222333000181" });
  expect(await listStoresInArea(backend.services, AREA)).toMatchObject([
    { chainId: "11222333" },
  ]);
});
