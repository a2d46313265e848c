import type { CoreServices } from "@/services/core/types";
import type { PremiumServices } from "@/services/premium/types";

export function createBrowserPremiumServices(
  _core: CoreServices,
): PremiumServices {
  return {};
}
