import { AppError } from "@notinha/domain/errors";
import type { Auth } from "firebase-admin/auth";

import { findAccount } from "../accounts/require-account";
import { getSessionsValidFrom } from "../accounts/revoke-sessions";
import { type Identity, requireCurrentSession } from "../core/identity";

/** An ID token stays valid for up to an hour after its role or its session is revoked, so the account is read. */
export async function requireModeratorRole(
  auth: Auth,
  identity: Identity,
): Promise<void> {
  const account = await findAccount(auth, { uid: identity.id });
  if (account?.customClaims?.moderator !== true || account.disabled)
    throw new AppError("forbidden", "The account has no moderator claim");
  requireCurrentSession(identity, getSessionsValidFrom(account));
}

/** Grants or revokes the role of the account with `email`, and keeps its other claims. */
export async function setModeratorRole(
  auth: Auth,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const account = await findAccount(auth, { email });
  if (!account)
    throw new AppError("notFound", "No account has this e-mail address");
  // Anyone can register an address that is not theirs, until it is verified.
  if (isModerator && !account.emailVerified)
    throw new AppError(
      "forbidden",
      "The account's e-mail address is not verified",
    );
  const { moderator, ...otherClaims } = account.customClaims ?? {};
  await auth.setCustomUserClaims(
    account.uid,
    isModerator ? { ...otherClaims, moderator: true } : otherClaims,
  );
}
