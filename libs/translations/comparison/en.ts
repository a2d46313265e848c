export const comparisonEn = {
  changeRadius: "Change radius",
  scanReceipt: "Scan a receipt",
  seeItems: "See item by item",
  shopAt: "Shop at {{storeName}}",
  shopAtBest: "Shop at our pick",
  shopHere: "Shop here",
  coverage: "{{pricedItemCount}}/{{itemCount}}",
  coverageLabel: "{{pricedItemCount}}/{{itemCount}} items",
  itemCount_one: "{{count}} item",
  itemCount_other: "{{count}} items",
  partOfList: "For {{count}} of the list’s {{itemCount}} items",
  views: { estimate: "Estimate", current: "This week’s prices" },
  scope: {
    all: "All, with {{count}} in the cart",
    remaining: "Still to buy ({{count}})",
  },
  current: {
    saving: "You save",
    partialSaving: "Saving on these items",
    complete: "Have the whole list",
    completeForPart_one: "Have the compared item",
    completeForPart_other: "Have the {{count}} compared items",
    partial: "Missing prices",
    partialTotal: "partial",
    sameTotal: "same total",
    noCompleteStoreTitle: "No store has every price",
    noCompleteStoreMessage:
      "The totals below are partial. The estimate fills in what is missing.",
    noPricesTitle: "No prices from this week",
    noPricesMessage:
      "Nobody shared these items within {{radiusKm}} km in the last 7 days.",
    basis: "Prices from the last 7 days, within {{radiusKm}} km.",
    savingBasis:
      "The saving is against the most expensive store that has every compared item.",
  },
  estimate: {
    best: "Likely to cost least",
    onlyStore: "The only one with enough prices",
    range: "Between {{min}} and {{max}}",
    belowTypical: "Below typical",
    currentCount_one: "{{count}} price from this week",
    currentCount_other: "{{count}} prices from this week",
    olderCount_one: "{{count}} older",
    olderCount_other: "{{count}} older",
    estimatedCount_one: "{{count}} estimated",
    estimatedCount_other: "{{count}} estimated",
    alike: "about the same",
    uncertain: "uncertain",
    fewPrices: "Too few prices to recommend",
    noReliableStoreTitle: "Too few prices to pick a store",
    noReliableStoreMessage:
      "The totals below are rough. Each receipt scanned nearby makes them better.",
    noPricesTitle: "No basis for an estimate yet",
    noPricesMessage:
      "Nobody shared these items within {{radiusKm}} km in the last 2 months.",
    unpricedNote: "Not in the totals. The ranges leave room.",
    unpricedTitle_one: "{{count}} item has no price nearby",
    unpricedTitle_other: "{{count}} items have no price nearby",
    basis:
      "An estimate from prices of the last 2 months within {{radiusKm}} km, each chain’s other stores and each store’s price level. A store may not stock an item that was not seen there. A count such as 18/24 says how many were.",
    ownBasis:
      "An estimate from your purchases of the last 2 months within {{radiusKm}} km. Only you see it.",
    ownBasisTitle: "From your own purchases",
    ownBasisMessage:
      "Few of these items have shared prices nearby, so this uses what you paid.",
  },
  pair: {
    title: "At 2 stores: {{price}}",
    saving: "{{price}} less at {{firstName}} and {{secondName}}",
    completes: "Every compared item at {{firstName}} and {{secondName}}",
    partial:
      "Partial: {{pricedItemCount}} of {{itemCount}} items at {{firstName}} and {{secondName}}",
  },
  excluded: {
    title: "Left out of the comparison",
    count_one: "{{count}} item was left out",
    count_other: "{{count}} items were left out",
    chooseProduct: "Choose a product to compare",
  },
  freeText: {
    title_one: "{{count}} text item can be compared",
    title_other: "{{count}} text items can be compared",
    include: "Include",
    included_one: "{{count}} item included",
    included_other: "{{count}} items included",
  },
  noPricesTitle: "No prices nearby yet",
  noPricesMessage:
    "Nobody shared these items within {{radiusKm}} km in the last 2 months, so there is nothing to estimate from.",
  noProductsTitle: "Nothing to compare yet",
  noProductsMessage: "Plain text has no price. Choose a product for an item.",
  premiumTitle: "Find where the whole list costs least",
  premiumMessage: "The comparison is part of Premium.",
  premiumAction: "See Premium",
  preview: {
    title: "Your list “{{listName}}”",
    saving: "One store should cost {{price}} less than typical",
    noSaving: "Little to save on it today",
    basis_one:
      "{{storeCount}} stores within {{radiusKm}} km, with a price for its item. Premium ranks them.",
    basis_other:
      "{{storeCount}} stores within {{radiusKm}} km, with prices for {{pricedItemCount}} of {{count}} items. Premium ranks them.",
    fewPricesTitle: "Too few prices to compare yet",
    fewPricesMessage:
      "Premium could not compare stores for it within {{radiusKm}} km today. Each scanned receipt helps.",
  },
  breakdown: {
    title: "Item by item",
    pairTitle: "What to buy where",
    total: "Total",
    estimatedTotal: "Estimated total",
    partialTotal: "Partial total",
    items: "Items",
    buyAt: "Buy at {{storeName}}",
    missing: { current: "No recent price", estimate: "No price nearby" },
  },
  sources: {
    current: "seen {{age}}",
    older: "was {{price}}, {{age}}",
    chain: "estimated from the chain’s other stores",
    level: "estimated from the store’s price level",
  },
};
