import { setModeratorRole } from "@notinha/functions/moderation/role";

import type { TestBackend, TestCaller } from "./backend";

export type TestModerator = TestCaller & { email: string };

export async function addModerator(
  backend: TestBackend,
): Promise<TestModerator> {
  const { id } = await backend.addUser();
  const email = `${id}@example.com`;
  await setModeratorRole(backend.services.auth, email, true);
  return { id, email, isModerator: true };
}
