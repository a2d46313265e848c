import type { Receipt } from "@notinha/domain/receipts/receipt";

import { joinDetails } from "@/libs/format/join-details";

import { useFormatPurchaseDate } from "./use-format-purchase-date";
import { useFormat } from "../ui/use-format";

/** "Mercado Boa Vista · Today · R$ 187,42", as far as it was read. Empty when nothing was. */
export function usePurchaseLabel({
  store,
  purchasedAt,
  totalCents,
}: Receipt): string {
  const formatPurchaseDate = useFormatPurchaseDate();
  const { formatPrice } = useFormat();
  return joinDetails(
    store && store.name,
    purchasedAt && formatPurchaseDate(purchasedAt),
    totalCents === null ? null : formatPrice(totalCents),
  );
}
