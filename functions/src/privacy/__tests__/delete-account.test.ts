import assert from "node:assert";
import { readdirSync } from "node:fs";
import { join } from "node:path";

import {
  addActiveAccount,
  JOINED_LIST_ID,
} from "@/test/support/active-account";
import { setUpTestBackend } from "@/test/support/backend";
import { findDocumentsContaining } from "@/test/support/database-dump";
import { processPendingJobs, TEST_AREA } from "@/test/support/price-factories";
import {
  addPublishedReceipt,
  addQueuedReceipt,
  buildReading,
  getReceiptDetail,
  runReadingJobs,
} from "@/test/support/receipt-factories";

import { getAppleTokenCollection } from "../../accounts/collections";
import { createResumeTask } from "../../core/jobs";
import { getListCollection } from "../../lists/collections";
import { getAccountDeletionCollection } from "../collections";
import { eraseUserData, processDeletionJob } from "../delete-account";

const backend = setUpTestBackend();

async function runFinalPass(isoTime = "2027-03-20T12:10:00-03:00") {
  backend.setTime(isoTime);
  await createResumeTask(getAccountDeletionCollection)(backend.services);
  for (const { id } of await getAccountDeletionCollection(
    backend.services.firestore,
  ).listDocuments())
    await processDeletionJob(backend.services, id);
}

test("an account that used every feature leaves no trace", async () => {
  const { user, identifiers } = await addActiveAccount(backend);

  await backend.callOperation(user, "deleteAccount", {});
  await runFinalPass();

  expect(
    await findDocumentsContaining(backend.services.firestore, identifiers),
  ).toEqual([]);
  expect(readdirSync(join(backend.dataDirectory, "media"))).toEqual([]);
  expect(
    (await backend.services.auth.getUsers([{ uid: user.id }])).users,
  ).toEqual([]);
});

test("a list that the user only joined stays with its owner and its items", async () => {
  const { user, editor } = await addActiveAccount(backend);

  await eraseUserData(backend.services, user.id);

  const list = (
    await getListCollection(backend.services.firestore)
      .doc(JOINED_LIST_ID)
      .get()
  ).data();
  expect(list).toMatchObject({
    memberIds: [editor.id],
    items: [expect.anything()],
  });
});

test("shared prices stay visible", async () => {
  const user = await backend.addUser();
  const { lines } = await getReceiptDetail(
    backend.services,
    await addPublishedReceipt(backend, user),
  );
  const productId = lines[0]?.productId;
  assert(productId);

  await eraseUserData(backend.services, user.id);
  await processPendingJobs(backend.services);

  const { prices } = await backend.callOperation(
    await backend.addUser(),
    "getProductPrices",
    { productId, area: TEST_AREA },
  );
  expect(prices).toMatchObject([{ unitPriceCents: 499 }]);
});

test("a token issued before the deletion is refused at once", async () => {
  const user = await backend.addUser();

  await backend.callOperation(user, "deleteAccount", {});

  await expect(
    backend.callOperation(user, "createProfile", { language: "pt" }),
  ).rejects.toMatchObject({ code: "accountDeleted" });
  await expect(addQueuedReceipt(backend, user)).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("a receipt that is still being read recreates nothing", async () => {
  const user = await backend.addUser();
  const receiptId = await addQueuedReceipt(backend, user);

  await runReadingJobs(backend.services, async () => {
    await eraseUserData(backend.services, user.id);
    return buildReading();
  });

  expect(
    await findDocumentsContaining(backend.services.firestore, [
      user.id,
      receiptId,
    ]),
  ).toEqual([]);
});

test("a deletion that crashes is finished by a later pass", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user);
  await backend.callOperation(user, "deleteAccount", {});
  jest
    .spyOn(backend.services.mediaStorage, "deleteDirectory")
    .mockRejectedValueOnce(new Error("The storage is unavailable"));
  await expect(runFinalPass()).rejects.toThrow("unavailable");

  await runFinalPass("2027-03-20T12:20:00-03:00");

  expect(
    await findDocumentsContaining(backend.services.firestore, [user.id]),
  ).toEqual([]);
});

test("Apple's token is revoked", async () => {
  const user = await backend.addUser();
  await getAppleTokenCollection(backend.services.firestore)
    .doc(user.id)
    .set({ userId: user.id, refreshToken: "apple-token" });
  const revokeToken = jest.fn();

  await eraseUserData(
    {
      ...backend.services,
      appleTokenClient: { exchangeCode: jest.fn(), revokeToken },
    },
    user.id,
  );

  expect(revokeToken).toHaveBeenCalledWith("apple-token");
});

test("a deletion that version 1 left unfinished is finished", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user);
  await backend.services.firestore
    .doc(`accountDeletions/${user.id}`)
    .set({ finalPassAt: 0, formatVersion: 1 });

  await runFinalPass();

  expect(
    await findDocumentsContaining(backend.services.firestore, [user.id]),
  ).toEqual([]);
});
