import { setModeratorRole } from "@notinha/functions/moderation/role";

import { addActiveAccount } from "../../support/active-account";
import { createTestBackend, type TestCaller } from "../../support/backend";
import { grantPremium } from "../../support/premium-factories";
import type { Role } from "../../support/roles";

/** The owner has used every feature, and the editor shares their list. Only the owner and the other user have Premium. */
export async function createAccessFixture(backend = createTestBackend()) {
  const account = await addActiveAccount(backend);
  const [otherUser, moderator] = [
    await backend.addUser(),
    await backend.addUser(),
  ];
  await grantPremium(backend.services, otherUser.id);
  await setModeratorRole(
    backend.services.auth,
    `${moderator.id}@example.com`,
    true,
  );

  const callers: Record<Role, TestCaller | null> = {
    signedOut: null,
    otherUser,
    editor: account.editor,
    moderator: { id: moderator.id, isModerator: true },
    owner: account.user,
  };
  return { ...account, backend, callers };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
