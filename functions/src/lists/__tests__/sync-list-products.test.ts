import { createProductSubject } from "@notinha/domain/lists/list-item";

import { setUpTestBackend } from "@/test/support/backend";
import { addProduct, buildProduct } from "@/test/support/catalog-factories";
import { addListOwner, readList } from "@/test/support/list-backend";
import { buildItem, LIST_ID } from "@/test/support/list-factories";

import { writeProduct } from "../../products/collections";

const backend = setUpTestBackend();

async function syncItems(items: Parameters<typeof addListOwner>[1]) {
  const owner = await addListOwner(backend, items);
  await backend.callOperation(owner, "syncListProducts", { listId: LIST_ID });
  return readList(backend);
}

test("a row takes its product's current name", async () => {
  const { id } = await addProduct(backend.services, {
    canonicalName: "Café Pico Azul 500 g",
  });

  const list = await syncItems([buildItem(id)]);

  expect(list?.items).toMatchObject([
    { subject: { name: "Café Pico Azul 500 g" } },
  ]);
});

test("the rows of two merged products become one", async () => {
  const target = await addProduct(backend.services);
  const source = { ...buildProduct(), mergedIntoId: target.id };
  const batch = backend.services.firestore.batch();
  writeProduct(backend.services.firestore, batch, source);
  await batch.commit();

  const list = await syncItems([
    buildItem(source.id, { qty: 2 }),
    buildItem(target.id),
  ]);

  expect(list?.items).toMatchObject([
    { subject: createProductSubject(target), qty: 3 },
  ]);
});

test("a list whose products are current is not written", async () => {
  const product = await addProduct(backend.services);

  const list = await syncItems([
    buildItem(product.id, { subject: createProductSubject(product) }),
  ]);

  expect(list?.revision).toBe(1);
});
