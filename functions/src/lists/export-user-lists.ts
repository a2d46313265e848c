import type { Invite } from "@notinha/domain/lists/invite";
import type { ListItem } from "@notinha/domain/lists/shopping-list";

import type { FunctionServices } from "../core/services";
import { queryUserInvites, queryUserLists } from "./collections";

type ExportedLists = {
  lists: {
    id: string;
    name: string;
    role: "owner" | "editor";
    memberCount: number;
    createdAt: number;
    updatedAt: number;
    items: Omit<ListItem, "checkedBy">[];
  }[];
  invites: (Pick<Invite, "listId" | "createdAt" | "expiresAt"> & {
    direction: "sent" | "accepted";
  })[];
};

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
      return {
        id,
        name,
        role,
        memberCount,
        createdAt,
        updatedAt,
        items: items.map(({ checkedBy, ...item }) => item),
      };
    }),
    invites: [...sent.docs, ...accepted.docs].map((snapshot) => {
      const { listId, createdAt, expiresAt, usedBy } = snapshot.data();
      const direction = usedBy === userId ? "accepted" : "sent";
      return { listId, createdAt, expiresAt, direction };
    }),
  };
}
