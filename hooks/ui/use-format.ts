import type { Language, LocalDate } from "@notinha/domain/primitives";
import type { LocationPrecision } from "@notinha/domain/stores/store";
import { partial } from "es-toolkit";
import { useMemo } from "react";

import {
  type DateStyle,
  formatAge,
  formatDate,
  formatTimestamp,
} from "@/libs/format/dates";
import {
  formatAmount,
  formatChangeRate,
  formatDistance,
  formatEstimate,
  formatNumber,
  formatPackSize,
  formatPrice,
  formatPricePerMeasure,
  formatQuantity,
  formatUnitPrice,
  formatWholeReais,
} from "@/libs/format/numbers";
import { useServices } from "@/services/services-context";

import { useLanguage } from "./use-language";
import { useToday } from "../core/use-today";

function createFormatters(
  language: Language,
  today: LocalDate,
  getTime: () => number,
) {
  return {
    formatNumber: partial(formatNumber, language),
    formatAmount: partial(formatAmount, language),
    formatChangeRate: (rate: number, fractionDigitCount?: number) =>
      formatChangeRate(language, rate, fractionDigitCount),
    formatPrice: partial(formatPrice, language),
    formatWholeReais: partial(formatWholeReais, language),
    formatEstimate: partial(formatEstimate, language),
    formatUnitPrice: partial(formatUnitPrice, language),
    formatPricePerMeasure: partial(formatPricePerMeasure, language),
    formatQuantity: partial(formatQuantity, language),
    formatPackSize: partial(formatPackSize, language),
    formatDistance: (meters: number, precision?: LocationPrecision) =>
      formatDistance(language, meters, precision),
    formatDate: (date: LocalDate, style?: DateStyle) =>
      formatDate(language, date, style),
    formatAge: (date: LocalDate) => formatAge(language, date, today),
    formatTimestamp: (timestamp: number) =>
      formatTimestamp(language, timestamp, getTime()),
  };
}

type Formatters = ReturnType<typeof createFormatters>;

/** The functions of `libs/format`, bound to the current language and date. */
export function useFormat(): Formatters {
  const language = useLanguage();
  const today = useToday();
  const { clock } = useServices();
  return useMemo(
    () => createFormatters(language, today, clock.getTime),
    [language, today, clock],
  );
}
