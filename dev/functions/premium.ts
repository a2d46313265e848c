import type { PremiumServices } from "@notinha/functions/premium/services";

import type { StandInOptions } from "./stand-in-options";

export function createPremiumStandIns(
  _options: StandInOptions,
): PremiumServices {
  return {};
}
