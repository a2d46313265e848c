import { range } from "es-toolkit";

import { shiftMonth } from "../calendar";
import { type MonthlySpending, sumCategories } from "./monthly-spending";

const TREND_MONTH_COUNT = 6;

export type MonthTotal = { month: string; totalCents: number };

export function getMonthTotalCents(
  months: MonthlySpending[],
  month: string,
): number {
  return sumCategories(
    months.find((spending) => spending.month === month)?.categoryCents ?? {},
  );
}

/**
 * Returns six consecutive months that include `selectedMonth`, oldest first. They end at the newest of
 * `months` whenever they can, so that selecting a bar does not move the chart.
 */
export function getSpendingTrend(
  months: MonthlySpending[],
  selectedMonth: string,
): MonthTotal[] {
  const newestMonth = months[0]?.month ?? selectedMonth;
  const isRecent = selectedMonth > shiftMonth(newestMonth, -TREND_MONTH_COUNT);
  const lastMonth = isRecent ? newestMonth : selectedMonth;
  return range(1 - TREND_MONTH_COUNT, 1).map((offset) => {
    const month = shiftMonth(lastMonth, offset);
    return { month, totalCents: getMonthTotalCents(months, month) };
  });
}
