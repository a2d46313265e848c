import type { AuthenticationOutput } from "@notinha/domain/accounts/authentication";
import type {
  PasskeyAssertion,
  PasskeyRequestOptions,
} from "@notinha/domain/accounts/passkey";
import { AppError } from "@notinha/domain/errors";

import { updateDocumentIfExists } from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getPasskeyCollection } from "./collections";
import { issueChallenge, redeemChallenge } from "./passkey-challenges";
import { getRelyingParty } from "./relying-party";
import { requireAccount } from "./require-account";
import { verifyAssertion } from "./webauthn";

/** Names no account and no credential: the phone offers the passkeys that it has for this host. */
export async function startPasskeySignIn(
  services: FunctionServices,
): Promise<PasskeyRequestOptions> {
  return {
    challenge: await issueChallenge(services, null),
    rpId: getRelyingParty(services).id,
    userVerification: "required",
  };
}

export async function finishPasskeySignIn(
  services: FunctionServices,
  assertion: PasskeyAssertion,
): Promise<AuthenticationOutput<"finishPasskeySignIn">> {
  const { auth, firestore, clock } = services;
  const challenge = await redeemChallenge(
    services,
    null,
    assertion.response.clientDataJSON,
  );
  const reference = getPasskeyCollection(firestore).doc(
    createHashId(assertion.id),
  );
  const passkey = (await reference.get()).data();
  if (!passkey)
    throw new AppError("passkeyRejected", "The credential is not registered");

  const counter = await verifyAssertion(
    services,
    assertion,
    challenge,
    passkey,
  );
  // A custom token for a deleted uid would create that account again.
  await requireAccount(auth, passkey.userId);
  await updateDocumentIfExists(reference, {
    counter,
    lastUsedAt: clock.getTime(),
  });
  return { customToken: await auth.createCustomToken(passkey.userId) };
}
