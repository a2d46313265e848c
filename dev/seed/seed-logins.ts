import { grantPremium } from "@/test/support/premium-factories";

import { TEST_LOGINS } from "../control/test-logins";
import { createTestUser, type TestUserOptions } from "../control/test-users";
import type { DevServices } from "../functions/dev-services";

/** Returns the id of the login's account, which is created if it does not exist. */
async function ensureLogin(
  services: DevServices,
  login: TestUserOptions & { email: string },
): Promise<string> {
  const { users } = await services.auth.getUsers([{ email: login.email }]);
  return users[0]?.uid ?? (await createTestUser(services, login)).id;
}

/** Creates the test logins, renews the Premium one's subscription, and returns the two shoppers' ids. */
export async function seedLogins(services: DevServices): Promise<string[]> {
  const freeUserId = await ensureLogin(services, TEST_LOGINS.free);
  const premiumUserId = await ensureLogin(services, TEST_LOGINS.premium);
  await ensureLogin(services, { ...TEST_LOGINS.moderator, isModerator: true });
  await grantPremium(services, premiumUserId);
  return [freeUserId, premiumUserId];
}
