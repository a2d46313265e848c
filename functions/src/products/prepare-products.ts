import { AppError } from "@notinha/domain/errors";
import {
  CatalogIndex,
  type CatalogProduct,
} from "@notinha/domain/products/catalog-index";
import { describeProduct } from "@notinha/domain/products/describe-product";
import {
  confirmProduct,
  createLearnedMatch,
  type LearnedMatch,
} from "@notinha/domain/products/learned-match";
import { matchText } from "@notinha/domain/products/match-text";
import {
  MIN_MATCH_CONFIDENCE,
  type ProductSummary,
} from "@notinha/domain/products/product";
import { respellProductName } from "@notinha/domain/products/respell-name";
import { normalizeText } from "@notinha/domain/text";
import { isEqual } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDocumentsById, type PreparedWrite } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getLearnedMatchCollection, writeProduct } from "./collections";
import { resolveProducts, toProductSummary } from "./get-products";
import {
  appliesToLine,
  listMatchKeys,
  type PrintedLine,
} from "./learned-matches";

const PRODUCT_ID_LENGTH = 20;

/** `productId` is null for a line that becomes its own product, under `productName`. */
export type PublishedLine = PrintedLine & {
  productId: string | null;
  productName: string;
};

type ProductRequest = {
  userId: string;
  taxId: string | null;
  lines: PublishedLine[];
};
type ResolvedLine = {
  line: PublishedLine;
  product: CatalogProduct;
  isNewProduct: boolean;
};

/** Concurrent publications of one new product derive the same id, so that one creates it and the other finds it. */
function getProductId({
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

function createProduct(line: PublishedLine): CatalogProduct {
  if (line.productId)
    throw new AppError(
      "notFound",
      `No product with productId ${line.productId}`,
    );
  const canonicalName = respellProductName(line.productName);
  return {
    id: getProductId(line),
    canonicalName,
    barcode: line.barcode,
    unit: line.unit,
    imageUrl: null,
    mergedIntoId: null,
    ...describeProduct(canonicalName, line.unit),
  };
}

/** A product learns its barcode from one receipt only when the printed text names it too. */
function canAdoptBarcode(
  product: CatalogProduct,
  { barcode, rawText, unit }: PublishedLine,
): boolean {
  if (!barcode || product.barcode) return false;
  const [match] = matchText(new CatalogIndex([product]), rawText, unit);
  return match !== undefined && match.confidence >= MIN_MATCH_CONFIDENCE;
}

function resolveLines(
  lines: PublishedLine[],
  storedProducts: Map<string, CatalogProduct>,
) {
  const changedProducts = new Map<string, CatalogProduct>();
  const resolvedLines = lines.map((line): ResolvedLine => {
    const storedProduct = storedProducts.get(getProductId(line));
    const currentProduct =
      changedProducts.get(storedProduct?.id ?? getProductId(line)) ??
      storedProduct ??
      createProduct(line);
    const product = canAdoptBarcode(currentProduct, line)
      ? { ...currentProduct, barcode: line.barcode }
      : currentProduct;
    if (product !== storedProduct) changedProducts.set(product.id, product);
    return { line, product, isNewProduct: !storedProduct };
  });
  return { resolvedLines, changedProducts };
}

function learnMatches(
  { userId, taxId }: ProductRequest,
  resolvedLines: ResolvedLine[],
  storedMatches: Map<string, LearnedMatch>,
) {
  const matches = new Map(storedMatches);
  for (const { line, product, isNewProduct } of resolvedLines) {
    for (const key of listMatchKeys(line, taxId)) {
      const match =
        matches.get(key.id) ?? createLearnedMatch(normalizeText(line.rawText));
      if (appliesToLine(match, key, line))
        matches.set(
          key.id,
          confirmProduct(match, {
            userId,
            productId: product.id,
            isNewProduct,
          }),
        );
    }
  }
  return [...matches].filter(
    ([id, match]) => !isEqual(match, storedMatches.get(id)),
  );
}

/** A price per kilogram is not a price per pack, so a line in another unit than its product becomes its own product. */
async function readLineProducts(
  firestore: Firestore,
  transaction: Transaction,
  lines: PublishedLine[],
): Promise<{
  lines: PublishedLine[];
  storedProducts: Map<string, CatalogProduct>;
}> {
  const storedProducts = await resolveProducts(
    firestore,
    lines.map(getProductId),
    transaction,
  );
  const hasOtherUnit = ({ productId, unit }: PublishedLine): boolean => {
    const product = productId ? storedProducts.get(productId) : undefined;
    return product !== undefined && product.unit !== unit;
  };
  if (!lines.some(hasOtherUnit)) return { lines, storedProducts };
  return readLineProducts(
    firestore,
    transaction,
    lines.map((line) =>
      hasOtherUnit(line) ? { ...line, productId: null } : line,
    ),
  );
}

/** Returns the product of each shared line, creating the new ones and updating the learned matches. */
export async function prepareProducts(
  { firestore }: FunctionServices,
  transaction: Transaction,
  request: ProductRequest,
): Promise<PreparedWrite<ProductSummary[]>> {
  const { taxId } = request;
  const matchCollection = getLearnedMatchCollection(firestore);
  const { lines, storedProducts } = await readLineProducts(
    firestore,
    transaction,
    request.lines,
  );
  const { resolvedLines, changedProducts } = resolveLines(
    lines,
    storedProducts,
  );
  const linesToLearn = resolvedLines.filter(
    ({ line, product }) => !line.barcode || line.barcode !== product.barcode,
  );
  const keyIds = linesToLearn.flatMap(({ line }) =>
    listMatchKeys(line, taxId).map(({ id }) => id),
  );
  const changedMatches = learnMatches(
    request,
    linesToLearn,
    await getDocumentsById(matchCollection, keyIds, transaction),
  );

  return {
    result: resolvedLines.map(({ product }) => toProductSummary(product)),
    write() {
      changedProducts.forEach((product) =>
        writeProduct(firestore, transaction, product),
      );
      changedMatches.forEach(([id, match]) =>
        transaction.set(matchCollection.doc(id), match),
      );
    },
  };
}
