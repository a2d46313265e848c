import type { AccountServices } from "@notinha/functions/accounts/services";

import type { StandInOptions } from "./stand-in-options";

export function createAccountStandIns(
  _options: StandInOptions,
): AccountServices {
  return {};
}
