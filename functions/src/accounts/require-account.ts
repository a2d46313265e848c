import { AppError } from "@notinha/domain/errors";
import type { Auth, UserIdentifier, UserRecord } from "firebase-admin/auth";

export async function findAccount(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | null> {
  return (await auth.getUsers([identifier])).users[0] ?? null;
}

export async function requireAccount(
  auth: Auth,
  userId: string,
): Promise<UserRecord> {
  const account = await findAccount(auth, { uid: userId });
  if (!account || account.disabled)
    throw new AppError("unauthenticated", "The account is deleted or disabled");
  return account;
}
