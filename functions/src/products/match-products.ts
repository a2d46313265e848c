import type {
  CatalogIndex,
  CatalogProduct,
} from "@notinha/domain/products/catalog-index";
import { guessCategory } from "@notinha/domain/products/describe-product";
import {
  getConfirmedProductId,
  type LearnedMatch,
} from "@notinha/domain/products/learned-match";
import { matchText } from "@notinha/domain/products/match-text";
import {
  MIN_MATCH_CONFIDENCE,
  type ProductMatch,
} from "@notinha/domain/products/product";
import { formatProductName } from "@notinha/domain/products/product-name";

import { getDocumentsById } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getLearnedMatchCollection } from "./collections";
import {
  appliesToLine,
  listMatchKeys,
  type PrintedLine,
} from "./learned-matches";
import { loadCatalogIndex } from "./load-catalog";

/** Below this confidence a candidate is not offered in Review. */
const MIN_CANDIDATE_CONFIDENCE = 0.05;

function createMatch({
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

/** The user's own confirmations come before what applies to everyone. */
function findLearnedProduct(
  index: CatalogIndex,
  matches: LearnedMatch[],
  userId: string,
): CatalogProduct | undefined {
  const productIds = [
    ...matches.map((match) => getConfirmedProductId(match, userId)),
    ...matches.map(({ productId }) => productId),
  ];
  return productIds.flatMap((id) => (id && index.getProduct(id)) || [])[0];
}

function matchLineText(
  index: CatalogIndex,
  { rawText, barcode, unit }: PrintedLine,
): ProductMatch {
  const textMatches = matchText(index, rawText, unit);
  // Another barcode is nearly always another product, so only the user can say that it is the same.
  const hasOtherBarcode = (product: CatalogProduct) =>
    barcode !== null && product.barcode !== null;
  const [best] = textMatches;
  if (
    best &&
    best.confidence >= MIN_MATCH_CONFIDENCE &&
    !hasOtherBarcode(best.product)
  )
    return createMatch(best.product);
  const candidates = textMatches
    .filter(
      ({ product, confidence }) =>
        confidence >=
        (hasOtherBarcode(product)
          ? MIN_MATCH_CONFIDENCE
          : MIN_CANDIDATE_CONFIDENCE),
    )
    .map(({ product: { id, canonicalName, category } }) => ({
      id,
      canonicalName,
      category,
    }));
  return {
    productId: null,
    productName: formatProductName(rawText),
    category: guessCategory(rawText),
    candidates,
  };
}

/** Proposes a product for each line: by barcode, then by what the line was confirmed as, then by text. */
export async function matchProducts(
  services: FunctionServices,
  {
    userId,
    taxId,
    lines,
  }: { userId: string; taxId: string | null; lines: PrintedLine[] },
): Promise<ProductMatch[]> {
  const index = await loadCatalogIndex(services);
  const findByBarcode = ({ barcode }: PrintedLine) =>
    barcode ? index.getProductByBarcode(barcode) : null;
  const keyIds = lines
    .filter((line) => !findByBarcode(line))
    .flatMap((line) => listMatchKeys(line, taxId).map(({ id }) => id));
  const learnedMatches = await getDocumentsById(
    getLearnedMatchCollection(services.firestore),
    keyIds,
  );

  return lines.map((line) => {
    const lineMatches = listMatchKeys(line, taxId).flatMap((key) => {
      const match = learnedMatches.get(key.id);
      return match && appliesToLine(match, key, line) ? [match] : [];
    });
    const product =
      findByBarcode(line) ?? findLearnedProduct(index, lineMatches, userId);
    return product ? createMatch(product) : matchLineText(index, line);
  });
}
