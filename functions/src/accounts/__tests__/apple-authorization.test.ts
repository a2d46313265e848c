import { generateKeyPairSync } from "node:crypto";

import { jwtVerify } from "jose";

import { setUpTestBackend } from "@/test/support/backend";
import { setUpMockServer } from "@/test/support/mock-server";

import { createAppleTokenClient } from "../apple-token-client";
import { getAppleTokenCollection } from "../collections";
import { deleteCredentials } from "../delete-credentials";

jest.mock("firebase-functions/logger");

const backend = setUpTestBackend();
const apple = setUpMockServer("http1");
const { privateKey, publicKey } = generateKeyPairSync("ec", {
  namedCurve: "P-256",
});

beforeEach(() => {
  apple.getResponse = () => ({
    status: 200,
    body: { refresh_token: "refresh-1" },
  });
  backend.services.appleTokenClient = createAppleTokenClient({
    baseUrl: apple.url,
    clientId: "br.com.notinha.app",
    teamId: "TEAM",
    keyId: "KEY",
    privateKey: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
  });
});

async function authorizeAppleUser(): Promise<string> {
  const { id } = await backend.addUser();
  await backend.services.auth.updateUser(id, {
    providerToLink: { providerId: "apple.com", uid: "apple-subject" },
  });
  await backend.callOperation({ id }, "saveAppleAuthorization", {
    authorizationCode: "code-1",
  });
  return id;
}

function getLastRequest(): Record<string, string | undefined> {
  const request = apple.requests.at(-1);
  return {
    url: request?.url,
    ...Object.fromEntries(new URLSearchParams(request?.body)),
  };
}

test("sign-in exchanges the authorization code", async () => {
  await authorizeAppleUser();

  expect(getLastRequest()).toMatchObject({
    url: "/auth/token",
    grant_type: "authorization_code",
    code: "code-1",
    client_id: "br.com.notinha.app",
  });
});

test("the client secret is signed with the team's key", async () => {
  await authorizeAppleUser();

  expect(
    await jwtVerify(getLastRequest().client_secret ?? "", publicKey),
  ).toMatchObject({
    protectedHeader: { alg: "ES256", kid: "KEY" },
    payload: {
      iss: "TEAM",
      sub: "br.com.notinha.app",
      aud: "https://appleid.apple.com",
    },
  });
});

test("an account without the Apple provider stores no token", async () => {
  const user = await backend.addUser();

  await expect(
    backend.callOperation(user, "saveAppleAuthorization", {
      authorizationCode: "code-1",
    }),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("deletion revokes the refresh token", async () => {
  const userId = await authorizeAppleUser();

  await deleteCredentials(backend.services, userId);

  expect(getLastRequest()).toMatchObject({
    url: "/auth/revoke",
    token: "refresh-1",
    token_type_hint: "refresh_token",
  });
});

test("deletion keeps the token for another attempt while Apple is down", async () => {
  const userId = await authorizeAppleUser();
  apple.getResponse = () => ({ status: 503 });

  await expect(deleteCredentials(backend.services, userId)).rejects.toThrow(
    "503",
  );

  expect(
    (
      await getAppleTokenCollection(backend.services.firestore)
        .doc(userId)
        .get()
    ).exists,
  ).toBe(true);
});

test("deletion finishes when Apple refuses the revocation permanently", async () => {
  const userId = await authorizeAppleUser();
  apple.getResponse = () => ({ status: 400 });

  await deleteCredentials(backend.services, userId);

  expect(
    (
      await getAppleTokenCollection(backend.services.firestore)
        .doc(userId)
        .get()
    ).exists,
  ).toBe(false);
});
