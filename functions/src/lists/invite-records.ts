import {
  createInvitePreview,
  getInviteStatus,
  type Invite,
  type InviteLink,
  type InvitePreview,
  type InviteStatus,
} from "@notinha/domain/lists/invite";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getInviteCollection, getListCollection } from "./collections";

/** Only this hash is stored. It includes `listId`, so a code is unknown to every other list. */
export function getInviteReference(
  firestore: Firestore,
  { listId, code }: InviteLink,
): DocumentReference<Invite> {
  return getInviteCollection(firestore).doc(createHashId(listId, code));
}

export async function readInviteRecords(
  firestore: Firestore,
  transaction: Transaction,
  link: InviteLink,
): Promise<{ invite: Invite | null; list: ShoppingList | null }> {
  const invite = await transaction.get(getInviteReference(firestore, link));
  const list = await transaction.get(
    getListCollection(firestore).doc(link.listId),
  );
  return { invite: invite.data() ?? null, list: list.data() ?? null };
}

/** Only a code that can still be accepted reveals the list and the inviter. */
export async function describeInvite(
  { firestore, clock }: FunctionServices,
  link: InviteLink,
  userId: string | null,
): Promise<{ status: InviteStatus; preview: InvitePreview | null }> {
  const { invite, list } = await firestore.runTransaction(
    (transaction) => readInviteRecords(firestore, transaction, link),
    { readOnly: true },
  );
  const status = getInviteStatus(invite, list, userId, clock.getTime());
  const isValid = status === "valid" && invite && list;
  return {
    status,
    preview: isValid ? createInvitePreview(invite, list) : null,
  };
}
