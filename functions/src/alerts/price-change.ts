import type { DatedPrice } from "@notinha/domain/prices/price";
import type { StoreSummary } from "@notinha/domain/stores/store";

/** A visible, current observation that became the latest price of a product at a store. */
export type PriceChange = DatedPrice & {
  observationId: string;
  productId: string;
  store: StoreSummary;
  /** The store's latest visible price before this one. */
  previousPrice: DatedPrice | null;
};
