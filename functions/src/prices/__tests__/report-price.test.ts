import type { User } from "@notinha/domain/accounts/user";
import { range } from "es-toolkit";

import { TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { getObservation } from "@/test/support/price-factories";

import { markProductMerged } from "../../products/update-product";
import { REPORT_RATE_LIMIT } from "../../moderation/report-price";
import {
  mergeProductObservations,
  setObservationHidden,
} from "../../moderation/update-observations";
import { anonymizeUserObservations } from "../anonymize-observations";

const backend = setUpPriceBackend();

function reportPrice(user: User, unitPriceCents = 499): Promise<unknown> {
  return backend.callOperation(user, "reportPrice", {
    productId: backend.product.id,
    storeId: backend.store.id,
    observedAt: TEST_DATE,
    unitPriceCents,
    reason: "wrongPrice",
  });
}

async function repeatReport(reportCount: number): Promise<void> {
  for (let index = 0; index < reportCount; index++)
    await reportPrice(backend.user);
}

async function reportAsNewUsers(userCount: number): Promise<User[]> {
  const users = await Promise.all(
    range(userCount).map(() => backend.addUser()),
  );
  for (const user of users) await reportPrice(user);
  return users;
}

test("a report queues the price for moderators and leaves it visible", async () => {
  const { id } = await backend.addPrice(499);

  await reportPrice(backend.user);

  expect(await getObservation(backend.services, id)).toMatchObject({
    hidden: false,
    flags: 1,
    flagReasons: ["wrongPrice"],
    reviewQueues: ["flagged"],
  });
});

test("one user's reports count once", async () => {
  const { id } = await backend.addPrice(499);

  await repeatReport(3);

  expect(await getObservation(backend.services, id)).toMatchObject({
    hidden: false,
    flags: 1,
  });
});

test("three users' reports hide the price and bring back the previous one", async () => {
  await backend.addPrice(549, { ageInDays: 1 });
  await backend.addPrice(499);

  await reportAsNewUsers(3);

  expect(await backend.listShownPrices()).toEqual([549]);
});

test("the same users cannot hide a restored price again", async () => {
  const { id } = await backend.addPrice(499);
  const users = await reportAsNewUsers(3);
  await setObservationHidden(backend.services, id, false);

  for (const user of users) await reportPrice(user);

  expect(await backend.listShownPrices()).toEqual([499]);
});

test("a report does not reach a newer price that the user has not seen", async () => {
  await backend.addPrice(499);
  const { id } = await backend.addPrice(529);

  await reportPrice(backend.user, 499);

  expect(await getObservation(backend.services, id)).toMatchObject({
    flags: 0,
  });
});

test("three reports hide every current receipt of that amount", async () => {
  await backend.addPrice(549, { ageInDays: 3 });
  await backend.addPrice(499, { ageInDays: 1 });
  await backend.addPrice(499);

  await reportAsNewUsers(3);

  expect(await backend.listShownPrices()).toEqual([549]);
});

test("a receipt of that amount that arrives between the reports is hidden with the first", async () => {
  await backend.addPrice(499);
  await reportAsNewUsers(2);
  await backend.addPrice(499);

  await reportPrice(backend.user);

  expect(await backend.listShownPrices()).toEqual([]);
});

test("a moderator's decision covers every current receipt of that amount", async () => {
  await backend.addPrice(549, { ageInDays: 3 });
  await backend.addPrice(499, { ageInDays: 1 });
  const { id } = await backend.addPrice(499);

  await setObservationHidden(backend.services, id, true);

  expect(await backend.listShownPrices()).toEqual([549]);
});

test.each([
  ["a stale receipt of that amount", async () => ({ ageInDays: 8 })],
  [
    "that amount at another store",
    async () => ({ store: await addStore(backend.services) }),
  ],
])("a decision does not cover %s", async (_name, createOptions) => {
  const other = await backend.addPrice(499, await createOptions());
  const { id } = await backend.addPrice(499);

  await setObservationHidden(backend.services, id, true);

  expect(await getObservation(backend.services, other.id)).toMatchObject({
    hidden: false,
  });
});

test("a report that names a merged product reaches its price", async () => {
  const { services, product } = backend;
  const target = await addProduct(services);
  const { id } = await backend.addPrice(499);
  await markProductMerged(services, product.id, target.id);
  await mergeProductObservations(services, product.id, target.id);

  await reportPrice(backend.user);

  expect(await getObservation(services, id)).toMatchObject({ flags: 1 });
});

describe("the outcome of a report", () => {
  test("is alreadyReported for the same user's second one", async () => {
    await backend.addPrice(499);
    await reportPrice(backend.user);

    expect(await reportPrice(backend.user)).toEqual({
      outcome: "alreadyReported",
    });
  });

  test("is alreadyReviewed once a moderator answered the user's first one", async () => {
    const { id } = await backend.addPrice(499);
    await reportPrice(backend.user);
    await setObservationHidden(backend.services, id, false);

    expect(await reportPrice(backend.user)).toEqual({
      outcome: "alreadyReviewed",
    });
  });

  test("is recorded for a new user's report of a restored price", async () => {
    const { id } = await backend.addPrice(499);
    await reportAsNewUsers(3);
    await setObservationHidden(backend.services, id, false);

    expect(await reportPrice(backend.user)).toEqual({ outcome: "recorded" });
  });

  test("is notShown for a price that was hidden meanwhile", async () => {
    const { id } = await backend.addPrice(499);
    await setObservationHidden(backend.services, id, true);

    expect(await reportPrice(backend.user)).toEqual({ outcome: "notShown" });
  });
});

test("reports past the daily limit are refused", async () => {
  await repeatReport(REPORT_RATE_LIMIT.maxRequestCount);

  await expect(reportPrice(backend.user)).rejects.toMatchObject({
    code: "tooManyReports",
  });
});

describe("anonymizeUserObservations", () => {
  async function dumpPriceDocuments(): Promise<string> {
    const collectionIds = [
      "priceObservations",
      "priceFlags",
      "priceSamples",
      "priceCells",
      "priceHistory",
      "prices",
      "indexingJobs",
    ];
    const snapshots = await Promise.all(
      collectionIds.map((id) =>
        backend.services.firestore.collectionGroup(id).limit(100).get(),
      ),
    );
    return JSON.stringify(
      snapshots.flatMap(({ docs }) =>
        docs.map((doc) => [doc.ref.path, doc.data()]),
      ),
    );
  }

  test("leaves no id of the user, the receipt or the line in any price document", async () => {
    const { userId, receiptId, sourceLineId } = await backend.addPrice(499, {
      userId: backend.user.id,
    });
    await reportPrice(backend.user);

    await anonymizeUserObservations(backend.services, backend.user.id);

    expect(await dumpPriceDocuments()).not.toMatch(
      new RegExp(`${userId}|${receiptId}|${sourceLineId}`),
    );
  });

  test("keeps the price and its flag count", async () => {
    const { id } = await backend.addPrice(499, { userId: backend.user.id });
    await reportPrice(backend.user);

    await anonymizeUserObservations(backend.services, backend.user.id);

    expect(await getObservation(backend.services, id)).toMatchObject({
      unitPriceCents: 499,
      hidden: false,
      flags: 1,
    });
  });
});
