import { getKindFamily, isKindIncluded } from "@notinha/domain/lists/item-kind";
import type { CatalogIndex } from "@notinha/domain/products/catalog-index";
import type { ProductSummary } from "@notinha/domain/products/product";
import { groupBy, uniq } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { toProductSummary } from "../products/get-products";
import { loadCatalogIndex } from "../products/load-catalog";
import {
  type AreaStores,
  type IndexedAreaPrice,
  listAreaPrices,
} from "./area-prices";
import {
  decodeKindCell,
  getKindCellCollection,
  getKindCellId,
  type KindCell,
} from "./kind-cells";
import { findSparseDocuments } from "./queries";

/** A product with its latest price at each store of an area, nearest first. Stale and edited prices are included. */
export type ProductPrices = {
  product: ProductSummary;
  prices: IndexedAreaPrice[];
};

export function readKindCells(
  firestore: Firestore,
  { storesByCellId }: AreaStores,
  families: string[],
): Promise<{ documents: KindCell[]; readCount: number }> {
  const ids = families.flatMap((family) =>
    Object.keys(storesByCellId).map((cellId) =>
      getKindCellId({ family, cellId }),
    ),
  );
  return findSparseDocuments(getKindCellCollection(firestore), uniq(ids));
}

/** Returns every product that `kind` includes. */
export function listIncludedProducts(
  catalog: CatalogIndex,
  kind: string,
): ProductSummary[] {
  const family = getKindFamily(kind);
  return catalog
    .listKinds()
    .filter(
      (other) => getKindFamily(other) === family && isKindIncluded(kind, other),
    )
    .flatMap((other) => catalog.listProductsOfKind(other))
    .map(toProductSummary);
}

/**
 * Returns, for each of `kinds`, the products that it includes and that have a price in the area.
 * It costs at most one read for each kind and cell, whatever the number of brands.
 */
export async function readKindPrices(
  services: FunctionServices,
  areaStores: AreaStores,
  kinds: string[],
): Promise<Map<string, ProductPrices[]>> {
  if (kinds.length === 0) return new Map();
  const [catalog, { documents }] = await Promise.all([
    loadCatalogIndex(services),
    readKindCells(services.firestore, areaStores, kinds.map(getKindFamily)),
  ]);

  function listProductPrices(kind: string): ProductPrices[] {
    const isIncluded = (productId: string): boolean =>
      isKindIncluded(kind, catalog.getStoredProduct(productId)?.kind ?? null);
    const entriesByProductId = groupBy(
      documents
        .filter(({ family }) => family === getKindFamily(kind))
        .flatMap((cell) => decodeKindCell(cell, isIncluded)),
      ({ productId }) => productId,
    );
    return Object.entries(entriesByProductId).flatMap(([productId, cells]) => {
      const product = catalog.getProduct(productId);
      const prices = listAreaPrices(areaStores, cells);
      return product && prices.length > 0
        ? { product: toProductSummary(product), prices }
        : [];
    });
  }

  return new Map(uniq(kinds).map((kind) => [kind, listProductPrices(kind)]));
}
