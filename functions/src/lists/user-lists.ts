import type { Invite } from "@notinha/domain/lists/invite";
import { removeListEditor } from "@notinha/domain/lists/membership";
import {
  advanceRevision,
  type ListItem,
} from "@notinha/domain/lists/shopping-list";
import type { Firestore, Query } from "firebase-admin/firestore";

import { syncListAlerts } from "../alerts/list-alerts";
import { drainQuery } from "../core/drain-query";
import type { FunctionServices } from "../core/services";
import { getNotificationCollection } from "../notifications/collections";
import { queryUserLists, getInviteCollection, saveList } from "./collections";

/** Above the rate limit of 30 a day over the 90 days that an invite is kept. */
const MAX_USER_INVITE_COUNT = 3_000;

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

function queryUserInvites(
  firestore: Firestore,
  field: "userId" | "usedBy",
  userId: string,
): Query<Invite> {
  return getInviteCollection(firestore)
    .where(field, "==", userId)
    .limit(MAX_USER_INVITE_COUNT);
}

/** Deletes the user's own lists, memberships and invites. Items carry no author, so nothing else names the user. */
export async function deleteUserLists(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  const { firestore, clock } = services;
  const listIds = new Set<string>();
  await drainQuery(
    queryUserLists(firestore, userId),
    (transaction, snapshot) => {
      const list = advanceRevision(snapshot.data(), clock.getTime());
      listIds.add(list.id);
      if (list.ownerId === userId) transaction.delete(snapshot.ref);
      else saveList(firestore, transaction, removeListEditor(list, userId));
    },
  );
  for (const listId of listIds) await syncListAlerts(services, listId);

  for (const field of ["userId", "usedBy"] as const) {
    await drainQuery(
      queryUserInvites(firestore, field, userId),
      (transaction, { id, ref }) => {
        transaction.delete(ref);
        // An addressed invite's notification has the invite's id, and names the inviter.
        transaction.delete(getNotificationCollection(firestore).doc(id));
      },
    );
  }
}

/** Leaves out the other members' names and ids, which are their data. */
export async function exportUserLists(
  { firestore }: FunctionServices,
  userId: string,
): Promise<ExportedLists> {
  const [lists, sent, accepted] = await Promise.all([
    queryUserLists(firestore, userId).get(),
    queryUserInvites(firestore, "userId", userId).get(),
    queryUserInvites(firestore, "usedBy", userId).get(),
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
