import { priceCentsSchema, quantitySchema } from "./primitives";

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}((\.\d{3})+,|(,\d{3})+\.)\d+$/;

/** Parses `1,5`, `1.5`, `1.234,50` or `1,234.50`. A single separator is always the decimal one. */
function parseDecimal(text: string): number | null {
  const digits = text.replace(/\s/g, "");
  if (!DECIMAL_PATTERN.test(digits) && !GROUPED_DECIMAL_PATTERN.test(digits))
    return null;
  return Number(digits.replace(/[.,](?=.*[.,])/g, "").replace(",", "."));
}

/** Returns null when `text` is not a quantity within the limits. */
export function parseQuantityInput(text: string): number | null {
  return quantitySchema.safeParse(parseDecimal(text)).data ?? null;
}

/** Returns centavos, or null when `text` is not a price within the limits or has a third decimal. */
export function parsePriceInput(text: string): number | null {
  const reais = parseDecimal(text.replace(/r\$/i, ""));
  if (reais === null || /[.,]\d{3,}\s*$/.test(text)) return null;
  return priceCentsSchema.safeParse(Math.round(reais * 100)).data ?? null;
}
