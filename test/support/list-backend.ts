import { randomUUID } from "node:crypto";

import type { User } from "@notinha/domain/accounts/user";
import type { InviteLink } from "@notinha/domain/lists/invite";
import type { ItemContent } from "@notinha/domain/lists/list-item";
import { addListEditor } from "@notinha/domain/lists/membership";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import {
  getListCollection,
  saveList,
} from "@notinha/functions/lists/collections";
import { range } from "es-toolkit";

import type { TestBackend } from "./backend";
import { buildCreateEdit, LIST_ID } from "./list-factories";

/** Adds a user who owns the list `LIST_ID`. */
export async function addListOwner(
  backend: TestBackend,
  items: ItemContent[] = [],
): Promise<User> {
  const owner = await backend.addUser({ displayName: "Ana" });
  await backend.callOperation(owner, "editList", buildCreateEdit(items));
  return owner;
}

export async function createInviteLink(
  backend: TestBackend,
  inviter: User,
  email: string | null = null,
): Promise<InviteLink> {
  const link = { listId: LIST_ID, code: randomUUID() };
  await backend.callOperation(inviter, "createInvite", { ...link, email });
  return link;
}

/** Adds a user who joins the list `LIST_ID` through an invite. */
export async function addListMember(
  backend: TestBackend,
  inviter: User,
): Promise<User> {
  const member = await backend.addUser({ displayName: "Bruno" });
  const link = await createInviteLink(backend, inviter);
  await backend.callOperation(member, "acceptInvite", link);
  return member;
}

export async function readList({
  services,
}: TestBackend): Promise<ShoppingList | undefined> {
  return (
    await getListCollection(services.firestore).doc(LIST_ID).get()
  ).data();
}

/** Adds editors without accounts to the list `LIST_ID` until it has `memberCount` members. */
export async function setMemberCount(
  backend: TestBackend,
  memberCount: number,
): Promise<void> {
  const { firestore } = backend.services;
  const list = (await readList(backend)) as ShoppingList;
  const filledList = range(list.members.length, memberCount).reduce(
    (current, index) =>
      addListEditor(current, { id: `member-${index}`, displayName: "" }),
    list,
  );
  await firestore.runTransaction(async (transaction) =>
    saveList(firestore, transaction, filledList),
  );
}
