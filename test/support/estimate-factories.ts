import { addLocalDays } from "@notinha/domain/calendar";
import type { ItemOption } from "@notinha/domain/estimates/item-estimator";
import type { FittedStoreLevel } from "@notinha/domain/estimates/store-level";
import type { ProductSummary } from "@notinha/domain/products/product";

export const ESTIMATE_DATE = "2027-03-20";

export function buildLineProduct(id: string): ProductSummary {
  return {
    id,
    canonicalName: id,
    barcode: null,
    brand: null,
    unit: "un",
    imageUrl: null,
    category: "pantry",
    size: null,
    kind: null,
  };
}

type PriceRow = [storeId: string, unitPriceCents: number, ageInDays?: number];

export function buildOption(productId: string, rows: PriceRow[]): ItemOption {
  return {
    product: buildLineProduct(productId),
    quantity: 1,
    prices: rows.map(([id, unitPriceCents, ageInDays = 0]) => ({
      store: { id },
      unitPriceCents,
      discountCents: 0,
      observedAt: addLocalDays(ESTIMATE_DATE, -ageInDays),
      isEdited: false,
    })),
  };
}

/** `level` is 1 for a typical store. */
export function buildLevel(level: number, priceCount = 100): FittedStoreLevel {
  return {
    logRatio: Math.log(level),
    standardError: 0.02,
    priceCount,
    categories: {},
  };
}
