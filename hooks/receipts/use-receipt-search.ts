import type { Receipt } from "@notinha/domain/receipts/receipt";
import { filterByQuery } from "@notinha/domain/search/filter-by-query";
import { useEffect, useEffectEvent } from "react";

import { joinDetails } from "@/libs/format/join-details";

import { useFormatPurchaseDate } from "./use-format-purchase-date";
import { type ReceiptList, useReceiptList } from "./use-receipt-list";
import { useFormat } from "../ui/use-format";

/** The published receipts whose store, address, date or total has every word of `query`, in purchase order. */
export function useReceiptSearch(query: string): ReceiptList {
  const { formatDate, formatAmount } = useFormat();
  const formatPurchaseDate = useFormatPurchaseDate();
  const list = useReceiptList("published");
  const isSearching = query.trim() !== "";

  // Firestore has no text search, so a query loads the remaining pages.
  const loadNextPage = useEffectEvent(list.loadNextPage);
  useEffect(() => {
    if (isSearching) loadNextPage();
  }, [isSearching, list.data]);

  function getSearchText({ store, purchasedAt, totalCents }: Receipt): string {
    return joinDetails(
      store && store.name,
      store && store.address,
      purchasedAt && formatPurchaseDate(purchasedAt),
      purchasedAt && formatDate(purchasedAt, "full"),
      totalCents !== null && formatAmount(totalCents),
    );
  }

  if (!isSearching || !list.data) return list;
  const matches = new Set(filterByQuery(list.data, query, getSearchText));
  return { ...list, data: list.data.filter((receipt) => matches.has(receipt)) };
}
