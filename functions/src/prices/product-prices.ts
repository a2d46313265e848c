import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import type { OperationOutput } from "@notinha/domain/operations";
import { listCheaperOffers } from "@notinha/domain/prices/equivalents";
import { getDailyMedians } from "@notinha/domain/prices/history";
import type { priceOperations } from "@notinha/domain/prices/operations";
import { type AreaPrice, sortPrices } from "@notinha/domain/prices/price";
import { getTrend } from "@notinha/domain/prices/trend";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ProductSummary } from "@notinha/domain/products/product";
import { groupBy, partition } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { requireProduct } from "../products/get-products";
import { loadAreaStores, readDayPrices, readLatestPrices } from "./area-prices";
import { readKindPrices } from "./kind-prices";

const MAX_LISTED_STORE_COUNT = 50;
const MAX_EQUIVALENT_COUNT = 5;

export function describeProductPrices(
  product: ProductSummary,
  areaPrices: AreaPrice[],
  today: LocalDate,
): OperationOutput<"getProductPrices"> {
  const prices = sortPrices(areaPrices, today);
  return {
    product,
    prices: prices.map(({ store, ...price }) => ({
      ...price,
      storeId: store.id,
    })),
    stores: prices.slice(0, MAX_LISTED_STORE_COUNT).map(({ store }) => store),
  };
}

export const getProductPrices: OperationHandler<
  typeof priceOperations.getProductPrices
> = async (services, _user, { productId, area }) => {
  const [product, areaStores] = await Promise.all([
    requireProduct(services, productId),
    loadAreaStores(services, area),
  ]);
  const { pricesByProductId } = await readLatestPrices(
    services.firestore,
    areaStores,
    [product.id],
  );
  return describeProductPrices(
    product,
    pricesByProductId.get(product.id) ?? [],
    getBrasiliaDate(services.clock.getTime()),
  );
};

export const getPriceHistory: OperationHandler<
  typeof priceOperations.getPriceHistory
> = async (services, _user, { productId, area, dayCount }) => {
  const [product, areaStores] = await Promise.all([
    requireProduct(services, productId),
    loadAreaStores(services, area),
  ]);
  const today = getBrasiliaDate(services.clock.getTime());
  const dayPrices = await readDayPrices(
    services.firestore,
    areaStores,
    [product.id],
    [addLocalDays(today, 1 - dayCount), today],
  );
  const prices = dayPrices.get(product.id) ?? [];
  const points = getDailyMedians(prices);
  const pricesByStore = Object.values(groupBy(prices, ({ store }) => store.id));
  return { points, trend: getTrend(pricesByStore, points) };
};

export const listCheaperEquivalents: OperationHandler<
  typeof priceOperations.listCheaperEquivalents
> = async (services, _user, { productId, area }) => {
  const product = await requireProduct(services, productId);
  if (!product.kind) return { equivalents: [] };
  const today = getBrasiliaDate(services.clock.getTime());
  const pricesByKind = await readKindPrices(
    services,
    await loadAreaStores(services, area),
    [product.kind],
  );
  const offers = (pricesByKind.get(product.kind) ?? [])
    .filter((other) => other.product.kind === product.kind)
    .map(({ product, prices }) => ({
      product,
      bestPrice: sortPrices(prices, today)[0] ?? null,
    }));
  const [[ownOffer = { product, bestPrice: null }], otherOffers] = partition(
    offers,
    (offer) => offer.product.id === product.id,
  );
  return {
    equivalents: listCheaperOffers(ownOffer, otherOffers, today).slice(
      0,
      MAX_EQUIVALENT_COUNT,
    ),
  };
};
