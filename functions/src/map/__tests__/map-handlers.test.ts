import { unpackStores } from "@notinha/domain/map/map-store";

import { storeScenarios } from "@/dev/scenarios/stores";
import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";
import { TEST_AREA } from "@/test/support/price-factories";

const backend = setUpTestBackend();

async function addLevelStores() {
  const user = await backend.addUser();
  const { storeIds } = await storeScenarios.storeLevels.run(
    backend.services,
    user,
  );
  return { user, storeIds };
}

test("nearby stores are those in the radius, nearest first", async () => {
  await addStore(backend.services, { lat: TEST_CITY.lat + 0.05 });
  const farStore = await addStore(backend.services, {
    lat: TEST_CITY.lat + 0.04,
  });
  const nearStore = await addStore(backend.services);
  const result = await backend.callOperation(
    await backend.addUser(),
    "listNearbyStores",
    TEST_AREA,
  );
  expect(unpackStores(result).map(({ id }) => id)).toEqual([
    nearStore.id,
    farStore.id,
  ]);
});

test("nearby stores carry their level, unless they have too few prices", async () => {
  const { user, storeIds } = await addLevelStores();
  const stores = unpackStores(
    await backend.callOperation(user, "listNearbyStores", TEST_AREA),
  );
  const [cheap, typical, dear, sparse] = storeIds.map(
    (id) => stores.find((store) => store.id === id).level,
  );
  expect([
    cheap.percent < -5,
    Math.abs(typical.percent) < 3,
    dear.percent > 5,
    sparse,
  ]).toEqual([true, true, true, null]);
});

test("a store's level has its categories", async () => {
  const { user, storeIds } = await addLevelStores();
  const { level } = await backend.callOperation(user, "getStoreLevel", {
    storeId: storeIds[0],
  });
  expect(level.categories).toEqual({
    grains: { level: expect.closeTo(0.9, 1), priceCount: 16 },
  });
});

test("a kind's prices are each store's lowest per kilogram", async () => {
  const { user } = await addLevelStores();
  const { unit, prices } = await backend.callOperation(user, "getKindPrices", {
    kind: "Lentilha",
    area: TEST_AREA,
  });
  expect([unit, ...prices.map(([, cents]) => cents)]).toEqual([
    "kg",
    1600,
    1800,
    2000,
    2240,
  ]);
});
