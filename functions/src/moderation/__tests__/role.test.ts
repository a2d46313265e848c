import { moderationOperations } from "@notinha/domain/moderation/operations";
import type { OperationName } from "@notinha/domain/operations";
import { milliseconds } from "date-fns";

import { setUpTestBackend } from "@/test/support/backend";
import { addModerator } from "@/test/support/moderation-factories";

import { setModeratorRole } from "../role";

const backend = setUpTestBackend();

const { reportName, reportPrice, ...moderatorOperations } =
  moderationOperations;

test.each(Object.keys(moderatorOperations) as OperationName[])(
  "%s is refused for a user without the role",
  async (name) => {
    const user = await backend.addUser();

    await expect(backend.callOperation(user, name, {})).rejects.toMatchObject({
      code: "forbidden",
    });
  },
);

test("a token that still has the claim is refused once the role is revoked", async () => {
  const moderator = await addModerator(backend);

  await setModeratorRole(backend.services.auth, moderator.email, false);

  await expect(
    backend.callOperation(moderator, "countQueuedPrices", {}),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("a moderator's token from before a session revocation is refused", async () => {
  const moderator = {
    ...(await addModerator(backend)),
    signedInAt: Date.now() - milliseconds({ minutes: 1 }),
  };

  await backend.services.auth.revokeRefreshTokens(moderator.id);

  await expect(
    backend.callOperation(moderator, "countQueuedPrices", {}),
  ).rejects.toMatchObject({ code: "unauthenticated" });
});

test("granting the role keeps the account's other claims", async () => {
  const { auth } = backend.services;
  const { id } = await backend.addUser();
  await auth.setCustomUserClaims(id, { team: "support" });

  await setModeratorRole(auth, `${id}@example.com`, true);

  expect((await auth.getUser(id)).customClaims).toEqual({
    team: "support",
    moderator: true,
  });
});

test("the role is not granted to an unverified address", async () => {
  const { auth } = backend.services;
  await auth.createUser({ email: "nova@example.com" });

  await expect(
    setModeratorRole(auth, "nova@example.com", true),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("the role is not granted to an address without an account", async () => {
  await expect(
    setModeratorRole(backend.services.auth, "ninguem@example.com", true),
  ).rejects.toMatchObject({ code: "notFound" });
});
