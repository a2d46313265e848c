import type { ProductSummary } from "../products/product";

type MeasuredProduct = Pick<ProductSummary, "unit" | "size">;

/** The price of one kilogram or one litre. */
export type MeasurePrice = { cents: number; unit: "kg" | "l" };

const MEASURE_UNITS = { g: "kg", ml: "l", un: null } as const;

/** Returns null for a product whose weight or volume is unknown. */
export function getMeasureUnit({
  unit,
  size,
}: MeasuredProduct): MeasurePrice["unit"] | null {
  if (unit !== "un") return unit;
  return size ? MEASURE_UNITS[size.unit] : null;
}

export function getMeasurePrice(
  product: MeasuredProduct,
  unitPriceCents: number,
): MeasurePrice | null {
  const unit = getMeasureUnit(product);
  if (!unit) return null;
  const measureCount =
    product.unit === "un" && product.size ? product.size.amount / 1000 : 1;
  return { cents: Math.round(unitPriceCents / measureCount), unit };
}
