import { areTotalsAlike } from "../comparison";

test.each([
  { name: "within each other's range", totalCents: 24_700, expected: true },
  { name: "within only one's range", totalCents: 25_300, expected: false },
])("totals $name: alike is $expected", ({ totalCents, expected }) => {
  const buildRange = (cents: number) => ({
    totalCents: cents,
    minTotalCents: cents - 1_000,
    maxTotalCents: cents + 1_700,
  });

  expect(areTotalsAlike(buildRange(24_100), buildRange(totalCents))).toBe(
    expected,
  );
});
