import { orderBy } from "es-toolkit";

import { type LocalDate, roundQuantity } from "../primitives";
import type { StoreMatch } from "../stores/store";
import { normalizeText } from "../text";
import type { PurchasedProduct, PurchaseMonth } from "./purchase-month";

/** One product on one receipt. */
export type Purchase = {
  receiptId: string;
  date: LocalDate;
  store: StoreMatch | null;
  qty: number;
  unitPriceCents: number;
};

export type ProductHistory = {
  /** Identifies the product among the user's own, in a route too. */
  key: string;
  product: PurchasedProduct;
  /** Newest first. */
  purchases: [Purchase, ...Purchase[]];
};

export type ProductIdentity = Pick<
  PurchasedProduct,
  "id" | "barcode" | "canonicalName" | "unit"
>;

/** An unshared line has no product id, so the same product is also recognised by its barcode or its name. */
function listIdentityKeys({
  id,
  barcode,
  canonicalName,
  unit,
}: ProductIdentity): string[] {
  const nameKey = `name-${normalizeText(canonicalName) || canonicalName}`;
  return [id && `id-${id}`, barcode && `gtin-${barcode}`, nameKey].flatMap(
    (key) => (key ? `${key}-${unit}` : []),
  );
}

export type PurchaseHistory = {
  /** The most recently bought first. */
  products: ProductHistory[];
  productsByKey: Map<string, ProductHistory>;
};

export function findProductHistory(
  { productsByKey }: PurchaseHistory,
  identity: ProductIdentity,
): ProductHistory | undefined {
  return listIdentityKeys(identity)
    .map((key) => productsByKey.get(key))
    .find((history) => {
      if (!history) return false;
      const { id, barcode } = history.product;
      const hasOtherBarcode =
        barcode !== null &&
        identity.barcode !== null &&
        barcode !== identity.barcode;
      return !hasOtherBarcode || (id !== null && id === identity.id);
    });
}

function addPurchase(
  history: PurchaseHistory,
  product: PurchasedProduct,
  purchase: Purchase,
): void {
  const keys = listIdentityKeys(product);
  let productHistory = findProductHistory(history, product);
  if (productHistory) {
    productHistory.product.id ??= product.id;
    productHistory.product.barcode ??= product.barcode;
    const last = productHistory.purchases.at(-1);
    if (last?.receiptId === purchase.receiptId)
      last.qty = roundQuantity(last.qty + purchase.qty);
    else productHistory.purchases.push(purchase);
  } else {
    productHistory = {
      key: keys[0] ?? "",
      product: { ...product },
      purchases: [purchase],
    };
    history.products.push(productHistory);
  }
  for (const key of keys)
    if (!history.productsByKey.has(key))
      history.productsByKey.set(key, productHistory);
}

/** Groups everything bought by product. Each product keeps its newest name. */
export function createPurchaseHistory(
  months: PurchaseMonth[],
): PurchaseHistory {
  const history: PurchaseHistory = { products: [], productsByKey: new Map() };
  const receipts = months.flatMap(({ products, receipts }) =>
    receipts.map((receipt) => ({ ...receipt, products })),
  );
  for (const { id, date, store, lines, products } of orderBy(
    receipts,
    [({ date, time }) => `${date} ${time ?? ""}`],
    ["desc"],
  )) {
    for (const { productIndex, qty, unitPriceCents } of lines) {
      const product = products[productIndex];
      if (product)
        addPurchase(history, product, {
          receiptId: id,
          date,
          store,
          qty,
          unitPriceCents,
        });
    }
  }
  return history;
}
