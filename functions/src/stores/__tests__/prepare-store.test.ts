import { setUpTestBackend, TEST_CITY } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";

import { getIndexingJobCollection } from "../../index-queue/collections";
import { anonymizeUserStores } from "../anonymize-user-stores";
import { getPinVoteCollection, getStoreCollection } from "../collections";
import { requireStore } from "../find-store";
import { listStoresInArea } from "../store-cells";
import { updateStore } from "../update-store";
import {
  commitStore,
  NEW_STORE,
  OTHER_TAX_ID,
  publishStore,
  TAX_ID,
} from "./publish-store";

const backend = setUpTestBackend();

const DEGREES_PER_METER = 1 / 111_000;

function getPinNorthOfCenter(meters: number) {
  return {
    lat: Number((TEST_CITY.lat + meters * DEGREES_PER_METER).toFixed(6)),
    lng: TEST_CITY.lng,
  };
}

async function countStores(): Promise<number> {
  return (await getStoreCollection(backend.services.firestore).get()).size;
}

function placePin(
  storeId: string,
  userId: string,
  meters: number,
  taxId: string | null = null,
) {
  return publishStore(
    backend.services,
    { type: "existing", storeId, pin: getPinNorthOfCenter(meters) },
    { userId, taxId },
  );
}

describe("a new store", () => {
  test.each([TAX_ID, null])(
    "is created once by two users at once, with tax id %s",
    async (taxId) => {
      await Promise.all(
        ["ana", "bia"].map((userId) =>
          publishStore(backend.services, NEW_STORE, { userId, taxId }),
        ),
      );
      expect(await countStores()).toBe(1);
    },
  );

  test("is the known store of its tax id, even under another name", async () => {
    const store = await addStore(backend.services, { taxId: TAX_ID });
    expect(
      await publishStore(
        backend.services,
        { ...NEW_STORE, name: "Super Manhã" },
        { taxId: TAX_ID },
      ),
    ).toMatchObject({ id: store.id });
  });

  test("is created without the tax id when the user replaced both name and address", async () => {
    await addStore(backend.services, { taxId: TAX_ID });
    const choice = {
      ...NEW_STORE,
      name: "Super Manhã",
      address: "Avenida do Sol, 9",
    };
    const { id } = await publishStore(backend.services, choice, {
      taxId: TAX_ID,
    });
    expect(await requireStore(backend.services.firestore, id)).toMatchObject({
      taxId: null,
    });
  });

  test.each([
    [190, 1],
    [210, 2],
  ])(
    "pinned %d m from a store of the same name leaves %d stores",
    async (meters, expectedCount) => {
      await addStore(backend.services);
      await publishStore(
        backend.services,
        {
          ...NEW_STORE,
          address: "",
          pin: getPinNorthOfCenter(meters),
        },
        { printed: { address: "" } },
      );
      expect(await countStores()).toBe(expectedCount);
    },
  );

  test("is refused in an unknown city", async () => {
    await expect(
      publishStore(backend.services, { ...NEW_STORE, cityId: "0000000" }),
    ).rejects.toMatchObject({ code: "invalidInput" });
  });
});

describe("a pin", () => {
  test("makes the location exact", async () => {
    const { id } = await publishStore(backend.services, NEW_STORE);
    expect(await placePin(id, "bia", 3000)).toMatchObject({
      ...getPinNorthOfCenter(3000),
      locationPrecision: "exact",
    });
  });

  test("that two users agree on is not moved by a third", async () => {
    const { id } = await addStore(backend.services);
    await placePin(id, "ana", 1000);
    await placePin(id, "bia", 1040);
    expect(await placePin(id, "caio", 5000)).toMatchObject(
      getPinNorthOfCenter(1000),
    );
  });

  test("is not confirmed by one user placing it twice", async () => {
    const { id } = await addStore(backend.services);
    await placePin(id, "ana", 1000);
    await placePin(id, "ana", 1000);
    expect(await placePin(id, "bia", 5000)).toMatchObject(
      getPinNorthOfCenter(5000),
    );
  });

  test("is not moved with another business's receipt", async () => {
    const store = await addStore(backend.services, { taxId: TAX_ID });
    expect(await placePin(store.id, "ana", 5000, OTHER_TAX_ID)).toEqual(store);
  });

  test("is moved by a moderator after it was confirmed", async () => {
    const { id } = await addStore(backend.services, { isPinConfirmed: true });
    const pin = getPinNorthOfCenter(500);
    expect(
      await updateStore(backend.services, id, {
        name: null,
        address: null,
        pin,
      }),
    ).toMatchObject(pin);
  });

  test("far from the store's city is refused", async () => {
    const { id } = await addStore(backend.services);
    await expect(
      publishStore(backend.services, {
        type: "existing",
        storeId: id,
        pin: { lat: 48.86, lng: 2.35 },
      }),
    ).rejects.toMatchObject({ code: "pinOutsideCity" });
  });

  test("on a confirmed store is reported as locked", async () => {
    const { id } = await addStore(backend.services, { isPinConfirmed: true });
    const { outcomes } = await commitStore(backend.services, {
      type: "existing",
      storeId: id,
      pin: getPinNorthOfCenter(500),
    });
    expect(outcomes.pinOutcome).toBe("locked");
  });

  test("in another cell takes the store out of its old area", async () => {
    const { id } = await addStore(backend.services);
    await placePin(id, "ana", 30_000);
    expect(
      await listStoresInArea(backend.services, {
        ...TEST_CITY,
        radiusKm: 20,
        cityId: null,
      }),
    ).toEqual([]);
  });

  test("in another cell starts moving the store's prices", async () => {
    const { id } = await addStore(backend.services);
    await placePin(id, "ana", 30_000);
    const jobs = await getIndexingJobCollection(
      backend.services.firestore,
    ).get();
    expect(jobs.docs.map((job) => job.data().task)).toEqual([
      { type: "storeMove", storeId: id },
    ]);
  });
});

test("anonymising a user keeps the store and its pin without links to them", async () => {
  const { firestore } = backend.services;
  const store = await publishStore(backend.services, {
    ...NEW_STORE,
    pin: getPinNorthOfCenter(100),
  });
  await anonymizeUserStores(backend.services, "ana");
  expect(await requireStore(firestore, store.id)).toMatchObject({
    ...store,
    creatorId: null,
    createdFrom: null,
  });
  expect((await getPinVoteCollection(firestore).get()).size).toBe(0);
});
