import { useFormat } from "../ui/use-format";
import { useLanguage } from "../ui/use-language";

export const APP_CURRENCY_CODE = "BRL";

/** A store account from another country is charged in that country's currency. */
export function usePlanPriceFormat(): (
  cents: number,
  currencyCode: string,
) => string {
  const { formatPrice } = useFormat();
  const language = useLanguage();
  return (cents, currencyCode) =>
    currencyCode === APP_CURRENCY_CODE
      ? formatPrice(cents)
      : (cents / 100).toLocaleString(language, {
          style: "currency",
          currency: currencyCode,
        });
}
