import type { CartLine } from "@notinha/domain/estimates/cart-line";
import { useTranslation } from "react-i18next";

import { useFormat } from "../ui/use-format";

/** Returns a function that says what a line's price rests on: "visto ontem". */
export function usePriceSource(): (line: CartLine) => string {
  const { t } = useTranslation("comparison");
  const { formatAge, formatUnitPrice } = useFormat();
  return ({ source, lastPrice, product }) =>
    t(`sources.${source}`, {
      age: lastPrice ? formatAge(lastPrice.observedAt) : "",
      price: lastPrice
        ? formatUnitPrice(lastPrice.unitPriceCents, product.unit)
        : "",
    });
}
