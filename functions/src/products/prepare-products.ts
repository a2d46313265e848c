import {
  confirmProduct,
  createLearnedMatch,
  type LearnedMatch,
} from "@notinha/domain/products/learned-match";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoredProduct } from "@notinha/domain/products/stored-product";
import { normalizeText } from "@notinha/domain/text";
import { isEqual } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getDocumentsById, type PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { addImportedNames } from "./catalog-entries";
import { getLearnedMatchCollection, writeProduct } from "./collections";
import { resolveProducts, toProductSummary } from "./get-products";
import { appliesToLine, listMatchKeys } from "./learned-matches";
import { prepareNameProposals } from "./prepare-name-proposals";
import {
  getProductId,
  omitLooseBarcode,
  type PublishedLine,
  type ResolvedLine,
  resolveLines,
} from "./resolve-lines";

type ProductRequest = {
  userId: string;
  taxId: string | null;
  lines: PublishedLine[];
};

type LineProducts = {
  lines: PublishedLine[];
  storedProducts: Map<string, StoredProduct>;
};

/** A line becomes its own product when the chosen one was removed, or has another unit: a price per kilogram is not one per pack. */
async function readLineProducts(
  firestore: Firestore,
  transaction: Transaction,
  lines: PublishedLine[],
): Promise<LineProducts> {
  const storedProducts = await resolveProducts(
    firestore,
    lines.map(getProductId),
    transaction,
  );
  const hasUnusableProduct = ({ productId, unit }: PublishedLine): boolean =>
    productId !== null && storedProducts.get(productId)?.unit !== unit;
  if (!lines.some(hasUnusableProduct)) return { lines, storedProducts };
  return readLineProducts(
    firestore,
    transaction,
    lines.map((line) =>
      hasUnusableProduct(line) ? { ...line, productId: null } : line,
    ),
  );
}

/** Returns the matches that the lines change, by id. */
function learnMatches(
  { userId, taxId }: ProductRequest,
  resolvedLines: ResolvedLine[],
  storedMatches: Map<string, LearnedMatch>,
): [string, LearnedMatch][] {
  const matches = new Map(storedMatches);
  for (const { line, productId, isNewProduct } of resolvedLines) {
    for (const key of listMatchKeys(line, taxId)) {
      const match =
        matches.get(key.id) ?? createLearnedMatch(normalizeText(line.rawText));
      if (appliesToLine(match, key, line))
        matches.set(
          key.id,
          confirmProduct(match, { userId, productId, isNewProduct }),
        );
    }
  }
  return [...matches].filter(
    ([id, match]) => !isEqual(match, storedMatches.get(id)),
  );
}

/** Returns the product of each shared line. It creates the new ones, improves the names of the others, and updates the learned matches. */
export async function prepareProducts(
  services: FunctionServices,
  transaction: Transaction,
  request: ProductRequest,
): Promise<PreparedWrite<ProductSummary[]>> {
  const { firestore } = services;
  const { userId, taxId } = request;
  const matchCollection = getLearnedMatchCollection(firestore);
  const { lines, storedProducts } = await readLineProducts(
    firestore,
    transaction,
    request.lines.map(omitLooseBarcode),
  );
  const lacksKnownBarcode = (line: PublishedLine): boolean =>
    !line.barcode ||
    line.barcode !== storedProducts.get(getProductId(line))?.barcode;
  const namedLines = await addImportedNames(
    firestore,
    lines,
    lacksKnownBarcode,
    transaction,
  );
  const storedMatches = await getDocumentsById(
    matchCollection,
    lines
      .filter(lacksKnownBarcode)
      .flatMap((line) => listMatchKeys(line, taxId).map(({ id }) => id)),
    transaction,
  );

  const { resolvedLines, products } = resolveLines(
    namedLines,
    storedProducts,
    (line, productId) =>
      listMatchKeys(line, taxId).some((key) => {
        const match = storedMatches.get(key.id);
        return (
          match?.productId === productId && appliesToLine(match, key, line)
        );
      }),
  );
  const proposals = await prepareNameProposals(services, transaction, {
    userId,
    resolvedLines,
    products,
  });
  const changedMatches = learnMatches(
    request,
    resolvedLines.filter(
      ({ line, productId }) =>
        !line.barcode || line.barcode !== products.get(productId)?.barcode,
    ),
    storedMatches,
  );
  const unchangedProducts = new Map(
    [...storedProducts.values()].map((product) => [product.id, product]),
  );

  return {
    result: resolvedLines.flatMap(({ productId }) => {
      const product = proposals.result.get(productId);
      return product ? toProductSummary(product) : [];
    }),
    write() {
      for (const [id, product] of proposals.result)
        if (!isEqual(product, unchangedProducts.get(id)))
          writeProduct(firestore, transaction, product);
      for (const [id, match] of changedMatches)
        transaction.set(matchCollection.doc(id), match);
      proposals.write();
    },
  };
}
