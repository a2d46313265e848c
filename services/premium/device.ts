import type { CoreServices } from "../core/types";
import type { PremiumServices } from "./types";

export function createPremiumServices(_core: CoreServices): PremiumServices {
  return {};
}
