import { clamp, median } from "es-toolkit";

import { addLocalDays } from "../calendar";
import type { LocalDate } from "../primitives";
import type { ProductSummary, SaleUnit } from "../products/product";
import { getMeasurePrice, getMeasureUnit } from "./measure-price";
import { CURRENT_PRICE_DAY_COUNT, type DatedPrice } from "./price";

export const MAX_REFERENCE_DAY_COUNT = 30;
const MIN_REFERENCE_COUNT = 3;
/** Older purchases say more about inflation than about this price. */
const MAX_OWN_PRICE_DAY_COUNT = 90;
/** Within this ratio of the median a price is typical. */
const TYPICAL_RATIO = 0.05;

export type ShelfItem = Pick<ProductSummary, "unit" | "size">;

/** Unedited prices near the user: of the product itself, and of its kind for one kilogram, litre or piece. */
export type ShelfReferences = {
  productReferences: DatedPrice[];
  kindReferences: (DatedPrice & { unit: SaleUnit })[];
};

/** What a shelf price is compared with. `referenceCents` are per `unit` for a kind, and otherwise as the item is sold. */
export type ShelfBasis = {
  type: "product" | "kind" | "own";
  unit: SaleUnit;
  referenceCents: number[];
  dayCount: number;
};

function listRecentCents(
  prices: DatedPrice[],
  dayCount: number,
  today: LocalDate,
): number[] {
  const firstDate = addLocalDays(today, -dayCount);
  return prices
    .filter(({ observedAt }) => observedAt >= firstDate)
    .map(({ unitPriceCents }) => unitPriceCents);
}

/**
 * Returns the closest evidence that suffices: the product's nearby prices, then the user's last purchase of it,
 * then its kind's nearby prices. Current prices come before older ones. Returns null with too few of each.
 */
export function selectShelfBasis(
  item: ShelfItem,
  { productReferences, kindReferences }: ShelfReferences,
  ownPrice: DatedPrice | null,
  today: LocalDate,
): ShelfBasis | null {
  function findNearbyBasis(
    type: ShelfBasis["type"],
    unit: SaleUnit,
    prices: DatedPrice[],
  ): ShelfBasis | undefined {
    return [CURRENT_PRICE_DAY_COUNT, MAX_REFERENCE_DAY_COUNT]
      .map((dayCount) => {
        const referenceCents = listRecentCents(prices, dayCount, today);
        return { type, unit, referenceCents, dayCount };
      })
      .find(
        ({ referenceCents }) => referenceCents.length >= MIN_REFERENCE_COUNT,
      );
  }

  const productBasis = findNearbyBasis("product", item.unit, productReferences);
  if (productBasis) return productBasis;

  const dayCount = MAX_OWN_PRICE_DAY_COUNT;
  const referenceCents = listRecentCents(
    ownPrice ? [ownPrice] : [],
    dayCount,
    today,
  );
  if (referenceCents.length > 0)
    return { type: "own", unit: item.unit, referenceCents, dayCount };

  const measureUnit = getMeasureUnit(item);
  if (!measureUnit) return null;
  const measurePrices = kindReferences.filter(
    ({ unit }) => unit === measureUnit,
  );
  return findNearbyBasis("kind", measureUnit, measurePrices) ?? null;
}

export type ShelfVerdict = {
  grade: "good" | "typical" | "high";
  /** The shelf price in the unit of the basis. */
  comparedCents: number;
  /** How many of the references are higher. */
  higherCount: number;
  /** From 0 to 1 on a scale whose thirds are the grades. */
  scalePosition: number;
};

export function judgeShelfPrice(
  item: ShelfItem,
  priceCents: number,
  { type, referenceCents }: ShelfBasis,
): ShelfVerdict {
  const measurePrice =
    type === "kind" ? getMeasurePrice(item, priceCents) : null;
  const comparedCents = measurePrice?.cents ?? priceCents;
  const medianCents = median(referenceCents);
  const deviation =
    (comparedCents - medianCents) / (medianCents * TYPICAL_RATIO);
  const outerGrade = deviation < 0 ? "good" : "high";
  return {
    grade: Math.abs(deviation) < 1 ? "typical" : outerGrade,
    comparedCents,
    higherCount: referenceCents.filter((cents) => cents > comparedCents).length,
    // The typical third spans deviations from -1 to 1.
    scalePosition: clamp(0.5 + deviation / 6, 0, 1),
  };
}
