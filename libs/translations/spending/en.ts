export const spendingEn = {
  title: "Spending",
  spentIn: "Spent in {{month}}",
  receipts: "Receipts",
  average: "Average receipt",
  moreThan: "{{amount}} more than in {{month}}",
  lessThan: "{{amount}} less than in {{month}}",
  byMonth: "Month by month",
  byCategory: "By category",
  footnote:
    "From the receipts that you published, private items included. Only you see this.",
  summaryEmpty: "By month and category, from your receipts",
  emptyTitle: "See where your money goes",
  emptyMessage:
    "Publish a receipt, and your spending appears here by month and category.",
  savings: {
    title: "What you could have saved",
    headline: "Buying each item where it was cheapest",
    cheaperCount_one: "{{count}} item was cheaper within {{radiusKm}} km",
    cheaperCount_other: "{{count}} items were cheaper within {{radiusKm}} km",
    itemSavings: "{{amount}} less",
    priceInstead: "{{price}} instead of {{paidPrice}}",
    showAll: "Show all {{itemCount}}",
    nothingCheaperTitle: "Good buy!",
    nothingCheaperMessage:
      "Nothing that we compared was cheaper nearby that week.",
    tooLittleDataTitle: "Too few prices to compare",
    tooLittleDataMessage:
      "Other stores nearby had few prices for these products that week. Every shared receipt improves this.",
    coverage:
      "{{comparedCount}} of {{productCount}} products compared, with prices from the week of the purchase. Only you see this.",
  },
};
