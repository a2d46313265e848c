import { AppError } from "@notinha/domain/errors";
import type { DecodedIdToken } from "firebase-admin/auth";

/** The claims of a verified ID token. A refreshed token keeps its `signedInAt`. */
export type Identity = { id: string; isModerator: boolean; signedInAt: number };

export function getIdentity(token: DecodedIdToken): Identity {
  return {
    id: token.uid,
    isModerator: token.moderator === true,
    signedInAt: token.auth_time * 1000,
  };
}

export function requireCurrentSession(
  { signedInAt }: Identity,
  sessionsValidFrom: number,
): void {
  if (signedInAt < sessionsValidFrom)
    throw new AppError("unauthenticated", "The ID token's session was revoked");
}
