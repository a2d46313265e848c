import type { PrintedStore, StoreTexts } from "@notinha/domain/stores/store";
import {
  applyTypedTexts,
  removePublicTexts,
  type TypedTexts,
} from "@notinha/domain/stores/typed-texts";
import { isEqual, keyBy, partition } from "es-toolkit";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { listData, type PreparedWrite } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import {
  getStoreNameProposalCollection,
  type NameProposal,
  type Store,
} from "./collections";
import { requireCity } from "./find-store";

const MAX_PROPOSAL_COUNT = 50;
/** Each is a read whenever the map loads. */
const MAX_OWN_NAME_COUNT = 10;

type NamedStore = StoreTexts & { id: string };

export function applyProposal<Named extends StoreTexts>(
  store: Named,
  proposal: TypedTexts | undefined,
): Named {
  return proposal
    ? {
        ...store,
        name: proposal.name ?? store.name,
        address: proposal.address ?? store.address,
      }
    : store;
}

/** Returns a function that gives a store the name and address that `userId` typed for it. */
export async function loadOwnNames(
  firestore: Firestore,
  userId: string,
): Promise<<Named extends NamedStore>(store: Named) => Named> {
  const { docs } = await getStoreNameProposalCollection(firestore)
    .where("userId", "==", userId)
    .orderBy("createdAt", "desc")
    .limit(MAX_OWN_NAME_COUNT)
    .get();
  const proposals = keyBy(listData(docs), ({ storeId }) => storeId);
  return (store) => applyProposal(store, proposals[store.id]);
}

export async function listProposals(
  firestore: Firestore,
  transaction: Transaction,
  storeId: string,
): Promise<NameProposal[]> {
  const { docs } = await transaction.get(
    getStoreNameProposalCollection(firestore)
      .where("storeId", "==", storeId)
      .limit(MAX_PROPOSAL_COUNT),
  );
  return listData(docs);
}

/** Deletes a proposal that has nothing left to propose. */
export function writeProposal(
  firestore: Firestore,
  transaction: Transaction,
  proposal: NameProposal,
): void {
  const reference = getStoreNameProposalCollection(firestore).doc(proposal.id);
  if (proposal.name === null && proposal.address === null)
    transaction.delete(reference);
  else transaction.set(reference, proposal);
}

/**
 * Makes `typedTexts` public where the print or another user agrees, and keeps the rest as the user's proposal, which
 * replaces their earlier one. With null `typedTexts`, it only drops what has become public.
 */
export async function prepareTypedTexts(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  store: Store,
  {
    typedTexts,
    printedStore,
    userId,
  }: {
    typedTexts: TypedTexts | null;
    printedStore: PrintedStore | null;
    userId: string;
  },
): Promise<
  PreparedWrite<{ store: Store; ownProposal: NameProposal | undefined }>
> {
  const storedProposals = await listProposals(firestore, transaction, store.id);
  const [ownProposals, otherProposals] = partition(
    storedProposals,
    (proposal) => proposal.userId === userId,
  );
  const namedStore = typedTexts
    ? {
        ...store,
        ...applyTypedTexts(store, typedTexts, {
          printedStore,
          otherProposals,
          city: requireCity(store.cityId),
        }),
      }
    : store;
  const newProposal = typedTexts && {
    ...typedTexts,
    id: createHashId(store.id, userId),
    storeId: store.id,
    userId,
    createdAt: clock.getTime(),
  };
  const proposals = [
    ...otherProposals,
    ...(newProposal ? [newProposal] : ownProposals),
  ].map((proposal) => ({
    ...proposal,
    ...removePublicTexts(proposal, namedStore),
  }));
  return {
    result: {
      store: namedStore,
      ownProposal: proposals.find((proposal) => proposal.userId === userId),
    },
    write() {
      for (const proposal of proposals)
        if (!storedProposals.some((stored) => isEqual(stored, proposal)))
          writeProposal(firestore, transaction, proposal);
    },
  };
}
