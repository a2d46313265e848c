import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { priceOperations } from "@notinha/domain/prices/operations";
import { getOldestCurrentDate } from "@notinha/domain/prices/price";
import { chunk, keyBy, sortBy, uniqBy } from "es-toolkit";

import { createConverter, listData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { getProducts } from "../products/get-products";
import { loadAreaStores } from "./area-prices";
import {
  STORE_PRICE_COLLECTION_ID,
  type StorePrice,
  storePriceSchema,
} from "./collections";
import { MAX_IN_VALUE_COUNT } from "./queries";

const NEAREST_STORE_COUNT = 60;
const MAX_QUERY_RESULT_COUNT = 40;
const MAX_DROP_COUNT = 10;

async function readCurrentDrops(
  { firestore, clock }: FunctionServices,
  storeIds: string[],
): Promise<StorePrice[]> {
  const { docs } = await firestore
    .collectionGroup(STORE_PRICE_COLLECTION_ID)
    .withConverter(createConverter(storePriceSchema))
    .where("storeId", "in", storeIds)
    .where("isDrop", "==", true)
    .where(
      "observedAt",
      ">=",
      getOldestCurrentDate(getBrasiliaDate(clock.getTime())),
    )
    .orderBy("observedAt", "desc")
    .limit(MAX_QUERY_RESULT_COUNT)
    .get();
  return listData(docs);
}

function getPriceRatio({
  unitPriceCents,
  previousUnitPriceCents,
}: StorePrice): number {
  return unitPriceCents / (previousUnitPriceCents ?? unitPriceCents);
}

/** Returns the largest of the latest drops at the nearest stores, one for each product. */
export const listPriceDrops: OperationHandler<
  typeof priceOperations.listPriceDrops
> = async (services, _user, { area }) => {
  const { stores } = await loadAreaStores(services, area);
  const storesById = keyBy(
    stores.slice(0, NEAREST_STORE_COUNT),
    ({ id }) => id,
  );
  const pages = await Promise.all(
    chunk(Object.keys(storesById), MAX_IN_VALUE_COUNT).map((storeIds) =>
      readCurrentDrops(services, storeIds),
    ),
  );
  const prices = uniqBy(
    sortBy(pages.flat(), [getPriceRatio]),
    ({ productId }) => productId,
  ).slice(0, MAX_DROP_COUNT);
  const products = await getProducts(
    services,
    prices.map(({ productId }) => productId),
  );
  return {
    drops: prices.flatMap(({ previousUnitPriceCents, ...price }) => {
      const product = products.get(price.productId);
      const store = storesById[price.storeId];
      return product && store && previousUnitPriceCents
        ? { product, price: { ...price, store }, previousUnitPriceCents }
        : [];
    }),
  };
};
