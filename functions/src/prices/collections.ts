import {
  flagReasonSchema,
  type Observation,
  observationSchema,
} from "@notinha/domain/prices/observation";
import { isOutlier } from "@notinha/domain/prices/outliers";
import { priceSchema } from "@notinha/domain/prices/price";
import {
  idSchema,
  monthSchema,
  priceCentsSchema,
  timestampSchema,
} from "@notinha/domain/primitives";
import { withMigrations } from "@notinha/domain/stored-format";
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection } from "../core/collection";
import { getStoreCollection } from "../stores/collections";

/** Version 1 did not record whether a moderator or a confirmation showed an outlier, so none is hidden again. */
function approveVisibleOutlier(value: Record<string, unknown>): Observation {
  const observation = observationSchema.parse(value);
  const { hidden, isApproved, unitPriceCents, medianCents } = observation;
  const isShownOutlier = !hidden && isOutlier(unitPriceCents, medianCents);
  return { ...observation, isApproved: isApproved || isShownOutlier };
}

export const getObservationCollection = defineCollection(
  "priceObservations",
  withMigrations(observationSchema, [approveVisibleOutlier]),
);

export const getFlagCollection = defineCollection(
  "priceFlags",
  z.object({
    userId: idSchema,
    observationId: idSchema,
    reason: flagReasonSchema,
    createdAt: timestampSchema,
  }),
);

/** `entries` maps a store's id to a string of `cell-entries.ts`. */
const cellDocumentSchema = withMigrations(
  z.object({
    productId: idSchema,
    cellId: z.string(),
    /** A year in `priceHistory`, or a month until indexing merges it into its year. Null in `priceCells`. */
    period: z.union([z.string().regex(/^\d{4}$/), monthSchema]).nullable(),
    entries: z.record(z.string(), z.string()),
  }),
  [({ month, ...fields }) => ({ ...fields, period: month })],
);
export type CellDocument = z.infer<typeof cellDocumentSchema>;
export type CellKey = Omit<CellDocument, "entries">;

export const getPriceCellCollection = defineCollection(
  "priceCells",
  cellDocumentSchema,
);
export const getPriceHistoryCollection = defineCollection(
  "priceHistory",
  cellDocumentSchema,
);

export function getCellDocumentId({
  productId,
  cellId,
  period,
}: CellKey): string {
  return period ? `${productId}_${cellId}_${period}` : `${productId}_${cellId}`;
}

export function getCellReference(
  firestore: Firestore,
  key: CellKey,
): DocumentReference<CellDocument> {
  const getCollection = key.period
    ? getPriceHistoryCollection
    : getPriceCellCollection;
  return getCollection(firestore).doc(getCellDocumentId(key));
}

/** `stores/{storeId}/prices/{productId}`: exists while the pair has a visible observation. */
export const storePriceSchema = priceSchema.extend({
  productId: idSchema,
  storeId: idSchema,
  /** The cell whose documents hold the pair's entries. It lags behind a store's move until indexing. */
  cellId: z.string(),
  /** The higher price that this one replaced; null unless `isDrop`. */
  previousUnitPriceCents: priceCentsSchema.nullable(),
  isDrop: z.boolean(),
});
export type StorePrice = z.infer<typeof storePriceSchema>;

const getPriceSubcollection = defineCollection("prices", storePriceSchema);
export const STORE_PRICE_COLLECTION_ID = getPriceSubcollection.collectionId;

export function getStorePriceCollection(
  firestore: Firestore,
  storeId: string,
): CollectionReference<StorePrice> {
  return getPriceSubcollection(getStoreCollection(firestore).doc(storeId));
}
