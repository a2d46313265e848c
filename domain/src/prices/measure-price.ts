import type { ProductSummary, SaleUnit } from "../products/product";

type MeasuredProduct = Pick<ProductSummary, "unit" | "size">;

/** The price of one kilogram, one litre or one piece. */
type MeasurePrice = { cents: number; unit: SaleUnit };

const MEASURES = {
  g: { unit: "kg", amount: 1000 },
  ml: { unit: "l", amount: 1000 },
  un: { unit: "un", amount: 1 },
} as const;

/** Returns what the product is compared by, or null when the content of its pack is unknown. */
export function getMeasureUnit({
  unit,
  size,
}: MeasuredProduct): SaleUnit | null {
  if (unit !== "un") return unit;
  return size && MEASURES[size.unit].unit;
}

export function getMeasurePrice(
  { unit, size }: MeasuredProduct,
  unitPriceCents: number,
): MeasurePrice | null {
  if (unit !== "un") return { cents: unitPriceCents, unit };
  if (!size) return null;
  const measure = MEASURES[size.unit];
  return {
    cents: Math.round((unitPriceCents * measure.amount) / size.amount),
    unit: measure.unit,
  };
}
