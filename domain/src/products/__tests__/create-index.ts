import { CatalogIndex } from "../catalog-index";
import { describeProduct } from "../describe-product";
import type { SaleUnit } from "../product";

/** Each product's id is its name. */
export function createIndex(
  names: string[],
  unit: SaleUnit = "un",
  barcodes: string[] = [],
): CatalogIndex {
  return new CatalogIndex(
    names.map((name, index) => ({
      id: name,
      canonicalName: name,
      barcode: barcodes[index] ?? null,
      unit,
      imageUrl: null,
      mergedIntoId: null,
      ...describeProduct(name, unit),
    })),
  );
}
