import { normalizeText } from "@notinha/domain/text";
import type { Firestore, Query } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import {
  getProductNameProposalCollection,
  type ProductNameProposal,
} from "./collections";
import { resolveProducts } from "./get-products";

/** The limit on the proposals that one request reads for a user or a product. */
const MAX_PROPOSAL_COUNT = 100;

/** Two users who type one name, in any case and with any accents, derive one id. */
export function getProposalId(productId: string, name: string): string {
  return createHashId(productId, normalizeText(name) || name);
}

export function queryProposals(
  firestore: Firestore,
  field: "productId" | "userId",
  id: string,
): Query<ProductNameProposal> {
  return getProductNameProposalCollection(firestore)
    .where(field, "==", id)
    .limit(MAX_PROPOSAL_COUNT);
}

/** Returns the names that a user has typed and that others do not see yet, by product id. */
export async function getOwnProductNames(
  firestore: Firestore,
  userId: string,
): Promise<Map<string, string>> {
  const { docs } = await queryProposals(firestore, "userId", userId).get();
  return new Map(
    listData(docs).map(({ productId, name }) => [productId, name]),
  );
}

/** Returns the oldest proposals, each with the name that others see. */
export async function listProductNameProposals(
  { firestore }: FunctionServices,
  limit: number,
): Promise<(Omit<ProductNameProposal, "userId"> & { currentName: string })[]> {
  const { docs } = await getProductNameProposalCollection(firestore)
    .orderBy("createdAt")
    .limit(limit)
    .get();
  const proposals = listData(docs);
  const products = await resolveProducts(
    firestore,
    proposals.map(({ productId }) => productId),
  );
  return proposals.flatMap(({ userId, ...proposal }) => {
    const product = products.get(proposal.productId);
    return product ? { ...proposal, currentName: product.canonicalName } : [];
  });
}

export async function countProductNameProposals(
  { firestore }: FunctionServices,
  limit: number = MAX_PROPOSAL_COUNT,
): Promise<number> {
  const query = getProductNameProposalCollection(firestore).limit(limit);
  return (await query.count().get()).data().count;
}

export async function rejectProductNameProposal(
  { firestore }: FunctionServices,
  proposalId: string,
): Promise<void> {
  await getProductNameProposalCollection(firestore).doc(proposalId).delete();
}
