import { removeMatchedProduct } from "@notinha/domain/products/learned-match";
import { FALLBACK_NAME } from "@notinha/domain/products/product-name";
import { createStoredProduct } from "@notinha/domain/products/stored-product";
import type { Transaction } from "firebase-admin/firestore";

import { findData, type PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import {
  getLearnedMatchCollection,
  getProductCollection,
  writeProduct,
} from "./collections";
import { saveLearnedMatch } from "./learned-matches";
import { queryProposals } from "./name-proposals";

/** A product without prices has the few matches of the lines that were withdrawn. */
const MAX_MATCH_COUNT = 100;

/**
 * Prepares the removal of a product with its readings, typed names and learned matches. The caller must have read, in
 * `transaction`, that it has no observations. Either side of a merge stays, because ids lead through it.
 */
export async function prepareProductRemoval(
  { firestore }: FunctionServices,
  transaction: Transaction,
  productId: string,
): Promise<PreparedWrite<void>> {
  const products = getProductCollection(firestore);
  const product = findData(await transaction.get(products.doc(productId)));
  const mergedSources = await transaction.get(
    products.where("mergedIntoId", "==", productId).limit(1),
  );
  if (
    !product ||
    product.isRemoved ||
    product.mergedIntoId ||
    !mergedSources.empty
  )
    return { result: undefined, write() {} };

  const matches = getLearnedMatchCollection(firestore).limit(MAX_MATCH_COUNT);
  const sharedMatches = await transaction.get(
    matches.where("productId", "==", productId),
  );
  const confirmedMatches = await transaction.get(
    matches.where("confirmedProductIds", "array-contains", productId),
  );
  const proposals = await transaction.get(
    queryProposals(firestore, "productId", productId),
  );
  return {
    result: undefined,
    write() {
      const identity = { id: productId, barcode: null, unit: product.unit };
      writeProduct(firestore, transaction, {
        ...createStoredProduct(identity, FALLBACK_NAME),
        isRemoved: true,
      });
      for (const snapshot of [...sharedMatches.docs, ...confirmedMatches.docs])
        saveLearnedMatch(
          transaction,
          snapshot.ref,
          removeMatchedProduct(snapshot.data(), productId),
        );
      proposals.forEach(({ ref }) => transaction.delete(ref));
    },
  };
}
