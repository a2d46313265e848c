import { findCheapestPrice } from "@notinha/domain/prices/price";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

import { useToday } from "../core/use-today";
import { useErrorToast } from "../ui/use-error-message";
import { useFormat } from "../ui/use-format";
import type { ProductPrices } from "./use-prices";

/** Shares the product's cheapest current price and its link. */
export function useShareProduct(): (productPrices: ProductPrices) => void {
  const { t } = useTranslation("prices");
  const { shareText, webUrl } = useServices();
  const { formatUnitPrice } = useFormat();
  const showError = useErrorToast();
  const today = useToday();

  return ({ product, prices, stores }) => {
    const price = findCheapestPrice(prices, today);
    const store = stores.find(({ id }) => id === price?.storeId);
    const values = {
      product: product.canonicalName,
      url: `${webUrl}/product/${product.id}`,
    };
    const message =
      price && store
        ? t("product.shareMessage", {
            ...values,
            store: store.name,
            price: formatUnitPrice(price.unitPriceCents, product.unit),
          })
        : t("product.shareMessageWithoutPrice", values);
    shareText(message).catch(showError);
  };
}
