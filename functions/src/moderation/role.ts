import { AppError } from "@notinha/domain/errors";
import type { Auth } from "firebase-admin/auth";

/** An ID token keeps its claim for up to an hour after revocation, so the account decides. */
export async function requireModeratorRole(
  auth: Auth,
  userId: string,
): Promise<void> {
  const [account] = (await auth.getUsers([{ uid: userId }])).users;
  if (account?.customClaims?.moderator !== true || account.disabled)
    throw new AppError("forbidden", "The account has no moderator claim");
}

/** Grants or revokes the role of the account with `email`, and keeps its other claims. */
export async function setModeratorRole(
  auth: Auth,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const [account] = (await auth.getUsers([{ email }])).users;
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
