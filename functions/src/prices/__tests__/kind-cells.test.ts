import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { addProduct } from "@/test/support/catalog-factories";
import { setUpPriceBackend } from "@/test/support/price-backend";
import { TEST_AREA } from "@/test/support/price-factories";

import { renameProduct } from "../../products/update-product";
import { runMaintenanceTasks } from "../../run-maintenance";
import { loadAreaStores } from "../area-prices";
import {
  createKindCell,
  decodeKindCell,
  getKindCellCollection,
  MAX_KIND_CELL_BYTES,
} from "../kind-cells";
import { readKindPrices } from "../kind-prices";
import { moveProductFamily } from "../sync-kind-cells";
import { setObservationHidden } from "../../moderation/update-observations";

const backend = setUpPriceBackend();

async function listKindPrices(kind: string) {
  const areaStores = await loadAreaStores(backend.services, TEST_AREA);
  const prices = await readKindPrices(backend.services, areaStores, [kind]);
  return prices.get(kind)?.flatMap(({ prices }) => prices);
}

test("every brand and variant of a kind is in one document", async () => {
  const product = await addProduct(backend.services, {
    canonicalName: "Arroz Integral Tio João 1 kg",
  });
  await backend.addPrice(2399);
  await backend.addPrice(699, { product });

  const { size } = await getKindCellCollection(backend.services.firestore)
    .limit(2)
    .get();

  expect(size).toBe(1);
  expect(await listKindPrices("Arroz")).toHaveLength(2);
  expect(await listKindPrices("Arroz Integral")).toMatchObject([
    { unitPriceCents: 699 },
  ]);
});

test("a hidden price leaves its kind", async () => {
  const { id } = await backend.addPrice(2399);

  await setObservationHidden(backend.services, id, true);

  expect(await listKindPrices("Arroz")).toEqual([]);
});

test("an edited price is marked", async () => {
  await backend.addPrice(2399, { edited: true });

  expect(await listKindPrices("Arroz")).toMatchObject([{ isEdited: true }]);
});

test("a product that becomes another kind takes its prices along", async () => {
  await backend.addPrice(899);
  await renameProduct(
    backend.services,
    backend.product.id,
    "Feijão Preto 1 kg",
  );

  await moveProductFamily(backend.services, backend.product);

  expect(await listKindPrices("Feijão")).toMatchObject([
    { unitPriceCents: 899 },
  ]);
  expect(await listKindPrices("Arroz")).toEqual([]);
});

test("maintenance adds the kind cells to an index that has only product cells", async () => {
  const { firestore } = backend.services;
  await backend.addPrice(2399);
  await firestore.recursiveDelete(getKindCellCollection(firestore));

  await runMaintenanceTasks(backend.services);

  expect(await listKindPrices("Arroz")).toMatchObject([
    { unitPriceCents: 2399 },
  ]);
});

test("past the bound, a kind cell keeps its newest prices", () => {
  const storeIds = range(3000).map(() => randomUUID());
  const buildProduct = (productId: string, entry: string) => ({
    productId,
    entries: Object.fromEntries(storeIds.map((id) => [id, entry])),
  });
  const newest = buildProduct("newest", "2027-03-20,f9,0");
  const older = range(10).map((index) =>
    buildProduct(`older-${index}`, "2027-03-01,f9,0"),
  );

  const cell = createKindCell({ family: "Arroz", cellId: "6gkz" }, [
    ...older,
    newest,
  ]);

  expect(cell.pricesJson.length).toBeLessThanOrEqual(MAX_KIND_CELL_BYTES);
  expect(decodeKindCell(cell, (id) => id === "newest")).toEqual([newest]);
});
