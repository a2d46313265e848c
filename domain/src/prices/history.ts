import { groupBy, median } from "es-toolkit";
import { z } from "zod";

import { localDateSchema, priceCentsSchema } from "../primitives";
import type { Price } from "./price";

export const HISTORY_DAY_COUNTS = [30, 90, 365] as const;
export const historyDayCountSchema = z.literal(HISTORY_DAY_COUNTS);
export type HistoryDayCount = z.infer<typeof historyDayCountSchema>;

export const historyPointSchema = z.object({
  date: localDateSchema,
  medianCents: priceCentsSchema,
  storeCount: z.int().positive(),
});
export type HistoryPoint = z.infer<typeof historyPointSchema>;

/** The last visible price of one day at one store. */
export type DayPrice = Pick<Price, "unitPriceCents" | "observedAt">;

export function getMedianCents(
  prices: Pick<Price, "unitPriceCents">[],
): number {
  return Math.round(median(prices.map(({ unitPriceCents }) => unitPriceCents)));
}

/** Returns one point for each date that has a price, oldest first. */
export function getDailyMedians(dayPrices: DayPrice[]): HistoryPoint[] {
  return Object.entries(groupBy(dayPrices, ({ observedAt }) => observedAt))
    .map(([date, prices]) => ({
      date,
      medianCents: getMedianCents(prices),
      storeCount: prices.length,
    }))
    .sort((first, second) => first.date.localeCompare(second.date));
}
