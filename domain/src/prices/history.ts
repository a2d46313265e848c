import { groupBy, median } from "es-toolkit";
import { z } from "zod";

import { addLocalDays } from "../calendar";
import {
  type LocalDate,
  localDateSchema,
  priceCentsSchema,
} from "../primitives";
import type { DatedPrice, Price } from "./price";

export const HISTORY_DAY_COUNTS = [30, 90, 365] as const;
export const historyDayCountSchema = z.literal(HISTORY_DAY_COUNTS);
export type HistoryDayCount = z.infer<typeof historyDayCountSchema>;

export const historyPointSchema = z.object({
  date: localDateSchema,
  medianCents: priceCentsSchema,
  storeCount: z.int().positive(),
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

/** Returns the shortest period that contains one of `prices`, or the shortest of all when none does. */
export function getInitialDayCount(
  prices: DatedPrice[],
  today: LocalDate,
): HistoryDayCount {
  return (
    HISTORY_DAY_COUNTS.find((dayCount) => {
      const firstDate = addLocalDays(today, 1 - dayCount);
      return prices.some(({ observedAt }) => observedAt >= firstDate);
    }) ?? HISTORY_DAY_COUNTS[0]
  );
}

export function getMedianCents(
  prices: Pick<Price, "unitPriceCents">[],
): number {
  return Math.round(median(prices.map(({ unitPriceCents }) => unitPriceCents)));
}

/** `dayPrices` has each store's last visible price of each day. Returns one point for each date, oldest first. */
export function getDailyMedians(dayPrices: DatedPrice[]): HistoryPoint[] {
  return Object.entries(groupBy(dayPrices, ({ observedAt }) => observedAt))
    .map(([date, prices]) => ({
      date,
      medianCents: getMedianCents(prices),
      storeCount: prices.length,
    }))
    .sort((first, second) => first.date.localeCompare(second.date));
}
