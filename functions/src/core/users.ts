import { type User, userSchema } from "@notinha/domain/accounts/user";
import { AppError } from "@notinha/domain/errors";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { defineCollection } from "./collection";
import { type Identity, requireCurrentSession } from "./identity";

export const getUserCollection = defineCollection("users", userSchema);

export async function findUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User | null> {
  const reference = getUserCollection(firestore).doc(userId);
  const snapshot = await (transaction
    ? transaction.get(reference)
    : reference.get());
  return snapshot.data() ?? null;
}

/**
 * An ID token outlives its account by up to an hour, so the profile decides whether the account exists.
 * Inside `transaction`, the read also keeps the write from racing with the account's deletion.
 */
export async function requireUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await findUser(firestore, userId, transaction);
  if (!user)
    throw new AppError(
      "unauthenticated",
      "The ID token's account has no profile",
    );
  return user;
}

export async function requireSignedInUser(
  firestore: Firestore,
  identity: Identity,
): Promise<User> {
  const user = await requireUser(firestore, identity.id);
  requireCurrentSession(identity, user.sessionsValidFrom);
  return user;
}
