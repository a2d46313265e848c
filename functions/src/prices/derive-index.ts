import { countDaysBetween } from "@notinha/domain/calendar";
import type { Observation } from "@notinha/domain/prices/observation";
import type { DatedPrice } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import { groupBy, omit } from "es-toolkit";

import {
  decodeDayPrices,
  encodeDayPrices,
  encodeLatestPrice,
  getYear,
} from "./cell-entries";
import {
  type CellDocument,
  type CellKey,
  getCellDocumentId,
  type StorePrice,
} from "./collections";

/** How many of a pair's latest observations are searched for the price before a drop. */
export const RECENT_OBSERVATION_COUNT = 3;
const MAX_DROP_INTERVAL_DAY_COUNT = 30;

/** Documents of `priceCells` and `priceHistory` in memory, by id. */
export type CellDocuments = Map<string, CellDocument>;

/** What indexing knows about one product at one store. */
export type PairState = {
  productId: string;
  storeId: string;
  cellId: string;
  /** The dates whose history is to be derived again. */
  dates: LocalDate[];
  /** Visible observations, newest first: at least the latest few, and the last unedited one of each of `dates`. */
  observations: Observation[];
};

function getOrAddDocument(
  documents: CellDocuments,
  key: CellKey,
): CellDocument {
  const id = getCellDocumentId(key);
  const document = documents.get(id) ?? { ...key, entries: {} };
  documents.set(id, document);
  return document;
}

/** An empty `entry` removes the store. */
function setEntry(
  document: CellDocument,
  storeId: string,
  entry: string,
): void {
  if (entry === "") document.entries = omit(document.entries, [storeId]);
  else document.entries[storeId] = entry;
}

/** Replaces the store's prices on `dates`, all of one year, with `prices`. */
function setDayPrices(
  documents: CellDocuments,
  key: CellKey & { period: string },
  storeId: string,
  dates: LocalDate[],
  prices: DatedPrice[],
): void {
  const document = getOrAddDocument(documents, key);
  const otherPrices = decodeDayPrices(
    document.entries[storeId] ?? "",
    key.period,
  ).filter(({ observedAt }) => !dates.includes(observedAt));
  setEntry(
    document,
    storeId,
    encodeDayPrices([...otherPrices, ...prices], key.period),
  );
}

/** Empties each month's document into that of its year. */
function mergeMonths(documents: CellDocuments): void {
  for (const document of [...documents.values()]) {
    const { productId, cellId, period } = document;
    if (!period || period === getYear(period)) continue;
    const key = { productId, cellId, period: getYear(period) };
    for (const [storeId, entry] of Object.entries(document.entries))
      setDayPrices(documents, key, storeId, [], decodeDayPrices(entry, period));
    document.entries = {};
  }
}

/** Moves the store's entries out of the documents of any cell other than its own. */
function relocateEntries(
  documents: CellDocuments,
  { productId, storeId, cellId }: PairState,
): void {
  for (const document of [...documents.values()]) {
    const entry = document.entries[storeId];
    if (document.cellId === cellId || entry === undefined) continue;
    const key = { productId, cellId, period: document.period };
    setEntry(getOrAddDocument(documents, key), storeId, entry);
    setEntry(document, storeId, "");
  }
}

function findPriceBeforeDrop(
  latest: Observation,
  observations: Observation[],
): number | null {
  if (latest.edited) return null;
  const previous = observations
    .slice(0, RECENT_OBSERVATION_COUNT)
    .find(
      ({ edited, unitPriceCents }) =>
        !edited && unitPriceCents !== latest.unitPriceCents,
    );
  if (!previous || previous.unitPriceCents < latest.unitPriceCents) return null;
  const dayCount = countDaysBetween(previous.observedAt, latest.observedAt);
  return dayCount <= MAX_DROP_INTERVAL_DAY_COUNT
    ? previous.unitPriceCents
    : null;
}

/**
 * Derives the index of one product at one store from its observations: updates the store's entries
 * in `documents`, and returns the store's price document, or null when no observation is visible.
 * Every change and the full rebuild go through this function, and repeating it changes nothing.
 */
export function deriveIndex(
  documents: CellDocuments,
  pair: PairState,
): StorePrice | null {
  const { productId, storeId, cellId, dates, observations } = pair;
  mergeMonths(documents);
  relocateEntries(documents, pair);

  for (const [period, yearDates] of Object.entries(groupBy(dates, getYear))) {
    // History is a median, which no edited price feeds.
    const prices = yearDates.flatMap(
      (date) =>
        observations.find(
          ({ observedAt, edited }) => observedAt === date && !edited,
        ) ?? [],
    );
    const key = { productId, cellId, period };
    setDayPrices(documents, key, storeId, yearDates, prices);
  }

  const [latest] = observations;
  setEntry(
    getOrAddDocument(documents, { productId, cellId, period: null }),
    storeId,
    latest ? encodeLatestPrice({ ...latest, isEdited: latest.edited }) : "",
  );
  if (!latest) {
    // Without a price document nothing records the entries' cell, so none may outlive it.
    for (const document of documents.values()) setEntry(document, storeId, "");
    return null;
  }

  const previousUnitPriceCents = findPriceBeforeDrop(latest, observations);
  return {
    productId,
    storeId,
    cellId,
    unitPriceCents: latest.unitPriceCents,
    discountCents: latest.discountCents,
    observedAt: latest.observedAt,
    previousUnitPriceCents,
    isDrop: previousUnitPriceCents !== null,
  };
}
