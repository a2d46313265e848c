import type { LocalDate } from "../primitives";
import { isCurrentPrice, type Price } from "./price";

const MAX_LOW_RATIO = 1.1;
const MAX_MEDIUM_RATIO = 1.25;

export type PriceLevel = "cheapest" | "low" | "medium" | "high" | "stale";

/** Grades a price against `cheapestPrice`, the lowest current one nearby. Every store that ties with it is cheapest. */
export function getPriceLevel(
  price: Price,
  cheapestPrice: Price | null,
  today: LocalDate,
): PriceLevel {
  if (!cheapestPrice || !isCurrentPrice(price, today)) return "stale";
  const ratio = price.unitPriceCents / cheapestPrice.unitPriceCents;
  if (ratio <= 1) return "cheapest";
  if (ratio <= MAX_LOW_RATIO) return "low";
  return ratio <= MAX_MEDIUM_RATIO ? "medium" : "high";
}
