import { setUpTestBackend } from "@/test/support/backend";
import { buildLineReading } from "@/test/support/reading-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
  getReceipt,
  getRewardCounts,
  listReceiptObservations,
  updateLine,
} from "@/test/support/receipt-factories";

const backend = setUpTestBackend();
const DUPLICATE = { status: "failed", failReason: "duplicate" };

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

test("a whole receipt replaces its published part in spending", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user, topPart);

  await addPublishedReceipt(backend, user, whole);

  expect(await backend.callOperation(user, "getSpending", {})).toMatchObject({
    months: [{ receiptCount: 1 }],
  });
});

test("a whole receipt replaces the prices of its published part", async () => {
  const user = await backend.addUser();
  const partId = await addPublishedReceipt(backend, user, topPart);

  const wholeId = await addPublishedReceipt(backend, user, whole);

  expect(await listReceiptObservations(backend.services, partId)).toEqual([]);
  expect(await listReceiptObservations(backend.services, wholeId)).toHaveLength(
    4,
  );
});

test.each([
  ["that did not count", topPart],
  ["that counted", identifiedPart],
])(
  "a whole receipt counts once together with a part %s",
  async (_name, part) => {
    const user = await backend.addUser();
    await addPublishedReceipt(backend, user, part);

    await addPublishedReceipt(backend, user, whole);

    expect(await getRewardCounts(backend.services, user)).toEqual({
      "2027-03": 1,
    });
  },
);

test("a whole receipt keeps private a line that was private in its published part", async () => {
  const user = await backend.addUser();
  const partId = await addPublishedReceipt(backend, user, topPart);
  await updateLine(backend, user, partId, 0, { shared: false });

  const wholeId = await addPublishedReceipt(backend, user, whole);

  const observations = await listReceiptObservations(backend.services, wholeId);
  expect(observations.map(({ unitPriceCents }) => unitPriceCents)).toEqual([
    1300, 1200, 1100,
  ]);
});

test("a whole receipt leaves its published part until it is published itself", async () => {
  const user = await backend.addUser();
  const partId = await addPublishedReceipt(backend, user, topPart);

  await addReadReceipt(backend, user, whole);

  expect(await getReceipt(backend.services, partId)).toMatchObject({
    status: "published",
  });
});

test("a whole receipt leaves a pending fragment that shares a single amount with it", async () => {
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

test("a whole receipt replaces its pending part at once", async () => {
  const user = await backend.addUser();
  const partId = await addReadReceipt(backend, user, topPart);

  await addReadReceipt(backend, user, whole);

  expect(await getReceipt(backend.services, partId)).toMatchObject({
    status: "discarded",
  });
});

test("a whole receipt makes a later part a duplicate", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(backend, user, whole);

  await expect(
    addPublishedReceipt(backend, user, {
      ...topPart,
      lines: lines.slice(1),
    }),
  ).rejects.toMatchObject({ code: "duplicateReceipt" });
});

test("a whole receipt is a duplicate of a part that another user published", async () => {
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
