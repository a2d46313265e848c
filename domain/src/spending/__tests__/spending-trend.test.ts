import type { MonthlySpending } from "../monthly-spending";
import { getSpendingTrend } from "../spending-trend";

const MONTHS: MonthlySpending[] = [
  {
    month: "2027-02",
    receiptCount: 1,
    categoryCents: { meat: 700, dairy: 200 },
  },
  { month: "2026-12", receiptCount: 1, categoryCents: { meat: 500 } },
  { month: "2026-08", receiptCount: 1, categoryCents: { meat: 300 } },
];

test("the trend ends at the newest month and has a zero for each month without receipts", () => {
  expect(getSpendingTrend(MONTHS, "2026-12")).toEqual([
    { month: "2026-09", totalCents: 0 },
    { month: "2026-10", totalCents: 0 },
    { month: "2026-11", totalCents: 0 },
    { month: "2026-12", totalCents: 500 },
    { month: "2027-01", totalCents: 0 },
    { month: "2027-02", totalCents: 900 },
  ]);
});

test("the trend moves back to include an older selected month", () => {
  expect(getSpendingTrend(MONTHS, "2026-08").at(-1)).toEqual({
    month: "2026-08",
    totalCents: 300,
  });
});
