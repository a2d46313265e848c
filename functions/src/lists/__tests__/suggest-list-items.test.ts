import type { ItemSuggestion } from "@notinha/domain/lists/operations";
import { range } from "es-toolkit";

import { importPrices } from "@/dev/seed/import-prices";
import { setUpTestBackend, TEST_DATE } from "@/test/support/backend";
import { addProduct, addStore } from "@/test/support/catalog-factories";
import { TEST_AREA } from "@/test/support/price-factories";

const backend = setUpTestBackend();

async function addPricedProducts(
  rows: [canonicalName: string, unitPriceCents: number][],
): Promise<void> {
  const store = await addStore(backend.services);
  const prices = await Promise.all(
    rows.map(async ([canonicalName, unitPriceCents]) => ({
      productId: (await addProduct(backend.services, { canonicalName })).id,
      storeId: store.id,
      unitPriceCents,
      observedAt: TEST_DATE,
    })),
  );
  await importPrices(backend.services, prices);
}

async function suggestItems(query: string): Promise<ItemSuggestion[]> {
  const { suggestions } = await backend.callOperation(
    await backend.addUser(),
    "suggestListItems",
    { query, area: TEST_AREA },
  );
  return suggestions;
}

test("loose produce without brands is suggested once", async () => {
  await addProduct(backend.services, {
    canonicalName: "Maçã Fuji",
    unit: "kg",
  });

  expect(await suggestItems("maca")).toMatchObject([
    { subject: { name: "Maçã Fuji" } },
  ]);
});

test("typing a kind suggests it first, with its lowest price", async () => {
  await addPricedProducts([
    ["Arroz Branco Camil 5 kg", 2_690],
    ["Arroz Branco Urbano 5 kg", 2_390],
  ]);

  expect(await suggestItems("arroz")).toMatchObject([
    { subject: { type: "anyBrand" }, lowestPriceCents: 2_390 },
    { subject: { type: "product" } },
    { subject: { type: "product" } },
  ]);
});

test("a kind without prices comes after the priced products", async () => {
  await addProduct(backend.services, {
    canonicalName: "Arroz Branco Camil 1 kg",
  });
  await addPricedProducts([["Arroz Branco Camil 5 kg", 2_690]]);

  expect(await suggestItems("arroz")).toMatchObject([
    { subject: { type: "anyBrand" }, lowestPriceCents: 2_690 },
    { subject: { type: "product" }, lowestPriceCents: 2_690 },
    { subject: { type: "anyBrand" }, lowestPriceCents: null },
    { subject: { type: "product" }, lowestPriceCents: null },
  ]);
});

test("a kind with a hundred brands comes first, with its price", async () => {
  await addPricedProducts(
    range(100).map(() => ["Arroz Branco Camil 5 kg", 2_690]),
  );

  const [firstSuggestion] = await suggestItems("arroz");

  expect(firstSuggestion).toMatchObject({
    subject: { type: "anyBrand" },
    lowestPriceCents: 2_690,
  });
});

test("the kind that was typed comes before a kind that only contains its name", async () => {
  await addPricedProducts([["Extrato de Tomate Elefante 340 g", 590]]);
  await addProduct(backend.services, { canonicalName: "Tomate", unit: "kg" });

  const [firstSuggestion] = await suggestItems("tomate");

  expect(firstSuggestion).toMatchObject({ subject: { name: "Tomate" } });
});
