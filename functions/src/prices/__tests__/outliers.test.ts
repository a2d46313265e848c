import { range } from "es-toolkit";

import { addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import {
  getObservation,
  processPendingJobs,
  setReceiptObservations,
} from "@/test/support/price-factories";

import { anonymizeUserObservations } from "../anonymize-observations";
import { getSampleCollection } from "../price-samples";
import { setObservationHidden } from "../../moderation/update-observations";

const SAO_PAULO_CITY_ID = "3550308";

const backend = setUpPriceBackend();

async function addPricesAtNewStores(amounts: number[]): Promise<void> {
  for (const amount of amounts)
    await backend.addPrice(amount, { store: await addStore(backend.services) });
}

async function isHidden({ id }: { id: string }): Promise<boolean> {
  return (await getObservation(backend.services, id)).hidden;
}

test("agreeing prices show, and hide a wrong first one", async () => {
  await backend.addPrice(399);

  await addPricesAtNewStores([3990, 3790, 4190]);

  expect(await backend.listShownPrices()).toEqual([3790, 3990, 4190]);
});

test("a price in another state is no outlier", async () => {
  await backend.addPrice(99);
  const store = await addStore(backend.services, { cityId: SAO_PAULO_CITY_ID });

  expect(await backend.addPrice(300, { store })).toMatchObject({
    hidden: false,
  });
});

describe("an outlier shows once the price that hid it", () => {
  let wrongPriceId: string;

  beforeEach(async () => {
    wrongPriceId = (await backend.addPrice(399, { receiptId: "receipt-1" })).id;
    await addPricesAtNewStores([3990]);
  });

  test("is hidden by a moderator", async () => {
    await setObservationHidden(backend.services, wrongPriceId, true);

    expect(await backend.listShownPrices()).toEqual([3990]);
  });

  test("is withdrawn", async () => {
    await setReceiptObservations(backend.services, "receipt-1", null);
    await processPendingJobs(backend.services);

    expect(await backend.listShownPrices()).toEqual([3990]);
  });

  test("is corrected", async () => {
    await backend.addPrice(3890, { receiptId: "receipt-1" });

    expect(await backend.listShownPrices()).toEqual([3890, 3990]);
  });
});

describe("with a median of 10.00", () => {
  beforeEach(async () => {
    for (const age of range(3))
      await backend.addPrice(1000, { ageInDays: 3 + age });
  });

  test("an outlier is hidden and queued for moderators", async () => {
    const outlier = await backend.addPrice(3001);

    expect(outlier).toMatchObject({
      hidden: true,
      medianCents: 1000,
      reviewQueues: ["outlier"],
    });
    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("another account's receipt from another store shows both prices", async () => {
    await addPricesAtNewStores([280, 320]);

    expect(await backend.listShownPrices()).toEqual([280, 320, 1000]);
  });

  test("a confirmed outlier leaves the moderators' queue", async () => {
    const { id } = await backend.addPrice(300);

    await backend.addPrice(300);

    expect(await getObservation(backend.services, id)).toMatchObject({
      hidden: false,
      reviewQueues: [],
    });
  });

  test("an account cannot confirm its own outlier", async () => {
    await backend.addPrice(300, { userId: backend.user.id });

    await backend.addPrice(300, { userId: backend.user.id });

    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("a deleted account's outliers still do not confirm each other", async () => {
    const outlier = await backend.addPrice(300, { userId: backend.user.id });
    await backend.addPrice(300, { userId: backend.user.id });
    await anonymizeUserObservations(backend.services, backend.user.id);

    await backend.addPrice(1000);

    expect(await isHidden(outlier)).toBe(true);
  });

  test("an outlier that a moderator hid confirms nothing", async () => {
    const { id } = await backend.addPrice(300);
    await setObservationHidden(backend.services, id, true);

    await backend.addPrice(300);

    expect(await backend.listShownPrices()).toEqual([1000]);
  });

  test("an outlier that a moderator restored stays visible", async () => {
    const outlier = await backend.addPrice(300);
    await setObservationHidden(backend.services, outlier.id, false);

    await backend.addPrice(1000);

    expect(await isHidden(outlier)).toBe(false);
  });

  test("withdrawing the confirmation hides the outlier again", async () => {
    const outlier = await backend.addPrice(5000);
    await backend.addPrice(5000, { receiptId: "receipt-1" });

    await setReceiptObservations(backend.services, "receipt-1", null);
    await processPendingJobs(backend.services);

    expect(await isHidden(outlier)).toBe(true);
  });

  test("an edited price far below it is hidden and in both queues", async () => {
    expect(await backend.addPrice(790, { edited: true })).toMatchObject({
      hidden: true,
      reviewQueues: ["edited", "outlier"],
    });
  });

  test("observations that were stored without samples still judge a new price", async () => {
    await getSampleCollection(backend.services.firestore)
      .doc(backend.product.id)
      .delete();

    expect(await backend.addPrice(3001)).toMatchObject({ hidden: true });
  });
});

test("an edited price is shown and queued for moderators", async () => {
  expect(await backend.addPrice(1000, { edited: true })).toMatchObject({
    hidden: false,
    reviewQueues: ["edited"],
  });
});

test("an edited price cannot make a printed price an outlier", async () => {
  await backend.addPrice(100, { ageInDays: 1, edited: true });

  await backend.addPrice(1000);

  expect(await backend.listShownPrices()).toEqual([1000]);
});

test("an outlier that version 1 showed is not hidden again", async () => {
  const { services } = backend;
  await addPricesAtNewStores([1000, 1000]);
  const { isApproved, ...outlier } = await backend.addPrice(300);
  await services.firestore.doc(`priceObservations/${outlier.id}`).set({
    ...outlier,
    hidden: false,
    hiddenReason: null,
    formatVersion: 1,
  });
  await getSampleCollection(services.firestore)
    .doc(backend.product.id)
    .delete();

  await addPricesAtNewStores([1000]);

  expect(await isHidden(outlier)).toBe(false);
});
