import type { User } from "@notinha/domain/accounts/user";

import { createGtin } from "@/dev/receipt-generator/identifiers";
import { setUpTestBackend } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { buildLineReading } from "@/test/support/reading-factories";
import {
  addReadReceipt,
  buildReading,
  createReview,
  getReceiptDetail,
  listReceiptObservations,
} from "@/test/support/receipt-factories";

import { requireProduct } from "../../products/get-products";

const BARCODE = createGtin(7101);

const backend = setUpTestBackend();
let user: User;

beforeEach(async () => {
  user = await backend.addUser();
});

/** Publishes every line as shared, and returns the observations. */
async function publishChanged({ reading = {}, line = {}, review = {} }) {
  const receiptId = await addReadReceipt(
    backend,
    user,
    buildReading({ lines: [buildLineReading()], ...reading }),
  );
  await backend.callOperation(user, "publishReceipt", {
    ...(await createReview(backend.services, receiptId, () => ({
      shared: true,
      ...line,
    }))),
    ...review,
  });
  return listReceiptObservations(backend.services, receiptId);
}

function addMilk() {
  return addProduct(backend.services, {
    canonicalName: "Leite Integral Campo 1 L",
    barcode: BARCODE,
  });
}

function buildMilkReading(overrides = {}) {
  return {
    lines: [
      buildLineReading({
        rawText: "LEITE INTEGRAL CAMPO 1L",
        barcode: BARCODE,
        ...overrides,
      }),
    ],
  };
}

test("beside a gift line of a product, the paid line gives the price", async () => {
  const lines = [1, 499].map((unitPriceCents) =>
    buildLineReading({ unitPriceCents }),
  );

  expect(await publishChanged({ reading: { lines } })).toMatchObject([
    { unitPriceCents: 499 },
  ]);
});

test("a fee is not shared even on request", async () => {
  const lines = [buildLineReading({ rawText: "TAXA DE SERVICO 10%" })];

  expect(await publishChanged({ reading: { lines } })).toEqual([]);
});

test("a counted case is not a price of the carton whose barcode it has", async () => {
  const milk = await addMilk();
  const reading = buildMilkReading({
    rawText: "LEITE INTEGRAL CAMPO 12X1L",
    printedUnit: "CX",
    unitPriceCents: 5988,
  });

  const [observation] = await publishChanged({ reading });

  expect(
    await requireProduct(backend.services, observation.productId),
  ).toMatchObject({
    id: expect.not.stringMatching(milk.id),
    size: { amount: 12_000, unit: "ml" },
  });
});

test("what may be a case is not shared unless the user confirms it", async () => {
  const reading = buildMilkReading({ printedUnit: "CX", unitPriceCents: 5988 });

  await expect(publishChanged({ reading })).rejects.toMatchObject({
    code: "invalidInput",
  });
});

test("a pack that is printed as 1 KG is priced as a unit", async () => {
  const lines = [
    buildLineReading({
      rawText: "LINGUICA CALABRESA 400G",
      barcode: BARCODE,
      unit: "kg",
    }),
  ];

  const receiptId = await addReadReceipt(
    backend,
    user,
    buildReading({ lines }),
  );

  expect(await getReceiptDetail(backend.services, receiptId)).toMatchObject({
    lines: [{ unit: "un" }],
  });
});

test("a product with another barcode makes the price edited", async () => {
  const otherMilk = await addProduct(backend.services, {
    canonicalName: "Leite Integral Vale 1 L",
    barcode: createGtin(7102),
  });

  const observations = await publishChanged({
    reading: buildMilkReading(),
    line: { productId: otherMilk.id, productName: otherMilk.canonicalName },
  });

  expect(observations).toMatchObject([
    { productId: otherMilk.id, edited: true },
  ]);
});

test.each([
  ["another product", { productId: null, productName: "Arroz Branco 5 kg" }],
  [
    "another brand",
    { productId: null, productName: "Leite Integral Vale 1 L" },
  ],
  ["another unit", { productId: null, unit: "kg" }],
])(
  "%s on a barcode line is not saved under the barcode's product",
  async (_name, line) => {
    const milk = await addMilk();

    const [observation] = await publishChanged({
      reading: buildMilkReading(),
      line,
    });

    expect(observation.productId).not.toBe(milk.id);
  },
);

test("a store with another tax id makes the price edited", async () => {
  const store = await addStore(backend.services, { taxId: "12ABC34501DE35" });

  const observations = await publishChanged({
    review: { store: { type: "existing", storeId: store.id, pin: null } },
  });

  expect(observations).toMatchObject([{ edited: true }]);
});

test("a store without a tax id makes the price edited when the printed one has its own store", async () => {
  await addStore(backend.services, { taxId: "11222333000181" });
  const store = await addStore(backend.services, { name: "Atacado Sul" });

  const observations = await publishChanged({
    review: { store: { type: "existing", storeId: store.id, pin: null } },
  });

  expect(observations).toMatchObject([{ edited: true }]);
});

test("supplying an unread store is a correction", async () => {
  const store = await addStore(backend.services, { taxId: "12ABC34501DE35" });

  const observations = await publishChanged({
    reading: { storeName: null, taxId: null },
    review: { store: { type: "existing", storeId: store.id, pin: null } },
  });

  expect(observations).toMatchObject([{ edited: false }]);
});

test.each([
  ["2027-03-01", true],
  [null, false],
  ["2027-08-19", false],
])(
  "replacing the read date %s gives edited %s",
  async (purchaseDate, edited) => {
    const observations = await publishChanged({
      reading: { purchaseDate },
      review: { purchasedAt: "2027-03-19" },
    });

    expect(observations).toMatchObject([{ edited }]);
  },
);
