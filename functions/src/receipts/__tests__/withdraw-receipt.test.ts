import type { User } from "@notinha/domain/accounts/user";

import { setUpTestBackend } from "@/test/support/backend";
import { findDocumentsContaining } from "@/test/support/database-dump";
import {
  listEntitlements,
  setRewardProgress,
} from "@/test/support/premium-factories";
import { processPendingJobs, TEST_AREA } from "@/test/support/price-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
  getReceipt,
  getRewardCounts,
  listReceiptObservations,
  runReadingJobs,
} from "@/test/support/receipt-factories";

import { listStoresInArea } from "../../stores/store-cells";

const backend = setUpTestBackend();
let user: User;

beforeEach(async () => {
  user = await backend.addUser();
});

async function publishAndDelete(deletionTime?: string): Promise<string> {
  const receiptId = await addPublishedReceipt(backend, user);
  await processPendingJobs(backend.services);
  if (deletionTime) backend.setTime(deletionTime);
  await backend.callOperation(user, "deleteReceipt", { receiptId });
  await processPendingJobs(backend.services);
  await runReadingJobs(backend.services, async () => buildReading());
  return receiptId;
}

test("deleting a receipt deletes its record, its lines and its photo", async () => {
  const receiptId = await publishAndDelete();

  const paths = await findDocumentsContaining(backend.services.firestore, [
    receiptId,
  ]);

  // A store records the id of the receipt that created it.
  expect(paths.filter((path) => !path.startsWith("stores/"))).toEqual([]);
});

test("products that no other receipt has go with it", async () => {
  await publishAndDelete();

  expect(
    await findDocumentsContaining(backend.services.firestore, ["rapadura"]),
  ).toEqual([]);
});

test("a store without other prices leaves the map", async () => {
  await publishAndDelete();

  expect(await listStoresInArea(backend.services, TEST_AREA)).toEqual([]);
});

test("another receipt of the same products keeps its prices", async () => {
  const otherId = await addPublishedReceipt(
    backend,
    await backend.addUser(),
    buildReading({ purchaseTime: "17:05:44" }),
  );

  await publishAndDelete();

  expect(await listReceiptObservations(backend.services, otherId)).toHaveLength(
    2,
  );
});

test("a deleted receipt leaves the spending", async () => {
  await publishAndDelete();

  expect(await backend.callOperation(user, "getSpending", {})).toEqual({
    months: [],
  });
});

test("a replayed deletion lowers the month's count once", async () => {
  await setRewardProgress(backend.services, user.id, 5);
  const receiptId = await addPublishedReceipt(backend, user);
  await backend.callOperation(user, "deleteReceipt", { receiptId });

  await backend.callOperation(user, "deleteReceipt", { receiptId });

  expect(await getRewardCounts(backend.services, user)).toEqual({
    "2027-03": 5,
  });
});

test("deleting the 15th receipt takes back next month's reward", async () => {
  await setRewardProgress(backend.services, user.id, 14);

  await publishAndDelete();

  expect(await listEntitlements(backend.services, user.id)).toEqual([]);
});

test("a reward that has begun stays", async () => {
  await setRewardProgress(backend.services, user.id, 14);

  await publishAndDelete("2027-04-02T12:00:00-03:00");

  expect(await listEntitlements(backend.services, user.id)).toHaveLength(1);
});

test.each(["2027-03-25T12:00:00-03:00", "2027-04-02T12:00:00-03:00"])(
  "a receipt that is deleted and published again at %s counts once",
  async (deletionTime) => {
    await publishAndDelete(deletionTime);

    await addPublishedReceipt(backend, user);

    expect(await getRewardCounts(backend.services, user)).toEqual({
      "2027-03": 1,
    });
  },
);

test("deleting a receipt twice in a later month does not free it to count", async () => {
  await publishAndDelete("2027-04-02T12:00:00-03:00");
  await publishAndDelete();

  await addPublishedReceipt(backend, user);

  expect(await getRewardCounts(backend.services, user)).toEqual({
    "2027-03": 1,
  });
});

test("another user's deletion changes nothing", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await backend.callOperation(await backend.addUser(), "deleteReceipt", {
    receiptId,
  });

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "published",
  });
});

test("a receipt that is not published cannot be deleted", async () => {
  const receiptId = await addReadReceipt(backend, user);

  await expect(
    backend.callOperation(user, "deleteReceipt", { receiptId }),
  ).rejects.toMatchObject({ code: "receiptStatusConflict" });
});
