import { AppError } from "@notinha/domain/errors";
import { getInviteStatus, type Invite } from "@notinha/domain/lists/invite";
import type { listOperations } from "@notinha/domain/lists/operations";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { orderBy, union } from "es-toolkit";
import type { Firestore, Query, Transaction } from "firebase-admin/firestore";

import { findData } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { getInviteCollection, requireMemberList } from "./collections";

/** Above what 10 members can create in 7 days, at 30 a day each. */
const MAX_UNEXPIRED_INVITE_COUNT = 2_500;

function queryUnexpiredInvites(
  firestore: Firestore,
  listId: string,
  now: number,
): Query<Invite> {
  return getInviteCollection(firestore)
    .where("listId", "==", listId)
    .where("expiresAt", ">", now)
    .limit(MAX_UNEXPIRED_INVITE_COUNT);
}

/** The owner manages every invite of a list, and an editor their own. */
function canManageInvite(
  list: ShoppingList,
  invite: Invite,
  userId: string,
): boolean {
  return (
    invite.listId === list.id && [list.ownerId, invite.userId].includes(userId)
  );
}

export const listOpenInvites: OperationHandler<
  typeof listOperations.listOpenInvites
> = async ({ firestore, clock }, user, { listId }) => {
  const now = clock.getTime();
  const [list, { docs }] = await Promise.all([
    requireMemberList(firestore, listId, user.id),
    queryUnexpiredInvites(firestore, listId, now).get(),
  ]);
  const invites = docs
    .flatMap((snapshot) => {
      const invite = findData(snapshot);
      return invite ? { ...invite, id: snapshot.id } : [];
    })
    .filter((invite) => canManageInvite(list, invite, user.id))
    .filter((invite) =>
      ["valid", "full"].includes(getInviteStatus(invite, list, null, now)),
    )
    .map(({ id, userId, recipient, createdAt }) => ({
      id,
      inviterId: userId,
      email: recipient?.email ?? null,
      createdAt,
    }));
  return { invites: orderBy(invites, ["createdAt"], ["desc"]) };
};

export const revokeInvite: OperationHandler<
  typeof listOperations.revokeInvite
> = async ({ firestore }, user, { listId, inviteId }) => {
  const reference = getInviteCollection(firestore).doc(inviteId);
  await firestore.runTransaction(async (transaction) => {
    const list = await requireMemberList(
      firestore,
      listId,
      user.id,
      transaction,
    );
    const invite = (await transaction.get(reference)).data();
    if (!invite || !canManageInvite(list, invite, user.id))
      throw new AppError(
        "notFound",
        "The caller manages no invite with inviteId",
      );
    if (invite.usedBy)
      throw new AppError(
        "inviteUsed",
        "The invite was accepted before it was revoked",
      );
    transaction.set(reference, { ...invite, isRevoked: true, recipient: null });
  });
  return {};
};

/** Keeps a removed member from returning by any invite that exists now. The invites still work for others. */
export async function excludeFromInvites(
  firestore: Firestore,
  transaction: Transaction,
  { listId, userId }: { listId: string; userId: string },
  now: number,
): Promise<void> {
  const { docs } = await transaction.get(
    queryUnexpiredInvites(firestore, listId, now),
  );
  for (const snapshot of docs) {
    const invite = findData(snapshot);
    if (!invite) continue;
    const excludedUserIds = union(invite.excludedUserIds, [userId]);
    transaction.set(snapshot.ref, { ...invite, excludedUserIds });
  }
}
