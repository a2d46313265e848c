import { milliseconds } from "date-fns";
import { mean, sortBy, sumBy, windowed } from "es-toolkit";
import { z } from "zod";

import { getBrasiliaDayStart } from "../calendar";
import type { HistoryPoint } from "./history";
import type { DatedPrice } from "./price";

const DAY_MS = milliseconds({ days: 1 });
/** A chart whose ends differ by less looks flat. */
const MAX_FLAT_CHART_CHANGE = 0.05;

export const trendSchema = z.object({
  percent: z.int(),
  /** The span from the first to the last price that the trend comes from. */
  dayCount: z.int().positive(),
});
export type Trend = z.infer<typeof trendSchema>;

/** Spreads each change between a store's consecutive prices over the days between them, as a logarithmic rate. */
function listRatesByDay(pricesByStore: DatedPrice[][]): Map<number, number[]> {
  const ratesByDay = new Map<number, number[]>();
  for (const prices of pricesByStore) {
    for (const [from, to] of windowed(sortBy(prices, ["observedAt"]), 2)) {
      if (!from || !to) continue;
      const startTime = getBrasiliaDayStart(from.observedAt);
      const endTime = getBrasiliaDayStart(to.observedAt);
      const rate =
        Math.log(to.unitPriceCents / from.unitPriceCents) /
        ((endTime - startTime) / DAY_MS);
      for (let time = startTime; time < endTime; time += DAY_MS) {
        const rates = ratesByDay.get(time) ?? [];
        rates.push(rate);
        ratesByDay.set(time, rates);
      }
    }
  }
  return ratesByDay;
}

/** True when the chart visibly moves another way, which happens when its ends come from different stores. */
function contradictsChart(percent: number, points: HistoryPoint[]): boolean {
  const [first, last] = [points[0], points.at(-1)];
  const change = first && last ? last.medianCents / first.medianCents - 1 : 0;
  return (
    Math.abs(change) > MAX_FLAT_CHART_CHANGE &&
    Math.sign(change) !== Math.sign(percent)
  );
}

/**
 * Chains the mean daily change of the stores' own prices, so that a difference between stores is no change.
 * Returns null when no store has prices on two days, or when the result contradicts the chart of `points`.
 */
export function getTrend(
  pricesByStore: DatedPrice[][],
  points: HistoryPoint[],
): Trend | null {
  const ratesByDay = listRatesByDay(pricesByStore);
  if (ratesByDay.size === 0) return null;
  const ratio = Math.exp(sumBy([...ratesByDay.values()], mean));
  const percent = Math.round(ratio * 100) - 100;
  if (contradictsChart(percent, points)) return null;
  const times = [...ratesByDay.keys()];
  const dayCount = (Math.max(...times) - Math.min(...times)) / DAY_MS + 1;
  return { percent, dayCount };
}
