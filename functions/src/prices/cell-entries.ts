import type { DatedPrice, IndexedPrice } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import { dropRightWhile, sumBy } from "es-toolkit";

import type { CellDocument } from "./collections";

// An entry is one short string, because Firestore stores and decodes a nested map at several times the cost.

/** Base 36 writes the highest allowed price in five characters. */
const RADIX = 36;
const EDITED_FIELD = "e";
const MAX_DAYS_IN_MONTH = 31;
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

/**
 * Returns the `priceHistory` entry with the price of `date` replaced, or removed when `unitPriceCents`
 * is null. The entry has one field for each day of the month: `,,f9` is 5.49 on the 3rd.
 */
export function setDayPrice(
  entry: string,
  date: LocalDate,
  unitPriceCents: number | null,
): string {
  const storedFields = entry.split(",");
  const fields = Array.from(
    { length: MAX_DAYS_IN_MONTH },
    (_, dayIndex) => storedFields[dayIndex] ?? "",
  );
  fields[Number(date.slice(-2)) - 1] = unitPriceCents?.toString(RADIX) ?? "";
  return dropRightWhile(fields, (field) => field === "").join(",");
}

/** Returns the prices of a `priceHistory` entry, oldest first. */
export function decodeDayPrices(entry: string, month: string): DatedPrice[] {
  return entry.split(",").flatMap((field, dayIndex) =>
    field === ""
      ? []
      : {
          observedAt: `${month}-${String(dayIndex + 1).padStart(2, "0")}`,
          unitPriceCents: parseInt(field, RADIX),
        },
  );
}

/** Ids and entries are ASCII, and Firestore adds one byte to each string. */
function getEntryBytes([storeId, entry]: [string, string]): number {
  return storeId.length + entry.length + 2;
}

function getLastDate(entry: string, month: string | null): string {
  const price = month
    ? decodeDayPrices(entry, month).at(-1)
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
      sortKey: `${getLastDate(entry[1], document.month)} ${entry[0]}`,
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
