import { removeListEditor } from "@notinha/domain/lists/membership";
import { advanceRevision } from "@notinha/domain/lists/shopping-list";
import { without } from "es-toolkit";

import { syncListAlerts } from "./list-alerts";
import { updateDocument } from "../core/collection";
import { drainQuery } from "../core/drain-query";
import type { FunctionServices } from "../core/services";
import { getNotificationCollection } from "../notifications/collections";
import {
  getInviteCollection,
  queryUserLists,
  queryUserInvites,
  saveList,
} from "./collections";

/** Deletes the user's own lists, memberships and invites. Leaving a list takes the user's id off its items. */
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

  await drainQuery(
    getInviteCollection(firestore).where(
      "excludedUserIds",
      "array-contains",
      userId,
    ),
    (transaction, snapshot) =>
      updateDocument(transaction, snapshot, {
        excludedUserIds: without(snapshot.data().excludedUserIds, userId),
      }),
  );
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
