import type { Invite } from "@notinha/domain/lists/invite";
import { removeListEditor } from "@notinha/domain/lists/membership";
import {
  advanceRevision,
  type ListItem,
  MAX_USER_LIST_COUNT,
} from "@notinha/domain/lists/shopping-list";
import { chunk } from "es-toolkit";
import type { Firestore, Query } from "firebase-admin/firestore";

import type { FunctionServices } from "../core/services";
import { getNotificationCollection } from "../notifications/collections";
import {
  createUserListsQuery,
  getInviteCollection,
  saveList,
} from "./collections";

/** Above the rate limit of 30 a day over the 90 days that an invite is kept. */
const MAX_USER_INVITE_COUNT = 3_000;
const DELETE_BATCH_SIZE = 250;

export type ExportedLists = {
  lists: {
    id: string;
    name: string;
    role: "owner" | "editor";
    memberCount: number;
    createdAt: number;
    updatedAt: number;
    items: ListItem[];
  }[];
  invites: (Pick<Invite, "listId" | "createdAt" | "expiresAt"> & {
    direction: "sent" | "accepted";
  })[];
};

function createUserInvitesQuery(
  firestore: Firestore,
  field: "userId" | "usedBy",
  userId: string,
): Query<Invite> {
  return getInviteCollection(firestore)
    .where(field, "==", userId)
    .limit(MAX_USER_INVITE_COUNT);
}

async function deleteMemberships(
  { firestore, clock }: FunctionServices,
  userId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const lists = await transaction.get(
      createUserListsQuery(firestore, userId).limit(MAX_USER_LIST_COUNT),
    );
    for (const snapshot of lists.docs) {
      const list = advanceRevision(snapshot.data(), clock.getTime());
      if (list.ownerId === userId) transaction.delete(snapshot.ref);
      else saveList(firestore, transaction, removeListEditor(list, userId));
    }
  });
}

async function deleteInvites(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const [sent, accepted] = await Promise.all([
    createUserInvitesQuery(firestore, "userId", userId).get(),
    createUserInvitesQuery(firestore, "usedBy", userId).get(),
  ]);
  for (const invites of chunk(
    [...sent.docs, ...accepted.docs],
    DELETE_BATCH_SIZE,
  )) {
    const batch = firestore.batch();
    for (const { id, ref } of invites) {
      batch.delete(ref);
      // An addressed invite's notification has the invite's id, and names the inviter.
      batch.delete(getNotificationCollection(firestore).doc(id));
    }
    await batch.commit();
  }
}

/** Deletes the user's own lists, memberships and invites. Items carry no author, so nothing else names the user. */
export async function deleteUserLists(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  await deleteMemberships(services, userId);
  await deleteInvites(services.firestore, userId);
}

/** Leaves out the other members' names and ids, which are their data. */
export async function exportUserLists(
  { firestore }: FunctionServices,
  userId: string,
): Promise<ExportedLists> {
  const [lists, sent, accepted] = await Promise.all([
    createUserListsQuery(firestore, userId).limit(MAX_USER_LIST_COUNT).get(),
    createUserInvitesQuery(firestore, "userId", userId).get(),
    createUserInvitesQuery(firestore, "usedBy", userId).get(),
  ]);
  return {
    lists: lists.docs.map((snapshot) => {
      const { id, name, ownerId, members, createdAt, updatedAt, items } =
        snapshot.data();
      const role = ownerId === userId ? "owner" : "editor";
      const memberCount = members.length;
      return { id, name, role, memberCount, createdAt, updatedAt, items };
    }),
    invites: [...sent.docs, ...accepted.docs].map((snapshot) => {
      const { listId, createdAt, expiresAt, usedBy } = snapshot.data();
      const direction = usedBy === userId ? "accepted" : "sent";
      return { listId, createdAt, expiresAt, direction };
    }),
  };
}
