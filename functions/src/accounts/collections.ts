import {
  MAX_PASSKEY_COUNT,
  passkeySummarySchema,
} from "@notinha/domain/accounts/passkey";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import type { Firestore, Query } from "firebase-admin/firestore";
import { z } from "zod";

import { defineCollection } from "../core/collection";

/** One document per recipient, under the hash of the address, so a new code replaces the last. */
export const getSignInCodeCollection = defineCollection(
  "signInCodes",
  z.object({
    requestTokenHash: z.string(),
    codeHash: z.string(),
    attemptCount: z.int(),
    expiresAt: timestampSchema,
  }),
);

const passkeySchema = passkeySummarySchema.extend({
  userId: idSchema,
  credentialId: z.string(),
  publicKey: z.string(),
  counter: z.int(),
});

/** Stored under the hash of `credentialId`. */
export const getPasskeyCollection = defineCollection("passkeys", passkeySchema);

export function queryUserPasskeys(
  firestore: Firestore,
  userId: string,
): Query<z.infer<typeof passkeySchema>> {
  return getPasskeyCollection(firestore)
    .where("userId", "==", userId)
    .limit(MAX_PASSKEY_COUNT);
}

/** Stored under the hash of the challenge. `userId` is set for a registration, and null for a sign-in. */
export const getPasskeyChallengeCollection = defineCollection(
  "passkeyChallenges",
  z.object({ userId: idSchema.nullable(), expiresAt: timestampSchema }),
);

/** Kept only to revoke the authorisation when the account is deleted. Stored under the user's id. */
export const getAppleTokenCollection = defineCollection(
  "appleTokens",
  z.object({ userId: idSchema, refreshToken: z.string() }),
);
