import type { Observation } from "@notinha/domain/prices/observation";
import type { DatedPrice } from "@notinha/domain/prices/price";

/** A visible, current, unedited observation that became the latest price of a product at a store. */
export type PriceChange = Observation & {
  /** The store's latest such price before this one. */
  previousPrice: DatedPrice | null;
};
