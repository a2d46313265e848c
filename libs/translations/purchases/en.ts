export const purchasesEn = {
  title: "My purchases",
  tabs: { products: "Products", spending: "Spending", stores: "Stores" },
  search: "Search what you bought",
  everything: "Everything you bought",
  allCategories: "All",
  packCount_one: "{{count}} unit",
  packCount_other: "{{count}} units",
  youPaid: "You paid",
  allPurchases: "See all {{purchaseCount}} purchases",
  unknownStore: "Store",
  empty: {
    title: "Remember what you paid",
    message:
      "Publish a receipt, even with every item private, and see what went up, what is running out and where your money goes. Only you see it.",
  },
  noResults: {
    title: "Not among your purchases",
    message: "None of your published receipts has “{{query}}”.",
  },
  inflation: {
    title_one: "Your basket in 1 month",
    title_other: "Your basket in {{count}} months",
    basis: "{{productCount}} products that you bought more than once",
    pendingTitle: "Your own inflation comes next",
    pendingMessage:
      "It appears once you have bought {{productCount}} products again, at least four weeks later.",
  },
  changes: {
    title: "Changed since you last bought it",
    previous: "was {{price}} on {{date}}",
    showAll: "See all {{changeCount}}",
  },
  due: {
    title: "Usually runs out now",
    everyDays_one: "every day",
    everyDays_other: "every {{count}} days",
    everyWeeks_one: "every week",
    everyWeeks_other: "every {{count}} weeks",
    add: "Add {{name}} to the list",
    addAll: "Add all {{itemCount}} to the list",
  },
  stores: {
    title: "Last 12 months",
    receiptCount_one: "1 receipt",
    receiptCount_other: "{{count}} receipts",
  },
  product: {
    lastPaid: "Last bought {{age}}",
    range: "From {{lowest}} to {{highest}} in {{purchaseCount}} purchases",
    nearby: "Nearby prices",
    addToList: "Add to list",
    missingTitle: "No longer among your purchases",
    missingMessage: "Its receipt was corrected or deleted.",
  },
};
