import { getKindFamily } from "@notinha/domain/lists/item-kind";
import type { ProductSummary } from "@notinha/domain/products/product";
import { normalizeText } from "@notinha/domain/text";
import { groupBy, mapValues, orderBy, uniq } from "es-toolkit";
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";
import { z } from "zod";

import {
  defineCollection,
  findData,
  type PreparedWrite,
} from "../core/collection";
import { encodeWithinBytes } from "./bounded-json";

/** About 22,000 prices. Every price of the family rewrites the document, so it stays at half of Firestore's limit. */
export const MAX_KIND_CELL_BYTES = 500_000;

/** A copy of the `priceCells` documents of one cell for all products of a kind family, such as "Banana". */
const kindCellSchema = z.object({
  family: z.string(),
  cellId: z.string(),
  /** A `StoredPrices`. */
  pricesJson: z.string(),
});
export type KindCell = z.infer<typeof kindCellSchema>;
export type KindCellKey = Omit<KindCell, "pricesJson">;

export const getKindCellCollection = defineCollection(
  "kindCells",
  kindCellSchema,
);

/** A product's `priceCells` entries in one cell, by store id. */
export type ProductEntries = {
  productId: string;
  entries: Record<string, string>;
};

/** A product's text is `storeIndex:entry` for each store, joined by `;`. */
type StoredPrices = { storeIds: string[]; products: Record<string, string> };
type Row = { productId: string; storeId: string; entry: string };

export function getProductFamily(
  product: Pick<ProductSummary, "kind"> | null,
): string | null {
  return product?.kind ? getKindFamily(product.kind) : null;
}

export function getKindCellId({ family, cellId }: KindCellKey): string {
  return `${normalizeText(family).replaceAll(" ", "-")}_${cellId}`;
}

export function getKindCellReference(
  firestore: Firestore,
  key: KindCellKey,
): DocumentReference<KindCell> {
  return getKindCellCollection(firestore).doc(getKindCellId(key));
}

function encodeRows(rows: Row[]): string {
  const storeIds = uniq(rows.map(({ storeId }) => storeId));
  const storeIndexes = new Map(storeIds.map((id, index) => [id, index]));
  const products = mapValues(
    groupBy(rows, ({ productId }) => productId),
    (productRows) =>
      productRows
        .map(({ storeId, entry }) => `${storeIndexes.get(storeId)}:${entry}`)
        .join(";"),
  );
  return JSON.stringify({ storeIds, products } satisfies StoredPrices);
}

/** Returns null without any price. Past `MAX_KIND_CELL_BYTES`, the oldest prices are left out. */
export function createKindCell(
  { family, cellId }: KindCellKey,
  products: ProductEntries[],
): KindCell | null {
  const rows = products.flatMap(({ productId, entries }) =>
    Object.entries(entries).map(([storeId, entry]) => ({
      productId,
      storeId,
      entry,
    })),
  );
  if (rows.length === 0) return null;
  // An entry starts with its date.
  const newestFirst = orderBy(
    rows,
    ["entry", "productId", "storeId"],
    ["desc"],
  );
  const pricesJson = encodeWithinBytes(
    newestFirst,
    encodeRows,
    MAX_KIND_CELL_BYTES,
  );
  return { family, cellId, pricesJson };
}

/** Decodes only the products whose id passes `isIncluded`. */
export function decodeKindCell(
  { pricesJson }: KindCell,
  isIncluded: (productId: string) => boolean,
): ProductEntries[] {
  const { storeIds, products } = JSON.parse(pricesJson) as StoredPrices;
  return Object.entries(products)
    .filter(([productId]) => isIncluded(productId))
    .map(([productId, text]) => ({
      productId,
      entries: Object.fromEntries(
        text.split(";").map((field) => {
          const [storeIndex, entry] = field.split(":");
          return [storeIds[Number(storeIndex)], entry];
        }),
      ),
    }));
}

/** Replaces a product's entries in the kind cell. Empty `entries` remove the product. */
export async function prepareKindCellUpdate(
  firestore: Firestore,
  transaction: Transaction,
  key: KindCellKey,
  product: ProductEntries,
): Promise<PreparedWrite<null>> {
  const reference = getKindCellReference(firestore, key);
  const storedCell = findData(await transaction.get(reference));
  const otherProducts = storedCell
    ? decodeKindCell(storedCell, (id) => id !== product.productId)
    : [];
  const cell = createKindCell(key, [...otherProducts, product]);
  return {
    result: null,
    write() {
      if (cell?.pricesJson === storedCell?.pricesJson) return;
      if (cell) transaction.set(reference, cell);
      else transaction.delete(reference);
    },
  };
}
