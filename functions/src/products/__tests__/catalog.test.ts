import { range } from "es-toolkit";

import { setUpTestBackend } from "@/test/support/backend";
import { addProduct, buildProduct } from "@/test/support/catalog-factories";

import { readCatalogSnapshot, writeCatalogSnapshot } from "../catalog-snapshot";
import { getCatalogPageCollection, writeProduct } from "../collections";
import { getProducts } from "../get-products";
import { loadCatalogIndex, refreshCatalogSnapshot } from "../load-catalog";
import { rebuildSearchIndex } from "../rebuild-catalog";
import { listEquivalentProducts, searchCatalog } from "../search-catalog";
import { markProductMerged, renameProduct } from "../update-product";

const backend = setUpTestBackend();

const BARCODE = "7891234567895";

function search(query: string) {
  return searchCatalog(backend.services, query, 10);
}

describe("search", () => {
  test("finds a product that was added after the index was loaded", async () => {
    await search("arroz");
    const product = await addProduct(backend.services);
    expect(await search("arroz")).toEqual([product]);
  });

  test("finds a barcode that is typed with spaces or padded with zeros", async () => {
    const product = await addProduct(backend.services, { barcode: BARCODE });
    expect(await search("0 789123 4567895")).toEqual([product]);
  });

  test("does not find a renamed product by its old name", async () => {
    const { id } = await addProduct(backend.services);
    await search("arroz");
    await renameProduct(backend.services, id, "Feijão Preto Camil 1 kg");
    expect(await search("arroz")).toEqual([]);
  });
});

test("equivalents have the same kind and size, and any brand", async () => {
  const names = [
    "Leite Integral Italac 1 L",
    "Leite Tirol Integral 1 L",
    "Leite Integral Italac 200 ml",
    "Leite de Coco Sococo 1 L",
  ];
  const [italac, tirol] = await Promise.all(
    names.map((canonicalName) =>
      addProduct(backend.services, { canonicalName }),
    ),
  );
  const index = await loadCatalogIndex(backend.services);
  const equivalents = listEquivalentProducts(index, {
    ...italac,
    kind: "Leite Integral",
  });
  expect(new Set(equivalents)).toEqual(new Set([italac, tirol]));
});

describe("a merge", () => {
  async function addMergedPair() {
    const source = await addProduct(backend.services, { barcode: BARCODE });
    const target = await addProduct(backend.services);
    await markProductMerged(backend.services, source.id, target.id);
    return { source, target };
  }

  test("resolves the source's id to the target", async () => {
    const { source, target } = await addMergedPair();
    expect(await getProducts(backend.services, [source.id])).toEqual(
      new Map([[source.id, target]]),
    );
  });

  test.each(["arroz", BARCODE])(
    "leaves only the target in a search for %s",
    async (query) => {
      const { target } = await addMergedPair();
      expect(await search(query)).toEqual([target]);
    },
  );

  test("cannot form a cycle", async () => {
    const { source, target } = await addMergedPair();
    await expect(
      markProductMerged(backend.services, target.id, source.id),
    ).rejects.toMatchObject({ code: "invalidInput" });
  });
});

describe("snapshots", () => {
  test("a cold start reads the snapshot and the later changes", async () => {
    const snapshotProduct = buildProduct();
    await writeCatalogSnapshot(backend.services.firestore, {
      products: [{ ...snapshotProduct, mergedIntoId: null }],
      syncedAt: 1,
    });
    const laterProduct = await addProduct(backend.services);
    expect(await search("arroz")).toEqual([snapshotProduct, laterProduct]);
  });

  test("a snapshot with a missing page is replaced by the products themselves", async () => {
    const { firestore } = backend.services;
    const product = await addProduct(backend.services);
    await writeCatalogSnapshot(firestore, {
      products: [{ ...product, mergedIntoId: null }],
      syncedAt: Date.parse("2100-01-01"),
    });
    await firestore.recursiveDelete(getCatalogPageCollection(firestore));
    expect(await search("arroz")).toEqual([product]);
  });

  test("maintenance writes one after 100 changes", async () => {
    const { firestore } = backend.services;
    const batch = firestore.batch();
    range(100).forEach(() =>
      writeProduct(firestore, batch, { ...buildProduct(), mergedIntoId: null }),
    );
    await batch.commit();
    await refreshCatalogSnapshot(backend.services);
    expect((await readCatalogSnapshot(firestore)).products).toHaveLength(100);
  });

  test("only the newest two are kept", async () => {
    const { firestore } = backend.services;
    const products = [{ ...buildProduct(), mergedIntoId: null }];
    for (const syncedAt of [1, 2, 3])
      await writeCatalogSnapshot(firestore, { products, syncedAt });
    expect((await getCatalogPageCollection(firestore).get()).size).toBe(2);
  });

  test("a rebuild drops what the products do not have", async () => {
    await writeCatalogSnapshot(backend.services.firestore, {
      products: [{ ...buildProduct(), mergedIntoId: null }],
      syncedAt: 1,
    });
    const product = await addProduct(backend.services);
    await rebuildSearchIndex(backend.services);
    expect(await search("arroz")).toEqual([product]);
  });
});
