import { setUpTestBackend } from "@/test/support/backend";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildKeyedReading,
  buildReading,
  createReview,
  getReceipt,
} from "@/test/support/receipt-factories";

import { getRewardProgressCollection } from "../../premium/collections";

const backend = setUpTestBackend();
const DUPLICATE = { status: "failed", failReason: "duplicate" };

test("a receipt that another user published is a duplicate", async () => {
  await addPublishedReceipt(backend, await backend.addUser());

  const receiptId = await addReadReceipt(backend, await backend.addUser());

  expect(await getReceipt(backend.services, receiptId)).toMatchObject(
    DUPLICATE,
  );
});

test("a receipt that the user already has pending is a duplicate", async () => {
  const user = await backend.addUser();
  await addReadReceipt(backend, user);

  const receiptId = await addReadReceipt(backend, user);

  expect(await getReceipt(backend.services, receiptId)).toMatchObject(
    DUPLICATE,
  );
});

test("a duplicate that is refused at publication does not count toward the reward", async () => {
  const user = await backend.addUser();
  const review = await createReview(
    backend.services,
    await addReadReceipt(backend, user),
  );
  await addPublishedReceipt(backend, await backend.addUser());

  await expect(
    backend.callOperation(user, "publishReceipt", review),
  ).rejects.toMatchObject({ code: "duplicateReceipt" });

  const progress = await getRewardProgressCollection(backend.services.firestore)
    .where("userId", "==", user.id)
    .get();
  expect(progress.size).toBe(0);
});

test("a fragment without a key or a time does not count toward the reward", async () => {
  const fragment = buildReading({
    purchaseTime: null,
    totalCents: null,
    hasMissingSection: true,
  });

  await addPublishedReceipt(backend, await backend.addUser(), fragment);

  expect(
    await getRewardProgressCollection(
      backend.services.firestore,
    ).listDocuments(),
  ).toEqual([]);
});

test("editing a receipt before publishing does not let it be published again", async () => {
  const user = await backend.addUser();
  const review = await createReview(
    backend.services,
    await addReadReceipt(backend, user),
    () => ({ unitPriceCents: 777 }),
  );
  await backend.callOperation(user, "publishReceipt", {
    ...review,
    purchasedAt: "2027-03-01",
  });

  const receiptId = await addReadReceipt(backend, user);

  expect(await getReceipt(backend.services, receiptId)).toMatchObject(
    DUPLICATE,
  );
});

test("discarding a receipt lets it be scanned again", async () => {
  const user = await backend.addUser();
  await backend.callOperation(user, "discardReceipt", {
    receiptId: await addReadReceipt(backend, user),
  });

  const receiptId = await addReadReceipt(backend, user);

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
  });
});

test("of two users who publish one receipt at once, exactly one succeeds", async () => {
  const publishers = [];
  for (const user of [await backend.addUser(), await backend.addUser()]) {
    const review = await createReview(
      backend.services,
      await addReadReceipt(backend, user, buildKeyedReading(1)),
    );
    publishers.push(() =>
      backend.callOperation(user, "publishReceipt", review),
    );
  }

  const results = await Promise.allSettled(
    publishers.map((publishReview) => publishReview()),
  );

  const outcomes = results.map((result) =>
    result.status === "fulfilled" ? "published" : result.reason.code,
  );
  expect(outcomes.sort()).toEqual(["duplicateReceipt", "published"]);
});

test("a duplicate names the user's own receipt that it repeats", async () => {
  const user = await backend.addUser();
  const originalId = await addPublishedReceipt(backend, user);

  const receiptId = await addReadReceipt(backend, user);

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    duplicateOfId: originalId,
  });
});

test("a duplicate does not name another user's receipt", async () => {
  await addPublishedReceipt(backend, await backend.addUser());

  const receiptId = await addReadReceipt(backend, await backend.addUser());

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    duplicateOfId: null,
  });
});
