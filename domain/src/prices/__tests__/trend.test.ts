import { addLocalDays } from "../../calendar";
import { getDailyMedians } from "../history";
import { getTrend } from "../trend";

/** Each store is a map from a day's index to its price. */
function getStoresTrend(...stores: Record<number, number>[]) {
  const pricesByStore = stores.map((store) =>
    Object.entries(store).map(([dayIndex, unitPriceCents]) => ({
      observedAt: addLocalDays("2027-01-01", Number(dayIndex)),
      unitPriceCents,
    })),
  );
  return getTrend(pricesByStore, getDailyMedians(pricesByStore.flat()));
}

test("one price at each of two stores is no trend", () => {
  expect(getStoresTrend({ 0: 300 }, { 1: 450 })).toBeNull();
});

test("one store's trend is from its first price to its last, over that span", () => {
  expect(getStoresTrend({ 0: 3300, 5: 3300, 9: 3300, 12: 2500 })).toEqual({
    percent: -24,
    dayCount: 12,
  });
});

test("stores that rise together count once", () => {
  expect(getStoresTrend({ 0: 1000, 10: 1100 }, { 0: 2000, 10: 2200 })).toEqual({
    percent: 10,
    dayCount: 10,
  });
});

test("the changes of stores that follow each other are chained", () => {
  expect(getStoresTrend({ 0: 1000, 10: 1100 }, { 10: 2000, 20: 2200 })).toEqual(
    {
      percent: 21,
      dayCount: 20,
    },
  );
});

test("unchanged prices are stable", () => {
  expect(getStoresTrend({ 0: 1000, 7: 1000 })).toEqual({
    percent: 0,
    dayCount: 7,
  });
});

test("a chart that falls only because a cheaper store appears has no trend", () => {
  expect(
    getStoresTrend({ 0: 3300, 5: 3300 }, { 6: 2500, 12: 2500 }),
  ).toBeNull();
});
