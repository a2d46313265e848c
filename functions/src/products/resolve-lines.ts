import { CatalogIndex } from "@notinha/domain/products/catalog-index";
import {
  decidePublicName,
  listLineReadings,
  type NamedLine,
} from "@notinha/domain/products/line-name";
import { findLooseGoods } from "@notinha/domain/products/loose-goods";
import { matchText } from "@notinha/domain/products/match-text";
import { MIN_MATCH_CONFIDENCE } from "@notinha/domain/products/product";
import {
  createStoredProduct,
  improveName,
  type StoredProduct,
} from "@notinha/domain/products/stored-product";
import { normalizeText } from "@notinha/domain/text";

import { createHashId } from "../core/hash";
import type { PrintedLine } from "./learned-matches";

const PRODUCT_ID_LENGTH = 20;

/** `productId` is null for a line that becomes its own product, under `productName`. */
export type PublishedLine = PrintedLine & {
  productId: string | null;
  productName: string;
};

export type ResolvedLine = {
  line: PublishedLine;
  productId: string;
  isNewProduct: boolean;
  /** A typed name that others do not see yet. */
  proposedName: string | null;
};

/** Concurrent publications of one new product derive the same id, so that one creates it and the other finds it. */
export function getProductId({
  productId,
  barcode,
  productName,
  unit,
}: PublishedLine): string {
  if (productId) return productId;
  const hash = barcode
    ? createHashId(barcode)
    : createHashId(normalizeText(productName) || productName, unit);
  return hash.slice(0, PRODUCT_ID_LENGTH);
}

/** Loose goods are one product whatever barcode a store or a grower gives them. */
export function omitLooseBarcode(line: PublishedLine): PublishedLine {
  return line.barcode && findLooseGoods(line)
    ? { ...line, barcode: null }
    : line;
}

function isNamedByText(
  product: StoredProduct,
  { rawText, unit }: PublishedLine,
): boolean {
  const [match] = matchText(new CatalogIndex([product]), rawText, unit);
  return match !== undefined && match.confidence >= MIN_MATCH_CONFIDENCE;
}

/** One user's choice of a product says nothing of its name or barcode: the print must lead to it too. */
function learnFromLine(
  product: StoredProduct,
  line: PublishedLine & NamedLine,
  isLearnedMatch: boolean,
): StoredProduct {
  const readings = listLineReadings(line);
  if (line.barcode && line.barcode === product.barcode)
    return improveName(product, readings);
  if (isNamedByText(product, line))
    return improveName(
      { ...product, barcode: product.barcode ?? line.barcode },
      readings,
    );
  return isLearnedMatch ? improveName(product, readings) : product;
}

/**
 * Returns each line's product, and all of those products as the lines leave them. `storedProducts` is keyed by
 * `getProductId`, and `isLearnedMatch` says whether a line's code or description means that product for everyone.
 */
export function resolveLines(
  lines: (PublishedLine & NamedLine)[],
  storedProducts: Map<string, StoredProduct>,
  isLearnedMatch: (line: PublishedLine, productId: string) => boolean,
): { resolvedLines: ResolvedLine[]; products: Map<string, StoredProduct> } {
  const products = new Map<string, StoredProduct>();
  const resolvedLines = lines.map((line): ResolvedLine => {
    const { barcode, unit, productName } = line;
    const storedProduct = storedProducts.get(getProductId(line));
    const id = storedProduct?.id ?? getProductId(line);
    const { name, readings, proposedName } = decidePublicName(
      line,
      productName,
    );
    // A line that a receipt repeats is one reading.
    if (!products.has(id))
      products.set(
        id,
        storedProduct
          ? learnFromLine(storedProduct, line, isLearnedMatch(line, id))
          : createStoredProduct({ id, barcode, unit }, name, readings),
      );
    return {
      line,
      productId: id,
      isNewProduct: !storedProduct,
      proposedName: line.productId ? null : proposedName,
    };
  });
  return { resolvedLines, products };
}
