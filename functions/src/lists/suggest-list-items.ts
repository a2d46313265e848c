import { getBrasiliaDate } from "@notinha/domain/calendar";
import {
  type AnyBrandSubject,
  createProductSubject,
} from "@notinha/domain/lists/list-item";
import type {
  ItemSuggestion,
  listOperations,
} from "@notinha/domain/lists/operations";
import { getCurrentPriceCents, sortOffers } from "@notinha/domain/prices/offer";
import type { ProductOffer } from "@notinha/domain/prices/operations";
import type { LocalDate } from "@notinha/domain/primitives";
import type { ProductSummary } from "@notinha/domain/products/product";
import {
  partitionByQueryKind,
  selectResultCandidates,
} from "@notinha/domain/products/query-kind";
import { searchProductKinds } from "@notinha/domain/products/search-kinds";
import { compact, keyBy, partition, uniqBy, zipWith } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { listProductOffers } from "../prices/product-offers";
import { loadCatalogIndex } from "../products/load-catalog";
import {
  listEquivalentProducts,
  searchCatalogIndex,
} from "../products/search-catalog";

const MAX_ANY_BRAND_COUNT = 3;
const MAX_PRODUCT_COUNT = 10;
const MAX_CANDIDATE_COUNT = 150;

type OffersByProductId = Record<string, ProductOffer>;

/** `isUnpriced` is true when the subject is known to have no current price nearby. */
type RankedSuggestion = ItemSuggestion & {
  kind: string | null;
  isUnpriced: boolean;
};

/** The price is left out unless the read budget reached every brand, since it might not be the lowest. */
function suggestAnyBrandItem(
  subject: AnyBrandSubject,
  equivalents: ProductSummary[],
  offersByProductId: OffersByProductId,
  today: LocalDate,
): RankedSuggestion {
  const offers = compact(equivalents.map(({ id }) => offersByProductId[id]));
  if (offers.length < equivalents.length)
    return {
      subject,
      kind: subject.kind,
      lowestPriceCents: null,
      isUnpriced: false,
    };
  const prices = compact(
    offers.map((offer) => getCurrentPriceCents(offer, today)),
  );
  const isUnpriced = prices.length === 0;
  return {
    subject,
    kind: subject.kind,
    lowestPriceCents: isUnpriced ? null : Math.min(...prices),
    isUnpriced,
  };
}

function suggestProducts(
  candidates: ProductSummary[],
  offersByProductId: OffersByProductId,
  today: LocalDate,
): RankedSuggestion[] {
  const offers = compact(candidates.map(({ id }) => offersByProductId[id]));
  return sortOffers(offers, today)
    .slice(0, MAX_PRODUCT_COUNT)
    .map((offer) => {
      const lowestPriceCents = getCurrentPriceCents(offer, today);
      return {
        subject: createProductSubject(offer.product),
        kind: offer.product.kind,
        lowestPriceCents,
        isUnpriced: lowestPriceCents === null,
      };
    });
}

/** Loose produce has no brand: "Maçã Fuji" is both a kind and a product. */
function isSameChoice(
  anyBrand: ItemSuggestion,
  product: ItemSuggestion,
): boolean {
  return (
    anyBrand.subject.type === "anyBrand" &&
    product.subject.type === "product" &&
    anyBrand.subject.kind === product.subject.name &&
    anyBrand.lowestPriceCents === product.lowestPriceCents
  );
}

/** The kind that was typed comes first. Within it and within the rest, any-brand items lead and unpriced ones trail. All share one budget of price reads. */
export const suggestListItems: OperationHandler<
  typeof listOperations.suggestListItems
> = async (services, _user, { query, area }) => {
  const catalog = await loadCatalogIndex(services);
  const candidates = selectResultCandidates(
    query,
    await searchCatalogIndex(services, catalog, query, MAX_CANDIDATE_COUNT),
    MAX_PRODUCT_COUNT,
  );
  const subjects = searchProductKinds(catalog, query, MAX_ANY_BRAND_COUNT).map(
    (kind): AnyBrandSubject => ({ type: "anyBrand", ...kind }),
  );
  const equivalentsBySubject = subjects.map((subject) =>
    listEquivalentProducts(catalog, subject),
  );
  const priorityProducts = uniqBy(
    [
      ...candidates.slice(0, MAX_PRODUCT_COUNT),
      ...equivalentsBySubject.flat().slice(0, MAX_CANDIDATE_COUNT),
    ],
    ({ id }) => id,
  );
  const offers = await listProductOffers(
    services,
    uniqBy([...priorityProducts, ...candidates], ({ id }) => id),
    area,
    priorityProducts.length,
  );

  const offersByProductId = keyBy(offers, ({ product }) => product.id);
  const today = getBrasiliaDate(services.clock.getTime());
  const products = suggestProducts(candidates, offersByProductId, today);
  const anyBrandItems = zipWith(
    subjects,
    equivalentsBySubject,
    (subject, equivalents) =>
      suggestAnyBrandItem(subject, equivalents, offersByProductId, today),
  ).filter((item) => !products.some((product) => isSameChoice(item, product)));
  const groups = partitionByQueryKind(
    query,
    [...anyBrandItems, ...products],
    ({ kind }) => kind,
  );
  return {
    suggestions: groups.flatMap((group) =>
      partition(group, ({ isUnpriced }) => !isUnpriced).flat(),
    ),
  };
};
