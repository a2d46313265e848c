import type { CoreServices } from "@/services/core/types";
import type { PrivacyServices } from "@/services/privacy/types";

export function createBrowserPrivacyServices(
  _core: CoreServices,
): PrivacyServices {
  return {};
}
