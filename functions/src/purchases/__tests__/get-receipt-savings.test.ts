import type { ReceiptSavings } from "@notinha/domain/spending/receipt-savings";

import {
  setUpTestBackend,
  TEST_DATE,
  type TestCaller,
} from "@/test/support/backend";
import { processPendingJobs } from "@/test/support/price-factories";
import { buildLineReading } from "@/test/support/reading-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
} from "@/test/support/receipt-factories";

const backend = setUpTestBackend();

const OWN_STORE = { storeName: "MERCADO BOA VISTA", taxId: "11222333000181" };
const OTHER_STORE = { storeName: "ATACADO SUL", taxId: "12ABC34501DE35" };

async function buyRice(
  user: TestCaller,
  store: typeof OWN_STORE,
  unitPriceCents: number,
  purchaseDate = TEST_DATE,
): Promise<string> {
  const lines = [
    buildLineReading({ barcode: "7891000100103", qty: 2, unitPriceCents }),
  ];
  const receiptId = await addPublishedReceipt(
    backend,
    user,
    buildReading({ ...store, purchaseDate, lines }),
  );
  await processPendingJobs(backend.services);
  return receiptId;
}

function getSavings(
  user: TestCaller,
  receiptId: string,
): Promise<ReceiptSavings> {
  return backend.callOperation(user, "getReceiptSavings", {
    receiptId,
    radiusKm: 5,
  });
}

test("a lower price at another store that week is a saving", async () => {
  const user = await backend.addUser();
  await buyRice(await backend.addUser(), OTHER_STORE, 2000, "2027-02-25");
  const receiptId = await buyRice(user, OWN_STORE, 2390, "2027-03-02");

  expect(await getSavings(user, receiptId)).toMatchObject({
    savingsCents: 780,
    items: [
      { cheapest: { store: { name: "Atacado Sul" }, unitPriceCents: 2000 } },
    ],
  });
});

test.each([
  ["after the purchase", OTHER_STORE, "2027-03-11"],
  ["eight days before the purchase", OTHER_STORE, "2027-03-02"],
  ["at the same store", OWN_STORE, "2027-03-09"],
])("a lower price %s is not compared", async (_description, store, date) => {
  const user = await backend.addUser();
  await buyRice(user, store, 2000, date);
  const receiptId = await buyRice(user, OWN_STORE, 2390, "2027-03-10");

  expect(await getSavings(user, receiptId)).toMatchObject({
    outcome: "tooLittleData",
    comparedProductCount: 0,
  });
});

test("another user's receipt is not found", async () => {
  const receiptId = await addPublishedReceipt(backend, await backend.addUser());

  await expect(
    getSavings(await backend.addUser(), receiptId),
  ).rejects.toMatchObject({ code: "notFound" });
});

test("an unpublished receipt has no savings", async () => {
  const user = await backend.addUser();
  const receiptId = await addReadReceipt(backend, user);

  await expect(getSavings(user, receiptId)).rejects.toMatchObject({
    code: "receiptStatusConflict",
  });
});
