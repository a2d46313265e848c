import type { User } from "@notinha/domain/accounts/user";
import type { HistoryPoint } from "@notinha/domain/prices/history";
import type { Observation } from "@notinha/domain/prices/observation";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";

import { setUpTestBackend, type TestBackend } from "./backend";
import { addProduct, addStore } from "./catalog-factories";
import { addPrice, type PriceOptions, TEST_AREA } from "./price-factories";

export type PriceBackend = TestBackend & {
  user: User;
  product: ProductSummary;
  store: StoreSummary;
  /** Adds a price of `product` at `store`, unless `options` names others. */
  addPrice: (
    unitPriceCents: number,
    options?: Partial<PriceOptions>,
  ) => Promise<Observation>;
  /** Returns the amounts that Product lists for `product`. */
  listShownPrices: () => Promise<number[]>;
  getHistory: () => Promise<HistoryPoint[]>;
};

/** Gives each test of the file a backend with one user, one product and one store. */
export function setUpPriceBackend(): PriceBackend {
  const backend = setUpTestBackend() as PriceBackend;
  beforeEach(async () => {
    [backend.user, backend.product, backend.store] = await Promise.all([
      backend.addUser(),
      addProduct(backend.services),
      addStore(backend.services),
    ]);
  });
  const getInput = () => ({ productId: backend.product.id, area: TEST_AREA });
  backend.addPrice = (unitPriceCents, options) =>
    addPrice(backend.services, {
      product: backend.product,
      store: backend.store,
      unitPriceCents,
      ...options,
    });
  backend.listShownPrices = async () => {
    const { prices } = await backend.callOperation(
      backend.user,
      "getProductPrices",
      getInput(),
    );
    return prices.map(({ unitPriceCents }) => unitPriceCents);
  };
  backend.getHistory = async () => {
    const { points } = await backend.callOperation(
      backend.user,
      "getPriceHistory",
      { ...getInput(), dayCount: 30 },
    );
    return points;
  };
  return backend;
}
