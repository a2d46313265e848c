import fc from "fast-check";

import { addLocalDays, countDaysBetween, getBrasiliaDate } from "../calendar";

test.each([
  ["2027-04-01T02:59:59Z", "2027-03-31"],
  ["2027-04-01T03:00:00Z", "2027-04-01"],
])("%s is on %s in Brasília", (isoTime, expected) => {
  expect(getBrasiliaDate(Date.parse(isoTime))).toBe(expected);
});

test("counting days reverses adding them", () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(
        countDaysBetween("2027-01-10", addLocalDays("2027-01-10", dayCount)),
      ).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
