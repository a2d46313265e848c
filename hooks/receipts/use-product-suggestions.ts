import { MAX_SEARCH_QUERY_LENGTH } from "@notinha/domain/prices/operations";
import type { SaleUnit } from "@notinha/domain/products/product";
import {
  createProductChoice,
  type ProductChoice,
} from "@notinha/domain/receipts/review/review-draft";

import { useProductSearch } from "../prices/use-product-search";

/** Returns the catalogue's products for `text`. There are none offline, where a typed name still works. */
export function useProductSuggestions(
  text: string,
): (ProductChoice & { unit: SaleUnit })[] {
  const { data } = useProductSearch(text.slice(0, MAX_SEARCH_QUERY_LENGTH));
  return (
    data?.results.map(({ product }) => ({
      ...createProductChoice(product),
      unit: product.unit,
    })) ?? []
  );
}
