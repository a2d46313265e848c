import { sortBy } from "es-toolkit";

import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { findLooseGoods, type LooseGoods } from "./loose-goods";
import { type SaleUnit, saleUnitSchema } from "./product";

/** Several products of the same loose goods, which `name` names. */
export type SplitLooseGoods = { name: string; productIds: string[] };

function findProductGoods({
  canonicalName,
  barcode,
  unit,
}: CatalogProduct): LooseGoods | null {
  return findLooseGoods({ rawText: canonicalName, barcode, unit });
}

/** Returns the products that are loose goods of `kind`, the one with the shortest name first. */
export function listLooseProducts(
  index: CatalogIndex,
  kind: string,
  unit: SaleUnit,
): CatalogProduct[] {
  return sortBy(
    index
      .listProductsOfKind(kind)
      .filter((product) => product.unit === unit && findProductGoods(product)),
    [({ canonicalName }) => canonicalName.length, "id"],
  );
}

/** Version 1 made a product of each spelling, and a change to the vocabulary can give two products one kind. */
export function listSplitLooseGoods(index: CatalogIndex): SplitLooseGoods[] {
  return index.listKinds().flatMap((kind) =>
    saleUnitSchema.options.flatMap((unit) => {
      const products = listLooseProducts(index, kind, unit);
      const goods = products[0] && findProductGoods(products[0]);
      if (!goods || products.length === 1) return [];
      return { name: goods.name, productIds: products.map(({ id }) => id) };
    }),
  );
}
