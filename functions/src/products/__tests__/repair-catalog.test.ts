import { FieldValue } from "firebase-admin/firestore";

import { setUpTestBackend } from "@/test/support/backend";
import { addProduct, buildProduct } from "@/test/support/catalog-factories";

import { getProducts } from "../get-products";
import { rebuildSearchIndex } from "../rebuild-catalog";
import { prepareProductRemoval } from "../remove-product";
import { searchCatalog } from "../search-catalog";
import { markProductMerged, renameProduct } from "../update-product";
import { publishPrintedLine } from "./publish-line";

const backend = setUpTestBackend();

function search(query: string) {
  return searchCatalog(backend.services, query, 10);
}

async function addVersion1Product(fields: object): Promise<string> {
  const product = buildProduct();
  await backend.services.firestore.doc(`products/${product.id}`).set({
    ...product,
    mergedIntoId: null,
    formatVersion: 1,
    updatedAt: FieldValue.serverTimestamp(),
    ...fields,
  });
  return product.id;
}

describe("a bad stored product", () => {
  test("does not fail a search", async () => {
    await addVersion1Product({ category: "unheardOf" });
    const product = await addProduct(backend.services);

    expect(await search("arroz")).toEqual([product]);
  });

  test("is repaired by a rebuild", async () => {
    const id = await addVersion1Product({ category: "unheardOf" });

    await rebuildSearchIndex(backend.services);

    expect(await search("arroz")).toMatchObject([{ id, category: "grains" }]);
  });

  test("without a name can be found and renamed by a moderator", async () => {
    await addVersion1Product({ canonicalName: "" });
    const [{ id }] = await search("produto");

    await renameProduct(backend.services, id, "Feijão Preto 1 kg");

    expect(await search("feijao")).toMatchObject([{ id }]);
  });
});

test("a rebuild applies the present vocabulary to stored products", async () => {
  await addVersion1Product({
    canonicalName: "Cebola Branca",
    kind: "Cebola Branca",
  });

  await rebuildSearchIndex(backend.services);

  expect(await search("cebola")).toMatchObject([{ kind: "Cebola" }]);
});

describe("removal", () => {
  const RAW_TEXT = "SERTRALINA 50MG";

  function removeProduct(productId: string) {
    return backend.services.firestore.runTransaction(async (transaction) => {
      (
        await prepareProductRemoval(backend.services, transaction, productId)
      ).write();
    });
  }

  test("takes the product out of a loaded index", async () => {
    const { id } = await publishPrintedLine(backend.services, RAW_TEXT);
    await search("sertralina");

    await removeProduct(id);

    expect(await search("sertralina")).toEqual([]);
  });

  test("leaves its description in no document", async () => {
    const { id } = await publishPrintedLine(backend.services, RAW_TEXT, {
      code: "12",
      choice: { productId: null, productName: "Sertralina da Joana" },
    });

    await removeProduct(id);

    const collections = await backend.services.firestore.listCollections();
    const snapshots = await Promise.all(
      collections.map((collection) => collection.limit(10).get()),
    );
    const documents = snapshots.flatMap(({ docs }) =>
      docs.map((snapshot) => snapshot.data()),
    );
    expect(JSON.stringify(documents)).not.toMatch(/sertralina/i);
  });

  test("lets a later receipt create the product again", async () => {
    const product = await publishPrintedLine(backend.services, RAW_TEXT);
    await removeProduct(product.id);

    expect(await publishPrintedLine(backend.services, RAW_TEXT)).toEqual(
      product,
    );
  });

  test("keeps a product that another was merged into", async () => {
    const source = await addProduct(backend.services);
    const target = await addProduct(backend.services);
    await markProductMerged(backend.services, source.id, target.id);

    await removeProduct(target.id);

    expect(await getProducts(backend.services, [source.id])).toEqual(
      new Map([[source.id, target]]),
    );
  });
});
