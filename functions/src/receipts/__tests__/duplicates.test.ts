import { createAccessKey } from "@/dev/receipt-generator/identifiers";
import { setUpTestBackend, TEST_DATE } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";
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

import { createHashId } from "../../core/hash";
import { getRewardProgressCollection } from "../../premium/collections";

const backend = setUpTestBackend();
const DUPLICATE = { status: "failed", failReason: "duplicate" };

function createKeyedReading(receiptNumber: number) {
  return buildReading({
    accessKey: createAccessKey("11222333000181", TEST_DATE, receiptNumber),
  });
}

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

test("a photo without the access key is a duplicate of the one with it", async () => {
  await addPublishedReceipt(
    backend,
    await backend.addUser(),
    createKeyedReading(1),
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
  await addPublishedReceipt(backend, user, createKeyedReading(1));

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

test("different access keys are different receipts", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user, createKeyedReading(1));

  const receiptId = await addReadReceipt(backend, user, createKeyedReading(2));

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    status: "ready",
  });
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
      await addReadReceipt(backend, user, createKeyedReading(1)),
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

describe("the whole of a receipt", () => {
  const lines = ["ARROZ 5KG", "FEIJAO PRETO 1KG", "CAFE 500G", "SAL 1KG"].map(
    (rawText, index) =>
      buildLineReading({ rawText, unitPriceCents: 1000 + 100 * index }),
  );
  const whole = buildReading({ lines });
  const topPart = buildReading({
    lines: lines.slice(0, 3),
    purchaseDate: null,
    purchaseTime: null,
    totalCents: null,
    hasMissingSection: true,
  });
  const identifiedPart = {
    ...whole,
    lines: lines.slice(2),
    hasMissingSection: true,
  };

  test("replaces its published part in spending", async () => {
    const user = await backend.addUser();
    await addPublishedReceipt(backend, user, topPart);

    await addPublishedReceipt(backend, user, whole);

    expect(await backend.callOperation(user, "getSpending", {})).toMatchObject({
      months: [{ receiptCount: 1 }],
    });
  });

  test("replaces the prices of its published part", async () => {
    const user = await backend.addUser();
    const partId = await addPublishedReceipt(backend, user, topPart);

    const wholeId = await addPublishedReceipt(backend, user, whole);

    expect(await listReceiptObservations(backend.services, partId)).toEqual([]);
    expect(
      await listReceiptObservations(backend.services, wholeId),
    ).toHaveLength(4);
  });

  test.each([
    ["that did not count", topPart],
    ["that counted", identifiedPart],
  ])("counts once together with a part %s", async (_name, part) => {
    const user = await backend.addUser();
    await addPublishedReceipt(backend, user, part);

    await addPublishedReceipt(backend, user, whole);

    expect(await getRewardCounts(backend.services, user)).toEqual({
      "2027-03": 1,
    });
  });

  test("keeps private a line that was private in its published part", async () => {
    const user = await backend.addUser();
    const partId = await addPublishedReceipt(backend, user, topPart);
    await updateLine(backend, user, partId, 0, { shared: false });

    const wholeId = await addPublishedReceipt(backend, user, whole);

    const observations = await listReceiptObservations(
      backend.services,
      wholeId,
    );
    expect(observations.map(({ unitPriceCents }) => unitPriceCents)).toEqual([
      1300, 1200, 1100,
    ]);
  });

  test("leaves its published part until it is published itself", async () => {
    const user = await backend.addUser();
    const partId = await addPublishedReceipt(backend, user, topPart);

    await addReadReceipt(backend, user, whole);

    expect(await getReceipt(backend.services, partId)).toMatchObject({
      status: "published",
    });
  });

  test("leaves a pending fragment that shares a single amount with it", async () => {
    const user = await backend.addUser();
    const fragmentId = await addReadReceipt(backend, user, {
      ...topPart,
      lines: lines.slice(2, 3),
    });

    await addReadReceipt(backend, user, whole);

    expect(await getReceipt(backend.services, fragmentId)).toMatchObject({
      status: "ready",
    });
  });

  test("replaces its pending part at once", async () => {
    const user = await backend.addUser();
    const partId = await addReadReceipt(backend, user, topPart);

    await addReadReceipt(backend, user, whole);

    expect(await getReceipt(backend.services, partId)).toMatchObject({
      status: "discarded",
    });
  });

  test("makes a later part a duplicate", async () => {
    const user = await backend.addUser();
    await addPublishedReceipt(backend, user, whole);

    await expect(
      addPublishedReceipt(backend, user, {
        ...topPart,
        lines: lines.slice(1),
      }),
    ).rejects.toMatchObject({ code: "duplicateReceipt" });
  });

  test("is a duplicate of a part that another user published", async () => {
    await addPublishedReceipt(backend, await backend.addUser(), identifiedPart);

    const receiptId = await addReadReceipt(
      backend,
      await backend.addUser(),
      whole,
    );

    expect(await getReceipt(backend.services, receiptId)).toMatchObject(
      DUPLICATE,
    );
  });
});
