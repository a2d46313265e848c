import { randomUUID } from "node:crypto";

import { setUpTestBackend, TEST_CITY, TEST_TIME } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  addModerator,
  type TestModerator,
} from "@/test/support/moderation-factories";
import { addPrice, TEST_AREA } from "@/test/support/price-factories";

import { createResumeTask } from "../../core/jobs";
import { getAreaPrices } from "../../prices/area-prices";
import { getMergeJobCollection } from "../collections";
import { processMergeJob } from "../run-action";

const backend = setUpTestBackend();
let moderator: TestModerator;

beforeEach(async () => {
  moderator = await addModerator(backend);
});

async function listActions() {
  const { actions } = await backend.callOperation(
    moderator,
    "listModerationActions",
    { cursor: null },
  );
  return actions;
}

async function findProductNames(query: string) {
  const { products } = await backend.callOperation(moderator, "findProducts", {
    query,
  });
  return products.map(({ canonicalName }) => canonicalName);
}

function renameProduct(
  productId: string,
  name: string,
  actionId = randomUUID(),
) {
  return backend.callOperation(moderator, "renameProduct", {
    actionId,
    productId,
    name,
  });
}

function mergeProducts(source: { id: string }, target: { id: string }) {
  return backend.callOperation(moderator, "mergeProducts", {
    actionId: randomUUID(),
    sourceProductId: source.id,
    targetProductId: target.id,
  });
}

async function addDuplicateWithPrice(unitPriceCents: number) {
  const { services } = backend;
  const target = await addProduct(services, { canonicalName: "Fubá Mimoso" });
  const source = await addProduct(services, { canonicalName: "Fubá Mim." });
  const store = await addStore(services);
  await addPrice(services, { product: source, store, unitPriceCents });
  return { source, target };
}

async function listPrices({ id }: { id: string }) {
  return (await getAreaPrices(backend.services, [id], TEST_AREA)).get(id);
}

describe("stores", () => {
  test("a corrected name and pin reach the store list", async () => {
    const { id, address } = await addStore(backend.services);
    const pin = { lat: -25.44, lng: -49.28 };

    await backend.callOperation(moderator, "editStore", {
      actionId: randomUUID(),
      storeId: id,
      name: "Mercado Boa Noite",
      address,
      pin,
    });

    expect(
      await backend.callOperation(moderator, "findStores", {
        cityId: TEST_CITY.id,
        query: "boa noite",
      }),
    ).toMatchObject({ stores: [{ id, name: "Mercado Boa Noite", ...pin }] });
  });

  test("renaming a store leaves its approximate location approximate", async () => {
    const { id, address } = await addStore(backend.services, {
      locationPrecision: "city",
    });

    await backend.callOperation(moderator, "editStore", {
      actionId: randomUUID(),
      storeId: id,
      name: "Mercado Boa Noite",
      address,
      pin: null,
    });

    expect(
      await backend.callOperation(moderator, "findStores", {
        cityId: TEST_CITY.id,
        query: "",
      }),
    ).toMatchObject({ stores: [{ id, locationPrecision: "city" }] });
  });

  test("a corrected address keeps another moderator's rename", async () => {
    const { id } = await addStore(backend.services);
    const edit = { storeId: id, name: null, address: null, pin: null };

    await Promise.all(
      [{ name: "Mercado Boa Noite" }, { address: "Rua Nova, 1" }].map((field) =>
        backend.callOperation(moderator, "editStore", {
          ...edit,
          ...field,
          actionId: randomUUID(),
        }),
      ),
    );

    expect(
      await backend.callOperation(moderator, "findStores", {
        cityId: TEST_CITY.id,
        query: "",
      }),
    ).toMatchObject({
      stores: [{ name: "Mercado Boa Noite", address: "Rua Nova, 1" }],
    });
  });

  test("a store is not its own neighbour", async () => {
    const store = await addStore(backend.services);
    const neighbor = await addStore(backend.services, {
      lat: store.lat + 0.005,
    });

    expect(
      await backend.callOperation(moderator, "listNeighboringStores", {
        storeId: store.id,
      }),
    ).toEqual({ stores: [neighbor] });
  });
});

describe("products", () => {
  test("a renamed product is found by its new name", async () => {
    const { id } = await addProduct(backend.services);

    await renameProduct(id, "Lentilha Camil 500 g");

    expect(await findProductNames("lentilha")).toEqual([
      "Lentilha Camil 500 g",
    ]);
  });

  test("a merge gives the duplicate's prices to the product that stays", async () => {
    const { source, target } = await addDuplicateWithPrice(319);

    await mergeProducts(source, target);

    expect(await listPrices(target)).toMatchObject([{ unitPriceCents: 319 }]);
  });

  test("a merged duplicate is no longer found", async () => {
    const { source, target } = await addDuplicateWithPrice(319);

    await mergeProducts(source, target);

    expect(await findProductNames("fuba")).toEqual(["Fubá Mimoso"]);
  });

  test("merging back into a merged product is refused", async () => {
    const { source, target } = await addDuplicateWithPrice(319);
    await mergeProducts(source, target);

    await expect(mergeProducts(target, source)).rejects.toMatchObject({
      code: "invalidInput",
    });
  });

  test("maintenance finishes a merge that was interrupted", async () => {
    const { source, target } = await addDuplicateWithPrice(319);
    const { services } = backend;
    const runTransaction = services.firestore.runTransaction.bind(
      services.firestore,
    );
    // The record and the product's mark are written, and then the worker stops.
    jest
      .spyOn(services.firestore, "runTransaction")
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error("The worker stopped"));
    await expect(mergeProducts(source, target)).rejects.toThrow();
    backend.setTime("2027-03-20T12:06:00-03:00");

    await createResumeTask(getMergeJobCollection)(services);
    const jobs = await getMergeJobCollection(services.firestore).limit(1).get();
    await processMergeJob(services, jobs.docs[0].id);

    expect(await listPrices(target)).toMatchObject([{ unitPriceCents: 319 }]);
  });
});

describe("the record", () => {
  test("says who changed what, and when", async () => {
    const { id } = await addProduct(backend.services, {
      canonicalName: "Arros",
    });

    await renameProduct(id, "Arroz");

    expect(await listActions()).toMatchObject([
      {
        moderatorName: moderator.email,
        createdAt: TEST_TIME,
        change: {
          type: "renameProduct",
          product: { name: "Arros" },
          name: "Arroz",
        },
        isCompleted: true,
      },
    ]);
  });

  test("a replayed request does not undo a later change", async () => {
    const { id } = await addProduct(backend.services);
    const actionId = randomUUID();
    await renameProduct(id, "Arroz Agulhinha", actionId);
    await renameProduct(id, "Arroz Parboilizado");

    await renameProduct(id, "Arroz Agulhinha", actionId);

    expect(await findProductNames("arroz")).toEqual(["Arroz Parboilizado"]);
  });

  test("a refused change is not recorded", async () => {
    const pack = await addProduct(backend.services, { unit: "un" });
    const weighed = await addProduct(backend.services, { unit: "kg" });

    await expect(mergeProducts(pack, weighed)).rejects.toMatchObject({
      code: "invalidInput",
    });

    expect(await listActions()).toEqual([]);
  });

  test("keeps the actions of a deleted account, without its address", async () => {
    const { id } = await addProduct(backend.services);
    await renameProduct(id, "Arroz");
    await backend.services.auth.deleteUser(moderator.id);
    moderator = await addModerator(backend);

    expect(await listActions()).toMatchObject([{ moderatorName: null }]);
  });
});
