import { createReading } from "@notinha/domain/products/name-readings";
import {
  improveName,
  type StoredProduct,
} from "@notinha/domain/products/stored-product";
import { partition, uniqBy } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { getDocumentsById, type PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import {
  getProductNameProposalCollection,
  type ProductNameProposal,
} from "./collections";
import { getProposalId } from "./name-proposals";
import type { ResolvedLine } from "./resolve-lines";

type ProposalRequest = {
  userId: string;
  resolvedLines: ResolvedLine[];
  products: Map<string, StoredProduct>;
};

function listProposals(
  { userId, resolvedLines, products }: ProposalRequest,
  createdAt: number,
): ProductNameProposal[] {
  const proposals = resolvedLines.flatMap(({ productId, proposedName }) => {
    const product = products.get(productId);
    if (!proposedName || !product || product.isNameFinal) return [];
    const id = getProposalId(productId, proposedName);
    return id === getProposalId(productId, product.canonicalName)
      ? []
      : { id, productId, userId, name: proposedName, createdAt };
  });
  return uniqBy(proposals, ({ id }) => id);
}

/** Records the lines' typed names, and returns `products` with each name that another user has typed too. */
export async function prepareNameProposals(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  request: ProposalRequest,
): Promise<PreparedWrite<Map<string, StoredProduct>>> {
  const collection = getProductNameProposalCollection(firestore);
  const proposals = listProposals(request, clock.getTime());
  const storedProposals = await getDocumentsById(
    collection,
    proposals.map(({ id }) => id),
    transaction,
  );
  const [ownProposals, secondedProposals] = partition(
    proposals,
    ({ id, userId }) => (storedProposals.get(id)?.userId ?? userId) === userId,
  );
  const products = [...request.products.values()].map((product) =>
    improveName(
      product,
      secondedProposals
        .filter(({ productId }) => productId === product.id)
        .map(({ name }) => createReading(name, "users")),
    ),
  );
  return {
    result: new Map(products.map((product) => [product.id, product])),
    write() {
      for (const proposal of ownProposals)
        transaction.set(collection.doc(proposal.id), proposal);
      for (const { id } of secondedProposals)
        transaction.delete(collection.doc(id));
    },
  };
}
