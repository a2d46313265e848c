import type { User } from "@notinha/domain/accounts/user";
import { AppError } from "@notinha/domain/errors";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { getUserCollection } from "../accounts/collections";

/**
 * An ID token outlives its account by up to an hour, so the profile decides whether the account exists.
 * Inside `transaction`, the read also keeps the write from racing with the account's deletion.
 */
export async function requireUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const reference = getUserCollection(firestore).doc(userId);
  const user = (
    await (transaction ? transaction.get(reference) : reference.get())
  ).data();
  if (!user)
    throw new AppError(
      "unauthenticated",
      "The ID token's account has no profile",
    );
  return user;
}
