import { randomBytes } from "node:crypto";

import type { UserRecord } from "firebase-admin/auth";

import type { FunctionServices } from "../core/services";
import { getPasskeyHoldCollection } from "./collections";
import { deletePasskeys } from "./delete-credentials";
import { findAccount } from "./require-account";

const ID_TOKEN_LIFETIME_MS = 60 * 60_000;

/** Anyone can register an address with Firebase without proving it. This locks that person out when its owner arrives. */
async function reclaimAccount(
  services: FunctionServices,
  { uid, providerData }: UserRecord,
): Promise<void> {
  const { auth, firestore, clock } = services;
  // Their last ID token stays valid for an hour, and must not add a passkey in that time.
  await getPasskeyHoldCollection(firestore)
    .doc(uid)
    .set({ userId: uid, expiresAt: clock.getTime() + ID_TOKEN_LIFETIME_MS });
  await deletePasskeys(services, uid);
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, {
    emailVerified: true,
    password: randomBytes(32).toString("base64url"),
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter((providerId) => providerId !== "password"),
  });
}

/** Returns the id of the one account for an `email` that the caller has just proved, creating it if needed. */
export async function resolveEmailAccount(
  services: FunctionServices,
  email: string,
): Promise<string> {
  const account =
    (await findAccount(services.auth, { email })) ??
    (await services.auth.createUser({ email, emailVerified: true }));
  if (!account.emailVerified) await reclaimAccount(services, account);
  return account.uid;
}

export async function resolvePhoneAccount(
  { auth }: FunctionServices,
  phoneNumber: string,
): Promise<string> {
  const account =
    (await findAccount(auth, { phoneNumber })) ??
    (await auth.createUser({ phoneNumber }));
  return account.uid;
}
