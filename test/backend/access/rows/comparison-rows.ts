import { buildItem } from "@/test/support/list-factories";
import { TEST_AREA as area } from "@/test/support/price-factories";

import type { AccessFixture } from "../access-fixture";
import { ANY_USER, type OperationRows, PREMIUM } from "./row";

const createCartInput = ({ product }: AccessFixture) => ({
  items: [buildItem(product.id)],
  area,
});

export const COMPARISON_ROWS = {
  getLowestPrices: [ANY_USER, createCartInput],
  getStoreCart: [
    ANY_USER,
    (fixture) => ({ ...createCartInput(fixture), storeId: fixture.store.id }),
  ],
  previewComparison: [ANY_USER, createCartInput],
  compareStores: [
    PREMIUM,
    (fixture) => ({ ...createCartInput(fixture), pageIndex: 0 }),
  ],
  getCartBreakdown: [
    PREMIUM,
    (fixture) => ({
      ...createCartInput(fixture),
      storeIds: [fixture.store.id],
      view: "estimate" as const,
    }),
  ],
} satisfies OperationRows;
