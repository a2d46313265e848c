import { formatAge, formatDate, formatTimestamp } from "../dates";
import { getPersonInitials, getStoreInitials } from "../initials";
import { keepUnitsTogether } from "../keep-units-together";
import {
  formatDistance,
  formatPackSize,
  formatPrice,
  formatQuantity,
  formatUnitPrice,
} from "../numbers";

function replaceNoBreakSpaces(text: string): string {
  return text.replaceAll("\u00A0", " ");
}

test.each([
  ["pt", 123_450, "R$ 1.234,50"],
  ["en", 123_450, "R$ 1,234.50"],
  ["pt", 5, "R$ 0,05"],
  ["pt", -199, "−R$ 1,99"],
] as const)("in %s, %d centavos is %s", (language, cents, expected) => {
  expect(replaceNoBreakSpaces(formatPrice(language, cents))).toBe(expected);
});

test("a price by weight names its unit", () => {
  expect(replaceNoBreakSpaces(formatUnitPrice("pt", 2498, "kg"))).toBe(
    "R$ 24,98/kg",
  );
});

test("a weight keeps three decimals", () => {
  expect(replaceNoBreakSpaces(formatQuantity("pt", 0.125, "kg"))).toBe(
    "0,125 kg",
  );
});

test.each([
  [500, "g", "500 g"],
  [1500, "ml", "1,5 L"],
  [12, "un", "12 un"],
] as const)("a pack of %d %s is %s", (amount, unit, expected) => {
  expect(replaceNoBreakSpaces(formatPackSize("pt", { amount, unit }))).toBe(
    expected,
  );
});

test.each([
  [847, "exact", "850 m"],
  [996, "exact", "1 km"],
  [2140, "exact", "2,1 km"],
  [2140, "street", "~2 km"],
  [120, "neighborhood", "~1 km"],
  [2140, "city", "na cidade"],
] as const)("%d m at %s precision is %s", (meters, precision, expected) => {
  expect(replaceNoBreakSpaces(formatDistance("pt", meters, precision))).toBe(
    expected,
  );
});

test.each([
  ["2027-03-21", "hoje"],
  ["2027-03-20", "hoje"],
  ["2027-03-19", "ontem"],
  ["2027-03-10", "há 10 dias"],
  ["2026-12-20", "há 3 meses"],
  ["2024-09-01", "há 2 anos"],
])("on 20 March 2027, the age of %s is %s", (date, expected) => {
  expect(formatAge("pt", date, "2027-03-20")).toBe(expected);
});

test.each([
  ["pt", "2027-01-10", "short", "10 jan"],
  ["en", "2027-01-10", "short", "Jan 10"],
  ["pt", "2027-03", "monthYear", "março de 2027"],
] as const)(
  "in %s, %s in the %s style is %s",
  (language, date, style, expected) => {
    expect(formatDate(language, date, style)).toBe(expected);
  },
);

test("a time before midnight is yesterday's, even minutes later", () => {
  expect(
    formatTimestamp(
      "pt",
      new Date(2027, 2, 19, 23, 55).getTime(),
      new Date(2027, 2, 20, 0, 5).getTime(),
    ),
  ).toBe("Ontem, 23:55");
});

test.each([
  ["Mercado Boa Vista", "BV"],
  ["Supermercados BH", "BH"],
  ["Pão de Açúcar", "PA"],
  ["Supermercado", "SU"],
])("the initials of the store %s are %s", (name, expected) => {
  expect(getStoreInitials(name)).toBe(expected);
});

test.each([
  ["Ana Maria Souza", "AS"],
  ["érica", "É"],
  ["", ""],
])("the initials of the person %j are %j", (name, expected) => {
  expect(getPersonInitials(name)).toBe(expected);
});

test.each([
  ["Café 500 g", "Café 500\u00A0g"],
  ["Leite 1 L Integral", "Leite 1\u00A0L Integral"],
  ["2 maçãs e 3 mães", "2 maçãs e 3 mães"],
])("in %s, only a unit is joined to its number", (text, expected) => {
  expect(keepUnitsTogether(text)).toBe(expected);
});
