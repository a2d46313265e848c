import { CatalogIndex } from "../catalog-index";
import { describeProduct } from "../describe-product";
import type { SaleUnit } from "../product";

/** Each product's id is its name. */
export function createIndex(
  names: string[],
  unit: SaleUnit = "un",
): CatalogIndex {
  return new CatalogIndex(
    names.map((name) => ({
      id: name,
      canonicalName: name,
      barcode: null,
      unit,
      imageUrl: null,
      mergedIntoId: null,
      ...describeProduct(name, unit),
    })),
  );
}
