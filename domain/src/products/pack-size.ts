import type { PackSize } from "./product";

const BASE_UNITS_PER_MEASURE = 1000;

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
