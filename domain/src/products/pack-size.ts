import type { PackSize } from "./product";

const BASE_UNITS_PER_MEASURE = 1000;

export function areSizesEqual(
  first: PackSize | null,
  second: PackSize | null,
): boolean {
  return first?.unit === second?.unit && first?.amount === second?.amount;
}

/** Returns a size in the unit that it is written in: kilograms and litres from 1,000 g and ml. */
export function toDisplayMeasure({ amount, unit }: PackSize): {
  value: number;
  symbol: string;
} {
  if (unit === "un" || amount < BASE_UNITS_PER_MEASURE)
    return { value: amount, symbol: unit };
  return {
    value: Math.round(amount) / BASE_UNITS_PER_MEASURE,
    symbol: unit === "g" ? "kg" : "L",
  };
}

/** Writes a size as a Brazilian label does: "395 g", "1,5 L", "12 un". */
export function formatPackSize(size: PackSize): string {
  const { value, symbol } = toDisplayMeasure(size);
  return `${String(value).replace(".", ",")} ${symbol}`;
}
