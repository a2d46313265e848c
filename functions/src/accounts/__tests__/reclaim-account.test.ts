import { addPasskey, signInWithCode } from "@/test/support/account-backend";
import { setUpTestBackend } from "@/test/support/backend";

import { requireUser } from "../../core/users";

const backend = setUpTestBackend();

/** An account that someone registered under ana@example.com without proving the address. */
async function addUnverifiedUser(): Promise<{ id: string }> {
  const user = await backend.addUser();
  await backend.services.auth.updateUser(user.id, {
    email: "ana@example.com",
    emailVerified: false,
    password: "first-password",
    phoneNumber: "+5541998765432",
  });
  return user;
}

async function getPasswordHash(userId: string): Promise<string | undefined> {
  const { users } = await backend.services.auth.listUsers();
  return users.find(({ uid }) => uid === userId)?.passwordHash;
}

test("a code verifies the address of the existing account", async () => {
  const user = await addUnverifiedUser();

  const userId = await signInWithCode(backend);

  expect(await backend.services.auth.getUser(userId)).toMatchObject({
    uid: user.id,
    emailVerified: true,
  });
});

test("a code replaces the password of an unverified account", async () => {
  const user = await addUnverifiedUser();
  const previousHash = await getPasswordHash(user.id);

  await signInWithCode(backend);

  expect(await getPasswordHash(user.id)).not.toBe(previousHash);
});

test("a code keeps the password of a verified account", async () => {
  const { uid } = await backend.services.auth.createUser({
    email: "ana@example.com",
    emailVerified: true,
    password: "first-password",
  });
  const previousHash = await getPasswordHash(uid);

  await signInWithCode(backend);

  expect(await getPasswordHash(uid)).toBe(previousHash);
});

test("a code revokes the sessions of an unverified account", async () => {
  const user = await addUnverifiedUser();
  const revokeRefreshTokens = jest.spyOn(
    backend.services.auth,
    "revokeRefreshTokens",
  );

  await signInWithCode(backend);

  expect(revokeRefreshTokens).toHaveBeenCalledWith(user.id);
});

test("a code unlinks the phone number of an unverified account", async () => {
  const user = await addUnverifiedUser();

  await signInWithCode(backend);

  expect(
    (await backend.services.auth.getUser(user.id)).phoneNumber,
  ).toBeUndefined();
});

test("an unverified account cannot add a passkey", async () => {
  const user = await addUnverifiedUser();

  await expect(addPasskey(backend, user)).rejects.toMatchObject({
    code: "passkeyUnavailable",
  });
});

test.each(["listPasskeys", "deleteAccount"] as const)(
  "an ID token from before the code cannot call %s",
  async (name) => {
    const { id } = await addUnverifiedUser();
    const signedInAt = Date.now() - 60_000;
    await signInWithCode(backend);

    const result = backend.callOperation({ id, signedInAt }, name, {});

    await expect(result).rejects.toMatchObject({ code: "unauthenticated" });
  },
);

test("an ID token from before the code cannot use a profile that is created later", async () => {
  await backend.services.auth.createUser({ email: "ana@example.com" });
  const signedInAt = Date.now() - 60_000;
  const id = await signInWithCode(backend);
  await backend.callOperation({ id }, "createProfile", { language: "pt" });

  const result = backend.callOperation({ id, signedInAt }, "listPasskeys", {});

  await expect(result).rejects.toMatchObject({ code: "unauthenticated" });
});

test("a code removes the push token of an unverified account", async () => {
  const user = await addUnverifiedUser();
  await backend.callOperation(user, "registerPushToken", {
    platform: "ios",
    token: "a1b2",
  });

  await signInWithCode(backend);

  expect(await requireUser(backend.services.firestore, user.id)).toMatchObject({
    pushToken: null,
  });
});

test("the session that reclaimed an account can add a passkey", async () => {
  const user = await addUnverifiedUser();
  await signInWithCode(backend);

  await addPasskey(backend, user);

  expect(
    (await backend.callOperation(user, "listPasskeys", {})).passkeys,
  ).toHaveLength(1);
});
