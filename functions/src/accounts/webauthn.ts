import type {
  PasskeyAssertion,
  PasskeyAttestation,
} from "@notinha/domain/accounts/passkey";
import { AppError } from "@notinha/domain/errors";

import type { FunctionServices } from "../core/services";
import { getRelyingParty } from "./relying-party";

/** ES256 and RS256, by their COSE identifiers. */
export const SIGNATURE_ALGORITHMS = [-7, -257];

/** `publicKey` is a COSE key in base64url. */
type StoredCredential = {
  credentialId: string;
  publicKey: string;
  counter: number;
};

function createVerificationOptions<Response>(
  services: FunctionServices,
  { id, response }: { id: string; response: Response },
  challenge: string,
) {
  const relyingParty = getRelyingParty(services);
  return {
    response: {
      id,
      rawId: id,
      type: "public-key" as const,
      clientExtensionResults: {},
      response,
    },
    expectedChallenge: challenge,
    expectedOrigin: relyingParty.origins,
    expectedRPID: relyingParty.id,
    requireUserVerification: true,
  };
}

function rejectPasskey(cause?: unknown): never {
  throw new AppError("passkeyRejected", "WebAuthn verification failed", {
    cause,
  });
}

export async function verifyAttestation(
  services: FunctionServices,
  attestation: PasskeyAttestation,
  challenge: string,
): Promise<StoredCredential> {
  const { verifyRegistrationResponse } = await import("@simplewebauthn/server");
  const { registrationInfo } = await verifyRegistrationResponse({
    ...createVerificationOptions(services, attestation, challenge),
    supportedAlgorithmIDs: SIGNATURE_ALGORITHMS,
  }).catch(rejectPasskey);
  if (!registrationInfo) rejectPasskey();
  const { id, publicKey, counter } = registrationInfo.credential;
  return {
    credentialId: id,
    publicKey: Buffer.from(publicKey).toString("base64url"),
    counter,
  };
}

/** Returns the credential's new signature counter. */
export async function verifyAssertion(
  services: FunctionServices,
  assertion: PasskeyAssertion,
  challenge: string,
  { credentialId, publicKey, counter }: StoredCredential,
): Promise<number> {
  const { verifyAuthenticationResponse } =
    await import("@simplewebauthn/server");
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...createVerificationOptions(services, assertion, challenge),
    credential: {
      id: credentialId,
      publicKey: new Uint8Array(Buffer.from(publicKey, "base64url")),
      counter,
    },
  }).catch(rejectPasskey);
  if (!verified) rejectPasskey();
  return authenticationInfo.newCounter;
}
