import { countDaysBetween } from "@notinha/domain/calendar";
import type { HistoryPoint } from "@notinha/domain/prices/history";
import type { LocalDate } from "@notinha/domain/primitives";
import { minBy, range } from "es-toolkit";

const MAX_TICK_INTERVAL_COUNT = 3;
const TICK_STEP_MULTIPLIERS = [1, 2, 5];

export type ChartPoint = HistoryPoint & { x: number; y: number };

export type ChartLayout = {
  points: ChartPoint[];
  /** Runs of consecutive days. A day without a price ends a run. */
  segments: ChartPoint[][];
  ticks: { cents: number; y: number }[];
};

type ChartFrame = {
  firstDate: LocalDate;
  dayCount: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
};

/** Returns three or four round amounts, ascending, whose range contains `lowestCents` and `highestCents`. */
export function listTickAmounts(
  lowestCents: number,
  highestCents: number,
): number[] {
  for (let magnitude = 10; ; magnitude *= 10) {
    for (const step of TICK_STEP_MULTIPLIERS.map(
      (multiplier) => multiplier * magnitude,
    )) {
      const firstIndex = Math.ceil(lowestCents / step) - 1;
      const lastIndex = Math.max(
        Math.ceil(highestCents / step),
        firstIndex + 2,
      );
      if (lastIndex - firstIndex <= MAX_TICK_INTERVAL_COUNT)
        return range(firstIndex, lastIndex + 1).map((index) => index * step);
    }
  }
}

function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (
      segment &&
      previous &&
      countDaysBetween(previous.date, point.date) === 1
    )
      segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** `historyPoints` are oldest first, and not empty. */
export function createChartLayout(
  historyPoints: HistoryPoint[],
  { firstDate, dayCount, left, right, top, bottom }: ChartFrame,
): ChartLayout {
  const amounts = historyPoints.map(({ medianCents }) => medianCents);
  const tickAmounts = listTickAmounts(
    Math.min(...amounts),
    Math.max(...amounts),
  );
  const [minCents, maxCents] = [
    Math.min(...tickAmounts),
    Math.max(...tickAmounts),
  ];
  const getY = (cents: number) =>
    bottom - ((cents - minCents) / (maxCents - minCents)) * (bottom - top);
  const getX = (date: LocalDate) =>
    left +
    (countDaysBetween(firstDate, date) / (dayCount - 1)) * (right - left);
  const points = historyPoints.map((point) => ({
    ...point,
    x: getX(point.date),
    y: getY(point.medianCents),
  }));
  return {
    points,
    segments: splitAtGaps(points),
    ticks: tickAmounts.map((cents) => ({ cents, y: getY(cents) })),
  };
}

export function findNearestPoint(
  points: ChartPoint[],
  x: number,
): ChartPoint | null {
  return minBy(points, (point) => Math.abs(point.x - x)) ?? null;
}
