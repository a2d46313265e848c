import type { User } from "@notinha/domain/accounts/user";
import { range } from "es-toolkit";

import { TEST_DATE } from "@/test/support/backend";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { getObservation } from "@/test/support/price-factories";

import { REPORT_RATE_LIMIT } from "../report-price";
import {
  anonymizeUserObservations,
  setObservationHidden,
} from "../update-observations";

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
