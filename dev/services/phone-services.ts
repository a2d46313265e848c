import { createAccountServices } from "@/services/accounts/device";
import { createListServices } from "@/services/lists/device";
import { createMapServices } from "@/services/map/device";
import { createPrivacyServices } from "@/services/privacy/device";
import { createScanServices } from "@/services/receipts/device";
import type { Services } from "@/services/services";
import { createShellServices } from "@/services/shell/device";
import { createFakePremiumServices } from "@/test/services/premium";

import { createPhoneCoreServices } from "./core/phone";
import { createFakeNotificationServices } from "./notifications/push-fake";

export function createPhoneServices(): Services {
  const core = createPhoneCoreServices();
  return {
    ...core,
    ...createAccountServices(),
    ...createListServices(core),
    ...createMapServices(core),
    ...createPrivacyServices(),
    ...createScanServices(core),
    ...createShellServices(),
    // The dev backend can neither send a real push nor verify a real purchase.
    ...createFakeNotificationServices(),
    ...createFakePremiumServices(core),
  };
}
