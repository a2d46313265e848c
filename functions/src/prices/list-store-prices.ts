import type {
  priceOperations,
  StoreCursor,
  StoreItem,
} from "@notinha/domain/prices/operations";
import { keyBy } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getProducts } from "../products/get-products";
import { searchCatalog } from "../products/search-catalog";
import { requireListedStore } from "../stores/find-store";
import { loadOwnNames } from "../stores/name-proposals";
import { getStorePriceCollection } from "./collections";
import { findSparseDocuments } from "./queries";

const PAGE_SIZE = 30;
const MAX_SEARCH_CANDIDATE_COUNT = 600;

type StorePage = { items: StoreItem[]; nextCursor: StoreCursor | null };

async function readPage(
  services: FunctionServices,
  storeId: string,
  cursor: StoreCursor | null,
): Promise<StorePage> {
  const query = getStorePriceCollection(services.firestore, storeId)
    .orderBy("observedAt", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(PAGE_SIZE);
  const { docs } = await (
    cursor ? query.startAfter(cursor.observedAt, cursor.productId) : query
  ).get();
  const prices = listData(docs);
  const products = await getProducts(
    services,
    prices.map(({ productId }) => productId),
  );
  return {
    items: prices.flatMap((price) => {
      const product = products.get(price.productId);
      return product ? { ...price, product } : [];
    }),
    nextCursor: prices[PAGE_SIZE - 1] ?? null,
  };
}

/** Returns, as one page, the catalogue's best matches that the store has a price for. */
async function searchStore(
  services: FunctionServices,
  storeId: string,
  query: string,
): Promise<StorePage> {
  const products = await searchCatalog(
    services,
    query,
    MAX_SEARCH_CANDIDATE_COUNT,
  );
  const { documents } = await findSparseDocuments(
    getStorePriceCollection(services.firestore, storeId),
    products.map(({ id }) => id),
  );
  const pricesByProductId = keyBy(documents, ({ productId }) => productId);
  return {
    items: products.flatMap((product) => {
      const price = pricesByProductId[product.id];
      return price ? { ...price, product } : [];
    }),
    nextCursor: null,
  };
}

export const listStorePrices: OperationHandler<
  typeof priceOperations.listStorePrices
> = async (services, user, { storeId, query, cursor }) => {
  const [store, applyOwnName, page] = await Promise.all([
    requireListedStore(services.firestore, storeId),
    loadOwnNames(services.firestore, user.id),
    query
      ? searchStore(services, storeId, query)
      : readPage(services, storeId, cursor),
  ]);
  return { store: applyOwnName(store), ...page };
};
