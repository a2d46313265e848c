import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import type { PreparedWrite } from "@notinha/functions/core/collection";
import type { FunctionServices } from "@notinha/functions/core/services";
import { prepareProducts } from "@notinha/functions/products/prepare-products";
import { prepareStore } from "@notinha/functions/stores/prepare-store";
import type { Transaction } from "firebase-admin/firestore";

import type { SeedProduct } from "./products";
import type { SeedStore } from "./stores";

/** The `userId` and `receiptId` of the stores and products that the seed creates. */
const SEED_ID = "seed";

function commitWrite<Result>(
  { firestore }: FunctionServices,
  prepareWrite: (transaction: Transaction) => Promise<PreparedWrite<Result>>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    const { result, write } = await prepareWrite(transaction);
    write();
    return result;
  });
}

export async function addSeedStore(
  services: FunctionServices,
  { name, streetAddress, taxId, cityId, lat, lng }: SeedStore,
): Promise<StoreSummary> {
  const { store } = await commitWrite(services, (transaction) =>
    prepareStore(services, transaction, {
      choice: {
        type: "new",
        name,
        address: streetAddress,
        cityId,
        pin: { lat, lng },
      },
      taxId,
      printedStore: {
        name,
        address: streetAddress,
        cityId,
        stateId: null,
        cepPrefix: null,
      },
      receiptId: SEED_ID,
      userId: SEED_ID,
    }),
  );
  return store;
}

/** Returns the products in the order of `products`. */
export function addSeedProducts(
  services: FunctionServices,
  products: SeedProduct[],
): Promise<ProductSummary[]> {
  const lines = products.map(({ name, description, code, unit }) => ({
    rawText: description,
    code,
    barcode: unit === "kg" ? null : code,
    unit,
    productId: null,
    productName: name,
  }));
  return commitWrite(services, (transaction) =>
    prepareProducts(services, transaction, {
      userId: SEED_ID,
      taxId: null,
      lines,
    }),
  );
}
