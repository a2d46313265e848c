import { MAX_PRICE_CENTS } from "@notinha/domain/primitives";
import fc from "fast-check";

import {
  createChartLayout,
  findNearestPoint,
  listTickAmounts,
} from "../chart-layout";

function createLayoutForDays(days: number[]) {
  const points = days.map((day) => ({
    date: `2027-03-0${day}`,
    medianCents: 500,
    storeCount: 1,
  }));
  return createChartLayout(points, {
    firstDate: "2027-03-01",
    dayCount: 9,
    left: 0,
    right: 80,
    top: 0,
    bottom: 100,
  });
}

test("a day without a price leaves a gap in the line", () => {
  const { segments } = createLayoutForDays([1, 2, 3, 5, 8, 9]);

  expect(segments.map((segment) => segment.map(({ x }) => x))).toEqual([
    [0, 10, 20],
    [40],
    [70, 80],
  ]);
});

test("a touch in a gap selects the nearest day with a price", () => {
  expect(findNearestPoint(createLayoutForDays([1, 9]).points, 45)?.date).toBe(
    "2027-03-09",
  );
});

test("the axis has three or four ticks that contain every price and are never negative", () => {
  const amount = fc.integer({ min: 1, max: MAX_PRICE_CENTS });
  const property = fc.property(amount, amount, (first, second) => {
    const [lowestCents, highestCents] = [
      Math.min(first, second),
      Math.max(first, second),
    ];

    const ticks = listTickAmounts(lowestCents, highestCents);

    expect([3, 4]).toContain(ticks.length);
    expect(Math.min(...ticks)).toBeGreaterThanOrEqual(0);
    expect(Math.min(...ticks)).toBeLessThanOrEqual(lowestCents);
    expect(Math.max(...ticks)).toBeGreaterThanOrEqual(highestCents);
  });
  fc.assert(property, { seed: 1 });
});
