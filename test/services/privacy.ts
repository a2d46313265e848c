import type { CoreServices } from "@/services/core/types";
import type { PrivacyServices } from "@/services/privacy/types";

export function createTestPrivacyServices(
  _core: CoreServices,
): PrivacyServices {
  return {};
}
