import { getMeasureUnit } from "@notinha/domain/prices/measure-price";
import type { ProductOffer } from "@notinha/domain/prices/operations";
import type { ShelfItem } from "@notinha/domain/prices/shelf-price";
import type { ReactNode } from "react";

import { CheaperEquivalents } from "@/components/prices/product/cheaper-equivalents";

/** The cheapest products of the item's kind that share its measure. */
export function KindOffers({
  item,
  offers,
}: {
  item: ShelfItem;
  offers: ProductOffer[];
}): ReactNode {
  return (
    <CheaperEquivalents
      product={item}
      hasCurrentPrice={false}
      equivalents={offers.filter(
        ({ product }) => getMeasureUnit(product) === getMeasureUnit(item),
      )}
    />
  );
}
