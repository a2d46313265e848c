import { randomBytes } from "node:crypto";

import type { UserRecord } from "firebase-admin/auth";

import type { FunctionServices } from "../core/services";
import { deletePasskeys } from "./delete-credentials";
import { findAccount } from "./require-account";
import { revokeSessions } from "./revoke-sessions";

/** Anyone can register an address with Firebase without verifying it, so the credentials from before the verification are revoked. */
async function reclaimAccount(
  services: FunctionServices,
  { uid, providerData }: UserRecord,
): Promise<void> {
  await services.auth.updateUser(uid, {
    password: randomBytes(32).toString("base64url"),
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter((providerId) => providerId !== "password"),
  });
  await deletePasskeys(services, uid);
  await revokeSessions(services, uid);
  // Last, so that the next code repeats the steps after a failure.
  await services.auth.updateUser(uid, { emailVerified: true });
}

/** Returns the id of the one account for an `email` that the caller has just verified, creating it if needed. */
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
