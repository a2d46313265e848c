import type { User } from "@notinha/domain/accounts/user";
import type { InviteLink } from "@notinha/domain/lists/invite";
import type { ItemContent } from "@notinha/domain/lists/list-item";
import type { ShoppingList } from "@notinha/domain/lists/shopping-list";
import { getListCollection } from "@notinha/functions/lists/collections";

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
  const { code } = await backend.callOperation(inviter, "createInvite", {
    listId: LIST_ID,
    email,
  });
  return { listId: LIST_ID, code };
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
