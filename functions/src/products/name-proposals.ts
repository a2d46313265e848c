import { normalizeText } from "@notinha/domain/text";
import type { Firestore, Query } from "firebase-admin/firestore";

import { listData } from "../core/collection";
import { createHashId } from "../core/hash";
import {
  getProductNameProposalCollection,
  type ProductNameProposal,
} from "./collections";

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
