import { getUserCollection } from "@notinha/functions/core/users";
import { randomUUID } from "node:crypto";

import {
  createUser,
  type User,
  type UserSettings,
} from "@notinha/domain/accounts/user";
import type { FunctionServices } from "@notinha/functions/core/services";

import { SEED_CITY } from "../seed/city";
import { TEST_PASSWORD } from "./test-logins";

export type TestUserOptions = Partial<UserSettings> & {
  email?: string;
  isModerator?: boolean;
};

export type TestUser = User & { email: string };

/** Creates a verified account with `TEST_PASSWORD`, and its profile. The default city is the seeded one. */
export async function createTestUser(
  { auth, firestore, clock }: FunctionServices,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const {
    email = `user-${randomUUID().slice(0, 8)}@notinha.test`,
    isModerator = false,
    ...settings
  } = options;
  const { uid } = await auth.createUser({
    email,
    emailVerified: true,
    password: TEST_PASSWORD,
  });
  if (isModerator) await auth.setCustomUserClaims(uid, { moderator: true });
  const user = {
    ...createUser(uid, "Carla Mendes", "pt", clock.getTime()),
    homeCity: SEED_CITY,
    ...settings,
  };
  await getUserCollection(firestore).doc(uid).set(user);
  return { ...user, email };
}
