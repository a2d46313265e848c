import {
  MAX_PASSKEY_COUNT,
  type PasskeyAssertion,
} from "@notinha/domain/accounts/passkey";

import type { PasskeyProvider } from "@/services/accounts/types";
import {
  addPasskey,
  callAuthentication,
  createAuthenticator,
  getTokenUserId,
} from "@/test/support/account-backend";
import { setUpTestBackend, TEST_TIME } from "@/test/support/backend";

const backend = setUpTestBackend();

async function createAssertion(
  authenticator: PasskeyProvider,
): Promise<PasskeyAssertion> {
  const assertion = await authenticator.getAssertion(
    await callAuthentication(backend, "startPasskeySignIn", {}),
  );
  if (!assertion) throw new Error("The authenticator made no assertion");
  return assertion;
}

function finishSignIn(
  assertion: PasskeyAssertion,
): Promise<{ customToken: string }> {
  return callAuthentication(backend, "finishPasskeySignIn", assertion);
}

async function listPasskeyIds(user: { id: string }): Promise<string[]> {
  return (await backend.callOperation(user, "listPasskeys", {})).passkeys.map(
    ({ id }) => id,
  );
}

test("a passkey signs in to the account that added it", async () => {
  const user = await backend.addUser();
  const authenticator = await addPasskey(backend, user);

  const session = await finishSignIn(await createAssertion(authenticator));

  expect(getTokenUserId(session)).toBe(user.id);
});

test("the Android app's certificate is an accepted origin", async () => {
  const user = await backend.addUser();
  const certificateHash = Buffer.alloc(32, 0xab).toString("base64url");
  const authenticator = await addPasskey(
    backend,
    user,
    createAuthenticator(`android:apk-key-hash:${certificateHash}`),
  );

  const session = await finishSignIn(await createAssertion(authenticator));

  expect(getTokenUserId(session)).toBe(user.id);
});

test("the list shows when a passkey was used, and no key", async () => {
  const user = await backend.addUser();
  await finishSignIn(await createAssertion(await addPasskey(backend, user)));

  expect(await backend.callOperation(user, "listPasskeys", {})).toEqual({
    passkeys: [
      { id: expect.any(String), createdAt: TEST_TIME, lastUsedAt: TEST_TIME },
    ],
  });
});

describe("a sign-in is refused", () => {
  let user: { id: string };
  let authenticator: PasskeyProvider;
  let assertion: PasskeyAssertion;

  beforeEach(async () => {
    user = await backend.addUser();
    authenticator = await addPasskey(backend, user);
    assertion = await createAssertion(authenticator);
  });

  test("when the challenge is reused", async () => {
    await finishSignIn(assertion);

    await expect(finishSignIn(assertion)).rejects.toMatchObject({
      code: "passkeyRejected",
    });
  });

  test("after five minutes", async () => {
    backend.setTime("2027-03-20T12:05:00-03:00");

    await expect(finishSignIn(assertion)).rejects.toMatchObject({
      code: "passkeyRejected",
    });
  });

  test("for one of two simultaneous redemptions", async () => {
    const results = await Promise.allSettled([
      finishSignIn(assertion),
      finishSignIn(assertion),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([
      "fulfilled",
      "rejected",
    ]);
  });

  test("with the signature of another challenge", async () => {
    const { signature } = (await createAssertion(authenticator)).response;

    await expect(
      finishSignIn({
        ...assertion,
        response: { ...assertion.response, signature },
      }),
    ).rejects.toMatchObject({ code: "passkeyRejected" });
  });

  test("after one failed attempt at the challenge", async () => {
    await expect(
      finishSignIn({ ...assertion, id: "unknown" }),
    ).rejects.toMatchObject({ code: "passkeyRejected" });

    await expect(finishSignIn(assertion)).rejects.toMatchObject({
      code: "passkeyRejected",
    });
  });

  test("when the client data is not JSON", async () => {
    await expect(
      finishSignIn({
        ...assertion,
        response: { ...assertion.response, clientDataJSON: "AAAA" },
      }),
    ).rejects.toMatchObject({ code: "passkeyRejected" });
  });

  test("after the passkey is removed", async () => {
    const [passkeyId = ""] = await listPasskeyIds(user);
    await backend.callOperation(user, "removePasskey", { passkeyId });

    await expect(finishSignIn(assertion)).rejects.toMatchObject({
      code: "passkeyRejected",
    });
  });

  test("after the account is deleted", async () => {
    await backend.services.auth.deleteUser(user.id);

    await expect(finishSignIn(assertion)).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });
});

describe("a registration is refused", () => {
  test("from another origin", async () => {
    const user = await backend.addUser();

    await expect(
      addPasskey(backend, user, createAuthenticator("https://other.example")),
    ).rejects.toMatchObject({ code: "passkeyRejected" });
  });

  test("with another user's challenge", async () => {
    const [user, otherUser] = [
      await backend.addUser(),
      await backend.addUser(),
    ];
    const attestation = await createAuthenticator().createCredential(
      await backend.callOperation(user, "startPasskeyRegistration", {}),
    );

    const result =
      attestation &&
      backend.callOperation(
        otherUser,
        "finishPasskeyRegistration",
        attestation,
      );

    await expect(result).rejects.toMatchObject({ code: "passkeyRejected" });
  });

  test("past the limit", async () => {
    const user = await backend.addUser();
    for (let count = 0; count < MAX_PASSKEY_COUNT; count++)
      await addPasskey(backend, user);

    await expect(addPasskey(backend, user)).rejects.toMatchObject({
      code: "passkeyLimitReached",
    });
  });
});

test("a user cannot remove another user's passkey", async () => {
  const [user, otherUser] = [await backend.addUser(), await backend.addUser()];
  await addPasskey(backend, user);
  const [passkeyId = ""] = await listPasskeyIds(user);

  await backend.callOperation(otherUser, "removePasskey", { passkeyId });

  expect(await listPasskeyIds(user)).toEqual([passkeyId]);
});
