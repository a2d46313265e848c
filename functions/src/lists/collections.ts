import { AppError } from "@notinha/domain/errors";
import { type Invite, inviteSchema } from "@notinha/domain/lists/invite";
import {
  isListMember,
  MAX_USER_LIST_COUNT,
  type ShoppingList,
  shoppingListSchema,
} from "@notinha/domain/lists/shopping-list";
import { idSchema } from "@notinha/domain/primitives";
import type { Firestore, Query, Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection } from "../core/collection";

/** Above the rate limit of 30 a day over the 90 days that an invite is kept. */
const MAX_USER_INVITE_COUNT = 3_000;

export const getListCollection = defineCollection(
  "lists",
  shoppingListSchema.extend({ memberIds: z.array(idSchema) }),
);

export const getInviteCollection = defineCollection(
  "listInvites",
  inviteSchema,
);

export async function requireMemberList(
  firestore: Firestore,
  listId: string,
  userId: string,
  transaction?: Transaction,
): Promise<ShoppingList> {
  const reference = getListCollection(firestore).doc(listId);
  const list = (await (transaction?.get(reference) ?? reference.get())).data();
  if (!list || !isListMember(list, userId))
    throw new AppError(
      "listUnavailable",
      "The caller is not a member of listId",
    );
  return list;
}

export function queryUserLists(
  firestore: Firestore,
  userId: string,
): Query<ShoppingList> {
  return getListCollection(firestore)
    .where("memberIds", "array-contains", userId)
    .limit(MAX_USER_LIST_COUNT);
}

export function queryUserInvites(
  firestore: Firestore,
  field: "userId" | "usedBy",
  userId: string,
): Query<Invite> {
  return getInviteCollection(firestore)
    .where(field, "==", userId)
    .limit(MAX_USER_INVITE_COUNT);
}

/** Adds `memberIds`, which the security rules and `queryUserLists` read. */
export function saveList(
  firestore: Firestore,
  transaction: Transaction,
  list: ShoppingList,
): void {
  transaction.set(getListCollection(firestore).doc(list.id), {
    ...list,
    memberIds: list.members.map(({ userId }) => userId),
  });
}

export async function countUserLists(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const query = queryUserLists(firestore, userId).count();
  return (await transaction.get(query)).data().count;
}
