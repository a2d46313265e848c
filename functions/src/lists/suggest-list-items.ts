import type { User } from "@notinha/domain/accounts/user";
import { getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import {
  type AnyBrandSubject,
  createProductSubject,
} from "@notinha/domain/lists/list-item";
import type {
  ItemSuggestion,
  listOperations,
} from "@notinha/domain/lists/operations";
import { isCurrentPrice } from "@notinha/domain/prices/price";
import { sortBy } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { searchProducts } from "../prices/search-products";
import { searchKinds } from "../products/search-catalog";
import { findLowestOffers } from "./get-lowest-prices";

const MAX_ANY_BRAND_COUNT = 3;
const MAX_PRODUCT_COUNT = 10;

type SuggestionQuery = { query: string; area: Area };

async function suggestAnyBrandItems(
  services: FunctionServices,
  { query, area }: SuggestionQuery,
): Promise<ItemSuggestion[]> {
  const subjects = (await searchKinds(services, query))
    .slice(0, MAX_ANY_BRAND_COUNT)
    .map((kind): AnyBrandSubject => ({ type: "anyBrand", ...kind }));
  const offers = await findLowestOffers(services, subjects, area);
  return subjects.map((subject, index) => ({
    subject,
    lowestPriceCents: offers[index]?.unitPriceCents ?? null,
  }));
}

async function suggestProducts(
  services: FunctionServices,
  user: User,
  input: SuggestionQuery,
): Promise<ItemSuggestion[]> {
  const today = getBrasiliaDate(services.clock.getTime());
  const { results } = await searchProducts(services, user, input);
  return results.slice(0, MAX_PRODUCT_COUNT).map(({ product, bestPrice }) => ({
    subject: createProductSubject(product),
    lowestPriceCents:
      bestPrice && isCurrentPrice(bestPrice, today)
        ? bestPrice.unitPriceCents
        : null,
  }));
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

/** Any-brand items come before products, and whatever has a current price nearby before the rest. */
export const suggestListItems: OperationHandler<
  typeof listOperations.suggestListItems
> = async (services, user, input) => {
  const [anyBrandItems, products] = await Promise.all([
    suggestAnyBrandItems(services, input),
    suggestProducts(services, user, input),
  ]);
  const distinctItems = anyBrandItems.filter(
    (item) => !products.some((product) => isSameChoice(item, product)),
  );
  return {
    suggestions: sortBy(
      [...distinctItems, ...products],
      [({ lowestPriceCents }) => Number(lowestPriceCents === null)],
    ),
  };
};
