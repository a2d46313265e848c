import { getBrasiliaDate } from "@notinha/domain/calendar";
import type {
  priceOperations,
  ProductOffer,
} from "@notinha/domain/prices/operations";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import type { LocalDate } from "@notinha/domain/primitives";
import { sortBy } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { searchCatalog } from "../products/search-catalog";
import { listProductOffers } from "./product-offers";

const MAX_CANDIDATE_COUNT = 150;
const MAX_RESULT_COUNT = 20;

/** Current prices rank before stale ones, and those before none. Relevance orders each group. */
function getPriceRank({ bestPrice }: ProductOffer, today: LocalDate): number {
  if (!bestPrice) return 2;
  return isCurrentPrice(bestPrice, today) ? 0 : 1;
}

export const searchProducts: OperationHandler<
  typeof priceOperations.searchProducts
> = async (services, _user, { query, area }) => {
  const today = getBrasiliaDate(services.clock.getTime());
  const candidates = await searchCatalog(services, query, MAX_CANDIDATE_COUNT);
  const offers = await listProductOffers(
    services,
    candidates,
    area,
    MAX_RESULT_COUNT,
  );
  return {
    results: sortBy(offers, [(offer) => getPriceRank(offer, today)]).slice(
      0,
      MAX_RESULT_COUNT,
    ),
  };
};
