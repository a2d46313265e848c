import { groupBy, minBy, sortBy } from "es-toolkit";

import type { IndexedPrice } from "../prices/price";
import { type LocalDate, multiplyPrice } from "../primitives";
import type { ProductSummary } from "../products/product";
import type { CartLine } from "./cart-line";
import { isPriceSample } from "./price-sample";
import {
  createProductEstimator,
  type LeveledStore,
  type ProductEstimator,
} from "./product-estimator";

/** A product that typically costs at most this much more than the reference product is in its price class. */
const MAX_PRICE_CLASS_RATIO = 1.1;
/** A store where this many products were seen, and no cheap one, is taken to have none. */
const FULL_ASSORTMENT_PRODUCT_COUNT = 5;
/** Few of a store's products are ever seen, so the median of the stores' cheapest would be a premium brand. */
const REFERENCE_QUANTILE = 0.25;

/** A product that serves an item: the `quantity` that reaches the item's amount, and its latest price at each store. */
export type ItemOption = {
  product: ProductSummary;
  quantity: number;
  prices: (IndexedPrice & { store: { id: string } })[];
};

export type EstimatedLine = CartLine & { variance: number };

export type ItemEstimator = {
  /** A cheap product that stores commonly have, at its typical price. */
  typicalLine: Pick<CartLine, "product" | "unitPriceCents" | "totalCents">;
  estimateLine: (store: LeveledStore) => EstimatedLine;
};

type Candidate = ProductEstimator &
  Omit<ItemOption, "prices"> & {
    storeIds: string[];
    typicalTotalCents: number;
  };

function listCandidates(
  options: ItemOption[],
  storesById: Map<string, LeveledStore>,
  today: LocalDate,
): Candidate[] {
  return options.flatMap(({ product, quantity, prices }) => {
    const samples = prices.flatMap((price) => {
      const { unitPriceCents, observedAt } = price;
      const store = storesById.get(price.store.id);
      return store && isPriceSample(price, today)
        ? { unitPriceCents, observedAt, store }
        : [];
    });
    if (samples.length === 0) return [];
    const { typicalCents, estimatePrice } = createProductEstimator(
      samples,
      today,
    );
    return {
      typicalCents,
      estimatePrice,
      product,
      quantity,
      storeIds: samples.map(({ store }) => store.id),
      typicalTotalCents: quantity * typicalCents,
    };
  });
}

function estimateCandidate(
  { product, quantity, estimatePrice }: Candidate,
  store: LeveledStore,
): EstimatedLine {
  // Runs for every price of an area, where an object spread takes most of the request's time.
  const { unitPriceCents, variance, source, lastPrice } = estimatePrice(store);
  const totalCents = multiplyPrice(quantity, unitPriceCents);
  return {
    product,
    quantity,
    unitPriceCents,
    totalCents,
    source,
    lastPrice,
    variance,
  };
}

/**
 * An item costs the cheapest of the products seen at a store. A store where none was seen, or only a few premium
 * ones, is also taken to have the reference product. Returns null when no store has a usable price.
 */
export function createItemEstimator(
  options: ItemOption[],
  storesById: Map<string, LeveledStore>,
  today: LocalDate,
): ItemEstimator | null {
  const cheapestFirst = sortBy(listCandidates(options, storesById, today), [
    "typicalTotalCents",
  ]);
  const sightings = groupBy(
    cheapestFirst.flatMap((candidate) =>
      candidate.storeIds.map((storeId) => ({ storeId, candidate })),
    ),
    ({ storeId }) => storeId,
  );
  const cheapestByStore = sortBy(
    Object.values(sightings).flatMap(([first]) => first?.candidate ?? []),
    ["typicalTotalCents"],
  );
  const reference =
    cheapestByStore[Math.floor(cheapestByStore.length * REFERENCE_QUANTILE)];
  if (!reference) return null;

  return {
    typicalLine: {
      product: reference.product,
      unitPriceCents: reference.typicalCents,
      totalCents: multiplyPrice(reference.quantity, reference.typicalCents),
    },
    estimateLine(store) {
      const seen = (sightings[store.id] ?? []).map(
        ({ candidate }) => candidate,
      );
      const referenceLine = estimateCandidate(reference, store);
      const lines = seen.map((candidate) =>
        estimateCandidate(candidate, store),
      );
      const isAssortmentKnown =
        seen.length >= FULL_ASSORTMENT_PRODUCT_COUNT ||
        (seen[0]?.typicalTotalCents ?? Infinity) <=
          reference.typicalTotalCents * MAX_PRICE_CLASS_RATIO;
      if (!isAssortmentKnown) lines.push(referenceLine);
      return minBy(lines, ({ totalCents }) => totalCents) ?? referenceLine;
    },
  };
}
