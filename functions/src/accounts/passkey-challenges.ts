import { randomBytes } from "node:crypto";

import { AppError } from "@notinha/domain/errors";
import { milliseconds } from "date-fns";
import { attempt } from "es-toolkit";
import { z } from "zod";

import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getPasskeyChallengeCollection } from "./collections";

const CHALLENGE_LIFETIME_MS = milliseconds({ minutes: 5 });
const clientDataSchema = z.object({ challenge: z.string() });

/** `userId` is the registering user, or null for a sign-in. */
export async function issueChallenge(
  { firestore, clock }: FunctionServices,
  userId: string | null,
): Promise<string> {
  const challenge = randomBytes(32).toString("base64url");
  await getPasskeyChallengeCollection(firestore)
    .doc(createHashId(challenge))
    .create({ userId, expiresAt: clock.getTime() + CHALLENGE_LIFETIME_MS });
  return challenge;
}

/** Consumes the challenge that `clientDataJson` names, and returns it. A challenge gets one attempt, valid or not. */
export async function redeemChallenge(
  { firestore, clock }: FunctionServices,
  userId: string | null,
  clientDataJson: string,
): Promise<string> {
  const [, clientData] = attempt(() =>
    clientDataSchema.parse(
      JSON.parse(Buffer.from(clientDataJson, "base64url").toString()),
    ),
  );
  if (!clientData)
    throw new AppError("passkeyRejected", "clientDataJSON has no challenge");

  const reference = getPasskeyChallengeCollection(firestore).doc(
    createHashId(clientData.challenge),
  );
  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (
      !stored ||
      stored.userId !== userId ||
      stored.expiresAt <= clock.getTime()
    )
      throw new AppError(
        "passkeyRejected",
        "The challenge is unknown, used or expired",
      );
    transaction.delete(reference);
  });
  return clientData.challenge;
}
