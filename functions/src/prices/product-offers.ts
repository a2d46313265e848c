import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import type { ProductOffer } from "@notinha/domain/prices/operations";
import { sortPrices } from "@notinha/domain/prices/price";
import type { ProductSummary } from "@notinha/domain/products/product";

import type { FunctionServices } from "../core/services";
import { loadAreaStores, readLatestPrices } from "./area-prices";

/** Leaves 24 of an operation's 120 reads for the profile, the catalogue and the store cells. */
const MAX_PRICE_READ_COUNT = 96;
const ROUND_PRODUCT_COUNT = 30;

/**
 * Looks up the best nearby price of the first `products`, until `pricedCount` have one or the read
 * budget is spent. A product without prices costs almost no reads, so sparse areas look further.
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
  const offers: ProductOffer[] = [];
  let remainingReadCount = MAX_PRICE_READ_COUNT;

  while (offers.filter(({ bestPrice }) => bestPrice).length < pricedCount) {
    const roundSize = Math.min(
      Math.floor(remainingReadCount / cellCount),
      ROUND_PRODUCT_COUNT,
    );
    const roundProducts = products.slice(
      offers.length,
      offers.length + roundSize,
    );
    if (roundProducts.length === 0) break;
    const { pricesByProductId, readCount } = await readLatestPrices(
      services.firestore,
      areaStores,
      roundProducts.map(({ id }) => id),
    );
    remainingReadCount -= readCount;
    for (const product of roundProducts) {
      const [bestPrice = null] = sortPrices(
        pricesByProductId.get(product.id) ?? [],
        today,
      );
      offers.push({ product, bestPrice });
    }
  }
  return offers;
}
