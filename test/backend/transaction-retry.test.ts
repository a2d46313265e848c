import { delay, noop } from "es-toolkit";

import { setUpTestBackend } from "@/test/support/backend";

/** The emulator's lock timeout is 2 s, so a write that starts every 500 ms always has another queued behind it. */
const WRITE_DELAYS_MS = [0, 500, 1_000, 1_500];

const backend = setUpTestBackend();

test("a transaction is retried when its query times out on a lock", async () => {
  const { firestore } = backend.services;
  const collection = firestore.collection("locks");
  const reference = collection.doc("contended");
  await reference.set({});
  let writes: Promise<unknown>[] = [];

  const count = await firestore.runTransaction(async (transaction) => {
    await transaction.get(reference);
    if (writes.length === 0) {
      // The writes wait for this transaction's read lock, and its query waits behind them.
      writes = WRITE_DELAYS_MS.map((delayMs) =>
        delay(delayMs)
          .then(() => reference.set({}))
          .catch(noop),
      );
      await delay(750);
    }
    return (await transaction.get(collection.count())).data().count;
  });
  await Promise.all(writes);

  expect(count).toBe(1);
});
