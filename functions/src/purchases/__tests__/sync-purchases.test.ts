import { setUpTestBackend } from "@/test/support/backend";
import {
  addPublishedReceipt,
  buildReading,
} from "@/test/support/receipt-factories";

import { eraseUserData } from "../../privacy/delete-account";

const backend = setUpTestBackend();

function syncPurchases(user, knownMonths = []) {
  return backend.callOperation(user, "syncPurchases", { knownMonths });
}

const listCachedMonths = () =>
  backend.services.firestore.collection("purchaseMonths").listDocuments();

test("a month has the unshared lines too", async () => {
  const user = await backend.addUser({ defaultShare: false });
  await addPublishedReceipt(backend, user);

  const { changedMonths } = await syncPurchases(user);

  expect(changedMonths).toMatchObject([
    {
      month: "2027-03",
      receipts: [
        { lines: [{ unitPriceCents: 499 }, { unitPriceCents: 1890 }] },
      ],
    },
  ]);
});

test("a month that version 1 wrote is derived from its receipts", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user);
  await backend.services.firestore
    .doc(`monthlySpending/${user.id}_2027-03`)
    .set({
      userId: user.id,
      month: "2027-03",
      receiptCount: 1,
      categoryCents: {},
      formatVersion: 1,
    });

  expect((await syncPurchases(user)).changedMonths).toMatchObject([
    { receipts: [{ totalCents: 2389 }] },
  ]);
});

test("only a changed month is sent again", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(
    backend,
    user,
    buildReading({ purchaseDate: "2027-02-10" }),
  );
  await addPublishedReceipt(backend, user);
  const { changedMonths: knownMonths } = await syncPurchases(user);
  await addPublishedReceipt(
    backend,
    user,
    buildReading({ purchaseDate: "2027-03-05" }),
  );

  expect(await syncPurchases(user, knownMonths)).toMatchObject({
    months: ["2027-03", "2027-02"],
    changedMonths: [{ month: "2027-03", receipts: [{}, {}] }],
  });
});

test("another user gets none of them", async () => {
  await addPublishedReceipt(backend, await backend.addUser());

  expect(await syncPurchases(await backend.addUser())).toEqual({
    months: [],
    changedMonths: [],
  });
});

test("deleting a receipt deletes its cached lines", async () => {
  const user = await backend.addUser();
  const receiptId = await addPublishedReceipt(backend, user);
  await syncPurchases(user);

  await backend.callOperation(user, "deleteReceipt", { receiptId });

  expect(await listCachedMonths()).toEqual([]);
});

test("deleting the account deletes its cached months", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user);
  await syncPurchases(user);

  await eraseUserData(backend.services, user.id);

  expect(await listCachedMonths()).toEqual([]);
});
