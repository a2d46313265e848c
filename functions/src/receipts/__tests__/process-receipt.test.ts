import { noop } from "es-toolkit";
import assert from "node:assert";

import { setUpTestBackend } from "@/test/support/backend";
import { dumpDocuments } from "@/test/support/database-dump";
import { listNotifications } from "@/test/support/notification-factories";
import {
  addQueuedReceipt,
  addReadReceipt,
  buildReading,
  getReceipt,
  getReceiptDetail,
  runReadingJobs,
} from "@/test/support/receipt-factories";

import { getReadingJobCollection } from "../collections";
import { processReadingJob } from "../process-receipt";
import { migrateReceiptLeases } from "../reading-jobs";
import { sendReadyNotification } from "../ready-notification";

jest.mock("../ready-notification", () => {
  const actual = jest.requireActual("../ready-notification");
  return {
    ...actual,
    sendReadyNotification: jest.fn(actual.sendReadyNotification),
  };
});

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const throwReadingError = () =>
  Promise.reject(new Error("The OCR runtime crashed"));

test("a readable receipt becomes ready with its store, date and total", async () => {
  const receiptId = await addReadReceipt(backend, await backend.addUser());

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
    store: { id: null, name: "Mercado Boa Vista" },
    purchasedAt: "2027-03-20",
    totalCents: 2389,
    lineCount: 2,
  });
});

test("a ready receipt notifies its owner", async () => {
  const user = await backend.addUser();

  const receiptId = await addReadReceipt(backend, user);

  expect(await listNotifications(backend.services, user.id)).toMatchObject([
    { type: "receiptReady", targetId: receiptId },
  ]);
});

test("discarding a ready receipt deletes its notification", async () => {
  const user = await backend.addUser();
  const receiptId = await addReadReceipt(backend, user);

  await backend.callOperation(user, "discardReceipt", { receiptId });

  expect(await listNotifications(backend.services, user.id)).toEqual([]);
});

test("lines start from the user's default sharing", async () => {
  const receiptId = await addReadReceipt(
    backend,
    await backend.addUser({ defaultShare: false }),
  );

  const { lines } = await getReceiptDetail(backend.services, receiptId);
  expect(lines.map(({ shared }) => shared)).toEqual([false, false]);
});

test("reading writes only documents that are private to the user", async () => {
  await addReadReceipt(backend, await backend.addUser());

  const paths = Object.keys(await dumpDocuments(backend.services.firestore));
  expect(new Set(paths.map((path) => path.split("/")[0]))).toEqual(
    new Set([
      "notifications",
      "rateLimits",
      "receiptDetails",
      "receipts",
      "users",
    ]),
  );
});

test.each(["unreadable", "notReceipt", "summaryOnly"] as const)(
  "the reason %s fails the receipt on the first attempt",
  async (failReason) => {
    const receiptId = await addReadReceipt(backend, await backend.addUser(), {
      failReason,
    });

    expect(await getReceipt(backend.services, receiptId)).toMatchObject({
      status: "failed",
      failReason,
      attemptCount: 1,
    });
  },
);

test("an attempt that throws is followed by another", async () => {
  const receiptId = await addQueuedReceipt(backend, await backend.addUser());

  await runReadingJobs(backend.services, throwReadingError).catch(noop);
  await runReadingJobs(backend.services, async () => buildReading());

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
    attemptCount: 2,
  });
});

test("the third attempt that throws fails the receipt", async () => {
  const receiptId = await addQueuedReceipt(backend, await backend.addUser());

  for (let round = 0; round < 4; round++)
    await runReadingJobs(backend.services, throwReadingError).catch(noop);

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "failed",
    failReason: "processingError",
    attemptCount: 3,
  });
});

test("a trigger delivered twice at once reads the receipt once", async () => {
  await addQueuedReceipt(backend, await backend.addUser());
  const [job] = await getReadingJobCollection(
    backend.services.firestore,
  ).listDocuments();
  assert(job);
  const readReceipt = jest.fn(async () => buildReading());

  await Promise.all(
    [1, 2].map(() => processReadingJob(backend.services, job.id, readReceipt)),
  );

  expect(readReceipt).toHaveBeenCalledTimes(1);
});

test("a receipt whose worker was killed under version 1 is read", async () => {
  const { firestore } = backend.services;
  const receiptId = await addQueuedReceipt(backend, await backend.addUser());
  await firestore.recursiveDelete(firestore.collection("readingJobs"));
  await firestore
    .doc(`receipts/${receiptId}`)
    .update({ status: "processing", leaseExpiresAt: 0 });

  await migrateReceiptLeases(backend.services);
  await runReadingJobs(backend.services, async () => buildReading());

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
    leaseExpiresAt: null,
  });
});

test("the ready notification is sent after an error that follows the reading's commit", async () => {
  const receiptId = await addQueuedReceipt(backend, await backend.addUser());
  jest
    .mocked(sendReadyNotification)
    .mockRejectedValueOnce(new Error("Firestore is unavailable"));
  await runReadingJobs(backend.services, async () => buildReading()).catch(
    noop,
  );

  await runReadingJobs(backend.services, throwReadingError);

  const { docs } = await backend.services.firestore
    .collection("notifications")
    .limit(2)
    .get();
  expect(docs.map((doc) => doc.get("targetId"))).toEqual([receiptId]);
});

test("a failed receipt can be retried", async () => {
  const user = await backend.addUser();
  const receiptId = await addReadReceipt(backend, user, {
    failReason: "unreadable",
  });

  await backend.callOperation(user, "retryReceipt", { receiptId });
  await runReadingJobs(backend.services, async () => buildReading());

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
    failReason: null,
  });
});

test("a failed receipt can be discarded", async () => {
  const user = await backend.addUser();
  const receiptId = await addReadReceipt(backend, user, {
    failReason: "unreadable",
  });

  await backend.callOperation(user, "discardReceipt", { receiptId });

  expect(await getReceipt(backend.services, receiptId)).toBeUndefined();
});

test("a receipt discarded while it is being read stays deleted", async () => {
  const user = await backend.addUser();
  const receiptId = await addQueuedReceipt(backend, user);

  await runReadingJobs(backend.services, async () => {
    await backend.callOperation(user, "discardReceipt", { receiptId });
    return buildReading();
  });

  expect(await getReceipt(backend.services, receiptId)).toBeUndefined();
});
