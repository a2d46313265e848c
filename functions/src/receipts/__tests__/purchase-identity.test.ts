import { setUpTestBackend, TEST_DATE } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildKeyedReading,
  buildReading,
  createReview,
  getReceipt,
} from "@/test/support/receipt-factories";

import { createHashId } from "../../core/hash";

const backend = setUpTestBackend();
const DUPLICATE = { status: "failed", failReason: "duplicate" };

test("a photo without the access key is a duplicate of the one with it", async () => {
  await addPublishedReceipt(
    backend,
    await backend.addUser(),
    buildKeyedReading(1),
  );

  const receiptId = await addReadReceipt(
    backend,
    await backend.addUser(),
    buildReading(),
  );

  expect(await getReceipt(backend.services, receiptId)).toMatchObject(
    DUPLICATE,
  );
});

test("the user's own receipt cropped to its items is a duplicate", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user, buildKeyedReading(1));

  const cropped = buildReading({
    storeName: null,
    taxId: null,
    purchaseDate: null,
    purchaseTime: null,
    totalCents: null,
  });
  const receiptId = await addReadReceipt(backend, user, cropped);

  expect(await getReceipt(backend.services, receiptId)).toMatchObject(
    DUPLICATE,
  );
});

test("different access keys are different receipts", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user, buildKeyedReading(1));

  const receiptId = await addReadReceipt(backend, user, buildKeyedReading(2));

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
  });
});

test("tax id, date and second identify another user's purchase without its total", async () => {
  await addPublishedReceipt(backend, await backend.addUser());
  const bottomPart = buildReading({
    totalCents: null,
    hasMissingSection: true,
    lines: buildReading().lines.slice(1),
  });

  const receiptId = await addReadReceipt(
    backend,
    await backend.addUser(),
    bottomPart,
  );

  expect(await getReceipt(backend.services, receiptId)).toMatchObject(
    DUPLICATE,
  );
});

test("equal baskets at different times are different purchases", async () => {
  await addPublishedReceipt(backend, await backend.addUser());

  const receiptId = await addReadReceipt(
    backend,
    await backend.addUser(),
    buildReading({ purchaseTime: "17:05:44" }),
  );

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
  });
});

test("a photo without its footer is a duplicate once its date is supplied", async () => {
  await addPublishedReceipt(backend, await backend.addUser());
  const footerless = buildReading({ purchaseDate: null, purchaseTime: null });

  await expect(
    addPublishedReceipt(backend, await backend.addUser(), footerless),
  ).rejects.toMatchObject({ code: "duplicateReceipt" });
});

test("a photo without its header is a duplicate once its store is chosen", async () => {
  const store = await addStore(backend.services, { taxId: "11222333000181" });
  await addPublishedReceipt(backend, await backend.addUser());
  const user = await backend.addUser();
  const review = await createReview(
    backend.services,
    await addReadReceipt(
      backend,
      user,
      buildReading({ storeName: null, taxId: null, address: null }),
    ),
  );

  const publication = backend.callOperation(user, "publishReceipt", {
    ...review,
    store: { type: "existing", storeId: store.id, pin: null },
  });

  await expect(publication).rejects.toMatchObject({ code: "duplicateReceipt" });
});

describe("a fingerprint of format version 1", () => {
  beforeEach(async () => {
    const purchase = createHashId(
      "purchase",
      "11222333000181",
      2389,
      TEST_DATE,
      "09:40",
    );
    await backend.services.firestore
      .doc(`receiptFingerprints/${purchase}`)
      .set({ formatVersion: 1, accessKey: null, purchase });
  });

  test("matches the same photo", async () => {
    const receiptId = await addReadReceipt(backend, await backend.addUser());

    expect(await getReceipt(backend.services, receiptId)).toMatchObject(
      DUPLICATE,
    );
  });

  test("matches a photo without the total by the sum of its lines", async () => {
    const reading = buildReading({ totalCents: null });

    await expect(
      addPublishedReceipt(backend, await backend.addUser(), reading),
    ).rejects.toMatchObject({ code: "duplicateReceipt" });
  });
});
