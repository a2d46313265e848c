import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  lightFormat,
  parseISO,
} from "date-fns";

import type { LocalDate } from "./primitives";

// Brasília has had no daylight saving time since 2019, and Hermes cannot resolve named time zones.
const BRASILIA_UTC_OFFSET = "-03:00";
const BRASILIA_OFFSET_MS = Date.parse(
  `1970-01-01T00:00:00${BRASILIA_UTC_OFFSET}`,
);

export function getBrasiliaDate(timestamp: number): LocalDate {
  return new Date(timestamp - BRASILIA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the timestamp of 00:00 on `date` in Brasília. */
export function getBrasiliaDayStart(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00${BRASILIA_UTC_OFFSET}`);
}

export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function getBrasiliaMonth(timestamp: number): string {
  return getMonth(getBrasiliaDate(timestamp));
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), "yyyy-MM");
}

export function getLastDateOfMonth(month: string): LocalDate {
  return addLocalDays(`${shiftMonth(month, 1)}-01`, -1);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return lightFormat(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

export function countDaysBetween(
  earlierDate: LocalDate,
  laterDate: LocalDate,
): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}
