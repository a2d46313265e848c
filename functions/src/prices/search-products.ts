import { getBrasiliaDate } from "@notinha/domain/calendar";
import { sortOffers } from "@notinha/domain/prices/offer";
import type { priceOperations } from "@notinha/domain/prices/operations";
import { partitionByQueryKind } from "@notinha/domain/products/query-kind";

import type { OperationHandler } from "../core/feature";
import { searchCatalog } from "../products/search-catalog";
import { listProductOffers } from "./product-offers";

const MAX_CANDIDATE_COUNT = 150;
const MAX_RESULT_COUNT = 20;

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
  const results = partitionByQueryKind(
    query,
    offers,
    ({ product }) => product.kind,
  ).flatMap((group) => sortOffers(group, today));
  return { results: results.slice(0, MAX_RESULT_COUNT) };
};
