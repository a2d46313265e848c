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
    clusterLevel: "{{storeCount}} stores, the lowest: {{level}}",
    clusterFrom: "{{storeCount}} stores, from {{price}}",
  },
  levels: {
    title: "Best value nearby",
    summary_one:
      "{{count, number}} store within {{radius}}, against typical prices",
    summary_other:
      "{{count, number}} stores within {{radius}}, against typical prices",
    explanation:
      "Each store within {{radius}}, compared with the typical price of the same products.",
    below: "{{percent}}% below typical prices",
    typical: "About typical prices",
    above: "{{percent}}% above typical prices",
    priceCount_one: "{{count, number}} price",
    priceCount_other: "{{count, number}} prices",
    basis_one: "From {{count, number}} product that other stores also sell",
    basis_other: "From {{count, number}} products that other stores also sell",
    allCategories_one: "See the category",
    allCategories_other: "See all {{count}} categories",
    tooFewPrices: "Too few prices to compare",
  },
  kind: {
    title: "{{kind}}, any brand",
    message: "The lowest price at each store",
    per: { kg: "per kg", l: "per litre", un: "per piece" },
  },
  storeResults: { title: "Stores", showMore: "More stores" },
  notLoaded: {
    title: "Not loaded",
    message: "This area's stores and prices need a connection.",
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
