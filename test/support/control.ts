import type { City } from "@notinha/domain/geography/area";
import type {
  OperationInput,
  OperationName,
  OperationOutput,
} from "@notinha/domain/operations";

import { createControlClient } from "@/dev/control/control-client";
import type { TestUser, TestUserOptions } from "@/dev/control/test-users";
import type { ScenarioName, ScenarioResult } from "@/dev/scenarios/scenarios";

import { getTestStackAddress } from "./stack-address";

export const callControl = createControlClient(getTestStackAddress());

/** Creates an account with a profile, by default in the seeded city. */
export function createUser(options: TestUserOptions = {}): Promise<TestUser> {
  return callControl("createTestUser", options);
}

export type IsolatedUser = TestUser & { homeCity: City };

/** Creates a user in a city that no other test uses, so that the nearby stores and prices are the test's own. */
export async function createIsolatedUser(
  options: TestUserOptions = {},
): Promise<IsolatedUser> {
  const homeCity = await callControl("reserveCity");
  return { ...(await createUser({ ...options, homeCity })), homeCity };
}

export function runScenario<Name extends ScenarioName>(
  name: Name,
  user: { id: string },
): Promise<ScenarioResult<Name>> {
  return callControl("runScenario", { name, userId: user.id }) as Promise<
    ScenarioResult<Name>
  >;
}

export function callOperation<Name extends OperationName>(
  user: { id: string },
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  return callControl("callOperation", {
    userId: user.id,
    name,
    input,
  }) as Promise<OperationOutput<Name>>;
}
