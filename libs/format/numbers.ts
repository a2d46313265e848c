import type { Language } from "@notinha/domain/primitives";
import { toDisplayMeasure } from "@notinha/domain/products/pack-size";
import type { PackSize, SaleUnit } from "@notinha/domain/products/product";
import type { LocationPrecision } from "@notinha/domain/stores/store";
import { memoize } from "es-toolkit";

import { i18n } from "../i18n/i18n";

export const CURRENCY_SYMBOL = "R$";
const CENTS_PER_REAL = 100;
const NO_BREAK_SPACE = "\u00A0";
const UNIT_SYMBOLS = { un: "un", kg: "kg", l: "L" };

// Constructing a NumberFormat takes milliseconds on Hermes, and a list formats hundreds of prices.
const getNumberFormats = memoize((language: Language) => ({
  amount: new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  }),
  decimal: new Intl.NumberFormat(language, { maximumFractionDigits: 3 }),
}));

/** Formats with up to three decimals: "1,235". */
export function formatNumber(language: Language, value: number): string {
  return getNumberFormats(language).decimal.format(value);
}

/** Formats money without its symbol: "1.234,50". */
export function formatAmount(language: Language, cents: number): string {
  return getNumberFormats(language).amount.format(Math.round(cents) / 100);
}

/** "R$ 17,89", or "−R$ 1,99" for a negative amount. */
export function formatPrice(language: Language, cents: number): string {
  const sign = cents < 0 ? "−" : "";
  return (
    sign +
    CURRENCY_SYMBOL +
    NO_BREAK_SPACE +
    formatAmount(language, Math.abs(cents))
  );
}

/** Round estimates before subtracting them, so that the amounts on a screen add up. */
export function roundToReais(cents: number): number {
  return Math.round(cents / CENTS_PER_REAL) * CENTS_PER_REAL;
}

/** "R$ 241". */
export function formatWholeReais(language: Language, cents: number): string {
  const reais = formatNumber(language, roundToReais(cents) / CENTS_PER_REAL);
  return CURRENCY_SYMBOL + NO_BREAK_SPACE + reais;
}

export function markApproximate(amount: string): string {
  return `≈${NO_BREAK_SPACE}${amount}`;
}

/** An estimated total: "≈ R$ 241". */
export function formatEstimate(language: Language, cents: number): string {
  return markApproximate(formatWholeReais(language, cents));
}

/** "/kg" or "/L", and nothing for a pack. */
export function formatUnitSuffix(unit: SaleUnit): string {
  return unit === "un" ? "" : `/${UNIT_SYMBOLS[unit]}`;
}

/** "R$ 9,98/kg", or "R$ 17,89" for a pack. */
export function formatUnitPrice(
  language: Language,
  cents: number,
  unit: SaleUnit,
): string {
  return formatPrice(language, cents) + formatUnitSuffix(unit);
}

/** The price of one kilogram, litre or piece of a pack: "R$ 35,78/kg". */
export function formatPricePerMeasure(
  language: Language,
  packPriceCents: number,
  size: PackSize,
): string {
  if (size.unit === "un")
    return `${formatPrice(language, packPriceCents / size.amount)}/${UNIT_SYMBOLS.un}`;
  return formatUnitPrice(
    language,
    (packPriceCents * 1000) / size.amount,
    size.unit === "g" ? "kg" : "l",
  );
}

function formatMeasure(
  language: Language,
  value: number,
  symbol: string,
): string {
  return formatNumber(language, value) + NO_BREAK_SPACE + symbol;
}

/** "2" for packs, and "1,235 kg" otherwise. */
export function formatQuantity(
  language: Language,
  quantity: number,
  unit: SaleUnit,
): string {
  return unit === "un"
    ? formatNumber(language, quantity)
    : formatMeasure(language, quantity, UNIT_SYMBOLS[unit]);
}

/** "500 g", "1,5 L" or "12 un". */
export function formatPackSize(language: Language, size: PackSize): string {
  const { value, symbol } = toDisplayMeasure(size);
  return formatMeasure(language, value, symbol);
}

/** "850 m" or "2,1 km". An approximate location gives "~2 km", and one known only by its city gives no figure. */
export function formatDistance(
  language: Language,
  meters: number,
  precision: LocationPrecision = "exact",
): string {
  if (precision === "city")
    return i18n.t("format.inTheCity", { lng: language });
  if (precision !== "exact")
    return `~${formatMeasure(language, Math.max(1, Math.round(meters / 1000)), "km")}`;
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? formatMeasure(language, roundedMeters, "m")
    : formatMeasure(language, Math.round(meters / 100) / 10, "km");
}

/** "+4,2%" or "−30%". */
export function formatChangeRate(
  language: Language,
  rate: number,
  fractionDigitCount = 0,
): string {
  const percent = Number((100 * rate).toFixed(fractionDigitCount));
  const sign = percent === 0 ? "" : percent > 0 ? "+" : "−";
  return `${sign}${formatNumber(language, Math.abs(percent))}%`;
}
