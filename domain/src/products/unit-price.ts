import type { PackSize, ProductSummary } from "./product";

const BASE_UNITS_PER_MEASURE = 1000;

export type MeasurePrice = { cents: number; unit: "kg" | "l" | "un" };

/** Returns the price per kilogram, litre or counted unit, or null when the content of the pack is unknown. */
export function getMeasurePrice(
  unitPriceCents: number,
  { unit, size }: Pick<ProductSummary, "unit" | "size">,
): MeasurePrice | null {
  if (unit !== "un") return { cents: unitPriceCents, unit };
  if (!size) return null;
  if (size.unit === "un")
    return { cents: Math.round(unitPriceCents / size.amount), unit: "un" };
  return {
    cents: Math.round((unitPriceCents * BASE_UNITS_PER_MEASURE) / size.amount),
    unit: size.unit === "g" ? "kg" : "l",
  };
}

export function areSizesEqual(
  first: PackSize | null,
  second: PackSize | null,
): boolean {
  return first?.unit === second?.unit && first?.amount === second?.amount;
}

/** Writes a size as a Brazilian label does: "395 g", "1,5 L", "12 un". */
export function formatPackSize({ amount, unit }: PackSize): string {
  const isLarge = unit !== "un" && amount >= BASE_UNITS_PER_MEASURE;
  const value = isLarge ? Math.round(amount) / BASE_UNITS_PER_MEASURE : amount;
  const largeUnit = unit === "g" ? "kg" : "L";
  return `${String(value).replace(".", ",")} ${isLarge ? largeUnit : unit}`;
}
