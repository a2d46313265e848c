import type { ShelfSubject } from "@notinha/domain/prices/operations";

import { addProduct, addStore } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { TEST_AREA } from "@/test/support/price-factories";

const BARCODE = "7899999000015";

const backend = setUpPriceBackend();

function getShelfPrices(subject: ShelfSubject) {
  return backend.callOperation(backend.user, "getShelfPrices", {
    subject,
    area: TEST_AREA,
  });
}

test("a barcode gives its product's prices", async () => {
  const product = await addProduct(backend.services, { barcode: BARCODE });
  await backend.addPrice(2590, { product });

  expect(
    await getShelfPrices({ type: "barcode", barcode: BARCODE }),
  ).toMatchObject({
    productPrices: { product: { id: product.id } },
    productReferences: [{ unitPriceCents: 2590 }],
  });
});

test("a product is not offered as its own alternative", async () => {
  await backend.addPrice(2590);

  expect(
    await getShelfPrices({ type: "product", productId: backend.product.id }),
  ).toMatchObject({ kindOffers: [] });
});

test("an unknown barcode gives no product", async () => {
  expect(
    await getShelfPrices({ type: "barcode", barcode: BARCODE }),
  ).toMatchObject({
    productPrices: null,
  });
});

test("edited prices and those over 30 days old are no references", async () => {
  await backend.addPrice(2590, { edited: true });
  await backend.addPrice(2490, {
    ageInDays: 31,
    store: await addStore(backend.services),
  });

  expect(
    await getShelfPrices({ type: "product", productId: backend.product.id }),
  ).toMatchObject({ productReferences: [], kindReferences: [] });
});

test("a kind gives every pack's price per kilogram, and the cheapest pack first", async () => {
  const smallPack = await addProduct(backend.services, {
    canonicalName: "Arroz Branco Tio João 1 kg",
  });
  await backend.addPrice(700, { product: smallPack, ageInDays: 1 });
  await backend.addPrice(2500);

  expect(await getShelfPrices({ type: "kind", kind: "Arroz" })).toMatchObject({
    kindReferences: [
      { unitPriceCents: 500, unit: "kg" },
      { unitPriceCents: 700, unit: "kg" },
    ],
    kindOffers: [{ product: backend.product }, { product: smallPack }],
  });
});
