import { AppError } from "@notinha/domain/errors";
import { getCellId } from "@notinha/domain/geography/cells";
import { splitCart } from "@notinha/domain/lists/compare-carts";
import type { listOperations } from "@notinha/domain/lists/operations";
import { groupBy, uniq } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { listStoresInArea } from "../stores/store-cells";
import { readStoreOffers } from "./store-offers";
import { listProductsBySubject } from "./subject-products";

/** Reads prices only in the cells of `storeIds`. */
export const getCartBreakdown: OperationHandler<
  typeof listOperations.getCartBreakdown
> = async (services, _user, { items, area, storeIds }) => {
  const [nearbyStores, productsByItem] = await Promise.all([
    listStoresInArea(services, area),
    listProductsBySubject(
      services,
      items.map(({ subject }) => subject),
    ),
  ]);
  const stores = uniq(storeIds).map((storeId) => {
    const store = nearbyStores.find(({ id }) => id === storeId);
    if (!store)
      throw new AppError("notFound", `Store ${storeId} is not in the area`);
    return store;
  });
  const storeOffers = await readStoreOffers(
    services,
    area,
    { stores, storesByCellId: groupBy(stores, getCellId) },
    productsByItem,
  );
  const productNames = new Map(
    productsByItem.flat().map(({ id, canonicalName }) => [id, canonicalName]),
  );
  return { stores: splitCart(items, storeOffers, productNames) };
};
