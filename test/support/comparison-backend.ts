import type { User } from "@notinha/domain/accounts/user";
import type {
  ComparisonItem,
  StoreComparison,
} from "@notinha/domain/lists/comparison";
import {
  type AnyBrandSubject,
  createProductSubject,
} from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";

import { importPrices } from "@/dev/seed/import-prices";

import { setUpTestBackend, TEST_DATE, type TestBackend } from "./backend";
import { addProduct, addStore } from "./catalog-factories";
import { grantPremium } from "./premium-factories";
import { TEST_AREA } from "./price-factories";

type PriceRow = [
  storeId: string,
  product: ProductSummary,
  unitPriceCents: number,
  observedAt?: string,
];

type ComparisonBackend = TestBackend & {
  user: User;
  addProduct: (canonicalName: string) => Promise<ProductSummary>;
  addPrices: (rows: PriceRow[]) => Promise<void>;
  compareStores: (items: ComparisonItem[]) => Promise<StoreComparison>;
};

export function buildProductItem(
  product: ProductSummary,
  qty = 1,
): ComparisonItem {
  return { subject: createProductSubject(product), qty };
}

export function buildAnyBrandItem(product: ProductSummary): ComparisonItem {
  const { kind, size, unit, category } = product;
  const subject = { type: "anyBrand", kind, size, unit, category };
  return { subject: subject as AnyBrandSubject, qty: 1 };
}

/** Gives each test of the file a backend with a Premium user and the stores `first` and `second`. */
export function setUpComparisonBackend(): ComparisonBackend {
  const backend = setUpTestBackend() as ComparisonBackend;
  beforeEach(async () => {
    backend.user = await backend.addUser();
    await grantPremium(backend.services, backend.user.id);
    await addStore(backend.services, { id: "first" });
    await addStore(backend.services, { id: "second" });
  });
  backend.addProduct = (canonicalName) =>
    addProduct(backend.services, { canonicalName });
  backend.addPrices = (rows) =>
    importPrices(
      backend.services,
      rows.map(
        ([storeId, product, unitPriceCents, observedAt = TEST_DATE]) => ({
          storeId,
          productId: product.id,
          unitPriceCents,
          observedAt,
        }),
      ),
    );
  backend.compareStores = (items) =>
    backend.callOperation(backend.user, "compareStores", {
      items,
      area: TEST_AREA,
      pageIndex: 0,
    });
  return backend;
}
