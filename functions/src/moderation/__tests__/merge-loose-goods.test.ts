import { setUpTestBackend } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import {
  addPrice,
  processPendingJobs,
  TEST_AREA,
} from "@/test/support/price-factories";

import { getAreaPrices } from "../../prices/area-prices";
import { rebuildPriceIndex } from "../../prices/rebuild-index";
import { rebuildSearchIndex } from "../../products/rebuild-catalog";
import { searchCatalog } from "../../products/search-catalog";
import {
  markProductMerged,
  renameProduct,
} from "../../products/update-product";
import { mergeLooseGoods } from "../merge-loose-goods";

const backend = setUpTestBackend();

/** Version 1 kept the printed grade and origin in the kind. */
async function addVersion1Goods(canonicalName: string, unit = "kg") {
  const { services } = backend;
  const product = await addProduct(services, {
    canonicalName,
    kind: canonicalName,
    barcode: null,
    unit,
  });
  const store = await addStore(services);
  await addPrice(services, { product, store, unitPriceCents: 499 });
  return product;
}

async function rebuildAndMerge() {
  await rebuildSearchIndex(backend.services);
  return mergeLooseGoods(backend.services);
}

async function searchNames(query: string) {
  const products = await searchCatalog(backend.services, query, 10);
  return products.map(({ canonicalName }) => canonicalName).sort();
}

async function listPrices({ id }: { id: string }) {
  return (await getAreaPrices(backend.services, [id], TEST_AREA)).get(id);
}

describe("two spellings of onions", () => {
  let granel, national;
  beforeEach(async () => {
    granel = await addVersion1Goods("Cebola Branca Granel");
    national = await addVersion1Goods("Cebola Nac");
  });

  test("become one product with the plain name", async () => {
    await rebuildAndMerge();

    expect(await searchNames("cebola")).toEqual(["Cebola"]);
  });

  test("have both stores' prices once the jobs have run", async () => {
    await rebuildAndMerge();
    await processPendingJobs(backend.services);

    expect(await listPrices(national)).toHaveLength(2);
  });

  test("have both stores' prices in a price index that is rebuilt at once", async () => {
    await rebuildAndMerge();
    await rebuildPriceIndex(backend.services);

    expect(await listPrices(national)).toHaveLength(2);
  });

  test("are merged only once", async () => {
    expect([await rebuildAndMerge(), await rebuildAndMerge()]).toEqual([1, 0]);
  });

  test("keep a moderator's name, although it is the longer one", async () => {
    await renameProduct(backend.services, granel.id, "Cebola Amarela");

    await rebuildAndMerge();

    expect(await searchNames("cebola")).toEqual(["Cebola Amarela"]);
  });

  test("stay apart when a moderator named both", async () => {
    await renameProduct(backend.services, granel.id, "Cebola Amarela");
    await renameProduct(backend.services, national.id, "Cebola Branca");

    expect(await rebuildAndMerge()).toBe(0);
  });

  test("get their prices from a second run after an interruption", async () => {
    await markProductMerged(backend.services, granel.id, national.id);

    await rebuildAndMerge();
    await processPendingJobs(backend.services);

    expect(await listPrices(national)).toHaveLength(2);
  });
});

test.each([
  ["variety", "Cebola Roxa", "kg"],
  ["sale unit", "Cebola Nac", "un"],
  ["pack size", "Cebola Sacola 1 kg", "un"],
])("a product of another %s is not merged", async (_case, name, unit) => {
  await addVersion1Goods("Cebola Branca Granel");
  await addVersion1Goods(name, unit);

  expect(await rebuildAndMerge()).toBe(0);
});
