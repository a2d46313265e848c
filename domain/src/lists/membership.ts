import type { User } from "../accounts/user";
import { AppError } from "../errors";
import {
  MAX_LIST_MEMBER_COUNT,
  MAX_USER_LIST_COUNT,
  type ShoppingList,
} from "./shopping-list";

export type ListEditor = Pick<User, "id" | "displayName">;

export function requireMemberCapacity(list: ShoppingList): void {
  if (list.members.length >= MAX_LIST_MEMBER_COUNT) {
    throw new AppError(
      "listMemberLimitReached",
      `A list has at most ${MAX_LIST_MEMBER_COUNT} members`,
    );
  }
}

export function addListEditor(
  list: ShoppingList,
  { id, displayName }: ListEditor,
): ShoppingList {
  requireMemberCapacity(list);
  return {
    ...list,
    members: [...list.members, { userId: id, displayName, role: "editor" }],
  };
}

export function removeListEditor(
  list: ShoppingList,
  userId: string,
): ShoppingList {
  if (userId === list.ownerId)
    throw new AppError("forbidden", "The owner cannot be removed from a list");
  return {
    ...list,
    members: list.members.filter((member) => member.userId !== userId),
    items: list.items.map((item) =>
      item.checkedBy === userId ? { ...item, checkedBy: null } : item,
    ),
  };
}

/** Throws unless a user who is a member of `listCount` lists can create or join one more. */
export function requireListCapacity(listCount: number): void {
  if (listCount >= MAX_USER_LIST_COUNT) {
    throw new AppError(
      "listLimitReached",
      `A user is a member of at most ${MAX_USER_LIST_COUNT} lists`,
    );
  }
}
