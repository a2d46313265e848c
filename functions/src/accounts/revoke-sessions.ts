import type { UserRecord } from "firebase-admin/auth";

import { updateDocumentIfExists } from "../core/collection";
import { getUserCollection } from "../core/users";
import type { FunctionServices } from "../core/services";
import { NO_PUSH_TOKEN } from "../notifications/push-tokens";

/** The time is Firebase Authentication's own, because it is compared with a token's `auth_time`. */
export function getSessionsValidFrom({
  tokensValidAfterTime,
}: UserRecord): number {
  return tokensValidAfterTime ? Date.parse(tokensValidAfterTime) : 0;
}

/** Ends every session of the account: its refresh token, its unexpired ID token and its push notifications. */
export async function revokeSessions(
  { auth, firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  await auth.revokeRefreshTokens(userId);
  const sessionsValidFrom = getSessionsValidFrom(await auth.getUser(userId));
  await updateDocumentIfExists(getUserCollection(firestore).doc(userId), {
    sessionsValidFrom,
    ...NO_PUSH_TOKEN,
  });
}
