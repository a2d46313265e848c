import type { User } from "@notinha/domain/accounts/user";

import { setUpTestBackend } from "@/test/support/backend";
import { findDocumentsContaining } from "@/test/support/database-dump";
import { processPendingJobs, TEST_AREA } from "@/test/support/price-factories";
import { buildLineReading } from "@/test/support/reading-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
  createReview,
  getReceipt,
  getRewardCounts,
  listReceiptObservations,
  updateLine,
} from "@/test/support/receipt-factories";

import { listStoresInArea } from "../../stores/store-cells";

const backend = setUpTestBackend();
let user: User;

beforeEach(async () => {
  user = await backend.addUser();
});

async function publishWithTypo(): Promise<string> {
  const lines = [buildLineReading({ unitPriceCents: 2190 })];
  const receiptId = await addReadReceipt(
    backend,
    user,
    buildReading({ lines, totalCents: null }),
  );
  await backend.callOperation(
    user,
    "publishReceipt",
    await createReview(backend.services, receiptId, () => ({
      unitPriceCents: 219_000,
    })),
  );
  await processPendingJobs(backend.services);
  return receiptId;
}

test("correcting a typo to the printed price gives an ordinary price", async () => {
  const receiptId = await publishWithTypo();

  await updateLine(backend, user, receiptId, 0, { unitPriceCents: 2190 });

  expect(
    await listReceiptObservations(backend.services, receiptId),
  ).toMatchObject([{ unitPriceCents: 2190, edited: false, hidden: false }]);
});

test("spending follows a correction", async () => {
  const receiptId = await publishWithTypo();

  await updateLine(backend, user, receiptId, 0, { unitPriceCents: 2190 });

  expect((await backend.callOperation(user, "getSpending", {})).months).toEqual(
    [{ month: "2027-03", receiptCount: 1, categoryCents: { grains: 2190 } }],
  );
});

test("a correction does not count toward the reward", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await updateLine(backend, user, receiptId, 0, { qty: 2 });

  expect(await getRewardCounts(backend.services, user)).toEqual({
    "2027-03": 1,
  });
});

test("a price that is changed after publication is edited, and the others are not", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await updateLine(backend, user, receiptId, 0, { unitPriceCents: 399 });

  expect(
    await listReceiptObservations(backend.services, receiptId),
  ).toMatchObject([
    { unitPriceCents: 1890, edited: false },
    { unitPriceCents: 399, edited: true },
  ]);
});

test("a line that is no longer shared has no price", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await updateLine(backend, user, receiptId, 1, { shared: false });

  expect(
    await listReceiptObservations(backend.services, receiptId),
  ).toMatchObject([{ unitPriceCents: 499 }]);
});

test("a line that is no longer shared remains only on the owner's receipt", async () => {
  const receiptId = await addPublishedReceipt(backend, user);
  await processPendingJobs(backend.services);

  await updateLine(backend, user, receiptId, 1, { shared: false });

  expect(
    await findDocumentsContaining(backend.services.firestore, ["rapadura"]),
  ).toEqual([`receiptDetails/${receiptId}`]);
});

test("a line can be shared again", async () => {
  const receiptId = await addPublishedReceipt(backend, user);
  await updateLine(backend, user, receiptId, 1, { shared: false });

  await updateLine(backend, user, receiptId, 1, { shared: true });

  expect(
    await listReceiptObservations(backend.services, receiptId),
  ).toMatchObject([
    { unitPriceCents: 1890, edited: false },
    { unitPriceCents: 499, edited: false },
  ]);
});

test("the receipt counts its shared lines after a change", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await updateLine(backend, user, receiptId, 1, { shared: false });

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    sharedLineCount: 1,
  });
});

test("sharing a line of a private receipt puts its store on the map", async () => {
  const receiptId = await addPublishedReceipt(
    backend,
    user,
    buildReading({ businessType: "fuel" }),
  );

  await updateLine(backend, user, receiptId, 0, { shared: true });

  expect(await listStoresInArea(backend.services, TEST_AREA)).toMatchObject([
    { name: "Mercado Boa Vista" },
  ]);
});

test("a line that the receipt lacks is not added", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await expect(
    updateLine(backend, user, receiptId, 0, { id: "missing" }),
  ).rejects.toMatchObject({ code: "notFound" });
});
