import type { FunctionServices } from "../core/services";
import {
  getAppleTokenCollection,
  getPasskeyChallengeCollection,
  queryUserPasskeys,
} from "./collections";

/** Above the registrations that the rate limit allows between two maintenance runs. */
const MAX_CHALLENGE_COUNT = 100;

export async function deletePasskeys(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  const passkeys = await queryUserPasskeys(firestore, userId).get();
  const challenges = await getPasskeyChallengeCollection(firestore)
    .where("userId", "==", userId)
    .limit(MAX_CHALLENGE_COUNT)
    .get();
  await Promise.all(
    [...passkeys.docs, ...challenges.docs].map(({ ref }) => ref.delete()),
  );
}

/** Throws if Apple cannot be reached, and keeps only Apple's token for the next attempt. */
export async function deleteCredentials(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  const { firestore, appleTokenClient } = services;
  await deletePasskeys(services, userId);

  const tokenReference = getAppleTokenCollection(firestore).doc(userId);
  const appleToken = (await tokenReference.get()).data();
  if (appleToken) await appleTokenClient?.revokeToken(appleToken.refreshToken);
  await tokenReference.delete();
}
