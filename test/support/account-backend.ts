import type {
  AuthenticationInput,
  AuthenticationName,
  AuthenticationOutput,
} from "@notinha/domain/accounts/authentication";
import type { CodeRecipient } from "@notinha/domain/accounts/sign-in-code";
import { runAuthentication } from "@notinha/functions/accounts/authenticate-user";
import { decodeJwt } from "jose";

import {
  createSoftwareAuthenticator,
  type SoftwareCredential,
} from "@/dev/services/accounts/software-authenticator";
import type { PasskeyProvider } from "@/services/accounts/types";

import type { TestBackend } from "./backend";

export const EMAIL_RECIPIENT: CodeRecipient = {
  channel: "email",
  address: "ana@example.com",
};

export function callAuthentication<Name extends AuthenticationName>(
  { services }: TestBackend,
  name: Name,
  input: AuthenticationInput<Name>,
  clientAddress: string | null = null,
): Promise<AuthenticationOutput<Name>> {
  return runAuthentication(services, clientAddress, {
    name,
    input,
  }) as Promise<never>;
}

/** Sends a code, and returns the request that verifies it. */
export async function receiveCode(
  backend: TestBackend,
  recipient = EMAIL_RECIPIENT,
): Promise<AuthenticationInput<"verifyCode">> {
  const { requestToken } = await callAuthentication(backend, "sendCode", {
    recipient,
    language: "pt",
  });
  const code = /\d{6}/.exec(backend.sentMail.at(-1)?.text ?? "")?.[0] ?? "";
  return { recipient, requestToken, code, password: null };
}

export function getTokenUserId({
  customToken,
}: {
  customToken: string;
}): string {
  return String(decodeJwt(customToken).uid);
}

/** Returns the id of the account that a correct code signs in to. */
export async function signInWithCode(
  backend: TestBackend,
  recipient = EMAIL_RECIPIENT,
): Promise<string> {
  return getTokenUserId(
    await callAuthentication(
      backend,
      "verifyCode",
      await receiveCode(backend, recipient),
    ),
  );
}

export function createAuthenticator(origin?: string): PasskeyProvider {
  let savedCredential: SoftwareCredential | null = null;
  return createSoftwareAuthenticator(
    {
      load: () => savedCredential,
      save: (credential) => (savedCredential = credential),
    },
    origin,
  );
}

/** Registers a passkey for `user`, and returns the authenticator that holds it. */
export async function addPasskey(
  backend: TestBackend,
  user: { id: string },
  authenticator = createAuthenticator(),
): Promise<PasskeyProvider> {
  const attestation = await authenticator.createCredential(
    await backend.callOperation(user, "startPasskeyRegistration", {}),
  );
  if (!attestation) throw new Error("The authenticator created no credential");
  await backend.callOperation(user, "finishPasskeyRegistration", attestation);
  return authenticator;
}
