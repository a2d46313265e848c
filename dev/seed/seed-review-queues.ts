import type { FunctionServices } from "@notinha/functions/core/services";
import { requireStore } from "@notinha/functions/stores/find-store";

import { addReviewPrice } from "./add-review-price";
import type { SeedCatalog } from "./list-prices";

/** The queue of one price for each of the first products. */
const QUEUES = [
  "outlier",
  "flagged",
  "edited",
  "outlier",
  "flagged",
  "flagged",
  "edited",
] as const;

/** Gives the moderator page something to review. */
export async function seedReviewQueues(
  services: FunctionServices,
  { stores, products }: SeedCatalog,
  reporterIds: string[],
): Promise<void> {
  for (const [index, queue] of QUEUES.entries()) {
    const product = products[index];
    const storeId = stores[index * 3]?.id;
    if (!product || !storeId) continue;
    const store = await requireStore(services.firestore, storeId);
    await addReviewPrice(services, { queue, product, store }, reporterIds);
  }
}
