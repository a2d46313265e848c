import type { CatalogIndex, CatalogProduct } from "./catalog-index";
import { guessCategory } from "./describe-product";
import { type NamedLine, proposeLineName } from "./line-name";
import { findLooseGoods } from "./loose-goods";
import { listLooseProducts } from "./loose-products";
import { matchText, type TextMatch } from "./match-text";
import { MIN_MATCH_CONFIDENCE, type ProductMatch } from "./product";

/** Below this confidence a candidate is not worth a question: between 0.05 and this, a third were right. */
const MIN_CANDIDATE_CONFIDENCE = 0.08;

export function createProductMatch({
  id,
  canonicalName,
  category,
}: CatalogProduct): ProductMatch {
  return {
    productId: id,
    productName: canonicalName,
    category,
    candidates: [],
  };
}

function createNewProductMatch(
  line: NamedLine,
  candidates: TextMatch[],
): ProductMatch {
  const productName = proposeLineName(line);
  return {
    productId: null,
    productName,
    category: guessCategory(productName),
    candidates: candidates.map(
      ({ product: { id, canonicalName, category }, isLikely }) => ({
        id,
        canonicalName,
        category,
        isLikely,
      }),
    ),
  };
}

/** Returns the one product of a line of loose goods, new or not, or null for any other line. */
export function matchLooseGoods(
  index: CatalogIndex,
  line: NamedLine,
): ProductMatch | null {
  const goods = findLooseGoods(line);
  if (!goods) return null;
  const [product] = listLooseProducts(index, goods.kind, line.unit);
  return product
    ? createProductMatch(product)
    : createNewProductMatch(line, []);
}

/** A product without a barcode is known only by its description, so the same one is that product, however short. */
function findSameProduct(
  line: NamedLine,
  textMatches: TextMatch[],
): CatalogProduct | undefined {
  const products = textMatches
    .filter(({ product, isSame }) => isSame && product.barcode === null)
    .map(({ product }) => product);
  const name = proposeLineName(line);
  return products.length === 1
    ? products[0]
    : products.find(({ canonicalName }) => canonicalName === name);
}

/** Matches a line by its text alone, or else proposes a new product with the candidates that the line does not contradict. */
export function matchLineText(
  index: CatalogIndex,
  line: NamedLine,
): ProductMatch {
  const textMatches = matchText(index, line.rawText, line.unit);
  // Another barcode is nearly always another product, so only the user can say that it is the same.
  const hasOtherBarcode = (product: CatalogProduct) =>
    line.barcode !== null && product.barcode !== null;
  const [best] = textMatches;
  if (
    best &&
    best.confidence >= MIN_MATCH_CONFIDENCE &&
    !hasOtherBarcode(best.product)
  )
    return createProductMatch(best.product);
  const sameProduct = findSameProduct(line, textMatches);
  if (sameProduct) return createProductMatch(sameProduct);
  const candidates = textMatches.filter(
    ({ product, confidence, isSame, isPlausible }) =>
      (isSame || isPlausible) &&
      confidence >=
        (hasOtherBarcode(product)
          ? MIN_MATCH_CONFIDENCE
          : MIN_CANDIDATE_CONFIDENCE),
  );
  return createNewProductMatch(line, candidates);
}
