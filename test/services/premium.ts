import type { CoreServices } from "@/services/core/types";
import type { PremiumServices } from "@/services/premium/types";

export function createTestPremiumServices(
  _core: CoreServices,
): PremiumServices {
  return {};
}
