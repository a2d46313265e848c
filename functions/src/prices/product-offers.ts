import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import type { ProductOffer } from "@notinha/domain/prices/operations";
import { sortPrices } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";
import { groupBy, partition, uniq } from "es-toolkit";
import type { Firestore } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import {
  type AreaStores,
  type IndexedAreaPrice,
  listAreaPrices,
  loadAreaStores,
  readLatestPrices,
} from "./area-prices";
import { decodeKindCell, getProductFamily } from "./kind-cells";
import { readKindCells } from "./kind-prices";

/** Leaves 14 of an operation's 40 reads for the profile, the catalogue and the store cells. */
const MAX_PRICE_READ_COUNT = 26;

/** Products of one family share their documents. A product without a kind has its own. */
function getDocumentKey(product: ProductSummary): string {
  return getProductFamily(product) ?? product.id;
}

async function readProductPrices(
  firestore: Firestore,
  areaStores: AreaStores,
  products: ProductSummary[],
): Promise<{ prices: Map<string, IndexedAreaPrice[]>; readCount: number }> {
  const [withKind, withoutKind] = partition(products, ({ kind }) => !!kind);
  const [kindCells, latest] = await Promise.all([
    readKindCells(firestore, areaStores, withKind.map(getDocumentKey)),
    readLatestPrices(
      firestore,
      areaStores,
      withoutKind.map(({ id }) => id),
    ),
  ]);
  const families = new Map(
    withKind.map((product) => [product.id, getDocumentKey(product)]),
  );
  const entriesByProductId = groupBy(
    kindCells.documents.flatMap((cell) =>
      decodeKindCell(cell, (id) => families.get(id) === cell.family),
    ),
    ({ productId }) => productId,
  );
  const prices = new Map(latest.pricesByProductId);
  for (const { id } of withKind)
    prices.set(id, listAreaPrices(areaStores, entriesByProductId[id] ?? []));
  return { prices, readCount: kindCells.readCount + latest.readCount };
}

/**
 * Looks up the best nearby price of the first `products` and of the others in their families, until `pricedCount`
 * have one or the read budget is spent. A family without prices costs almost no reads, so sparse areas look further.
 */
export async function listProductOffers(
  services: FunctionServices,
  products: ProductSummary[],
  area: Area,
  pricedCount: number,
): Promise<ProductOffer[]> {
  if (products.length === 0) return [];
  const today = getBrasiliaDate(services.clock.getTime());
  const areaStores = await loadAreaStores(services, area);
  const cellCount = Math.max(Object.keys(areaStores.storesByCellId).length, 1);
  const bestPrices = new Map<string, ProductOffer["bestPrice"]>();
  let remainingReadCount = MAX_PRICE_READ_COUNT;

  while ([...bestPrices.values()].filter(Boolean).length < pricedCount) {
    const keyCount = Math.max(Math.floor(remainingReadCount / cellCount), 0);
    const nextProducts = products
      .filter(({ id }) => !bestPrices.has(id))
      .slice(0, pricedCount);
    const keys = uniq(nextProducts.map(getDocumentKey)).slice(0, keyCount);
    if (keys.length === 0) break;
    const { prices, readCount } = await readProductPrices(
      services.firestore,
      areaStores,
      products.filter((product) => keys.includes(getDocumentKey(product))),
    );
    remainingReadCount -= readCount;
    for (const [productId, productPrices] of prices)
      bestPrices.set(productId, sortPrices(productPrices, today)[0] ?? null);
  }
  return products.flatMap((product) => {
    const bestPrice = bestPrices.get(product.id);
    return bestPrice === undefined ? [] : { product, bestPrice };
  });
}
