import type { accountOperations } from "@notinha/domain/accounts/operations";
import { MAX_PASSKEY_COUNT } from "@notinha/domain/accounts/passkey";
import { AppError } from "@notinha/domain/errors";
import { milliseconds } from "date-fns";
import { sortBy } from "es-toolkit";
import type { UserRecord } from "firebase-admin/auth";

import { listData } from "../core/collection";
import type { OperationHandlers } from "../core/feature";
import { createHashId } from "../core/hash";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { requireUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { getPasskeyCollection, queryUserPasskeys } from "./collections";
import { issueChallenge, redeemChallenge } from "./passkey-challenges";
import { getRelyingParty } from "./relying-party";
import { requireAccount } from "./require-account";
import { SIGNATURE_ALGORITHMS, verifyAttestation } from "./webauthn";

type Handlers = OperationHandlers<typeof accountOperations>;

const REGISTRATION_LIMIT: RateLimit = {
  name: "passkeyRegistration",
  maxRequestCount: 20,
  windowMs: milliseconds({ hours: 1 }),
};

/** A passkey outlives a password change, so only an account with a verified address may add one. */
async function requireVerifiedAccount(
  { auth }: FunctionServices,
  userId: string,
): Promise<UserRecord> {
  const account = await requireAccount(auth, userId);
  const isVerified = account.email
    ? account.emailVerified
    : account.phoneNumber !== undefined;
  if (!isVerified)
    throw new AppError(
      "passkeyUnavailable",
      "The account's address is unverified",
    );
  return account;
}

function checkPasskeyCount(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT)
    throw new AppError(
      "passkeyLimitReached",
      `An account has at most ${MAX_PASSKEY_COUNT} passkeys`,
    );
}

export const listPasskeys: Handlers["listPasskeys"] = async (
  { firestore },
  user,
) => {
  const { docs } = await queryUserPasskeys(firestore, user.id).get();
  return {
    passkeys: sortBy(listData(docs), ["createdAt"]),
  };
};

export const startPasskeyRegistration: Handlers["startPasskeyRegistration"] =
  async (services, user) => {
    await consumeRateLimit(services, REGISTRATION_LIMIT, user.id);
    const account = await requireVerifiedAccount(services, user.id);
    const passkeys = await queryUserPasskeys(services.firestore, user.id).get();
    checkPasskeyCount(passkeys.size);
    const name = account.email ?? account.phoneNumber ?? user.id;
    return {
      challenge: await issueChallenge(services, user.id),
      rp: { id: getRelyingParty(services).id, name: "Notinha" },
      user: {
        id: Buffer.from(user.id).toString("base64url"),
        name,
        displayName: user.displayName || name,
      },
      pubKeyCredParams: SIGNATURE_ALGORITHMS.map((alg) => ({
        type: "public-key",
        alg,
      })),
      excludeCredentials: passkeys.docs.map((document) => ({
        type: "public-key",
        id: document.data().credentialId,
      })),
      authenticatorSelection: {
        residentKey: "required",
        requireResidentKey: true,
        userVerification: "required",
      },
    };
  };

export const finishPasskeyRegistration: Handlers["finishPasskeyRegistration"] =
  async (services, user, attestation) => {
    const { firestore, clock } = services;
    await requireVerifiedAccount(services, user.id);
    const challenge = await redeemChallenge(
      services,
      user.id,
      attestation.response.clientDataJSON,
    );
    const credential = await verifyAttestation(
      services,
      attestation,
      challenge,
    );
    const reference = getPasskeyCollection(firestore).doc(
      createHashId(credential.credentialId),
    );
    await firestore.runTransaction(async (transaction) => {
      await requireUser(firestore, user.id, transaction);
      checkPasskeyCount(
        (await transaction.get(queryUserPasskeys(firestore, user.id))).size,
      );
      if ((await transaction.get(reference)).exists)
        throw new AppError(
          "passkeyRejected",
          "The credential is already registered",
        );
      transaction.create(reference, {
        ...credential,
        id: reference.id,
        userId: user.id,
        createdAt: clock.getTime(),
        lastUsedAt: null,
      });
    });
    return {};
  };

export const removePasskey: Handlers["removePasskey"] = async (
  { firestore },
  user,
  { passkeyId },
) => {
  const reference = getPasskeyCollection(firestore).doc(passkeyId);
  if ((await reference.get()).data()?.userId === user.id)
    await reference.delete();
  return {};
};
