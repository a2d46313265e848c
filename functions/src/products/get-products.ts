import { AppError } from "@notinha/domain/errors";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoredProduct } from "@notinha/domain/products/stored-product";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDocumentsById } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getProductCollection } from "./collections";

export function toProductSummary(product: ProductSummary): ProductSummary {
  const { id, canonicalName, barcode, brand, unit } = product;
  const { imageUrl, category, size, kind } = product;
  return {
    id,
    canonicalName,
    barcode,
    brand,
    unit,
    imageUrl,
    category,
    size,
    kind,
  };
}

/** Returns the products that exist, by requested id. A merged id gives the product that it was merged into. */
export async function resolveProducts(
  firestore: Firestore,
  ids: string[],
  transaction?: Transaction,
): Promise<Map<string, StoredProduct>> {
  const documents = await getDocumentsById(
    getProductCollection(firestore),
    ids,
    transaction,
  );
  const products = new Map(
    [...documents].filter(([, { isRemoved }]) => !isRemoved),
  );
  const targetIds = [...products.values()].flatMap(
    ({ mergedIntoId }) => mergedIntoId ?? [],
  );
  if (targetIds.length === 0) return products;
  const targets = await resolveProducts(firestore, targetIds, transaction);
  return new Map(
    [...products].map(([id, product]) => [
      id,
      targets.get(product.mergedIntoId ?? "") ?? product,
    ]),
  );
}

/** Reads one document for each id, and does not load the index. */
export async function getProducts(
  { firestore }: Pick<FunctionServices, "firestore">,
  ids: string[],
): Promise<Map<string, ProductSummary>> {
  const products = await resolveProducts(firestore, ids);
  return new Map(
    [...products].map(([id, product]) => [id, toProductSummary(product)]),
  );
}

/** A merged id gives the product that it was merged into. */
export async function requireProduct(
  services: FunctionServices,
  productId: string,
): Promise<ProductSummary> {
  const product = (await getProducts(services, [productId])).get(productId);
  if (!product)
    throw new AppError("notFound", `No product has id ${productId}`);
  return product;
}
