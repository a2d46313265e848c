import type { ComparableSubject } from "@notinha/domain/lists/list-item";
import type { ProductSummary } from "@notinha/domain/products/product";

import type { FunctionServices } from "../core/services";
import { getProducts } from "../products/get-products";
import { listEquivalentProducts } from "../products/search-catalog";

/** Bounds the price reads of one request. The any-brand items share it: 400 each for 15 items, 30 each for 200. */
const MAX_EQUIVALENT_PRODUCT_COUNT = 6_000;

/** Returns, in the order of `subjects`, the products that satisfy each. A merged product gives its target. */
export async function listProductsBySubject(
  services: FunctionServices,
  subjects: ComparableSubject[],
): Promise<ProductSummary[][]> {
  const productIds = subjects.flatMap((subject) =>
    subject.type === "product" ? subject.productId : [],
  );
  const products = await getProducts(services, productIds);
  const maxCountPerSubject =
    MAX_EQUIVALENT_PRODUCT_COUNT / (subjects.length - productIds.length);

  return Promise.all(
    subjects.map(async (subject) => {
      if (subject.type === "anyBrand") {
        const equivalents = await listEquivalentProducts(services, subject);
        return equivalents.slice(0, maxCountPerSubject);
      }
      const product = products.get(subject.productId);
      return product ? [product] : [];
    }),
  );
}
