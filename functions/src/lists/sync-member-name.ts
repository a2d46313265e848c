import { advanceRevision } from "@notinha/domain/lists/shopping-list";

import { findUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { queryUserLists, saveList } from "./collections";

/** Copies the user's display name to their lists. It reads the profile itself, so triggers may arrive in any order. */
export async function syncMemberName(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await findUser(firestore, userId, transaction);
    if (!user) return;
    const { displayName } = user;
    const { docs } = await transaction.get(queryUserLists(firestore, userId));
    for (const snapshot of docs) {
      const list = snapshot.data();
      const members = list.members.map((member) =>
        member.userId === userId ? { ...member, displayName } : member,
      );
      // `updatedAt` is kept, because the list's content did not change.
      saveList(
        firestore,
        transaction,
        advanceRevision({ ...list, members }, list.updatedAt),
      );
    }
  });
}
