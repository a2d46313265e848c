import {
  createObservation,
  type ObservationInput,
  setHiddenReason,
} from "@notinha/domain/prices/observation";
import { createHashId } from "@notinha/functions/core/hash";
import type { FunctionServices } from "@notinha/functions/core/services";
import { createBatchWriter } from "@notinha/functions/prices/batch-writer";
import { getObservationCollection } from "@notinha/functions/prices/collections";
import { rebuildPriceIndex } from "@notinha/functions/prices/rebuild-index";

export type ImportedPrice = Pick<
  ObservationInput,
  "productId" | "storeId" | "unitPriceCents" | "observedAt"
> & { discountCents?: number };

/**
 * Stores trusted prices as visible observations without a contributor, then rebuilds the index.
 * It skips the outlier check and alerts. Importing a product, store and date again replaces that price.
 */
export async function importPrices(
  { firestore, clock }: Pick<FunctionServices, "firestore" | "clock">,
  prices: Iterable<ImportedPrice>,
): Promise<void> {
  const collection = getObservationCollection(firestore);
  const writer = createBatchWriter(firestore);
  for (const {
    productId,
    storeId,
    observedAt,
    unitPriceCents,
    discountCents = 0,
  } of prices) {
    const observation = createObservation({
      id: createHashId("import", productId, storeId, observedAt),
      productId,
      storeId,
      unitPriceCents,
      discountCents,
      observedAt,
      observedTime: null,
      publishedAt: clock.getTime(),
      userId: null,
      receiptId: null,
      sourceLineId: null,
      edited: false,
    });
    await writer.set(
      collection.doc(observation.id),
      setHiddenReason(observation, null),
    );
  }
  await writer.flush();
  await rebuildPriceIndex({ firestore, clock });
}
