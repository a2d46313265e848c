import { isPurchaseMinutesAgo } from "../recent-purchase";

const NOW = new Date(2027, 2, 20, 0, 5).getTime();

test.each([
  ["ten minutes ago, before midnight", "2027-03-19", "23:55:00", true],
  ["an hour ago", "2027-03-19", "23:05:00", false],
  ["a day ago at this time", "2027-03-19", "00:04:00", false],
  ["on a till that runs ahead", "2027-03-20", "00:08", true],
  ["at an unread time", "2027-03-20", null, false],
])("a purchase %s", (_case, date, time, expected) => {
  expect(isPurchaseMinutesAgo(date, time, NOW)).toBe(expected);
});
