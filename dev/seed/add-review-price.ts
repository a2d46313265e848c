import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { FunctionServices } from "@notinha/functions/core/services";

import { addPrice } from "@/test/support/price-factories";

import { runUserOperation } from "../control/run-user-operation";

type ReviewPrice = {
  queue: "flagged" | "outlier" | "edited";
  product: { id: string; typicalPriceCents: number };
  store: StoreSummary;
};

/** An outlier is a misread decimal point. The others are only suspicious. */
const PRICE_FACTORS = { flagged: 1.6, outlier: 10, edited: 1.15 };

/** Publishes a price that enters the moderators' `queue`. Each of `reporterIds` reports a flagged one. */
export async function addReviewPrice(
  services: FunctionServices,
  { queue, product, store }: ReviewPrice,
  reporterIds: string[],
): Promise<void> {
  const unitPriceCents = Math.round(
    product.typicalPriceCents * PRICE_FACTORS[queue],
  );
  await addPrice(services, {
    product,
    store,
    unitPriceCents,
    observedTime: "23:59",
    edited: queue === "edited",
  });
  if (queue !== "flagged") return;
  const report = {
    productId: product.id,
    storeId: store.id,
    observedAt: getBrasiliaDate(services.clock.getTime()),
    unitPriceCents,
    reason: "wrongPrice",
  };
  for (const userId of reporterIds)
    await runUserOperation(services, {
      userId,
      name: "reportPrice",
      input: report,
    });
}
