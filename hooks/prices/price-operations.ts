import type { OperationName } from "@notinha/domain/operations";

/** The queries to invalidate when a price or a store changes. */
export const PRICE_OPERATION_NAMES: OperationName[] = [
  "compareStores",
  "getAlertPrices",
  "getCartBreakdown",
  "getLowestPrices",
  "getPriceHistory",
  "getProductPrices",
  "listCheaperEquivalents",
  "listNearbyStores",
  "listPriceDrops",
  "listStorePrices",
  "searchProducts",
  "suggestListItems",
];
