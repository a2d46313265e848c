import {
  type PasskeySummary,
  passkeySummarySchema,
} from "@notinha/domain/accounts/passkey";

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

type ExportedCredentials = {
  email: string | null;
  phoneNumber: string | null;
  providers: string[];
  passkeys: PasskeySummary[];
};

/** How the user signs in, without any key or token. */
export async function exportCredentials(
  { auth, firestore }: FunctionServices,
  userId: string,
): Promise<ExportedCredentials> {
  const account = await auth.getUser(userId);
  const passkeys = await queryUserPasskeys(firestore, userId).get();
  return {
    email: account.email ?? null,
    phoneNumber: account.phoneNumber ?? null,
    providers: account.providerData.map(({ providerId }) => providerId),
    passkeys: passkeys.docs.map((document) =>
      passkeySummarySchema.parse(document.data()),
    ),
  };
}
