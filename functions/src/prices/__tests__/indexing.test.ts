import { getCellId } from "@notinha/domain/geography/cells";

import { TEST_CITY, TEST_DATE } from "@/test/support/backend";
import { addProduct } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { processPendingJobs, TEST_AREA } from "@/test/support/price-factories";

import { updateStore } from "../../stores/update-store";
import { getAreaPrices } from "../area-prices";
import { getPriceHistoryCollection } from "../collections";
import {
  mergeProductObservations,
  setObservationHidden,
} from "../../moderation/update-observations";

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

test("history has the day's last unedited price, however many edited ones follow", async () => {
  await backend.addPrice(549);

  for (const cents of [559, 569, 579])
    await backend.addPrice(cents, { edited: true });

  expect(await backend.getHistory()).toMatchObject([{ medianCents: 549 }]);
});

describe("history that is stored by month", () => {
  function listHistoryDocuments() {
    return getPriceHistoryCollection(backend.services.firestore)
      .limit(10)
      .get();
  }

  beforeEach(() => {
    const { services, product, store } = backend;
    const cellId = getCellId(store);
    return services.firestore
      .doc(`priceHistory/${product.id}_${cellId}_2027-03`)
      .set({
        productId: product.id,
        cellId,
        month: "2027-03",
        entries: { [store.id]: ",,f9" },
        formatVersion: 1,
      });
  });

  test("is shown", async () => {
    expect(await backend.getHistory()).toMatchObject([
      { date: "2027-03-03", medianCents: 549 },
    ]);
  });

  test("is merged into its year by the next price", async () => {
    await backend.addPrice(499);

    expect((await listHistoryDocuments()).size).toBe(1);
    expect(await backend.getHistory()).toMatchObject([
      { date: "2027-03-03", medianCents: 549 },
      { date: TEST_DATE, medianCents: 499 },
    ]);
  });
});
