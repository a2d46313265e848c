import { range, sumBy, uniqBy, windowed } from "es-toolkit";

import { addLocalDays, countDaysBetween } from "../calendar";
import type { LocalDate } from "../primitives";
import type { ProductHistory } from "./purchase-history";

const WINDOW_DAY_COUNT = 365;
/** With fewer products, one promotion would decide the figure. */
export const MIN_INFLATION_PRODUCT_COUNT = 8;
const MIN_SPAN_DAY_COUNT = 28;
/** A larger step between two purchases is a misreading or another pack. */
const MAX_PRICE_RATIO = 3;

export type PersonalInflation = {
  /** 0.042 for a rise of 4.2%. */
  rate: number;
  dayCount: number;
  productCount: number;
  /** The index on each measured day, starting at 1. */
  levels: number[];
};

/** The days between two purchases of a product, counted from the start of the window. */
type Interval = {
  productKey: string;
  startDay: number;
  endDay: number;
  dailyLogRate: number;
  dailySpendingCents: number;
};

function listIntervals(
  { key, purchases }: ProductHistory,
  firstDate: LocalDate,
): Interval[] {
  const datedPurchases = uniqBy(
    purchases.filter(({ date }) => date >= firstDate),
    ({ date }) => date,
  );
  // One weight for all of a product's intervals, so that a promotion and its end cancel out.
  const dailySpendingCents =
    sumBy(
      datedPurchases.slice(1),
      ({ qty, unitPriceCents }) => qty * unitPriceCents,
    ) /
    countDaysBetween(
      datedPurchases.at(-1)?.date ?? firstDate,
      datedPurchases[0]?.date ?? firstDate,
    );
  return windowed(datedPurchases, 2).flatMap(([later, earlier]) => {
    if (!later || !earlier) return [];
    const logRate = Math.log(later.unitPriceCents / earlier.unitPriceCents);
    if (Math.abs(logRate) > Math.log(MAX_PRICE_RATIO)) return [];
    const startDay = countDaysBetween(firstDate, earlier.date);
    const endDay = countDaysBetween(firstDate, later.date);
    return {
      productKey: key,
      startDay,
      endDay,
      dailyLogRate: logRate / (endDay - startDay),
      dailySpendingCents,
    };
  });
}

/**
 * A repeat-purchase index over the last year: each day's change is the mean change of the products bought both before
 * and after it, weighted by the spending on them. Returns null without enough repeat purchases.
 */
export function measureInflation(
  products: ProductHistory[],
  today: LocalDate,
): PersonalInflation | null {
  const firstDate = addLocalDays(today, -WINDOW_DAY_COUNT);
  const intervals = products.flatMap((history) =>
    listIntervals(history, firstDate),
  );
  const days = range(WINDOW_DAY_COUNT)
    .map((day) =>
      intervals.filter(
        ({ startDay, endDay }) => startDay <= day && day < endDay,
      ),
    )
    .filter(
      (dayIntervals) => dayIntervals.length >= MIN_INFLATION_PRODUCT_COUNT,
    );
  if (days.length < MIN_SPAN_DAY_COUNT) return null;

  let level = 1;
  const levels = [level];
  for (const dayIntervals of days) {
    level *= Math.exp(
      sumBy(
        dayIntervals,
        ({ dailyLogRate, dailySpendingCents }) =>
          dailyLogRate * dailySpendingCents,
      ) / sumBy(dayIntervals, ({ dailySpendingCents }) => dailySpendingCents),
    );
    levels.push(level);
  }
  const productCount = new Set(days.flat().map(({ productKey }) => productKey))
    .size;
  return { rate: level - 1, dayCount: days.length, productCount, levels };
}
