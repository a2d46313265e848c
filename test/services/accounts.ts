import type { CoreServices } from "@/services/core/types";
import type { AccountServices } from "@/services/accounts/types";

export function createTestAccountServices(
  _core: CoreServices,
): AccountServices {
  return {};
}
