import { getBrasiliaDate } from "@notinha/domain/calendar";
import {
  parseKindQuery,
  rankKindOffers,
} from "@notinha/domain/prices/kind-offers";
import { sortOffers } from "@notinha/domain/prices/offer";
import type {
  priceOperations,
  ProductOffer,
} from "@notinha/domain/prices/operations";
import type { ProductSummary } from "@notinha/domain/products/product";
import {
  partitionByQueryKind,
  selectResultCandidates,
} from "@notinha/domain/products/query-kind";
import { uniqBy } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { loadCatalogIndex } from "../products/load-catalog";
import { searchCatalogIndex } from "../products/search-catalog";
import { listIncludedProducts } from "./kind-prices";
import { listProductOffers } from "./product-offers";

const MAX_CANDIDATE_COUNT = 150;
const MAX_RESULT_COUNT = 20;

export const searchProducts: OperationHandler<
  typeof priceOperations.searchProducts
> = async (services, _user, { query, area }) => {
  const today = getBrasiliaDate(services.clock.getTime());
  const kindQuery = parseKindQuery(query);
  const catalog = await loadCatalogIndex(services);
  const candidates = selectResultCandidates(
    query,
    await searchCatalogIndex(services, catalog, query, MAX_CANDIDATE_COUNT),
    MAX_RESULT_COUNT,
  );
  const kindProducts = kindQuery
    ? listIncludedProducts(catalog, kindQuery.kind)
    : [];
  // The kind's products share their documents, so all of them cost the reads of one.
  const offers = await listProductOffers(
    services,
    uniqBy([...kindProducts, ...candidates], ({ id }) => id),
    area,
    MAX_RESULT_COUNT,
  );
  const offersById = new Map(offers.map((offer) => [offer.product.id, offer]));
  const listOffers = (products: ProductSummary[]): ProductOffer[] =>
    products.flatMap(({ id }) => offersById.get(id) ?? []);

  const results = partitionByQueryKind(
    query,
    listOffers(candidates),
    ({ product }) => product.kind,
  ).flatMap((group) => sortOffers(group, today));
  const ranking = rankKindOffers(
    listOffers(kindProducts),
    kindQuery?.size ?? null,
    today,
  );
  return {
    results: results.slice(0, MAX_RESULT_COUNT),
    kindOffers:
      kindQuery && ranking.length > 0
        ? { kind: kindQuery.kind, offers: ranking }
        : null,
  };
};
