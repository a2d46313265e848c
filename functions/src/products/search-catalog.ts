import { parseGlobalGtin } from "@notinha/domain/fiscal/gtin";
import type {
  CatalogIndex,
  CatalogProduct,
} from "@notinha/domain/products/catalog-index";
import { areSizesEqual } from "@notinha/domain/products/pack-size";
import type {
  ProductKind,
  ProductSummary,
} from "@notinha/domain/products/product";
import { searchProductNames } from "@notinha/domain/products/search-names";

import type { FunctionServices } from "../core/services";
import { getLearnedMatchCollection } from "./collections";
import { toProductSummary } from "./get-products";
import { getBarcodeKeyId } from "./learned-matches";
import { loadCatalogIndex } from "./load-catalog";

const BARCODE_PATTERN = /^\d{8,14}$/;

/** A product's other barcodes are those that two users confirmed. */
async function findByBarcode(
  { firestore }: FunctionServices,
  index: CatalogIndex,
  digits: string,
): Promise<CatalogProduct | null> {
  const barcode = parseGlobalGtin(digits);
  if (!barcode) return null;
  const product = index.getProductByBarcode(barcode);
  if (product) return product;
  const match = (
    await getLearnedMatchCollection(firestore)
      .doc(getBarcodeKeyId(barcode))
      .get()
  ).data();
  return match?.productId ? index.getProduct(match.productId) : null;
}

/** Searches by barcode or, as the user types, by name. Best first. */
export async function searchCatalogIndex(
  services: FunctionServices,
  index: CatalogIndex,
  query: string,
  limit: number,
): Promise<ProductSummary[]> {
  const digits = query.replace(/\s/g, "");
  if (!BARCODE_PATTERN.test(digits))
    return searchProductNames(index, query, limit).map(toProductSummary);
  const product = await findByBarcode(services, index, digits);
  return product ? [toProductSummary(product)] : [];
}

/** Loading the index costs a read, so a caller that already has it uses `searchCatalogIndex`. */
export async function searchCatalog(
  services: FunctionServices,
  query: string,
  limit: number,
): Promise<ProductSummary[]> {
  const index = await loadCatalogIndex(services);
  return searchCatalogIndex(services, index, query, limit);
}

/** Returns the products that can replace each other. */
export function listEquivalentProducts(
  index: CatalogIndex,
  { kind, size, unit }: Pick<ProductKind, "kind" | "size" | "unit">,
): ProductSummary[] {
  return index
    .listProductsOfKind(kind)
    .filter(
      (product) => product.unit === unit && areSizesEqual(product.size, size),
    )
    .map(toProductSummary);
}
