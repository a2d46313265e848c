import type { User } from "@notinha/domain/accounts/user";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { ItemContent } from "@notinha/domain/lists/list-item";
import { describeProduct } from "@notinha/domain/products/describe-product";
import { updateDocumentIfExists } from "@notinha/functions/core/collection";
import { getUserCollection } from "@notinha/functions/core/users";
import type { FunctionServices } from "@notinha/functions/core/services";
import { listStoresInCity } from "@notinha/functions/stores/store-cells";
import { zipWith } from "es-toolkit";

import { grantPremium } from "@/test/support/premium-factories";

import { addSeedProducts, addSeedStore } from "../seed/add-catalog";
import { SPARSE_SEED_CITY } from "../seed/city";
import { importPrices } from "../seed/import-prices";
import { listReceiptPrices } from "../seed/list-receipt-prices";
import { SEED_PRODUCTS } from "../seed/products";
import { SPARSE_CITY_STORES } from "../seed/stores";
import { addList } from "./add-list";
import { purchaseScenarios } from "./purchases";
import type { Scenarios } from "./scenario";

const SCENARIO_PRODUCT_COUNT = 60;

type KindRow = [name: string, qty: number, unit?: "kg"];

const WEEKLY_ROWS: KindRow[] = [
  ["Arroz 5 kg", 1],
  ["Feijão Preto 1 kg", 2],
  ["Café 500 g", 1],
  ["Leite Integral 1 L", 6],
  ["Açúcar Refinado 1 kg", 1],
  ["Óleo de Soja 900 ml", 1],
  ["Macarrão Espaguete 500 g", 2],
  ["Molho de Tomate 300 g", 2],
  ["Ovo 12 un", 1],
  ["Manteiga 200 g", 1],
  ["Banana", 1.5, "kg"],
  ["Tomate", 1, "kg"],
  ["Batata", 2, "kg"],
  ["Maçã", 1, "kg"],
  ["Peito de Frango", 1.5, "kg"],
  ["Queijo Mussarela", 0.3, "kg"],
  ["Pão Francês", 0.5, "kg"],
  ["Detergente 500 ml", 2],
  ["Papel Higiênico 12 un", 1],
  ["Creme Dental 90 g", 1],
];

function createKindItem([name, qty, weightUnit]: KindRow): ItemContent {
  const unit = weightUnit ?? "un";
  const { kind, size, category } = describeProduct(name, unit);
  return {
    subject: { type: "anyBrand", kind: kind ?? name, size, unit, category },
    qty,
    checked: false,
  };
}

/** The acceptance tests run without the seed, so this adds its second city with the products of the list. */
async function ensureSparseCity(services: FunctionServices): Promise<void> {
  const existing = await listStoresInCity(
    services.firestore,
    SPARSE_SEED_CITY.id,
  );
  if (existing.length > 0) return;
  const stores = [];
  for (const store of SPARSE_CITY_STORES)
    stores.push({ ...store, id: (await addSeedStore(services, store)).id });
  const seedProducts = SEED_PRODUCTS.slice(0, SCENARIO_PRODUCT_COUNT);
  const products = zipWith(
    seedProducts,
    await addSeedProducts(services, seedProducts),
    (product, { id }) => ({ ...product, id }),
  );
  const today = getBrasiliaDate(services.clock.getTime());
  await importPrices(
    services,
    listReceiptPrices({ stores, products }, today, Infinity),
  );
}

/** Moves the user to the seed's second city, and returns the id of their weekly list. */
async function addWeeklyList(
  services: FunctionServices,
  user: User,
): Promise<string> {
  await ensureSparseCity(services);
  await updateDocumentIfExists(
    getUserCollection(services.firestore).doc(user.id),
    { homeCity: SPARSE_SEED_CITY },
  );
  return addList(
    services,
    user,
    "Compra da semana",
    WEEKLY_ROWS.map(createKindItem),
  );
}

export const comparisonScenarios = {
  fewPrices: {
    title: "Estimate: a weekly list in Ponta Grossa, with 10 receipts a week",
    async run(services, user) {
      await grantPremium(services, user.id);
      const listId = await addWeeklyList(services, user);
      return { path: `/comparison/${listId}`, listId };
    },
  },

  lockedComparison: {
    title: "Estimate: the same list without Premium",
    async run(services, user) {
      return { path: `/comparison/${await addWeeklyList(services, user)}` };
    },
  },

  ownPrices: {
    title: "Estimate: only your own private purchases, at two stores",
    async run(services, user) {
      await purchaseScenarios.regularPurchases.run(services, user);
      await grantPremium(services, user.id);
      const items = WEEKLY_ROWS.slice(0, 8).map(createKindItem);
      const listId = await addList(services, user, "Básicos", items);
      return { path: `/comparison/${listId}`, listId };
    },
  },
} satisfies Scenarios;
