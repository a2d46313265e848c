import { countDaysBetween, getBrasiliaDate } from "@notinha/domain/calendar";
import { idSchema, localDateSchema } from "@notinha/domain/primitives";
import { defineCollection } from "@notinha/functions/core/collection";
import { getProducts } from "@notinha/functions/products/get-products";
import { partition } from "es-toolkit";
import { z } from "zod";

import type { DevServices } from "../functions/dev-services";
import { addSeedProducts, addSeedStore } from "./add-catalog";
import { SEED_CITY } from "./city";
import { importPrices } from "./import-prices";
import { importSampleCatalog } from "./import-sample-catalog";
import { HISTORY_DAY_COUNT, listPrices, type SeedCatalog } from "./list-prices";
import { listReceiptPrices } from "./list-receipt-prices";
import { SEED_PRODUCTS } from "./products";
import { seedImports } from "./seed-imports";
import { seedLogins } from "./seed-logins";
import { seedReviewQueues } from "./seed-review-queues";
import { SEED_STORES, SPARSE_CITY_STORES } from "./stores";

const ALL_STORES = [...SEED_STORES, ...SPARSE_CITY_STORES];

const seedStateSchema = z.object({
  /** In the order of `ALL_STORES` and `SEED_PRODUCTS`. */
  storeIds: z.array(idSchema),
  productIds: z.array(idSchema),
  lastPriceDate: localDateSchema.nullable(),
});
type SeedState = z.infer<typeof seedStateSchema>;

// The state is kept with the data that it describes, so that both are saved or lost together.
const getSeedCollection = defineCollection("devSeed", seedStateSchema);

async function seedCatalog(services: DevServices): Promise<SeedState> {
  await seedImports(services);
  const storeIds = [];
  for (const store of ALL_STORES) {
    const { id } = await addSeedStore(services, store);
    storeIds.push(id);
  }
  await importSampleCatalog(services);
  const products = await addSeedProducts(services, SEED_PRODUCTS);
  return {
    storeIds,
    productIds: products.map(({ id }) => id),
    lastPriceDate: null,
  };
}

/** A moderator may have merged a seeded product since, so its id is resolved again. */
async function loadCatalog(
  services: DevServices,
  { storeIds, productIds }: SeedState,
): Promise<SeedCatalog> {
  const productsById = await getProducts(services, productIds);
  return {
    stores: ALL_STORES.flatMap((store, index) => {
      const id = storeIds[index];
      return id ? { ...store, id } : [];
    }),
    products: SEED_PRODUCTS.flatMap((product, index) => {
      const id = productsById.get(productIds[index] ?? "")?.id;
      return id ? { ...product, id } : [];
    }),
  };
}

/** Creates both cities' stores, products, prices and test logins, or adds the prices of the days since the last run. */
export async function seedData(services: DevServices): Promise<void> {
  const reference = getSeedCollection(services.firestore).doc("state");
  const state = (await reference.get()).data() ?? (await seedCatalog(services));
  const today = getBrasiliaDate(services.clock.getTime());
  const dayCount = state.lastPriceDate
    ? Math.min(countDaysBetween(state.lastPriceDate, today), HISTORY_DAY_COUNT)
    : HISTORY_DAY_COUNT;
  if (dayCount <= 0) return;

  const { products, stores: allStores } = await loadCatalog(services, state);
  const [stores, sparseStores] = partition(
    allStores,
    ({ cityId }) => cityId === SEED_CITY.id,
  );
  const catalog = { products, stores };
  await importPrices(services, [
    ...listPrices(catalog, today, dayCount),
    ...listReceiptPrices({ products, stores: sparseStores }, today, dayCount),
  ]);
  const shopperIds = await seedLogins(services);
  if (!state.lastPriceDate)
    await seedReviewQueues(services, catalog, shopperIds);
  await reference.set({ ...state, lastPriceDate: today });
}
