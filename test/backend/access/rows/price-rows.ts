import { TEST_CITY } from "@/test/support/backend";
import { TEST_AREA as area } from "@/test/support/price-factories";

import type { AccessFixture } from "../access-fixture";
import { ANY_USER, type OperationRows } from "./row";

const createProductInput = ({ product }: AccessFixture) => ({
  productId: product.id,
  area,
});

export const PRICE_ROWS = {
  listNearbyStores: [ANY_USER, () => area],
  getKindPrices: [ANY_USER, () => ({ kind: "Arroz", area })],
  getStoreLevel: [ANY_USER, ({ store }) => ({ storeId: store.id })],
  searchStores: [ANY_USER, () => ({ query: "boa", area })],
  geocodeStore: [
    ANY_USER,
    () => ({
      name: null,
      address: "Rua das Araucárias, 500",
      cityId: TEST_CITY.id,
    }),
  ],
  searchProducts: [ANY_USER, () => ({ query: "arroz", area })],
  getProductPrices: [ANY_USER, createProductInput],
  getPriceHistory: [
    ANY_USER,
    (fixture) => ({ ...createProductInput(fixture), dayCount: 30 }),
  ],
  listCheaperEquivalents: [ANY_USER, createProductInput],
  getShelfPrices: [
    ANY_USER,
    ({ product }) => ({
      subject: { type: "product", productId: product.id },
      area,
    }),
  ],
  listPriceDrops: [ANY_USER, () => ({ area })],
  listStorePrices: [
    ANY_USER,
    ({ store }) => ({ storeId: store.id, query: "", cursor: null }),
  ],
  reportPrice: [
    ANY_USER,
    ({ lowerPrice }) => ({ ...lowerPrice, reason: "other" }),
  ],
} satisfies OperationRows;
