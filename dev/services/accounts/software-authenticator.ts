import { AppError } from "@notinha/domain/errors";

import type { PasskeyProvider } from "@/services/accounts/types";

export type SoftwareCredential = {
  id: string;
  relyingPartyId: string;
  privateKey: JsonWebKey;
};
type CredentialStore = {
  load: () => SoftwareCredential | null;
  save: (credential: SoftwareCredential) => void;
};

const KEY_ALGORITHM = { name: "ECDSA", namedCurve: "P-256" };
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;
/** Synced passkeys always report zero. */
const SIGNATURE_COUNTER = [0, 0, 0, 0];
const AUTHENTICATOR_MODEL_ID = Array<number>(16).fill(0);

function encodeBase64Url(bytes: number[]): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");
}

function encodeText(text: string): number[] {
  return [...new TextEncoder().encode(text)];
}

async function hashBytes(bytes: number[]): Promise<number[]> {
  return [
    ...new Uint8Array(
      await crypto.subtle.digest("SHA-256", new Uint8Array(bytes)),
    ),
  ];
}

function encodeCborText(text: string): number[] {
  return [0x60 + text.length, ...encodeText(text)];
}

/** For 24 to 255 bytes. */
function encodeCborBytes(bytes: number[]): number[] {
  return [0x58, bytes.length, ...bytes];
}

async function encodeCoseKey(publicKey: CryptoKey): Promise<number[]> {
  const point = [
    ...new Uint8Array(await crypto.subtle.exportKey("raw", publicKey)),
  ];
  // A map of five: key type EC2, algorithm ES256, curve P-256, x and y.
  const header = [0xa5, 0x01, 0x02, 0x03, 0x26, 0x20, 0x01];
  return [
    ...header,
    0x21,
    ...encodeCborBytes(point.slice(1, 33)),
    0x22,
    ...encodeCborBytes(point.slice(33)),
  ];
}

function encodeAttestationObject(authenticatorData: number[]): number[] {
  const [mapOfThree, emptyMap] = [0xa3, 0xa0];
  return [
    mapOfThree,
    ...encodeCborText("fmt"),
    ...encodeCborText("none"),
    ...encodeCborText("attStmt"),
    emptyMap,
    ...encodeCborText("authData"),
    ...encodeCborBytes(authenticatorData),
  ];
}

function encodeDerInteger(bytes: number[]): number[] {
  const magnitude = bytes.slice(bytes.findIndex((byte) => byte !== 0));
  const content = (magnitude[0] ?? 0) >= 0x80 ? [0, ...magnitude] : magnitude;
  return [0x02, content.length, ...content];
}

/** WebCrypto gives r and s side by side, and WebAuthn takes them as a DER sequence. */
async function signBytes(
  privateKey: JsonWebKey,
  bytes: number[],
): Promise<number[]> {
  const key = await crypto.subtle.importKey(
    "jwk",
    privateKey,
    KEY_ALGORITHM,
    false,
    ["sign"],
  );
  const signature = [
    ...new Uint8Array(
      await crypto.subtle.sign(
        { name: "ECDSA", hash: "SHA-256" },
        key,
        new Uint8Array(bytes),
      ),
    ),
  ];
  const integers = [
    ...encodeDerInteger(signature.slice(0, 32)),
    ...encodeDerInteger(signature.slice(32)),
  ];
  return [0x30, integers.length, ...integers];
}

/** An authenticator that holds one passkey and makes real ES256 signatures. `origin` defaults to the one that iOS signs. */
export function createSoftwareAuthenticator(
  store: CredentialStore,
  origin?: string,
): PasskeyProvider {
  function createClientData(
    type: string,
    challenge: string,
    relyingPartyId: string,
  ): number[] {
    return encodeText(
      JSON.stringify({
        type,
        challenge,
        origin: origin ?? `https://${relyingPartyId}`,
      }),
    );
  }

  return {
    async createCredential({ challenge, rp }) {
      const { privateKey, publicKey } = await crypto.subtle.generateKey(
        KEY_ALGORITHM,
        true,
        ["sign"],
      );
      const idBytes = [...crypto.getRandomValues(new Uint8Array(16))];
      const id = encodeBase64Url(idBytes);
      store.save({
        id,
        relyingPartyId: rp.id,
        privateKey: await crypto.subtle.exportKey("jwk", privateKey),
      });
      const credentialData = [
        ...AUTHENTICATOR_MODEL_ID,
        0,
        idBytes.length,
        ...idBytes,
        ...(await encodeCoseKey(publicKey)),
      ];
      const authenticatorData = [
        ...(await hashBytes(encodeText(rp.id))),
        USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA,
        ...SIGNATURE_COUNTER,
        ...credentialData,
      ];
      return {
        id,
        response: {
          clientDataJSON: encodeBase64Url(
            createClientData("webauthn.create", challenge, rp.id),
          ),
          attestationObject: encodeBase64Url(
            encodeAttestationObject(authenticatorData),
          ),
        },
      };
    },

    async getAssertion({ challenge, rpId }) {
      const credential = store.load();
      if (credential?.relyingPartyId !== rpId)
        throw new AppError(
          "passkeyRejected",
          `No passkey is saved for ${rpId}`,
        );
      const clientData = createClientData("webauthn.get", challenge, rpId);
      const authenticatorData = [
        ...(await hashBytes(encodeText(rpId))),
        USER_PRESENT_AND_VERIFIED,
        ...SIGNATURE_COUNTER,
      ];
      const signature = await signBytes(credential.privateKey, [
        ...authenticatorData,
        ...(await hashBytes(clientData)),
      ]);
      return {
        id: credential.id,
        response: {
          clientDataJSON: encodeBase64Url(clientData),
          authenticatorData: encodeBase64Url(authenticatorData),
          signature: encodeBase64Url(signature),
        },
      };
    },
  };
}
