import type { User } from "@notinha/domain/accounts/user";

import type { DevServices } from "../functions/dev-services";

/** A server-side starting state, offered by the dev panel and used by acceptance tests and screenshots. */
type Scenario = {
  title: string;
  /** Creates the state for `user`, in their city. The result is JSON; the panel opens its `path`. */
  run: (
    services: DevServices,
    user: User,
  ) => Promise<{ path: string | null } & Record<string, unknown>>;
};

export type Scenarios = Record<string, Scenario>;
