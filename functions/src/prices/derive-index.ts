import { countDaysBetween, getMonth } from "@notinha/domain/calendar";
import type { Observation } from "@notinha/domain/prices/observation";
import type { LocalDate } from "@notinha/domain/primitives";
import { omit } from "es-toolkit";

import { encodeLatestPrice, setDayPrice } from "./cell-entries";
import {
  type CellDocument,
  type CellKey,
  getCellDocumentId,
  type StorePrice,
} from "./collections";

/** How many of a pair's latest observations are searched for the price before a drop. */
export const RECENT_OBSERVATION_COUNT = 4;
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
  /** Visible observations, newest first: at least the latest few, and the last one of each of `dates`. */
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

/** Moves the store's entries out of the documents of any cell other than its own. */
function relocateEntries(
  documents: CellDocuments,
  { productId, storeId, cellId }: PairState,
): void {
  for (const document of [...documents.values()]) {
    const entry = document.entries[storeId];
    if (document.cellId === cellId || entry === undefined) continue;
    const key = { productId, cellId, month: document.month };
    setEntry(getOrAddDocument(documents, key), storeId, entry);
    setEntry(document, storeId, "");
  }
}

function findPriceBeforeDrop(
  latest: Observation,
  observations: Observation[],
): number | null {
  const previous = observations
    .slice(0, RECENT_OBSERVATION_COUNT)
    .find(({ unitPriceCents }) => unitPriceCents !== latest.unitPriceCents);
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
  relocateEntries(documents, pair);

  for (const date of dates) {
    const key = { productId, cellId, month: getMonth(date) };
    const document = getOrAddDocument(documents, key);
    const lastOfDay = observations.find(
      ({ observedAt }) => observedAt === date,
    );
    const cents = lastOfDay?.unitPriceCents ?? null;
    setEntry(
      document,
      storeId,
      setDayPrice(document.entries[storeId] ?? "", date, cents),
    );
  }

  const [latest] = observations;
  setEntry(
    getOrAddDocument(documents, { productId, cellId, month: null }),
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
