import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import { getMeasurePrice } from "@notinha/domain/prices/measure-price";
import type {
  priceOperations,
  ProductOffer,
  ShelfSubject,
} from "@notinha/domain/prices/operations";
import { findCheapestPrice } from "@notinha/domain/prices/price";
import { MAX_REFERENCE_DAY_COUNT } from "@notinha/domain/prices/shelf-price";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ProductSummary } from "@notinha/domain/products/product";
import { groupBy, orderBy, sortBy } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { requireProduct } from "../products/get-products";
import { searchCatalog } from "../products/search-catalog";
import {
  type IndexedAreaPrice,
  loadAreaStores,
  readLatestPrices,
} from "./area-prices";
import { type ProductPrices, readKindPrices } from "./kind-prices";
import { describeProductPrices } from "./product-prices";

const MAX_REFERENCE_COUNT = 200;
const MAX_OFFER_COUNT = 3;

async function findProduct(
  services: FunctionServices,
  subject: ShelfSubject,
): Promise<ProductSummary | null> {
  switch (subject.type) {
    case "product":
      return requireProduct(services, subject.productId);
    case "barcode":
      return (await searchCatalog(services, subject.barcode, 1))[0] ?? null;
    case "kind":
      return null;
  }
}

/** Returns the newest of the recent, unedited `prices`. */
function selectReferences<Price extends IndexedAreaPrice>(
  prices: Price[],
  today: LocalDate,
): Price[] {
  const firstDate = addLocalDays(today, -MAX_REFERENCE_DAY_COUNT);
  return orderBy(
    prices.filter((price) => !price.isEdited && price.observedAt >= firstDate),
    ["observedAt"],
    ["desc"],
  ).slice(0, MAX_REFERENCE_COUNT);
}

/** Returns the products with the lowest current price per kilogram, then those per litre and per piece. */
function listCheapestOffers(
  products: ProductPrices[],
  today: LocalDate,
): ProductOffer[] {
  const offers = products.flatMap(({ product, prices }) => {
    const bestPrice = findCheapestPrice(prices, today);
    const measure =
      bestPrice && getMeasurePrice(product, bestPrice.unitPriceCents);
    return measure ? { product, bestPrice, ...measure } : [];
  });
  return Object.values(
    groupBy(sortBy(offers, ["cents"]), ({ unit }) => unit),
  ).flatMap((unitOffers) => unitOffers.slice(0, MAX_OFFER_COUNT));
}

/** Returns what the phone needs to judge a shelf price. The price itself never leaves the phone. */
export const getShelfPrices: OperationHandler<
  typeof priceOperations.getShelfPrices
> = async (services, _user, { subject, area }) => {
  const today = getBrasiliaDate(services.clock.getTime());
  const [product, areaStores] = await Promise.all([
    findProduct(services, subject),
    loadAreaStores(services, area),
  ]);
  const kind = subject.type === "kind" ? subject.kind : product?.kind;
  const [{ pricesByProductId }, pricesByKind] = await Promise.all([
    readLatestPrices(
      services.firestore,
      areaStores,
      product ? [product.id] : [],
    ),
    readKindPrices(services, areaStores, kind ? [kind] : []),
  ]);
  const prices = [...pricesByProductId.values()].flat();
  const kindProducts = [...pricesByKind.values()].flat();
  const measurePrices = kindProducts.flatMap((other) =>
    other.prices.flatMap((price) => {
      const measure = getMeasurePrice(other.product, price.unitPriceCents);
      // A price that rounds to nothing per piece is no evidence.
      return measure?.cents
        ? { ...price, unitPriceCents: measure.cents, unit: measure.unit }
        : [];
    }),
  );
  return {
    productPrices: product && describeProductPrices(product, prices, today),
    productReferences: selectReferences(prices, today),
    kindReferences: selectReferences(measurePrices, today),
    kindOffers: listCheapestOffers(
      kindProducts.filter((other) => other.product.id !== product?.id),
      today,
    ),
  };
};
