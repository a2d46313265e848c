import { AppError } from "@notinha/domain/errors";
import { MAX_USER_LIST_COUNT } from "@notinha/domain/lists/shopping-list";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { createUserListsQuery } from "./collections";

/** Throws unless the user can create or join one more list. */
export async function requireListCapacity(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const lists = await transaction.get(
    createUserListsQuery(firestore, userId).limit(MAX_USER_LIST_COUNT).count(),
  );
  if (lists.data().count >= MAX_USER_LIST_COUNT) {
    throw new AppError(
      "listLimitReached",
      `A user is a member of at most ${MAX_USER_LIST_COUNT} lists`,
    );
  }
}
