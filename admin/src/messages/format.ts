import type { LocalDate } from "@notinha/domain/primitives";
import type { SaleUnit } from "@notinha/domain/products/product";

import { LANGUAGE } from "./messages";

const UNIT_SUFFIXES = { un: "", kg: "/kg", l: "/L" };

const priceFormat = new Intl.NumberFormat(LANGUAGE, {
  style: "currency",
  currency: "BRL",
});
const changeFormat = new Intl.NumberFormat(LANGUAGE, {
  style: "percent",
  signDisplay: "exceptZero",
});
const distanceFormat = new Intl.NumberFormat(LANGUAGE, {
  style: "unit",
  unit: "kilometer",
  maximumSignificantDigits: 2,
});
// A date without a time parses as midnight UTC.
const dateFormat = new Intl.DateTimeFormat(LANGUAGE, {
  day: "numeric",
  month: "short",
  timeZone: "UTC",
});
const timestampFormat = new Intl.DateTimeFormat(LANGUAGE, {
  dateStyle: "short",
  timeStyle: "short",
});

export function formatPrice(cents: number, unit: SaleUnit = "un"): string {
  return priceFormat.format(cents / 100) + UNIT_SUFFIXES[unit];
}

export function formatChange(cents: number, referenceCents: number): string {
  return changeFormat.format(cents / referenceCents - 1);
}

export function formatDistance(meters: number): string {
  return distanceFormat.format(meters / 1000);
}

export function formatDate(date: LocalDate): string {
  return dateFormat.format(Date.parse(date));
}

export function formatTimestamp(timestamp: number): string {
  return timestampFormat.format(timestamp);
}
