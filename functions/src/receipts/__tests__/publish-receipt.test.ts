import assert from "node:assert";

import type { User } from "@notinha/domain/accounts/user";

import { createAccessKey } from "@/dev/receipt-generator/identifiers";
import { setUpTestBackend, TEST_CITY, TEST_DATE } from "@/test/support/backend";
import { addStore } from "@/test/support/catalog-factories";
import {
  dumpDocuments,
  findDocumentsContaining,
} from "@/test/support/database-dump";
import { processPendingJobs } from "@/test/support/price-factories";
import { buildLineReading } from "@/test/support/reading-factories";
import {
  addPublishedReceipt,
  addReadReceipt,
  buildReading,
  createReview,
  getReceipt,
  getReceiptDetail,
} from "@/test/support/receipt-factories";

import { getNotificationCollection } from "../../notifications/collections";
import { getAreaPrices } from "../../prices/area-prices";
import { listStoresInArea } from "../../stores/store-cells";

const backend = setUpTestBackend();
const AREA = { ...TEST_CITY, radiusKm: 5, cityId: TEST_CITY.id };
let user: User;

beforeEach(async () => {
  user = await backend.addUser();
});

async function listFirstLinePrices(receiptId: string) {
  await processPendingJobs(backend.services);
  const { lines } = await getReceiptDetail(backend.services, receiptId);
  const productId = lines[0]?.productId;
  assert(productId);
  return (await getAreaPrices(backend.services, [productId], AREA)).get(
    productId,
  );
}

test("publishing puts the receipt's store on the map", async () => {
  await addPublishedReceipt(backend, user);

  expect(await listStoresInArea(backend.services, AREA)).toMatchObject([
    { name: "Mercado Boa Vista" },
  ]);
});

test("a shared line becomes a price nearby", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  expect(await listFirstLinePrices(receiptId)).toMatchObject([
    { unitPriceCents: 499, observedAt: TEST_DATE },
  ]);
});

test("the discount of a line is shared per unit", async () => {
  const lines = [buildLineReading({ qty: 12, discountCents: 600 })];

  const receiptId = await addPublishedReceipt(
    backend,
    user,
    buildReading({ lines }),
  );

  expect(await listFirstLinePrices(receiptId)).toMatchObject([
    { unitPriceCents: 499, discountCents: 50 },
  ]);
});

test("an unshared line leaves nothing outside the owner's receipt", async () => {
  const receiptId = await addReadReceipt(backend, user);
  const review = await createReview(
    backend.services,
    receiptId,
    (_line, index) => ({ shared: index === 0 }),
  );

  await backend.callOperation(user, "publishReceipt", review);
  await processPendingJobs(backend.services);

  const traces = await findDocumentsContaining(backend.services.firestore, [
    "rapadura",
    ...review.lines.slice(1).map(({ id }) => id),
    '"unitPriceCents":1890',
  ]);
  expect(traces).toEqual([`receiptDetails/${receiptId}`]);
});

test("a receipt without shared lines creates no store", async () => {
  const review = await createReview(
    backend.services,
    await addReadReceipt(backend, user),
    () => ({ shared: false }),
  );

  await backend.callOperation(user, "publishReceipt", review);

  expect(await listStoresInArea(backend.services, AREA)).toEqual([]);
});

test("a replayed publication changes nothing", async () => {
  const review = await createReview(
    backend.services,
    await addReadReceipt(backend, user),
  );
  await backend.callOperation(user, "publishReceipt", review);
  const documentsBefore = await dumpDocuments(backend.services.firestore);

  await backend.callOperation(user, "publishReceipt", review);

  expect(await dumpDocuments(backend.services.firestore)).toEqual(
    documentsBefore,
  );
});

test("a refused publication writes nothing", async () => {
  const review = await createReview(
    backend.services,
    await addReadReceipt(backend, user),
  );
  const documentsBefore = await dumpDocuments(backend.services.firestore);

  const result = backend.callOperation(user, "publishReceipt", {
    ...review,
    store: { type: "existing", storeId: "missing", pin: null },
  });

  await expect(result).rejects.toMatchObject({ code: "notFound" });
  expect(await dumpDocuments(backend.services.firestore)).toEqual(
    documentsBefore,
  );
});

test.each([
  ["2027-03-21", "purchaseDateInFuture"],
  ["2027-02-20", "purchaseDateOutsideKeyMonth"],
])("the purchase date %s is refused as %s", async (purchasedAt, code) => {
  const reading = buildReading({
    accessKey: createAccessKey("11222333000181", TEST_DATE, 1),
  });
  const review = await createReview(
    backend.services,
    await addReadReceipt(backend, user, reading),
  );

  await expect(
    backend.callOperation(user, "publishReceipt", { ...review, purchasedAt }),
  ).rejects.toMatchObject({ code });
});

test("a published receipt cannot be discarded", async () => {
  const receiptId = await addPublishedReceipt(backend, user);

  await expect(
    backend.callOperation(user, "discardReceipt", { receiptId }),
  ).rejects.toMatchObject({ code: "receiptStatusConflict" });
});

test("correcting the store moves the receipt and its prices", async () => {
  const receiptId = await addPublishedReceipt(backend, user);
  await processPendingJobs(backend.services);
  const store = await addStore(backend.services, { name: "Atacado Sul" });

  await backend.callOperation(user, "changeReceiptStore", {
    receiptId,
    store: { type: "existing", storeId: store.id, pin: null },
  });

  expect(await getReceipt(backend.services, receiptId)).toMatchObject({
    store: { id: store.id },
  });
  expect(await listFirstLinePrices(receiptId)).toMatchObject([
    { store: { id: store.id } },
  ]);
});

test("publishing marks the ready notification as read", async () => {
  await addPublishedReceipt(backend, user);

  const { docs } = await getNotificationCollection(backend.services.firestore)
    .where("userId", "==", user.id)
    .get();

  expect(docs.map((snapshot) => snapshot.data().read)).toEqual([true]);
});

test("a pharmacy receipt published untouched leaves its medicines in no public document", async () => {
  const lines = [
    "SERTRALINA 50MG",
    "TESTE GRAVIDEZ",
    "FORMULA MANIP JOANA PRADO",
    "SABONETE LIRIO 85G",
  ].map((rawText) => buildLineReading({ rawText }));

  const receiptId = await addPublishedReceipt(
    backend,
    user,
    buildReading({ businessType: "pharmacy", lines }),
  );
  await processPendingJobs(backend.services);

  expect(
    await findDocumentsContaining(backend.services.firestore, [
      "sertralina",
      "gravidez",
      "joana",
    ]),
  ).toEqual([`receiptDetails/${receiptId}`]);
});

test("a restaurant's receipt counts for spending without creating a store", async () => {
  await addPublishedReceipt(
    backend,
    user,
    buildReading({ businessType: "foodService" }),
  );

  expect(await listStoresInArea(backend.services, AREA)).toEqual([]);
  expect(await backend.callOperation(user, "getSpending", {})).toMatchObject({
    months: [{ receiptCount: 1 }],
  });
});

test("a private line counts in the category of the product that the user typed", async () => {
  const review = await createReview(
    backend.services,
    await addReadReceipt(
      backend,
      user,
      buildReading({ lines: [buildLineReading()] }),
    ),
    () => ({ shared: false, productName: "Detergente Neutro 500 ml" }),
  );

  await backend.callOperation(user, "publishReceipt", review);

  const { months } = await backend.callOperation(user, "getSpending", {});
  expect(months[0]?.categoryCents).toEqual({ cleaning: 499 });
});
