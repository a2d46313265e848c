import { MAX_PRICE_CENTS, MAX_QUANTITY, roundQuantity } from "../primitives";
import type { FieldAssignment } from "./assign-fields";
import { parseCents, parseNumber } from "./number-tokens";

export type Amounts = {
  qty: number;
  unitPriceCents: number;
  lineTotalCents: number;
};

const ROUNDED_FACTOR_COST = 3;

/** Returns the cost of the difference between the product and the total, or Infinity when no rounding explains it. */
export function getRoundingCost(
  { qty, unitPriceCents, lineTotalCents }: Amounts,
  quantityDecimalCount: number,
): number {
  const difference = Math.abs(qty * unitPriceCents - lineTotalCents);
  if (Number.isInteger(qty)) {
    if (difference === 0) return 0;
    // The printer may have rounded a price with more decimals, as in 3 for 10,00.
    return difference <= qty / 2 ? ROUNDED_FACTOR_COST : Infinity;
  }
  // Totals are rounded by some systems and truncated by others.
  if (difference < 1) return 0;
  const quantityError = 10 ** -Math.max(2, quantityDecimalCount) / 2;
  return difference <= 1 + quantityError * unitPriceCents
    ? ROUNDED_FACTOR_COST
    : Infinity;
}

/** Completes each pair of amounts with the third. */
export function deriveAmounts(
  { quantity, price }: FieldAssignment,
  totals: number[],
): Amounts[] {
  const quantities = quantity ? [parseNumber(quantity), 1] : [1];
  const prices = price
    ? [parseCents(price), Math.round(parseNumber(price) * 100)].slice(
        0,
        price.decimalCount > 2 ? 2 : 1,
      )
    : [];
  return [
    ...quantities.flatMap((qty) => [
      ...prices.flatMap((unitPriceCents) =>
        [
          Math.round(qty * unitPriceCents),
          Math.floor(qty * unitPriceCents),
          ...totals,
        ].map((lineTotalCents) => ({ qty, unitPriceCents, lineTotalCents })),
      ),
      ...totals.map((lineTotalCents) => ({
        qty,
        unitPriceCents: Math.round(lineTotalCents / qty),
        lineTotalCents,
      })),
    ]),
    ...prices.flatMap((unitPriceCents) =>
      totals.flatMap((lineTotalCents) => {
        const qty = roundQuantity(lineTotalCents / unitPriceCents);
        return [
          qty,
          roundQuantity(qty + 0.001),
          roundQuantity(qty - 0.001),
        ].map((value) => ({ qty: value, unitPriceCents, lineTotalCents }));
      }),
    ),
  ];
}

export function isWithinLimits({
  qty,
  unitPriceCents,
  lineTotalCents,
}: Amounts): boolean {
  return (
    qty >= 0.001 &&
    qty <= MAX_QUANTITY &&
    unitPriceCents > 0 &&
    unitPriceCents <= MAX_PRICE_CENTS &&
    lineTotalCents > 0
  );
}
