import { ANY_DROP } from "@notinha/domain/alerts/alert";

import { TEST_DATE } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";
import { grantPremium } from "@/test/support/premium-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import {
  processPendingJobs,
  publishPrice,
  setReceiptObservations,
  TEST_AREA,
} from "@/test/support/price-factories";

import { getIndexingJobCollection } from "../../index-queue/collections";
import { setObservationHidden } from "../../moderation/update-observations";

const backend = setUpPriceBackend();
const receipt = { receiptId: "receipt-1", userId: "user-1" };

test("a product repeated on a receipt gives one observation, from the line as printed", async () => {
  const { services, product, store, user } = backend;
  const line = { productId: product.id, discountCents: 0 };

  const observations = await setReceiptObservations(services, "receipt-1", {
    userId: user.id,
    storeId: store.id,
    observedAt: TEST_DATE,
    observedTime: null,
    lines: [
      { ...line, lineId: "line-1", unitPriceCents: 100, edited: true },
      { ...line, lineId: "line-2", unitPriceCents: 549, edited: false },
    ],
  });

  expect(observations).toMatchObject([{ unitPriceCents: 549 }]);
});

test("a corrected amount replaces the price and its history", async () => {
  await backend.addPrice(219_000, receipt);

  await backend.addPrice(2190, receipt);

  expect(await backend.listShownPrices()).toEqual([2190]);
  expect(await backend.getHistory()).toMatchObject([{ medianCents: 2190 }]);
});

test("a corrected store takes the price", async () => {
  const store = await addStore(backend.services);
  await backend.addPrice(499, receipt);

  await backend.addPrice(499, { ...receipt, store });

  expect(
    await backend.callOperation(backend.user, "getProductPrices", {
      productId: backend.product.id,
      area: TEST_AREA,
    }),
  ).toMatchObject({ prices: [{ storeId: store.id, unitPriceCents: 499 }] });
});

test("withdrawing a receipt brings back the previous price", async () => {
  await backend.addPrice(549, { ageInDays: 2 });
  await backend.addPrice(499, receipt);

  await setReceiptObservations(backend.services, receipt.receiptId, null);
  await processPendingJobs(backend.services);

  expect(await backend.listShownPrices()).toEqual([549]);
  expect(await backend.getHistory()).toMatchObject([{ medianCents: 549 }]);
});

test("a correction of the store does not undo a moderator's decision", async () => {
  const { id } = await backend.addPrice(499, receipt);
  await setObservationHidden(backend.services, id, true);

  await backend.addPrice(499, {
    ...receipt,
    store: await addStore(backend.services),
  });

  expect(await backend.listShownPrices()).toEqual([]);
});

describe("a price that a moderator hid", () => {
  beforeEach(async () => {
    const { id } = await backend.addPrice(499, receipt);
    await setObservationHidden(backend.services, id, true);
  });

  test("stays hidden when it is unshared and shared again", async () => {
    await setReceiptObservations(backend.services, receipt.receiptId, null);

    expect(await backend.addPrice(499, receipt)).toMatchObject({
      hiddenReason: "moderator",
    });
  });

  test("stays hidden when its amount is changed and changed back", async () => {
    await backend.addPrice(549, receipt);

    expect(await backend.addPrice(499, receipt)).toMatchObject({
      hiddenReason: "moderator",
    });
  });

  test("stays hidden when its receipt is deleted and scanned again", async () => {
    await setReceiptObservations(backend.services, receipt.receiptId, null);

    expect(
      await backend.addPrice(499, { ...receipt, receiptId: "receipt-2" }),
    ).toMatchObject({ hiddenReason: "moderator" });
  });

  test("shows with a corrected amount", async () => {
    await backend.addPrice(549, receipt);

    expect(await backend.listShownPrices()).toEqual([549]);
  });
});

test("an unchanged receipt writes no indexing job", async () => {
  const { services, product, store } = backend;
  await backend.addPrice(499, receipt);

  await publishPrice(services, {
    ...receipt,
    product,
    store,
    unitPriceCents: 499,
  });

  const jobs = await getIndexingJobCollection(services.firestore)
    .limit(1)
    .get();
  expect(jobs.size).toBe(0);
});

describe("after a withdrawal", () => {
  async function withdrawAndList() {
    const { services, user } = backend;
    await backend.addPrice(499, receipt);
    await setReceiptObservations(services, receipt.receiptId, null);
    await processPendingJobs(services);
    const search = { query: "arroz", area: TEST_AREA };
    return {
      ...(await backend.callOperation(user, "searchProducts", search)),
      ...(await backend.callOperation(user, "listNearbyStores", TEST_AREA)),
    };
  }

  test("a product and a store that nothing else uses are gone", async () => {
    expect(await withdrawAndList()).toMatchObject({ results: [], stores: [] });
  });

  test("a product that an alert watches stays", async () => {
    await grantPremium(backend.services, backend.user.id);
    await backend.callOperation(backend.user, "setProductAlert", {
      productId: backend.product.id,
      condition: ANY_DROP,
    });

    expect((await withdrawAndList()).results).toHaveLength(1);
  });

  test("a product and a store with another price stay", async () => {
    await backend.addPrice(549);

    const { results, stores } = await withdrawAndList();

    expect([results.length, stores.length]).toEqual([1, 1]);
  });
});
