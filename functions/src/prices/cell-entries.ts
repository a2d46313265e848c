import type { DatedPrice, IndexedPrice } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import { milliseconds } from "date-fns";
import { memoize, range, sortBy, sumBy } from "es-toolkit";

import type { CellDocument } from "./collections";

// An entry is one short string, because Firestore stores and decodes a nested map at several times the cost.

/** Base 36 writes the highest allowed price in five characters. */
const RADIX = 36;
const EDITED_FIELD = "e";
const DAY_MS = milliseconds({ days: 1 });
/** Firestore's limit for a document is 1,048,576 bytes. */
const MAX_ENTRY_BYTES = 1_000_000;

/** Returns an entry of `priceCells`, such as `2027-03-20,f9,0`. An edited price has a fourth field. */
export function encodeLatestPrice(price: IndexedPrice): string {
  return [
    price.observedAt,
    price.unitPriceCents.toString(RADIX),
    price.discountCents.toString(RADIX),
    ...(price.isEdited ? [EDITED_FIELD] : []),
  ].join(",");
}

export function decodeLatestPrice(entry: string): IndexedPrice {
  const [observedAt = "", unitPrice = "", discount = "", edited] =
    entry.split(",");
  return {
    observedAt,
    unitPriceCents: parseInt(unitPrice, RADIX),
    discountCents: parseInt(discount, RADIX),
    isEdited: edited === EDITED_FIELD,
  };
}

export function getYear(dateOrMonth: string): string {
  return dateOrMonth.slice(0, 4);
}

export function listMonths(year: string): string[] {
  return range(1, 13).map(
    (month) => `${year}-${String(month).padStart(2, "0")}`,
  );
}

/**
 * Returns the `priceHistory` entry of one store's `prices` in `period`, a year or a month. The entry has one field
 * for each day from the period's first, and `N+` before a price skips N days: `2+f9,fa` is 5.49 on the 3rd and 5.50 on the 4th.
 */
export function encodeDayPrices(prices: DatedPrice[], period: string): string {
  let nextDayTime = Date.parse(period);
  return sortBy(prices, ["observedAt"])
    .map(({ observedAt, unitPriceCents }) => {
      const skippedDayCount = (Date.parse(observedAt) - nextDayTime) / DAY_MS;
      nextDayTime = Date.parse(observedAt) + DAY_MS;
      const price = unitPriceCents.toString(RADIX);
      return skippedDayCount > 0 ? `${skippedDayCount}+${price}` : price;
    })
    .join(",");
}

// Memoised because a year of a dense area has the same few hundred dates in thousands of entries.
const formatDayTime = memoize((time: number): LocalDate =>
  new Date(time).toISOString().slice(0, 10),
);

/** Returns the prices of a `priceHistory` entry, oldest first. An empty field is a day without a price. */
export function decodeDayPrices(entry: string, period: string): DatedPrice[] {
  let dayTime = Date.parse(period) - DAY_MS;
  return entry.split(",").flatMap((field) => {
    const [price = "", skippedDayCount = 0] = field.split("+").reverse();
    dayTime += (1 + Number(skippedDayCount)) * DAY_MS;
    return price === ""
      ? []
      : {
          observedAt: formatDayTime(dayTime),
          unitPriceCents: parseInt(price, RADIX),
        };
  });
}

/** Ids and entries are ASCII, and Firestore adds one byte to each string. */
function getEntryBytes([storeId, entry]: [string, string]): number {
  return storeId.length + entry.length + 2;
}

function getLastDate(entry: string, period: string | null): string {
  const price = period
    ? decodeDayPrices(entry, period).at(-1)
    : decodeLatestPrice(entry);
  return price?.observedAt ?? "";
}

/** Past `MAX_ENTRY_BYTES`, leaves out the stores whose last price is oldest. */
export function limitEntries(document: CellDocument): CellDocument {
  const entries = Object.entries(document.entries);
  if (sumBy(entries, getEntryBytes) <= MAX_ENTRY_BYTES) return document;

  const newestFirst = entries
    .map((entry) => ({
      entry,
      sortKey: `${getLastDate(entry[1], document.period)} ${entry[0]}`,
    }))
    .sort((first, second) => second.sortKey.localeCompare(first.sortKey));
  const keptEntries: CellDocument["entries"] = {};
  let totalBytes = 0;
  for (const { entry } of newestFirst) {
    totalBytes += getEntryBytes(entry);
    if (totalBytes > MAX_ENTRY_BYTES) break;
    keptEntries[entry[0]] = entry[1];
  }
  return { ...document, entries: keptEntries };
}
