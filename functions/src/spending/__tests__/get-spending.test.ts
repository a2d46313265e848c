import { setUpTestBackend } from "@/test/support/backend";
import { buildLineReading } from "@/test/support/reading-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
  createReview,
} from "@/test/support/receipt-factories";

const backend = setUpTestBackend();

function createPurchase(
  purchaseDate: string,
  rawText: string,
  unitPriceCents: number,
) {
  return buildReading({
    purchaseDate,
    lines: [buildLineReading({ rawText, unitPriceCents })],
  });
}

test("receipts add up by purchase month and category, newest month first", async () => {
  const user = await backend.addUser();
  await addPublishedReceipt(
    backend,
    user,
    createPurchase("2027-03-02", "ARROZ BRANCO 5KG", 2390),
  );
  await addPublishedReceipt(
    backend,
    user,
    createPurchase("2027-02-27", "ARROZ BRANCO 5KG", 2290),
  );
  await addPublishedReceipt(
    backend,
    user,
    createPurchase("2027-03-15", "CAFE TORRADO 500G", 1789),
  );

  expect(await backend.callOperation(user, "getSpending", {})).toEqual({
    months: [
      {
        month: "2027-03",
        receiptCount: 2,
        categoryCents: { grains: 2390, coffee: 1789 },
      },
      { month: "2027-02", receiptCount: 1, categoryCents: { grains: 2290 } },
    ],
  });
});

test("a replayed publication counts once", async () => {
  const user = await backend.addUser();
  const receiptId = await addPublishedReceipt(backend, user);

  await backend.callOperation(
    user,
    "publishReceipt",
    await createReview(backend.services, receiptId),
  );

  expect(await backend.callOperation(user, "getSpending", {})).toMatchObject({
    months: [{ receiptCount: 1 }],
  });
});

test("a private line counts", async () => {
  const user = await backend.addUser();
  const receiptId = await addReadReceipt(
    backend,
    user,
    createPurchase("2027-03-02", "ARROZ BRANCO 5KG", 2390),
  );

  await backend.callOperation(
    user,
    "publishReceipt",
    await createReview(backend.services, receiptId, () => ({ shared: false })),
  );

  expect(await backend.callOperation(user, "getSpending", {})).toMatchObject({
    months: [{ categoryCents: { grains: 2390 } }],
  });
});

test("another user's receipts do not count", async () => {
  await addPublishedReceipt(backend, await backend.addUser());

  expect(
    await backend.callOperation(await backend.addUser(), "getSpending", {}),
  ).toEqual({ months: [] });
});
