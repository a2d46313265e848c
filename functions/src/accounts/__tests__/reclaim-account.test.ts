import {
  addPasskey,
  setUpAccountBackend,
  signInWithCode,
} from "@/test/support/account-backend";

const backend = setUpAccountBackend();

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

test("a reclaimed account cannot add a passkey while an earlier ID token is valid", async () => {
  const user = await addUnverifiedUser();
  await signInWithCode(backend);

  await expect(addPasskey(backend, user)).rejects.toMatchObject({
    code: "passkeyUnavailable",
  });
});

test("a reclaimed account can add a passkey after an hour", async () => {
  const user = await addUnverifiedUser();
  await signInWithCode(backend);
  backend.setTime("2027-03-20T13:00:00-03:00");

  await addPasskey(backend, user);

  expect(
    (await backend.callOperation(user, "listPasskeys", {})).passkeys,
  ).toHaveLength(1);
});
