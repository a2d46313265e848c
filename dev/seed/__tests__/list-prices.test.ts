import { isCurrentPrice } from "@notinha/domain/prices/price";
import { uniq } from "es-toolkit";

import { HISTORY_DAY_COUNT, listPrices } from "../list-prices";
import { SEED_PRODUCTS } from "../products";
import { SEED_STORES } from "../stores";

const TODAY = "2027-03-20";

const catalog = {
  stores: SEED_STORES.map((store) => ({ ...store, id: store.taxId })),
  products: SEED_PRODUCTS.map((product) => ({ ...product, id: product.code })),
};

const yearPrices = [...listPrices(catalog, TODAY, HISTORY_DAY_COUNT)];

test("every product and every store has a current price", () => {
  const currentPrices = yearPrices.filter((price) =>
    isCurrentPrice(price, TODAY),
  );

  expect(uniq(currentPrices.map(({ productId }) => productId))).toHaveLength(
    SEED_PRODUCTS.length,
  );
  expect(uniq(currentPrices.map(({ storeId }) => storeId))).toHaveLength(
    SEED_STORES.length,
  );
});

test("an incremental run gives the last days the prices that a first run would", () => {
  expect([...listPrices(catalog, TODAY, 2)]).toEqual(
    yearPrices.filter(({ observedAt }) => observedAt >= "2027-03-19"),
  );
});
