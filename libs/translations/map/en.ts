export const mapEn = {
  filterPlaceholder: "Where is it cheapest?",
  filterLabel: "Filter the map by product",
  unloadedFilter: "Product filter",
  clearFilter: "Clear product filter",
  radiusLabel: "Radius: {{radius}}",
  cityLabel: "City: {{city}}",
  searchLabel: "Compare prices: {{label}}",
  nearMe: "Near me",
  useMyLocation: "Use my location",
  yourLocation: "Your location",
  pin: {
    approximate: "approximate location",
    dayCount: "{{dayCount}} d",
    cluster: "{{storeCount}} stores",
    clusterFrom: "{{storeCount}} stores, from {{price}}",
  },
  summary: {
    title_one: "{{count, number}} store within {{radius}}",
    title_other: "{{count, number}} stores within {{radius}}",
    message: "Pick a product to compare.",
  },
  cheapest: { belowAverage: "{{amount}} below average", seen: "seen {{age}}" },
  empty: {
    title: "No stores in {{city}} yet",
    titleNearMe: "No stores near you yet",
    message:
      "Nobody has shared a receipt within {{radius}}. Scan one and put the first store on the map.",
  },
  noCurrentPrice: {
    title: "No current price nearby",
    message:
      "Nobody has seen this product within {{radius}} in the last 7 days.",
  },
  sameLocation: "Stores at this spot",
  attribution: {
    mapbox: "© Mapbox",
    openStreetMap: "© OpenStreetMap",
    improve: "Improve this map",
  },
  errors: {},
};
