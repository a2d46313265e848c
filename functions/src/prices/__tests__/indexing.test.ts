import { TEST_CITY, TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import {
  getObservation,
  processPendingJobs,
  publishPrice,
  TEST_AREA,
} from "@/test/support/price-factories";

import { updateStore } from "../../stores/update-store";
import { getAreaPrices } from "../area-prices";
import { getIndexingJobCollection } from "../collections";
import { processIndexingJob, resumeIndexingJobs } from "../indexing-jobs";
import {
  mergeProductObservations,
  setObservationHidden,
} from "../update-observations";

const backend = setUpPriceBackend();

describe("the latest price", () => {
  test("is not replaced by an older receipt", async () => {
    await backend.addPrice(549);
    await backend.addPrice(499, { ageInDays: 3 });

    expect(await backend.listShownPrices()).toEqual([549]);
  });

  test("follows the printed time within a day", async () => {
    await backend.addPrice(549, { observedTime: "18:30" });
    await backend.addPrice(499, { observedTime: "09:15:20" });

    expect(await backend.listShownPrices()).toEqual([549]);
  });

  test("follows publication order when the times are equal", async () => {
    await backend.addPrice(549, { observedTime: "18:30" });
    await backend.addPrice(499, { observedTime: "18:30:00" });

    expect(await backend.listShownPrices()).toEqual([499]);
  });
});

describe("hiding a price", () => {
  test("brings back the previous one", async () => {
    await backend.addPrice(549, { ageInDays: 2 });
    const { id } = await backend.addPrice(499);

    await setObservationHidden(backend.services, id, true);

    expect(await backend.listShownPrices()).toEqual([549]);
  });

  test("brings back the previous one of that day in the history", async () => {
    await backend.addPrice(549);
    const { id } = await backend.addPrice(499);

    await setObservationHidden(backend.services, id, true);

    expect(await backend.getHistory()).toEqual([
      { date: TEST_DATE, medianCents: 549, storeCount: 1 },
    ]);
  });

  test("is undone by restoring it", async () => {
    const { id } = await backend.addPrice(499);
    await setObservationHidden(backend.services, id, true);

    await setObservationHidden(backend.services, id, false);

    expect(await backend.listShownPrices()).toEqual([499]);
  });
});

test("a store that moves to another cell takes its prices along", async () => {
  const pin = { lat: TEST_CITY.lat + 1, lng: TEST_CITY.lng };
  await backend.addPrice(499);

  await updateStore(backend.services, backend.store.id, {
    name: null,
    address: null,
    pin,
  });
  await processPendingJobs(backend.services);

  const prices = await getAreaPrices(backend.services, [backend.product.id], {
    ...TEST_AREA,
    ...pin,
  });
  expect(prices.get(backend.product.id)).toMatchObject([
    { unitPriceCents: 499 },
  ]);
});

test("merging gives the target the newer price of the two products", async () => {
  const duplicate = await addProduct(backend.services);
  await backend.addPrice(549, { ageInDays: 2 });
  await backend.addPrice(499, { product: duplicate });

  await mergeProductObservations(
    backend.services,
    duplicate.id,
    backend.product.id,
  );

  expect(await backend.listShownPrices()).toEqual([499]);
});

test("two workers that receive one job at once run it once", async () => {
  const { services, product, store } = backend;
  await publishPrice(services, { product, store, unitPriceCents: 499 });
  const { docs } = await getIndexingJobCollection(services.firestore)
    .limit(1)
    .get();
  const runTransaction = jest.spyOn(services.firestore, "runTransaction");

  await Promise.all(
    [...docs, ...docs].map(({ id }) => processIndexingJob(services, id)),
  );

  // One transaction checks for an outlier, and one indexes the price.
  expect(runTransaction).toHaveBeenCalledTimes(2);
});

describe("maintenance", () => {
  function publishWithoutTrigger(store = backend.store): Promise<string> {
    return publishPrice(backend.services, {
      product: backend.product,
      store,
      unitPriceCents: 499,
    });
  }

  test("leaves a job alone while its trigger can still be running", async () => {
    const observationId = await publishWithoutTrigger();

    await resumeIndexingJobs(backend.services);

    expect(await getObservation(backend.services, observationId)).toMatchObject(
      { hiddenReason: "unchecked" },
    );
  });

  test("finishes a job whose trigger never ran", async () => {
    await publishWithoutTrigger();
    backend.setTime("2027-03-20T12:06:00-03:00");

    await resumeIndexingJobs(backend.services);

    expect(await backend.listShownPrices()).toEqual([499]);
  });

  test("takes over a job whose worker was stopped", async () => {
    await publishWithoutTrigger();
    const { docs } = await getIndexingJobCollection(backend.services.firestore)
      .limit(1)
      .get();
    await docs[0]?.ref.update({ isClaimed: true });
    backend.setTime("2027-03-20T12:06:00-03:00");

    await resumeIndexingJobs(backend.services);

    expect(await backend.listShownPrices()).toEqual([499]);
  });

  test("keeps a failing job for a later retry and finishes the others", async () => {
    await publishWithoutTrigger({ ...backend.store, id: "missing-store" });
    await publishWithoutTrigger();
    backend.setTime("2027-03-20T12:06:00-03:00");

    await expect(resumeIndexingJobs(backend.services)).rejects.toThrow(
      "1 indexing jobs failed",
    );

    const { docs } = await getIndexingJobCollection(backend.services.firestore)
      .limit(2)
      .get();
    expect(docs.map((doc) => doc.data().retryCount)).toEqual([1]);
  });
});
