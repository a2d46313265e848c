import { countDaysBetween } from "@notinha/domain/calendar";
import type { LocalDate } from "@notinha/domain/primitives";
import { upperFirst } from "es-toolkit";

import { useToday } from "../core/use-today";
import { useFormat } from "../ui/use-format";

const YEAR_LENGTH = 4;

/** Gives "Hoje", "Ontem", "8 jan", or "8 jan 2025" for another year. */
export function useFormatPurchaseDate(): (date: LocalDate) => string {
  const today = useToday();
  const { formatAge, formatDate } = useFormat();
  return (date) => {
    const dayCount = countDaysBetween(date, today);
    if (dayCount === 0 || dayCount === 1) return upperFirst(formatAge(date));
    const isThisYear = date.startsWith(today.slice(0, YEAR_LENGTH));
    return formatDate(date, isThisYear ? "short" : "medium");
  };
}
